import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { t } from '@/i18n';
import { Card } from '../ui/card';
import { Point } from '../ui/point';
import { Text } from '../ui/text';
import { WhichDrivesBanner } from './which-drives-banner';

/** What Premium gives. It also says what backup needs, so that nobody pays for what they cannot use. */
export function PremiumBenefits() {
  return (
    <>
      <Text kind="title" role="heading" centred tight style={styles.headline}>
        {t('Lose your phone, keep your papers')}
      </Text>
      <Card>
        <Point
          icon="cloud-done-outline"
          title={t('Automatic backup')}
          detail={t(
            'Each new paper goes to your own drive, even on a network that keeps dropping.',
          )}
        />
        <WhichDrivesBanner />
        <Point
          icon="options-outline"
          title={t('The right paper in seconds')}
          detail={t('Filter by amount, dates, folder and tags.')}
        />
        <Point
          icon="download-outline"
          title={t('Ready for tax time')}
          detail={t('Export any search as CSV or JSON.')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignSelf: 'center', maxWidth: 280, paddingVertical: SPACE.s },
});
