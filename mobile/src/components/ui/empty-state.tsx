import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface Props {
  icon: IconName;
  message: string;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props) {
  return (
    <Column gap={SPACE.m} style={styles.empty}>
      <Icon name={icon} size={44} tone="muted" />
      <Text tone="muted" centred>
        {message}
      </Text>
      {children && <Column style={styles.nextStep}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.l },
  nextStep: { minWidth: 180, maxWidth: '100%' },
});
