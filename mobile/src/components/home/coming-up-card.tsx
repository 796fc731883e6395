import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACE } from '@/constants/layout';
import { MOST_OVERDUE_COUNTED } from '@/db/upcoming';
import { describeUpcoming } from '@/domain/upcoming';
import { useToday } from '@/hooks/use-today';
import { useUpcomingForHome } from '@/hooks/use-upcoming';
import { t } from '@/i18n';
import { TYPE_ICONS } from '../document/type-icons';
import { Card, Divider } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function ComingUpCard() {
  const navigation = useNavigation();
  const today = useToday();
  const { next = [], overdue = 0 } = useUpcomingForHome(today).data ?? {};
  if (next.length === 0 && overdue === 0) return null;

  return (
    <Card flush>
      <Touchable onPress={() => navigation.navigate('ComingUp')} style={styles.row}>
        <View style={styles.words}>
          <Text kind="section">{t('Coming up')}</Text>
          {overdue > 0 && (
            <Text kind="small" tone="danger">
              {t('{number} overdue', {
                number: overdue < MOST_OVERDUE_COUNTED ? overdue : `${overdue - 1}+`,
              })}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Touchable>
      {next.map((item) => (
        <View key={item.id}>
          <Divider inset={SPACE.m} />
          <Touchable
            aria-label={`${item.name}: ${describeUpcoming(item, today)}`}
            onPress={() => navigation.navigate('DocumentDetail', { id: item.id })}
            style={styles.row}
          >
            <Icon name={TYPE_ICONS[item.type]} size={18} tone="muted" />
            <View style={styles.words}>
              <Text kind="small" numberOfLines={1} style={styles.phrase}>
                {item.name}
              </Text>
              <Text
                kind="small"
                tone={item.day < today ? 'danger' : 'accentText'}
                style={styles.phrase}
              >
                {describeUpcoming(item, today)}
              </Text>
            </View>
          </Touchable>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: ROW_GAP,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
  phrase: { flexShrink: 1 },
});
