import { useReportLinkChange } from '@/hooks/use-account';
import { useApp } from '@/hooks/use-app';
import { Dialog } from '../ui/dialog';
import { PromptDialog } from '../ui/prompt-dialog';

const NOTHING_IS_DELETED = 'The documents on this phone and on your drive stay where they are.';

/** Returns a function that ends all that needs the drive, and forgets what was read from it. */
function useLetGoOfDrive(): () => Promise<void> {
  const { backup, restorer } = useApp();
  return async () => {
    await restorer.dismiss();
    await backup.forgetDrive();
  };
}

export function UnlinkDriveDialog() {
  const { accounts } = useApp();
  const letGoOfDrive = useLetGoOfDrive();
  const reportLinkChange = useReportLinkChange();

  async function unlink() {
    await accounts.removeDriveLink();
    await letGoOfDrive();
    reportLinkChange(null);
  }

  return (
    <Dialog
      title="Unlink your drive?"
      message={`Backup stops on all your phones. ${NOTHING_IS_DELETED}`}
      confirmLabel="Unlink"
      dangerous
      onConfirm={unlink}
    />
  );
}

export function SignOutDialog({ onDone }: { onDone?: () => void }) {
  const { accounts } = useApp();
  const letGoOfDrive = useLetGoOfDrive();

  async function signOut() {
    // Together, since a backup that is waiting for our server stops only once the sign-in ends.
    await Promise.all([letGoOfDrive(), accounts.signOut()]);
    onDone?.();
  }

  return (
    <Dialog
      title="Sign out?"
      message={`Backup turns off on this phone. ${NOTHING_IS_DELETED}`}
      confirmLabel="Sign out"
      onConfirm={signOut}
    />
  );
}

export function DeleteAccountDialog({ onDone }: { onDone: () => void }) {
  const { accounts, toasts } = useApp();
  const letGoOfDrive = useLetGoOfDrive();

  async function deleteAccount(password: string) {
    await accounts.deleteAccount(password);
    await letGoOfDrive();
    toasts.show('Your account has been deleted');
    onDone();
  }

  return (
    <PromptDialog
      title="Delete your account?"
      message={`Your email and drive link are erased from our server. ${NOTHING_IS_DELETED}`}
      field={{
        label: 'Your password',
        secureTextEntry: true,
        autoCapitalize: 'none',
        autoComplete: 'current-password',
      }}
      confirmLabel="Delete"
      dangerous
      onConfirm={deleteAccount}
    />
  );
}
