import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Dialog } from '../ui/dialog';
import { useOverlays } from '../ui/overlay-host';

/** Returns a function that offers reminders, unless they are on or have been offered before. */
export function useOfferReminders(): () => Promise<void> {
  const { reminders, services, settings, toasts } = useApp();
  const overlays = useOverlays();

  async function turnOn() {
    await reminders.turnOn();
    const allowed = await services.notifications.hasPermission();
    toasts.show(
      allowed
        ? t('Reminders are on.')
        : t("Allow notifications in your phone's settings to get reminders."),
    );
  }

  return async () => {
    const { remindersEnabled, remindersOffered } = settings.getState();
    if (remindersOffered) return;
    await settings.update({ remindersOffered: true });
    if (remindersEnabled) return;
    overlays.show(
      <Dialog
        title={t('Turn on reminders?')}
        message={t(
          'Paperpeti can remind you ahead of due dates, expiries and tickets. You can change this in Settings.',
        )}
        cancelLabel={t('Not now')}
        confirmLabel={t('Turn on')}
        onConfirm={turnOn}
      />,
    );
  };
}
