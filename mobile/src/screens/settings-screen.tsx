import { useNavigation } from '@react-navigation/native';
import { UncroppedPhotosRow } from '@/components/adjust/uncropped-photos-row';
import { LanguageRow } from '@/components/language/language-choices';
import { QuarantineRow } from '@/components/quarantine/quarantine-row';
import { CurrencySheet } from '@/components/settings/currency-sheet';
import { LibraryCard } from '@/components/settings/library-card';
import { WipeDialog } from '@/components/settings/wipe-dialog';
import { SignInRow } from '@/components/account/sign-in-row';
import { ErrorBanner } from '@/components/ui/banner';
import { MenuRow, SwitchRow } from '@/components/ui/menu-row';
import { useOverlays } from '@/components/ui/overlay-host';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionTitle } from '@/components/ui/section-title';
import { TabScreen } from '@/components/ui/tab-screen';
import { RemindersSwitch } from '@/components/upcoming/reminders-switch';
import { THEMES } from '@/constants/themes';
import { describeEntitlement } from '@/domain/entitlement';
import { useAttempt } from '@/hooks/use-action';
import { useApp, useSetting } from '@/hooks/use-app';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useNow } from '@/hooks/use-today';
import { t } from '@/i18n';

export function SettingsScreen() {
  const { lock } = useApp();
  const navigation = useNavigation();
  const { show } = useOverlays();
  const changeSettings = useChangeSettings();
  const lockEnabled = useSetting('lockEnabled');
  const currency = useSetting('defaultCurrency');
  const theme = useSetting('theme');
  const premium = describeEntitlement(useSetting('entitlement'), useNow());
  const setLock = useAttempt((on: boolean) => lock.setEnabled(on));

  const chooseCurrency = () =>
    show(
      <CurrencySheet
        title={t('Default currency')}
        chosen={currency}
        onChoose={(defaultCurrency) => changeSettings({ defaultCurrency })}
      />,
    );

  return (
    <TabScreen title={t('Settings')}>
      <ScrollBody>
        <LibraryCard />

        <SectionTitle>{t('Keep safe')}</SectionTitle>
        <SwitchRow
          icon="finger-print"
          label={t('App lock')}
          hint={t('Asks for your fingerprint or face on opening, and after a minute away')}
          on={lockEnabled}
          onChange={setLock.run}
        />
        <ErrorBanner message={setLock.error} />
        <MenuRow
          icon="archive-outline"
          label={t('Save everything to a file')}
          onPress={() => navigation.navigate('SaveToFile')}
        />
        <MenuRow
          icon="cloud-upload-outline"
          label={t('Backup')}
          onPress={() => navigation.navigate('Backup')}
        />
        <MenuRow
          icon="cloud-download-outline"
          label={t('Restore from backup')}
          onPress={() => navigation.navigate('Restore')}
        />
        <SignInRow />

        <SectionTitle>{t('Preferences')}</SectionTitle>
        <LanguageRow />
        <RemindersSwitch />
        <MenuRow
          icon="cash-outline"
          label={t('Default currency')}
          value={currency}
          onPress={chooseCurrency}
        />
        <MenuRow
          icon="color-palette-outline"
          label={t('Theme')}
          value={theme === 'system' ? t('Automatic') : THEMES[theme].label()}
          onPress={() => navigation.navigate('Theme')}
        />

        <SectionTitle>Paperpeti</SectionTitle>
        <MenuRow
          icon="star-outline"
          label={t('Premium')}
          value={premium}
          onPress={() => navigation.navigate('Paywall')}
        />
        <MenuRow
          icon="shield-outline"
          label={t('Privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <MenuRow
          icon="information-circle-outline"
          label={t('About')}
          onPress={() => navigation.navigate('About')}
        />

        <SectionTitle>{t('Storage')}</SectionTitle>
        <UncroppedPhotosRow />
        <QuarantineRow />
        <MenuRow
          icon="trash-outline"
          label={t('Delete all local data')}
          dangerous
          trailing={null}
          onPress={() => show(<WipeDialog />)}
        />
      </ScrollBody>
    </TabScreen>
  );
}
