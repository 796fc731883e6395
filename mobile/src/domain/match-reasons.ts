import { t } from '@/i18n';
import { type Day, formatDay } from './day';
import type { DocumentDetails, DocumentSummary } from './document';
import { TYPE_FIELDS, TYPE_LABELS } from './document-types';
import { UNFILED } from './folder';
import { fitsPattern } from './search-dates';
import type { SearchTerm } from './search-terms';
import { foldForSearch, joinWords, toSearchText, withoutSpaces } from './search-text';

/** What search looks in, and a row does not show. */
export interface HiddenFields extends Pick<
  DocumentDetails,
  'orderId' | 'referenceNo' | 'secondaryDate' | 'note' | 'tags'
> {
  folderName: string | null;
}

export interface MatchReason {
  label: string;
  value: string;
}

const WORDS_BEFORE_A_MATCH = 2;
const WORDS_IN_AN_EXCERPT = 8;

/** The same rule as `inText` in db/search-conditions.ts, for one field. */
function hasText(term: SearchTerm, text: string | null): text is string {
  if (!text) return false;
  // Most matches are plain to see, and folding is the slow part.
  const plain = ` ${text.toLowerCase()} `;
  if (term.spellings.some((spelling) => plain.includes(spelling))) return true;
  const { spaced, unspaced } = toSearchText([text]);
  return (
    unspaced.includes(term.unspaced) &&
    (term.isId ||
      term.spellings.some((spelling) => spaced.includes(spelling)) ||
      joinWords(spaced).includes(` ${term.unspaced} `))
  );
}

const hasDay = ({ days }: SearchTerm, day: Day | null): day is Day =>
  days !== null && day !== null && fitsPattern(day, days);

function hasAmount({ amounts }: SearchTerm, { amount, currency }: DocumentSummary): boolean {
  if (amounts === null || amount === null) return false;
  return amount >= amounts.min && amount <= amounts.max && amounts.currencies.includes(currency);
}

function isInSight(term: SearchTerm, row: DocumentSummary): boolean {
  return (
    [row.name, row.party, row.contactName].some((text) => hasText(term, text)) ||
    hasDay(term, row.primaryDate) ||
    hasAmount(term, row)
  );
}

function excerptAround({ unspaced }: SearchTerm, note: string): string {
  const words = note.split(/\s+/);
  const folded = words.map((word) => withoutSpaces(foldForSearch(word)));
  const inOneWord = folded.findIndex((word) => word.includes(unspaced));
  const start =
    inOneWord >= 0
      ? inOneWord - WORDS_BEFORE_A_MATCH
      : folded.findIndex((_, index) =>
          folded
            .slice(index, index + WORDS_IN_AN_EXCERPT)
            .join('')
            .includes(unspaced),
        );
  const from = Math.max(0, start);
  const to = from + WORDS_IN_AN_EXCERPT;
  return `${from > 0 ? '…' : ''}${words.slice(from, to).join(' ')}${to < words.length ? '…' : ''}`;
}

function findReason(term: SearchTerm, row: DocumentSummary & HiddenFields): MatchReason | null {
  const tag = row.tags.find((name) => hasText(term, name));
  if (tag) return { label: t('Tag'), value: tag };
  if (hasText(term, row.folderName)) return { label: t('Folder'), value: row.folderName };
  if (term.isUnfiled && row.folderName === null) return { label: t('Folder'), value: UNFILED.name };
  if (term.types.includes(row.type)) return { label: t('Type'), value: TYPE_LABELS[row.type]() };

  for (const { key, label } of TYPE_FIELDS[row.type]) {
    if (key === 'secondaryDate' && hasDay(term, row[key]))
      return { label: label(), value: formatDay(row[key]) };
    if ((key === 'orderId' || key === 'referenceNo') && hasText(term, row[key]))
      return { label: label(), value: row[key] };
  }
  return hasText(term, row.note)
    ? { label: t('Note'), value: excerptAround(term, row.note) }
    : null;
}

/** The typed words that a row does not show. A word has several terms when close ones stand in for it. */
export function wordsOutOfSight(termsByWord: SearchTerm[][], row: DocumentSummary): SearchTerm[][] {
  return termsByWord.filter((terms) => !terms.some((term) => isInSight(term, row)));
}

/** Where each of the words was found. */
export function explainMatch(
  termsByWord: SearchTerm[][],
  row: DocumentSummary & HiddenFields,
): MatchReason[] {
  const reasons = termsByWord.flatMap((terms) =>
    terms.flatMap((term) => findReason(term, row) ?? []).slice(0, 1),
  );
  return [...new Map(reasons.map((reason) => [reason.value, reason])).values()];
}
