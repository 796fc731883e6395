import { dayOf, daysBetween, formatDay } from '@/domain/day';
import { isOverdue } from '@/domain/deadline';
import type { DocumentRecord } from '@/domain/document';
import { DATE_RULES } from '@/domain/upcoming';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useToday } from '@/hooks/use-today';
import { useMarkDone } from '@/hooks/use-upcoming';
import { t } from '@/i18n';
import { Banner } from '../ui/banner';
import { SwitchRow } from '../ui/menu-row';

/** "Paid" for a bill with a due date, "Renewed" for an ID with an expiry; nothing for the rest. */
export function DeadlineRow({
  record: { id, type, secondaryDate, settledAt },
}: {
  record: DocumentRecord;
}) {
  const { filing } = useApp().library;
  const setSettled = useAction((settled: boolean) => filing.setSettled(id, settled));
  const done = DATE_RULES[type]?.done;
  if (!done || secondaryDate === null) return null;

  return (
    <SwitchRow
      icon="checkmark-done-outline"
      label={done.state()}
      hint={
        settledAt === null
          ? t('Stops its reminders')
          : t('Marked on {date}', { date: formatDay(dayOf(settledAt)) })
      }
      on={settledAt !== null}
      onChange={setSettled.run}
    />
  );
}

export function OverdueBanner({ record }: { record: DocumentRecord }) {
  const today = useToday();
  const markDone = useMarkDone();
  const { id, name, type, secondaryDate } = record;
  const done = DATE_RULES[type]?.done;
  if (!done || secondaryDate === null || !isOverdue(record, today)) return null;

  return (
    <Banner
      kind="error"
      icon="time-outline"
      message={done.overdue(daysBetween(secondaryDate, today))}
      action={{ label: done.mark(), onPress: () => markDone({ id, name, done }) }}
    />
  );
}
