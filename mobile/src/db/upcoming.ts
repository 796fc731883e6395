import { fieldKey } from '@/backup/format/fields';
import { type Day, type DayRange, shiftDays } from '@/domain/day';
import { DATE_RULES, DATED_TYPES, type DatedType, type UpcomingItem } from '@/domain/upcoming';
import type { Sql } from '@/services/sql';
import { SUMMARY_COLUMNS } from './search';
import { selectNumber } from './select';

const OPEN_DATES = `
  FROM documents WHERE deleted_at IS NULL AND settled_at IS NULL AND type = ?
    AND upcoming_on BETWEEN ? AND ? ORDER BY upcoming_on LIMIT ?`;

const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };
const NO_LIMIT = -1;
const ITEMS_ON_HOME = 3;
/** Counting stops here, so that Home costs the same however many there are. */
export const MOST_OVERDUE_COUNTED = 100;

const TYPES_THAT_FALL_OVERDUE = DATED_TYPES.filter((type) => DATE_RULES[type].done);

interface Span extends Partial<DayRange> {
  type: DatedType;
  limit?: number;
}

/** The dates not yet marked done in any of the spans, the earliest first and each document once. */
export async function listOpenDates(sql: Sql, spans: Span[]): Promise<UpcomingItem[]> {
  const items = new Map<string, UpcomingItem>();
  for (const { type, from = ALL_TIME.from, to = ALL_TIME.to, limit = NO_LIMIT } of spans) {
    const dayKey = fieldKey(type, type === 'ticket' ? 'primaryDate' : 'secondaryDate');
    const rows = await sql.all<UpcomingItem>(
      `SELECT ${SUMMARY_COLUMNS}, upcoming_on AS day,
         coalesce(field_times ->> ?, created_at) AS enteredAt ${OPEN_DATES}`,
      [`$."${dayKey}"`, type, from, to, limit],
    );
    for (const row of rows) items.set(row.id, row);
  }
  return [...items.values()].sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day));
}

export function listOverdue(sql: Sql, today: Day, limit = NO_LIMIT): Promise<UpcomingItem[]> {
  return listOpenDates(
    sql,
    TYPES_THAT_FALL_OVERDUE.map((type) => ({ type, to: shiftDays(today, -1), limit })),
  );
}

export function listUpcoming(sql: Sql, range: DayRange): Promise<UpcomingItem[]> {
  return listOpenDates(
    sql,
    DATED_TYPES.map((type) => ({ type, ...range })),
  );
}

export async function readUpcomingForHome(sql: Sql, today: Day) {
  const soon = await listOpenDates(
    sql,
    DATED_TYPES.map((type) => ({
      type,
      from: today,
      to: shiftDays(today, DATE_RULES[type].daysOnHome),
      limit: ITEMS_ON_HOME,
    })),
  );
  const late = await listOverdue(sql, today, ITEMS_ON_HOME);
  // What is overdue leads, but never crowds out the next date.
  const lateShown = late.slice(0, soon.length > 0 ? ITEMS_ON_HOME - 1 : ITEMS_ON_HOME);

  let overdue = 0;
  for (const type of TYPES_THAT_FALL_OVERDUE) {
    overdue += await selectNumber(sql, `SELECT count(*) AS value FROM (SELECT 1 ${OPEN_DATES})`, [
      type,
      ALL_TIME.from,
      shiftDays(today, -1),
      MOST_OVERDUE_COUNTED - overdue,
    ]);
  }
  return { next: [...lateShown, ...soon].slice(0, ITEMS_ON_HOME), overdue };
}
