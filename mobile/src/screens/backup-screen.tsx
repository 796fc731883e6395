import { SignInRow } from '@/components/account/sign-in-row';
import { BackupStatusCard } from '@/components/backup/backup-status-card';
import { CheckBackupRow } from '@/components/backup/check-backup-row';
import { TroubleBanner } from '@/components/backup/trouble-banner';
import { ErrorBanner } from '@/components/ui/banner';
import { SwitchRow } from '@/components/ui/menu-row';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useSetting } from '@/hooks/use-app';
import { useBackupOverview } from '@/hooks/use-backup';
import { useBackupSwitch } from '@/hooks/use-backup-switch';
import { useChangeSettings } from '@/hooks/use-change-settings';

export function BackupScreen() {
  const { trouble } = useBackupOverview();
  const enabled = useSetting('backupEnabled');
  const wifiOnly = useSetting('wifiOnly');
  const backupSwitch = useBackupSwitch();
  const changeSettings = useChangeSettings();

  return (
    <PushedScreen title="Backup">
      <ScrollBody>
        {trouble && trouble.cause !== 'waiting' && <TroubleBanner trouble={trouble} />}
        <BackupStatusCard />
        <SwitchRow
          icon="cloud-upload-outline"
          label="Back up to my drive"
          hint={
            backupSwitch.busy && !enabled
              ? 'Reaching your drive'
              : 'Part of Premium. Copies go straight to a drive that you own.'
          }
          on={enabled}
          onChange={backupSwitch.run}
        />
        <ErrorBanner message={backupSwitch.error} />
        <SwitchRow
          icon="wifi-outline"
          label="Wi-Fi only"
          hint="Another phone's hotspot counts as Wi-Fi. Wi-Fi under a VPN may not."
          on={wifiOnly}
          onChange={(on) => changeSettings({ wifiOnly: on })}
        />
        <SignInRow />
        {enabled && <CheckBackupRow />}
      </ScrollBody>
    </PushedScreen>
  );
}
