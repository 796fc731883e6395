import { formatAmount } from '@/domain/amount';
import { formatDay } from '@/domain/day';
import type { DocumentRecord } from '@/domain/document';
import { inEnglish, t } from '@/i18n';
import type { Imaging, Paragraph, Picture, Shape } from '@/services/imaging';
import { totalsOf } from './contents';

export interface ListEntry {
  record: DocumentRecord;
  /** Counted from 1, after the list's own sheets. */
  firstSheet: number;
  lastSheet: number;
}

type Cell = Paragraph & { x: number };

interface Row {
  cells: Cell[];
  height: number;
  entry?: ListEntry;
}

// In pixels. On A4 the text comes out at 10 points.
const SHEET = { width: 1414, height: 2000 };
const MARGIN = 80;
const FULL_WIDTH = SHEET.width - 2 * MARGIN;
const ROW_PADDING = 14;
const TEXT = { fontSize: 25, colour: '#000000', bold: false };
const HEADING = { ...TEXT, bold: true };

const DATE = { x: MARGIN, width: 165, align: 'left' } as const;
const NAME = { x: 260, width: 385, align: 'left' } as const;
const MERCHANT = { x: 665, width: 280, align: 'left' } as const;
const AMOUNT = { x: 955, width: 250, align: 'right' } as const;
const PAGES = { x: 1215, width: 119, align: 'right' } as const;
const TITLE = { x: MARGIN, width: FULL_WIDTH, align: 'left', fontSize: 44 } as const;
const TOTAL = { ...AMOUNT, x: MERCHANT.x, width: AMOUNT.x + AMOUNT.width - MERCHANT.x };

/** The sheets that open a PDF of many documents: its title, a line for each, and the totals. */
export async function listPictures(
  imaging: Imaging,
  title: string,
  entries: ListEntry[],
  { listInEnglish = false } = {},
): Promise<Picture[]> {
  async function measureRow(cells: Cell[], entry?: ListEntry): Promise<Row> {
    const tallest = Math.max(...(await imaging.measure(cells)));
    return { cells, height: Math.ceil(tallest) + 2 * ROW_PADDING, entry };
  }

  const totals = totalsOf(entries.map(({ record }) => record));
  const wordRows = () =>
    Promise.all([
      measureRow([{ ...HEADING, ...TITLE, text: title }]),
      measureRow(headingCells()),
      ...entries.map((entry) => measureRow(documentCells(entry.record), entry)),
      ...totals.map((total) => measureRow(totalCells(total))),
    ]);
  const [titleRow, headings, ...rows] = await (listInEnglish ? inEnglish(wordRows) : wordRows());

  let sheet = [titleRow, headings];
  const sheets = [sheet];
  for (const row of rows) {
    if (heightOf([...sheet, row]) > SHEET.height - 2 * MARGIN) {
      sheet = [headings];
      sheets.push(sheet);
    }
    sheet.push(row);
  }
  return sheets.map((each) => ({ ...SHEET, shapes: shapesOf(each, sheets.length) }));
}

const heightOf = (rows: Row[]) => rows.reduce((sum, { height }) => sum + height, 0);

function headingCells(): Cell[] {
  return [
    { ...HEADING, ...DATE, text: t('Date') },
    { ...HEADING, ...NAME, text: t('Name') },
    { ...HEADING, ...MERCHANT, text: t('Merchant') },
    { ...HEADING, ...AMOUNT, text: t('Amount') },
    { ...HEADING, ...PAGES, text: t('Page') },
  ];
}

function documentCells({ primaryDate, name, party, amount, currency }: DocumentRecord): Cell[] {
  return [
    { ...TEXT, ...DATE, text: primaryDate ? formatDay(primaryDate) : '' },
    { ...TEXT, ...NAME, text: name },
    { ...TEXT, ...MERCHANT, text: party ?? '' },
    { ...TEXT, ...AMOUNT, text: amount === null ? '' : formatAmount(amount, currency) },
  ].filter(({ text }) => text !== '');
}

function totalCells({ amount, currency }: { amount: number; currency: string }): Cell[] {
  return [
    { ...HEADING, ...NAME, text: t('Total in {currency}', { currency }) },
    { ...HEADING, ...TOTAL, text: formatAmount(amount, currency) },
  ];
}

/** Page numbers come last, since they depend on how many sheets the list itself takes. */
function pagesCell({ firstSheet, lastSheet }: ListEntry, listLength: number): Cell {
  const [first, last] = [firstSheet + listLength, lastSheet + listLength];
  return { ...TEXT, ...PAGES, text: first === last ? `${first}` : `${first}–${last}` };
}

function shapesOf(rows: Row[], listLength: number): Shape[] {
  return rows.flatMap(({ cells, height, entry }, index): Shape[] => {
    const y = MARGIN + heightOf(rows.slice(0, index));
    const allCells = entry ? [...cells, pagesCell(entry, listLength)] : cells;
    return [
      ...allCells.map((cell) => ({ kind: 'text' as const, ...cell, y, height })),
      { kind: 'box', colour: '#BBBBBB', x: MARGIN, y: y + height, width: FULL_WIDTH, height: 2 },
    ];
  });
}
