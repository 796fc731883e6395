import type { DrivePreview } from '@/domain/backup-status';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Dialog } from '../ui/dialog';
import { Point } from '../ui/point';

/** Nothing goes to a drive until the user has seen whose it is and what it holds. */
export function ConsentDialog({ drive }: { drive: DrivePreview }) {
  const { backup } = useApp();
  const { email, host, username, documents } = drive;
  return (
    <Dialog
      title={t('Back up to this drive?')}
      message={t(
        'Anyone who can open it, or sign in as {email}, will be able to read every document on this phone.',
        { email },
      )}
      confirmLabel={t('Back up')}
      onConfirm={() => backup.turnOn(drive)}
    >
      <Point
        icon="server-outline"
        title={host}
        detail={t('Its user name is {username}.', { username })}
      />
      <Point
        icon="documents-outline"
        title={
          documents === 0
            ? t('It holds no documents yet')
            : t(
                '{count, plural, one {It already holds # document} other {It already holds # documents}}',
                { count: documents },
              )
        }
      />
    </Dialog>
  );
}
