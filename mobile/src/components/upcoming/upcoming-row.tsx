import { useNavigation } from '@react-navigation/native';
import type { Day } from '@/domain/day';
import { DATE_RULES, describeUpcoming, type UpcomingItem } from '@/domain/upcoming';
import { useMarkDone } from '@/hooks/use-upcoming';
import { DocumentRow } from '../document/document-row';
import { Button } from '../ui/button';

export function UpcomingRow({ item, today }: { item: UpcomingItem; today: Day }) {
  const navigation = useNavigation();
  const markDone = useMarkDone();
  const { done } = DATE_RULES[item.type];
  return (
    <DocumentRow
      summary={item}
      remark={describeUpcoming(item, today)}
      remarkTone={item.day < today ? 'danger' : 'accentText'}
      accessory={
        done ? (
          <Button
            kind="link"
            label={done.mark()}
            spokenLabel={done.markNamed(item.name)}
            onPress={() => markDone({ ...item, done })}
          />
        ) : null
      }
      onPress={() => navigation.navigate('DocumentDetail', { id: item.id })}
    />
  );
}
