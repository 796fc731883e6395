import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import type { LocalNotification, Notifications } from '@/services/notifications';

const CHANNEL_ID = 'reminders';

/**
 * Local only. Asking for a push token would put this library on the network, so nothing does.
 * With no channel of their own, Android shows reminders in the library's fallback channel.
 */
export function createNotifications({ ownChannel = true } = {}): Notifications {
  return {
    hasPermission: async () => isAllowed(await Expo.getPermissionsAsync()),

    async requestPermission() {
      // Android asks the user only once the app has a channel.
      if (ownChannel) await createChannel();
      return isAllowed(
        await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },

    listScheduled: async () => (await Expo.getAllScheduledNotificationsAsync()).map(fromRequest),

    async schedule({ id, documentId, at, title, body }) {
      // A time can pass while the others are being scheduled, and iOS would throw.
      if (at <= Date.now()) return Expo.cancelScheduledNotificationAsync(id);
      if (ownChannel) await createChannel();
      await Expo.scheduleNotificationAsync({
        identifier: id,
        // iOS keeps only a countdown, so the time itself travels in the data.
        content: { title, body, sound: true, data: { documentId, at } },
        trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
      });
    },

    cancel: (id) => Expo.cancelScheduledNotificationAsync(id),

    dismissShown: () => Expo.dismissAllNotificationsAsync(),

    onTap(listener) {
      showWhileAppIsOpen();
      const report = (tap: Expo.NotificationResponse | null) => {
        if (!tap) return;
        Expo.clearLastNotificationResponse();
        const { documentId } = fromRequest(tap.notification.request);
        if (documentId) listener(documentId);
      };
      const subscription = Expo.addNotificationResponseReceivedListener(report);
      report(Expo.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}

/** On Android, `granted` overlooks the switch that turns off all of an app's notifications. */
function isAllowed({ status }: Expo.NotificationPermissionsStatus): boolean {
  return status === Expo.PermissionStatus.GRANTED;
}

function fromRequest({ identifier, content }: Expo.NotificationRequest): LocalNotification {
  const { documentId, at } = content.data ?? {};
  return {
    id: identifier,
    documentId: typeof documentId === 'string' ? documentId : '',
    at: typeof at === 'number' ? at : 0,
    title: content.title ?? '',
    body: content.body ?? '',
  };
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Expo.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('Reminders'),
    description: t('Bills that fall due, tickets, and warranties and IDs that run out'),
    importance: Expo.AndroidImportance.HIGH,
  });
}

function showWhileAppIsOpen(): void {
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}
