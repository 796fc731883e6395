import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import { describeLeftOut } from '@/domain/filter-form';
import { countOf } from '@/domain/numbers';
import type { DocumentQuery } from '@/domain/search';
import { useResultTally } from '@/hooks/use-documents';
import { usePremiumGate } from '@/hooks/use-premium';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { useOverlays } from '../ui/overlay-host';
import { Text } from '../ui/text';
import { ExportSheet } from './export-sheet';

/** How many documents were found, what they add up to, and Export. */
export function ResultStrip({ query }: { query: DocumentQuery }) {
  const overlays = useOverlays();
  const withPremium = usePremiumGate();
  const tally = useResultTally(query).data;
  if (!tally) return null;

  return (
    <>
      <Row style={styles.strip}>
        <Column gap={0} aria-live="polite" style={styles.figures}>
          <Text kind="rowTitle">{countOf(tally.count, 'result')}</Text>
          {tally.totals.length > 0 && (
            <Text kind="small" tone="muted">
              Total{' '}
              {tally.totals
                .map(({ amount, currency }) => formatAmount(amount, currency))
                .join(' + ')}
            </Text>
          )}
        </Column>
        <Button
          kind="link"
          icon="download-outline"
          label="Export"
          onPress={() => withPremium(() => overlays.show(<ExportSheet query={query} />))}
        />
      </Row>
      {tally.leftOut > 0 && <Banner kind="tip" message={describeLeftOut(query, tally.leftOut)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexWrap: 'wrap', paddingLeft: SPACE.s, paddingVertical: SPACE.xs },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
