import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from '@/i18n';
import { Dialog } from './dialog';
import { useOverlays } from './overlay-host';

const WAYS_BACK = ['GO_BACK', 'POP'];

interface Props {
  when: boolean;
  /** While the work is being saved, Back does nothing. */
  busy?: boolean;
  title: string;
  message: string;
  cancelLabel?: string;
  confirmLabel?: string;
  onDiscard?: () => Promise<void>;
}

/** Asks before Back loses something. Moving on to another screen is not leaving, and passes. */
export function LeaveGuard({
  when,
  busy = false,
  title,
  message,
  cancelLabel,
  confirmLabel,
  onDiscard,
}: Props) {
  const navigation = useNavigation();
  const overlays = useOverlays();

  usePreventRemove(when || busy, ({ data: { action } }) => {
    if (!WAYS_BACK.includes(action.type)) return navigation.dispatch(action);
    if (busy) return;

    const discardAndLeave = async () => {
      await onDiscard?.();
      navigation.dispatch(action);
    };
    overlays.show(
      <Dialog
        title={title}
        message={message}
        cancelLabel={cancelLabel ?? t('Keep editing')}
        confirmLabel={confirmLabel ?? t('Discard')}
        dangerous
        onConfirm={discardAndLeave}
      />,
    );
  });
  return null;
}
