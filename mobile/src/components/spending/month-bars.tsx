import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import { formatDay } from '@/domain/day';
import type { SpendingYear } from '@/domain/spending';
import { useColours } from '@/hooks/use-theme';
import { currentLanguage } from '@/i18n';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

const TALLEST_BAR = 120;
const SHORTEST_BAR = 3;
const WIDTH_FOR_SHORT_NAMES = 360;

interface Props {
  months: SpendingYear['months'];
  currency: string;
}

export function MonthBars({ months, currency }: Props) {
  const colours = useColours();
  const { width, fontScale } = useWindowDimensions();
  // In Indian scripts even the short names are wider than a bar.
  const shortNamesFit = currentLanguage() === 'en' && width / fontScale >= WIDTH_FOR_SHORT_NAMES;
  const namePattern = shortNamesFit ? 'MMM' : 'MMMMM';
  const largest = Math.max(1, ...months.map(({ amount }) => amount));

  return (
    <Row gap={0}>
      {months.map(({ month, amount }) => (
        <Column
          key={month}
          accessible
          role="img"
          aria-label={`${formatDay(month, 'MMMM yyyy')}: ${formatAmount(amount, currency)}`}
          grow
          gap={SPACE.xs}
        >
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(SHORTEST_BAR, (amount / largest) * TALLEST_BAR),
                  backgroundColor: amount > 0 ? colours.accent : colours.raised,
                },
              ]}
            />
          </View>
          <Text kind="tab" tone="muted" centred tight numberOfLines={1}>
            {formatDay(month, namePattern)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: TALLEST_BAR, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '60%', borderRadius: SPACE.xs },
});
