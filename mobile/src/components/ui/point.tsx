import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACE } from '@/constants/layout';
import { useLargeText } from '@/hooks/use-large-text';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text, type Tone } from './text';

interface PointProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
}

/** One thing to know: an icon, a few words, and a sentence about them. */
export function Point({ icon, tone = 'accentText', title, detail }: PointProps) {
  const largeText = useLargeText();
  return (
    <View style={largeText ? styles.stacked : styles.point}>
      <Icon name={icon} size={22} tone={tone} />
      <Column grow={!largeText} gap={SPACE.xxs}>
        <Text kind="rowTitle">{title}</Text>
        {detail ? (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: ROW_GAP },
  stacked: { gap: SPACE.xs },
});
