import { useApp } from '@/hooks/use-app';
import { Dialog } from '../ui/dialog';
import { useOverlays } from '../ui/overlay-host';

/** Returns a function that offers reminders, unless they are on or have been offered before. */
export function useOfferReminders(): () => Promise<void> {
  const { reminders, settings, toasts } = useApp();
  const overlays = useOverlays();

  async function turnOn() {
    const allowed = await reminders.turnOn();
    toasts.show(
      allowed
        ? 'Reminders are on.'
        : "Allow notifications in your phone's settings to get reminders.",
    );
  }

  return async () => {
    const { remindersEnabled, remindersOffered } = settings.getState();
    if (remindersOffered) return;
    await settings.update({ remindersOffered: true });
    if (remindersEnabled) return;
    overlays.show(
      <Dialog
        title="Turn on reminders?"
        message="Paperpeti can remind you ahead of due dates, expiries and tickets. You can change this in Settings."
        cancelLabel="Not now"
        confirmLabel="Turn on"
        onConfirm={turnOn}
      />,
    );
  };
}
