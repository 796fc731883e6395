import { type Day, dayOf, shiftDays } from './day';
import type { DocumentRecord } from './document';
import { DATE_RULES } from './upcoming';

type Deadline = Pick<DocumentRecord, 'type' | 'secondaryDate'>;
type DeadlineState = Pick<DocumentRecord, 'deadlineSetOn' | 'settledAt'>;
type Saved = Deadline & DeadlineState;

/** A bill that is entered this long after it fell due is being filed, and was most likely paid. */
const OLD_BILL_DAYS = 30;

const isUnchanged = (deadline: Deadline, saved: Saved) =>
  saved.type === deadline.type && saved.secondaryDate === deadline.secondaryDate;

/**
 * The form asks whether a new deadline in the past is already paid or renewed. This is the answer
 * that it starts with, or null when there is nothing to ask.
 */
export function suggestSettled(
  deadline: Deadline,
  saved: Saved | null,
  today: Day,
): boolean | null {
  const { type, secondaryDate } = deadline;
  if (!DATE_RULES[type]?.done || secondaryDate === null || secondaryDate >= today) return null;
  if (saved && isUnchanged(deadline, saved)) return null;

  const isCorrection = saved?.type === type && saved.secondaryDate !== null;
  if (isCorrection) return saved.settledAt !== null;
  return type === 'receipt_bill' && secondaryDate < shiftDays(today, -OLD_BILL_DAYS);
}

/** "Paid" belongs to one deadline: a new date, or a new kind of date, starts afresh. */
export function deadlineState(
  deadline: Deadline,
  saved: Saved | null,
  now: number,
  alreadySettled?: boolean | null,
): DeadlineState {
  if (saved && isUnchanged(deadline, saved)) {
    return { deadlineSetOn: saved.deadlineSetOn, settledAt: saved.settledAt };
  }
  const today = dayOf(now);
  const { secondaryDate } = deadline;
  const suggestion = suggestSettled(deadline, saved, today);
  const settled = suggestion !== null && (alreadySettled ?? suggestion);
  return {
    deadlineSetOn: secondaryDate && (secondaryDate < today ? secondaryDate : today),
    settledAt: settled ? (saved?.settledAt ?? now) : null,
  };
}

/** The same rule as the `upcoming_on` column's, for a record in hand. */
export function isOverdue(
  { type, secondaryDate, deadlineSetOn, settledAt }: Saved,
  today: Day,
): boolean {
  if (!DATE_RULES[type]?.done || secondaryDate === null || deadlineSetOn === null) return false;
  return settledAt === null && deadlineSetOn <= secondaryDate && secondaryDate < today;
}
