import type { LocalNotification, Notifications } from '@/services/notifications';
import { createListeners } from './listeners';

export function createFakeNotifications() {
  const scheduled = new Map<string, LocalNotification>();
  const taps = createListeners<string>();
  let shown: LocalNotification[] = [];
  let permission: 'not_asked' | 'granted' | 'denied' = 'not_asked';
  let launchTap: string | null = null;

  const notifications: Notifications = {
    hasPermission: async () => permission === 'granted',
    async requestPermission() {
      if (permission === 'not_asked') permission = 'granted';
      return permission === 'granted';
    },
    listScheduled: async () => [...scheduled.values()],
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
    async dismissShown() {
      shown = [];
    },
    onTap(listener) {
      if (launchTap) listener(launchTap);
      launchTap = null;
      return taps.add(listener);
    },
  };

  return {
    ...notifications,
    wasAsked: () => permission !== 'not_asked',
    inTray: () => shown,
    tap: taps.emit,
    tapWhileAppIsClosed(documentId: string) {
      launchTap = documentId;
    },
    deny() {
      permission = 'denied';
    },
    allowInSettings() {
      permission = 'granted';
    },
    showAllScheduled() {
      shown = [...scheduled.values()];
      scheduled.clear();
    },
  };
}
