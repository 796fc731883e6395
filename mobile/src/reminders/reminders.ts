import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import type { Database } from '@/db/database';
import { listOpenDates } from '@/db/upcoming';
import { dayOf, shiftDays } from '@/domain/day';
import { DATE_RULES, DATED_TYPES } from '@/domain/upcoming';
import type { LocalNotification, Notifications } from '@/services/notifications';
import type { Clock, Lifecycle, Unsubscribe } from '@/services/system';
import type { LanguageStore } from '@/store/language-store';
import type { SettingsStore } from '@/store/settings-store';
import { firstReminderDay, MOST_REMINDERS, planReminders } from './schedule';

interface Dependencies {
  db: Database;
  settings: SettingsStore;
  language: LanguageStore;
  notifications: Notifications;
  lifecycle: Lifecycle;
  clock: Clock;
}

/** Keeps the system's list of scheduled notifications equal to what `planReminders` says. */
export function createReminders({
  db,
  settings,
  language,
  notifications,
  lifecycle,
  clock,
}: Dependencies) {
  const enqueue = pLimit(1);

  async function plan(): Promise<LocalNotification[]> {
    const { remindersEnabled, lockEnabled } = settings.getState();
    if (!remindersEnabled || !(await notifications.hasPermission())) return [];

    const now = clock.now();
    const today = dayOf(now);
    // The nearest of all reminders are among the nearest of each kind, so no more need reading.
    const spans = DATED_TYPES.flatMap((type) => [
      { type, from: today, to: today, limit: MOST_REMINDERS },
      ...DATE_RULES[type].remindDaysBefore.map((days) => ({
        type,
        from: shiftDays(firstReminderDay(now), days),
        limit: MOST_REMINDERS,
      })),
    ]);
    return planReminders(await db.read((sql) => listOpenDates(sql, spans)), now, {
      discreet: lockEnabled,
    });
  }

  const align = () =>
    enqueue(async () => {
      const wanted = await plan();
      const scheduled = await notifications.listScheduled();
      for (const stale of without(scheduled, wanted)) await notifications.cancel(stale.id);
      for (const missing of without(wanted, scheduled)) await notifications.schedule(missing);
    });

  return {
    align,

    /** False when the permission is refused. The choice is kept, and takes effect once it is given. */
    async turnOn(): Promise<boolean> {
      const allowed = await notifications.requestPermission();
      await settings.update({ remindersEnabled: true });
      return allowed;
    },

    turnOff: () => settings.update({ remindersEnabled: false }),

    start(onFailure: (error: unknown) => void): Unsubscribe {
      // One that is already waiting its turn will see this change too.
      const alignSoon = () => {
        if (enqueue.pendingCount === 0) align().catch(onFailure);
      };
      const subscriptions = [
        db.onWrite((topic) => topic === 'library' && alignSoon()),
        lifecycle.onChange((phase) => phase === 'active' && alignSoon()),
        language.subscribe(alignSoon),
        settings.subscribe((now, before) => {
          if (now.lockEnabled && !before.lockEnabled) notifications.dismissShown().catch(onFailure);
          if (
            now.lockEnabled !== before.lockEnabled ||
            now.remindersEnabled !== before.remindersEnabled
          )
            alignSoon();
        }),
      ];
      alignSoon();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

function without(some: LocalNotification[], others: LocalNotification[]): LocalNotification[] {
  const byId = new Map(others.map((other) => [other.id, other]));
  return some.filter((one) => !shallow(one, byId.get(one.id)));
}
