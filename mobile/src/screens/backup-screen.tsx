import { useNavigation } from '@react-navigation/native';
import { SignInRow } from '@/components/account/sign-in-row';
import { BackupStatusCard } from '@/components/backup/backup-status-card';
import { CheckBackupRow } from '@/components/backup/check-backup-row';
import { AlertBanner, StoppedByChangeBanner } from '@/components/backup/banners';
import { ConsentDialog } from '@/components/backup/consent-dialog';
import { ErrorBanner } from '@/components/ui/banner';
import { MenuRow, SwitchRow } from '@/components/ui/menu-row';
import { useOverlays } from '@/components/ui/overlay-host';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { messageFor } from '@/domain/errors/user-error';
import { useSetting } from '@/hooks/use-app';
import { useBackupOverview, useFailedDocuments } from '@/hooks/use-backup';
import { useBackupSwitch } from '@/hooks/use-backup-switch';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { t } from '@/i18n';

export function BackupScreen() {
  const navigation = useNavigation();
  const overlays = useOverlays();
  const alerts = useBackupOverview()?.alerts ?? [];
  const failed = useFailedDocuments();
  const enabled = useSetting('backupEnabled');
  const wifiOnly = useSetting('wifiOnly');
  const backupSwitch = useBackupSwitch((drive) => overlays.show(<ConsentDialog drive={drive} />));
  const changeSettings = useChangeSettings();

  return (
    <PushedScreen title={t('Backup')}>
      <ScrollBody>
        <StoppedByChangeBanner />
        {alerts.map((alert) => (
          <AlertBanner key={alert.cause} alert={alert} />
        ))}
        <BackupStatusCard />
        {failed.map(({ id, name, code }) => (
          <MenuRow
            key={id}
            icon="alert-circle-outline"
            label={name}
            hint={messageFor(code)}
            onPress={() => navigation.navigate('DocumentDetail', { id })}
          />
        ))}
        <SwitchRow
          icon="cloud-upload-outline"
          label={t('Back up to my drive')}
          hint={
            backupSwitch.busy && !enabled
              ? t('Reaching your drive')
              : t('Part of Premium. Copies go straight to a drive that you own.')
          }
          on={enabled}
          onChange={backupSwitch.run}
        />
        <ErrorBanner message={backupSwitch.error} />
        <SwitchRow
          icon="wifi-outline"
          label={t('Wi-Fi only')}
          hint={t("Another phone's hotspot counts as Wi-Fi. Wi-Fi under a VPN may not.")}
          on={wifiOnly}
          onChange={(on) => changeSettings({ wifiOnly: on })}
        />
        <SignInRow />
        {enabled && <CheckBackupRow />}
      </ScrollBody>
    </PushedScreen>
  );
}
