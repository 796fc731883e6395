import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SPACE } from '@/constants/layout';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The bottom inset is the tab bar's to pad. */
export function TabScreen({ title, actions, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <Column grow gap={0} style={[styles.screen, { paddingTop: top }]}>
      <Row gap={0} style={styles.header}>
        <Text kind="title" role="heading" grow tight numberOfLines={1}>
          {title}
        </Text>
        {actions}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: SPACE.s },
  header: { minHeight: CONTROL_HEIGHT, paddingLeft: SPACE.s },
});
