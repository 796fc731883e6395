import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Text } from './text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text kind="small" tone="muted" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

export function Footnote({ children }: { children: string }) {
  return (
    <Text kind="meta" tone="muted" centred style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.s, paddingTop: SPACE.s },
});
