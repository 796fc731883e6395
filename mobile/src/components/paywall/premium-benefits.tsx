import { StyleSheet } from 'react-native';
import { WHICH_DRIVES } from '@/constants/drives';
import { SPACE } from '@/constants/layout';
import { Banner } from '../ui/banner';
import { Card } from '../ui/card';
import { Point } from '../ui/point';
import { Text } from '../ui/text';

/** What Premium gives. It also says what backup needs, so that nobody pays for what they cannot use. */
export function PremiumBenefits() {
  return (
    <>
      <Text kind="title" role="heading" centred tight style={styles.headline}>
        Lose your phone, keep your papers
      </Text>
      <Card>
        <Point
          icon="cloud-done-outline"
          title="Automatic backup"
          detail="Each new paper goes to your own drive, even on a network that keeps dropping."
        />
        <Banner kind="tip" message={WHICH_DRIVES} />
        <Point
          icon="options-outline"
          title="The right paper in seconds"
          detail="Filter by amount, dates, folder and tags."
        />
        <Point
          icon="download-outline"
          title="Ready for tax time"
          detail="Export any search as CSV or JSON."
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignSelf: 'center', maxWidth: 280, paddingVertical: SPACE.s },
});
