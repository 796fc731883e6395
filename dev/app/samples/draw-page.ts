import type { SkTypeface } from '@shopify/react-native-skia';
import { seededRandom } from '@paperpeti/mobile/test/support/seeded-random';
import { openSkiaScope } from '@/device/imaging/skia-scope';
import type { SkiaApi } from '@/device/imaging/skia-api';
import { formatDay } from '@/domain/day';
import { TYPE_FIELDS } from '@/domain/document-types';
import { type Jpeg, PAGE_FORMAT } from '@/domain/image';
import { inEnglish } from '@/i18n';
import type { Sample } from './samples';

const A4 = { width: 1240, height: 1754 };
const CARD = { width: 1240, height: 782 };
const INKS = ['#1F4E8C', '#17694B', '#8C2F39', '#5B3E8C', '#9A5B13'];
const MARGIN = 80;
const SMALL_PRINT =
  'This is a computer-generated document and needs no signature. Keep it for your records.';

function factsOf(sample: Sample): [label: string, value: string][] {
  return TYPE_FIELDS[sample.type ?? 'receipt_bill'].flatMap(({ kind, key, label }) => {
    const value = sample[key];
    if (!value) return [];
    return [[inEnglish(label), kind === 'date' ? inEnglish(() => formatDay(value)) : value]];
  });
}

/** A page that looks like paperwork: a letterhead, the sample's own facts, and a table. */
export function drawPage(
  skia: SkiaApi,
  typeface: SkTypeface,
  sample: Sample,
  pageNumber: number,
): Jpeg {
  const scope = openSkiaScope(skia);
  const random = seededRandom(sample.heading.length);
  const ink = random.pick(INKS);
  const size = sample.type === 'personal' ? CARD : A4;

  const page = scope.drawImage(size, (canvas) => {
    const paint = scope.own(skia.Paint());
    function box(colour: string, x: number, y: number, width: number, height: number) {
      paint.setColor(skia.Color(colour));
      canvas.drawRect({ x, y, width, height }, paint);
    }
    function write(text: string, x: number, y: number, fontSize: number, colour = '#222222') {
      paint.setColor(skia.Color(colour));
      canvas.drawText(text, x, y, paint, scope.own(skia.Font(typeface, fontSize)));
    }

    box('#FCFBF7', 0, 0, size.width, size.height);
    box(ink, MARGIN, MARGIN, size.width - 2 * MARGIN, 170);
    write(sample.heading, MARGIN + 36, MARGIN + 84, 60, '#FFFFFF');
    write(
      `${sample.party ?? 'Specimen'}  |  Page ${pageNumber}`,
      MARGIN + 36,
      MARGIN + 136,
      30,
      '#FFFFFF',
    );
    factsOf(sample).forEach(([label, value], row) => {
      write(label, MARGIN, 350 + row * 64, 32, '#666666');
      write(value, 440, 350 + row * 64, 38);
    });
    write(SMALL_PRINT, MARGIN, size.height - MARGIN, 22, '#666666');

    if (size === CARD) return box('#D9DDE3', 940, 310, 220, 280);
    for (let row = 0; row < 11; row++) {
      const y = 660 + row * 76;
      box(row % 2 ? '#FCFBF7' : '#ECEAE2', MARGIN, y, size.width - 2 * MARGIN, 76);
      write(
        `${row + 1}.  Item ${random.integer(1000, 9999)}, as per schedule`,
        MARGIN + 24,
        y + 48,
        28,
      );
      write(random.between(100, 900).toFixed(2), 1020, y + 48, 28);
    }
  });

  const jpeg = scope.encode(page, PAGE_FORMAT.quality);
  scope.close();
  return jpeg;
}
