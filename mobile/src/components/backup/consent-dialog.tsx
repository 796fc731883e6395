import type { DrivePreview } from '@/domain/backup-status';
import { countOf } from '@/domain/numbers';
import { useApp } from '@/hooks/use-app';
import { Dialog } from '../ui/dialog';
import { Point } from '../ui/point';

/** Nothing goes to a drive until the user has seen whose it is and what it holds. */
export function ConsentDialog({ drive }: { drive: DrivePreview }) {
  const { backup } = useApp();
  const { email, host, username, documents } = drive;
  return (
    <Dialog
      title="Back up to this drive?"
      message={`Anyone who can open it, or sign in as ${email}, will be able to read every document on this phone.`}
      confirmLabel="Back up"
      onConfirm={() => backup.turnOn(drive)}
    >
      <Point icon="server-outline" title={host} detail={`Its user name is ${username}.`} />
      <Point
        icon="documents-outline"
        title={
          documents === 0
            ? 'It holds no documents yet'
            : `It already holds ${countOf(documents, 'document')}`
        }
      />
    </Dialog>
  );
}
