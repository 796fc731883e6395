import { BrandScreen } from '@/components/ui/brand-column';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/layout';
import { useOverlays } from '@/components/ui/overlay-host';
import { errorMessage, hasCode } from '@/domain/errors/user-error';
import { useAction } from '@/hooks/use-action';
import { t } from '@/i18n';

interface Props {
  error: unknown;
  onRetry: () => Promise<unknown>;
  onRestore: () => Promise<unknown>;
}

export function StartupErrorScreen({ error, onRetry, onRestore }: Props) {
  const overlays = useOverlays();
  const retry = useAction(onRetry);
  const advice = errorMessage(error, t('Try again, and restart the phone if that does not help.'));
  // A cause that has a name, such as a full disk, also has a better fix.
  const mayBeDamaged = hasCode(error, 'unknown');

  const offerToRestore = () =>
    overlays.show(
      <Dialog
        title={t('Start again from a backup?')}
        message={t(
          'Paperpeti will open empty, with backup off, and you can restore from your drive or a saved file. What is on this phone now is set aside, not deleted, but the app will no longer show it.',
        )}
        confirmLabel={t('Start again')}
        dangerous
        onConfirm={onRestore}
      />,
    );

  return (
    <BrandScreen
      title={t('Your papers could not be opened')}
      message={`${t('Nothing has been deleted.')} ${advice}`}
    >
      <Column>
        <Button label={t('Retry')} busy={retry.busy} onPress={retry.run} />
        {mayBeDamaged && (
          <Button kind="secondary" label={t('Restore from backup')} onPress={offerToRestore} />
        )}
      </Column>
    </BrandScreen>
  );
}
