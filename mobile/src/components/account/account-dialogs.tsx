import { useReportLinkChange } from '@/hooks/use-account';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Dialog } from '../ui/dialog';
import { PromptDialog } from '../ui/prompt-dialog';

const nothingIsDeleted = () =>
  t('The documents on this phone and on your drive stay where they are.');

/** Returns a function that ends all that needs the drive, and forgets what was read from it. */
function useLetGoOfDrive(): () => Promise<void> {
  const { backup, restorer } = useApp();
  return async () => {
    await restorer.dismiss();
    await backup.disconnect();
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
      title={t('Unlink your drive?')}
      message={`${t('Backup stops on all your phones.')} ${nothingIsDeleted()}`}
      confirmLabel={t('Unlink')}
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
      title={t('Sign out?')}
      message={`${t('Backup turns off on this phone.')} ${nothingIsDeleted()}`}
      confirmLabel={t('Sign out')}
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
    toasts.show(t('Your account has been deleted'));
    onDone();
  }

  return (
    <PromptDialog
      title={t('Delete your account?')}
      message={`${t('Your email and drive link are erased from our server.')} ${nothingIsDeleted()}`}
      field={{
        label: t('Your password'),
        secureTextEntry: true,
        autoCapitalize: 'none',
        autoComplete: 'current-password',
      }}
      confirmLabel={t('Delete')}
      dangerous
      onConfirm={deleteAccount}
    />
  );
}
