import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { type Amount, formatAmount } from '@/domain/amount';
import { Card } from '../ui/card';
import { Column } from '../ui/layout';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';

interface Props {
  title: string;
  /** Shown beside the title. */
  total?: Amount;
  currency: string;
  rows: { name: string; amount: Amount }[];
}

/** Named amounts, each with a bar that compares it with the largest. */
export function AmountsCard({ title, total, currency, rows }: Props) {
  if (rows.length === 0) return null;
  const largest = Math.max(...rows.map(({ amount }) => amount));
  return (
    <Card>
      <View style={styles.line}>
        <Text kind="section" role="heading" style={styles.name}>
          {title}
        </Text>
        {total !== undefined && (
          <Text kind="section" tight whole>
            {formatAmount(total, currency)}
          </Text>
        )}
      </View>
      {rows.map(({ name, amount }) => (
        <Column
          key={name}
          accessible
          aria-label={`${name}: ${formatAmount(amount, currency)}`}
          gap={SPACE.xs}
        >
          <View style={styles.line}>
            <Text kind="small" style={styles.name}>
              {name}
            </Text>
            <Text kind="rowTitle" whole>
              {formatAmount(amount, currency)}
            </Text>
          </View>
          <View aria-hidden>
            <ProgressBar label={name} done={amount} total={largest} />
          </View>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
  name: { flexShrink: 1 },
});
