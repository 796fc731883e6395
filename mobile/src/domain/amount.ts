import { CURRENCIES, RUPEE } from '@/constants/currencies';
import { LIMITS } from '@/constants/limits';
import { t } from '@/i18n';
import { groupInLakhs, groupInThousands } from '@/i18n/digits';
import { toAsciiDigits } from './text';

/** Money in whole hundredths (paise, cents), so that sums and comparisons are exact. */
export type Amount = number;

type ParsedAmount =
  { amount: Amount | null; error?: undefined } | { amount?: undefined; error: string };

// Longer ones first, since the first that fits is taken.
const RUPEE_WORDS = [
  'rupees',
  'rupee',
  'rs',
  're',

  'रुपये',
  'रुपए',
  'रु',
  'रू',
  'ரூ',
  'రూ',
  'ರೂ',
  'രൂ',
  'રૂ',
];
const INVISIBLE = /\p{Cf}/gu;
// "500/-", "500 only", and the full stop of a sentence that the amount was copied from.
const FLOURISH = /(\/\s*[-=]?)?\s*(only)?\.?$/;
const PLAIN_NUMBER = /^([\d,]*)(?:\.(\d*))?$/;
const WELL_GROUPED = /^(\d*|[1-9]\d?(,\d{2})*,\d{3}|[1-9]\d{0,2}(,\d{3})+)$/;

function currencySign(currency: string): string {
  return CURRENCIES.find(({ code }) => code === currency)?.sign ?? `${currency} `;
}

/** Only the chosen currency's marks go, so that "$20" is never saved as twenty rupees. */
function withoutCurrencyMarks(text: string, currency: string): string {
  const bare = toAsciiDigits(text.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .toLowerCase()
    .trim()
    .replace(FLOURISH, '')
    .trim();
  const marks = [currency, currencySign(currency), ...(currency === RUPEE ? RUPEE_WORDS : [])].map(
    (mark) => mark.toLowerCase(),
  );

  const before = marks.find((mark) => bare.startsWith(mark)) ?? '';
  const after = marks.find((mark) => bare.endsWith(mark)) ?? '';
  const number = bare.slice(before.length, bare.length - after.length).trim();
  // "Rs.50" and "₹.50" are fifty rupees: that dot ends an abbreviation.
  return before && currency === RUPEE ? number.replace(/^[.:॰]\s*/, '') : number;
}

/** Reads an amount as people type it: "1,23,456.50", "₹ 500", "Rs. 500/-". Blank is no amount. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  if (text.trim() === '') return { amount: null };

  const number = withoutCurrencyMarks(text, currency);
  if (/^[-−–]/.test(number)) return { error: t('An amount cannot be less than 0.') };

  const parts = PLAIN_NUMBER.exec(number);
  if (!parts || !/\d/.test(number))
    return { error: t('Type the amount in digits only, such as 1250.50.') };

  const [, whole = '', decimals = ''] = parts;
  if (!WELL_GROUPED.test(whole))
    return { error: t('A comma is out of place. Use a dot before decimals, such as 444.50.') };
  if (decimals.length > 2) return { error: t('Use at most 2 decimals.') };

  const amount = Number(whole.replaceAll(',', '') + decimals.padEnd(2, '0'));
  if (amount > LIMITS.amount)
    return {
      error: t('An amount can be at most {amount}.', {
        amount: formatAmount(LIMITS.amount, currency),
      }),
    };
  return { amount };
}

function decimalsOf(amount: Amount): string {
  const hundredths = amount % 100;
  return hundredths === 0 ? '' : `.${String(hundredths).padStart(2, '0')}`;
}

export function formatWithoutSign(amount: Amount, currency = RUPEE): string {
  const group = currency === RUPEE ? groupInLakhs : groupInThousands;
  return group(Math.floor(amount / 100)) + decimalsOf(amount);
}

/** For reading: "₹1,23,456.50", "$20". */
export function formatAmount(amount: Amount, currency: string): string {
  return currencySign(currency) + formatWithoutSign(amount, currency);
}

/** For editing: "123456.50", "20". */
export function amountToText(amount: Amount | null): string {
  return amount === null ? '' : `${Math.floor(amount / 100)}${decimalsOf(amount)}`;
}
