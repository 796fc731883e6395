import { useNavigation } from '@react-navigation/native';
import { LanguageChips } from '@/components/language/language-choices';
import { BrandScreen } from '@/components/ui/brand-column';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Point } from '@/components/ui/point';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useRestoreFromFile } from '@/hooks/use-files';
import { t } from '@/i18n';

export function WelcomeScreen() {
  const navigation = useNavigation();
  const changeSettings = useChangeSettings();
  const restoreFromFile = useRestoreFromFile();
  return (
    <BrandScreen
      title="Paperpeti"
      message={t(
        "One box for your family's bills, receipts, tickets, warranties, IDs and medical papers.",
      )}
    >
      <LanguageChips />
      <Card>
        <Point
          icon="lock-closed-outline"
          title={t('Private, and works offline')}
          detail={t(
            'No account needed. Nothing leaves this phone unless you share it or turn on backup.',
          )}
        />
        <Point
          icon="phone-portrait-outline"
          title={t('Only on this phone')}
          detail={t('A lost phone means lost papers, unless you save a file or turn on backup.')}
        />
      </Card>
      <Column>
        <Button label={t('Start')} onPress={() => changeSettings({ welcomed: true })} />
        <Button
          kind="secondary"
          label={t('Restore from backup')}
          onPress={() => navigation.navigate('Restore')}
        />
        <Button kind="secondary" label={t('Restore from a file')} onPress={restoreFromFile} />
      </Column>
    </BrandScreen>
  );
}
