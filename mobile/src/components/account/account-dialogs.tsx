import { useReportLinkChange } from '@/hooks/use-account';
import { useApp } from '@/hooks/use-app';
import { Dialog } from '../ui/dialog';
import { PromptDialog } from '../ui/prompt-dialog';

const NOTHING_IS_DELETED = 'The documents on this phone and on your drive stay where they are.';

export function UnlinkDriveDialog() {
  const { accounts, backup } = useApp();
  const reportLinkChange = useReportLinkChange();

  async function unlink() {
    await accounts.removeDriveLink();
    await backup.turnOff();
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

export function SignOutDialog({ onDone }: { onDone: () => void }) {
  const { accounts, backup } = useApp();

  async function signOut() {
    await backup.turnOff();
    await accounts.signOut();
    onDone();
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
  const { accounts, backup, toasts } = useApp();

  async function deleteAccount(password: string) {
    await accounts.deleteAccount(password);
    await backup.turnOff();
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
