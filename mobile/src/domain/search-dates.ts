import { inBothLanguages } from '@/i18n';
import { monthNames } from '@/i18n/dates';
import type { Day } from './day';
import { foldForSearch } from './search-text';

/** A day with `?` for each digit that was not typed: `????-03-??` is any March. */
export type DayPattern = string;

const YEAR = /^(19|20)\d\d$/;
const DAY_OF_MONTH = /^(\d\d?)(st|nd|rd|th)?$/;

const twoDigits = (number: string | number) => String(number).padStart(2, '0');

/** Each month's number, by its long and short names in English and in the app's language. */
export function listMonthNames(): Map<string, string> {
  const numbers = new Map([['sept', '09']]);
  for (const months of inBothLanguages(monthNames)) {
    months.forEach((names, index) => {
      for (const name of names) numbers.set(foldForSearch(name), twoDigits(index + 1));
    });
  }
  return numbers;
}

/**
 * The days that a folded word can mean: "2026", "march", "03 2026", or day first, "14 03 2026".
 * A bare 14 is a day only beside a month's name, so that "class 10" is not about the tenth.
 */
export function readDayPattern(
  word: string,
  neighbours: string[],
  months: Map<string, string>,
): DayPattern | null {
  function pattern({ day, month, year }: Partial<Record<'day' | 'month' | 'year', string>>) {
    const text = [
      year?.replace(/^\d\d$/, '20$&') ?? '????',
      month ? (months.get(month) ?? twoDigits(month)) : '??',
      day ? twoDigits(day.replace(DAY_OF_MONTH, '$1')) : '??',
    ].join('-');
    return /^[\d?]{4}-[\d?]{2}-[\d?]{2}$/.test(text) ? text : null;
  }

  if (YEAR.test(word)) return pattern({ year: word });
  if (months.has(word)) return pattern({ month: word });
  if (DAY_OF_MONTH.test(word)) {
    const month = neighbours.find((neighbour) => months.has(neighbour));
    return month ? pattern({ day: word, month }) : null;
  }

  const parts = word.split(/[ .]/);
  const [first = '', second = '', third] = parts;
  if (parts.length === 3) {
    return YEAR.test(first)
      ? pattern({ year: first, month: second, day: third })
      : pattern({ day: first, month: second, year: third });
  }
  // 12.10 is an amount.
  if (parts.length !== 2 || word.includes('.')) return null;
  return pattern(
    YEAR.test(second) ? { month: first, year: second } : { day: first, month: second },
  );
}

export function fitsPattern(day: Day, pattern: DayPattern): boolean {
  return [...pattern].every((digit, index) => digit === '?' || digit === day[index]);
}
