import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { formatAmount } from '@/domain/amount';
import { describeLeftOut } from '@/domain/filter-form';
import type { DocumentQuery, Total } from '@/domain/search';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useResultTally } from '@/hooks/use-documents';
import { t } from '@/i18n';
import { SendAsPdfButton } from '../share/send-as-pdf-button';
import { Banner } from '../ui/banner';
import { Card, Divider } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  query: DocumentQuery;
  /** The folder, tag or person that is listed. A search has none. */
  name?: string;
  /** A link to stand beside the others. */
  action?: ReactNode;
}

function describeCount(count: number, isSearch: boolean): string {
  return isSearch
    ? t('{count, plural, one {# result} other {# results}}', { count })
    : t('{count, plural, one {# document} other {# documents}}', { count });
}

/** Above a list: how many documents it has, what they add up to, and ways to send them on. */
export function ResultStrip({ query, name, action }: Props) {
  const navigation = useNavigation();
  const tally = useResultTally(query).data;
  const count = tally && describeCount(tally.count, name === undefined);
  useAnnouncement(count);
  if (!tally || (tally.count === 0 && !action)) return null;

  const showLeftOut = () => navigation.navigate('Matches', { query: { ...query, leftOut: true } });

  return (
    <Column>
      <Card flush>
        {tally.totals.length > 0 && (
          <>
            <Touchable
              accessibilityHint={t('Shows spending by month and merchant')}
              onPress={() => navigation.navigate('Spending', { query })}
              style={styles.totalsRow}
            >
              <View style={styles.figures}>
                <Text kind="small">{count}</Text>
                <Totals totals={tally.totals} />
              </View>
              <Icon name="stats-chart" size={16} tone="accentText" />
            </Touchable>
            <Divider inset={SPACE.m} />
          </>
        )}
        <View style={styles.links}>
          {tally.totals.length === 0 && (
            <Text kind="small" style={styles.loneCount}>
              {count}
            </Text>
          )}
          {tally.count > 0 && <SendAsPdfButton query={query} name={name ?? query.text} />}
          {action}
        </View>
      </Card>
      {tally.leftOut > 0 && (
        <Banner
          kind="tip"
          message={describeLeftOut(query, tally.leftOut)}
          action={{ label: t('See which'), onPress: showLeftOut }}
        />
      )}
    </Column>
  );
}

/** Each is a text of its own, so that a line never breaks inside an amount. */
function Totals({ totals }: { totals: Total[] }) {
  return (
    <View style={styles.totals}>
      {totals.map(({ amount, currency }, index) => (
        <Text key={currency} kind="rowTitle" tight whole>
          {index === 0
            ? t('Total {amount}', { amount: formatAmount(amount, currency) })
            : `+ ${formatAmount(amount, currency)}`}
        </Text>
      ))}
    </View>
  );
}

const WRAPPING_ROW = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  totalsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  figures: { ...WRAPPING_ROW, flex: 1, justifyContent: 'space-between', columnGap: SPACE.s },
  totals: { ...WRAPPING_ROW, flexShrink: 1, columnGap: SPACE.xs },
  links: { ...WRAPPING_ROW, justifyContent: 'space-between', paddingHorizontal: SPACE.s },
  loneCount: { padding: SPACE.s },
});
