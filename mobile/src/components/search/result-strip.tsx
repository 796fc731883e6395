import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import { describeLeftOut } from '@/domain/filter-form';
import { countOf } from '@/domain/numbers';
import type { DocumentQuery } from '@/domain/search';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useResultTally } from '@/hooks/use-documents';
import { usePremiumGate } from '@/hooks/use-premium';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { useOverlays } from '../ui/overlay-host';
import { Text } from '../ui/text';
import { ExportFormatSheet } from './export-format-sheet';

/** How many documents were found, what they add up to, and Export. */
export function ResultStrip({ query }: { query: DocumentQuery }) {
  const overlays = useOverlays();
  const withPremium = usePremiumGate();
  const tally = useResultTally(query).data;
  const navigation = useNavigation();
  useAnnouncement(tally && countOf(tally.count, 'result'));
  if (!tally) return null;

  const showLeftOut = () =>
    navigation.navigate('Matches', { title: 'Left out', query: { ...query, leftOut: true } });

  return (
    <>
      <Row style={styles.strip}>
        <Text kind="rowTitle" grow>
          {countOf(tally.count, 'result')}
        </Text>
        <Button
          kind="link"
          icon="download-outline"
          label="Export"
          onPress={() => withPremium(() => overlays.show(<ExportFormatSheet query={query} />))}
        />
      </Row>
      {tally.totals.length > 0 && (
        <Text kind="small" tone="muted" style={styles.totals}>
          Total{' '}
          {tally.totals.map(({ amount, currency }) => formatAmount(amount, currency)).join(' + ')}
        </Text>
      )}
      {tally.leftOut > 0 && (
        <Banner
          kind="tip"
          message={describeLeftOut(query, tally.leftOut)}
          action={{ label: 'See which', onPress: showLeftOut }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: SPACE.s },
  totals: {
    marginTop: -SPACE.s,
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.s,
    pointerEvents: 'none',
  },
});
