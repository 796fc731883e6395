import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DATE_LOCALE } from '@/i18n/dates';

/** A calendar day as `YYYY-MM-DD`. It never passes through UTC, so it is the same in every time zone. */
export type Day = string;

/** Both ends included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** The day that it is, where the phone is, at this time. */
export function dayOf(time: number | Date): Day {
  return format(time, 'yyyy-MM-dd');
}

/** Midnight of the day, where the phone is. */
export function startOf(day: Day): Date {
  return parseISO(day);
}

export function shiftDays(day: Day, days: number): Day {
  return dayOf(addDays(startOf(day), days));
}

export function shiftMonths(day: Day, months: number): Day {
  return dayOf(addMonths(startOf(day), months));
}

export function daysBetween(earlier: Day, later: Day): number {
  return differenceInCalendarDays(startOf(later), startOf(earlier));
}

export function monthOf(day: Day): DayRange {
  const from = `${day.slice(0, 7)}-01`;
  return { from, to: shiftDays(shiftMonths(from, 1), -1) };
}

/** India's financial year runs from April to March. */
export function financialYearOf(day: Day): DayRange {
  const firstYear = startOf(shiftMonths(day, -3)).getFullYear();
  return { from: `${firstYear}-04-01`, to: `${firstYear + 1}-03-31` };
}

/** "1 Apr 2026", unless given another date-fns pattern. */
export function formatDay(day: Day, pattern = 'd MMM yyyy'): string {
  return format(startOf(day), pattern, { locale: DATE_LOCALE });
}

/** "1 Apr 2026, 9:05 am", unless given another date-fns pattern. */
export function formatTime(time: number, pattern = 'd MMM yyyy, h:mm aaa'): string {
  return format(time, pattern, { locale: DATE_LOCALE });
}
