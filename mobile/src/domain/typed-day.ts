import { isExists } from 'date-fns/isExists';
import { inBothLanguages } from '@/i18n';
import { monthNames } from '@/i18n/dates';
import { type Day, dayOf } from './day';
import { toAsciiDigits } from './text';

/** A two-digit year from here on is in the last century. */
const CENTURY_PIVOT = 70;
const YEARS = { from: 1900, to: 2199 };

const normalise = (text: string) => toAsciiDigits(text.normalize('NFKC').toLowerCase());

function readMonth(text: string): number {
  if (/^\d\d?$/.test(text)) return Number(text) - 1;
  const fits = (name: string) => name === text || (text.length >= 3 && name.startsWith(text));
  // Bills print their months in English, whatever the app's language.
  const months = inBothLanguages(monthNames).flat();
  return months.findIndex((names) => names.map(normalise).some(fits)) % 12;
}

function readYear(text: string): number {
  const year = Number(text);
  if (text.length !== 2) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

/** Reads `8/1/27`, `08-01-2027` and `8th Jan 2027` day first, and also `Jan 8, 2027` and `2027-01-08`. */
export function parseTypedDay(typed: string): Day | null {
  const text = normalise(typed);
  const parts = text.replace(/(\d)(st|nd|rd|th)\b/, '$1').match(/\d+|[\p{L}\p{M}]+/gu);
  if (parts?.length !== 3) return null;

  let [day = '', month = '', year = ''] = parts;
  if (/^\d{4}$/.test(day)) [day, year] = [year, day];
  else if (/^\D/.test(day)) [day, month] = [month, day];

  const date = [readYear(year), readMonth(month), Number(day)] as const;
  const isBelievable = date[0] >= YEARS.from && date[0] <= YEARS.to;
  return isBelievable && isExists(...date) ? dayOf(new Date(...date)) : null;
}
