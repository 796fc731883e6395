import { listOverdue, listUpcoming, readUpcomingForHome } from '@/db/upcoming';
import { type Day, monthOf, shiftMonths } from '@/domain/day';
import type { DoneWords } from '@/domain/upcoming';
import { useAction } from './use-action';
import { useApp } from './use-app';
import { useRead } from './use-database';

const MONTHS_LISTED = 12;

export function useUpcomingForHome(today: Day) {
  return useRead(['library', 'upcoming on home', today], (sql) => readUpcomingForHome(sql, today));
}

/** The dates of a year from this month on. Unless the month is still to come, overdue ones lead. */
export function useUpcomingFrom(month: Day, today: Day) {
  const { from } = monthOf(month);
  const { to } = monthOf(shiftMonths(from, MONTHS_LISTED - 1));
  return useRead(['library', 'upcoming', from, today], async (sql) =>
    from > today
      ? listUpcoming(sql, { from, to })
      : [...(await listOverdue(sql, today)), ...(await listUpcoming(sql, { from: today, to }))],
  );
}

/** Returns a function that marks a deadline as done, and offers Undo. */
export function useMarkDone() {
  const { library, toasts } = useApp();
  return useAction(async ({ id, name, done }: { id: string; name: string; done: DoneWords }) => {
    await library.filing.setSettled(id, true);
    toasts.show(done.marked(name), () => library.filing.setSettled(id, false));
  }).run;
}
