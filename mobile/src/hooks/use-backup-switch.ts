import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { DrivePreview } from '@/domain/backup-status';
import { hasCode } from '@/domain/errors/user-error';
import { useAttempt } from './use-action';
import { useApp } from './use-app';
import { useOnFocus } from './use-on-focus';

type SetupScreen = 'Paywall' | 'SignIn' | 'LinkDrive';

/**
 * Turning backup on leads through whatever it still needs: premium, a sign-in, a drive. It carries
 * on each time that the user comes back with a step done, and stops if they come back without.
 */
export function useBackupSwitch(askConsent: (drive: DrivePreview) => void) {
  const { backup, premium, session, accounts } = useApp();
  const navigation = useNavigation();
  const sentTo = useRef<SetupScreen>(null);

  async function findMissingStep(): Promise<SetupScreen | null> {
    if (!(await premium.isActive())) return 'Paywall' as const;
    if (session.getState().status !== 'signed_in') return 'SignIn';
    try {
      return (await accounts.getDriveLink()) ? null : 'LinkDrive';
    } catch (error) {
      if (hasCode(error, 'signed_out')) return 'SignIn';
      if (hasCode(error, 'link_unreadable')) return 'LinkDrive';
      throw error;
    }
  }

  async function turnOn() {
    const cameBackFrom = sentTo.current;
    sentTo.current = null;
    const step = await findMissingStep();
    if (step === null) {
      const drive = await backup.previewDrive();
      if (navigation.isFocused()) askConsent(drive);
      return;
    }
    if (step === cameBackFrom) return;
    sentTo.current = step;
    navigation.navigate(step);
  }

  const change = useAttempt((on: boolean) => (on ? turnOn() : backup.turnOff()));
  useOnFocus(() => {
    if (sentTo.current) change.run(true);
  });
  return change;
}
