import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACE } from '@/constants/layout';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text, type Tone } from './text';

interface PointProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
}

/** One thing to know: an icon, a few words, and a sentence about them. */
export function Point({ icon, tone = 'accentText', title, detail }: PointProps) {
  return (
    <Row gap={ROW_GAP} style={styles.point}>
      <Icon name={icon} size={22} tone={tone} />
      <Column grow gap={SPACE.xxs}>
        <Text kind="rowTitle">{title}</Text>
        {detail ? (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
});
