import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SPACE } from '@/constants/layout';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { BottomBar } from './bottom-bar';
import { Divider } from './card';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  actions?: ReactNode;
  /** Pinned to the bottom, and above the keyboard when that is open. */
  footer?: ReactNode;
  children: ReactNode;
}

export function PushedScreen({ title, actions, footer, children }: Props) {
  const colours = useColours();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Column grow gap={0} style={{ backgroundColor: colours.page }}>
      <View style={{ paddingTop: top, backgroundColor: colours.card }}>
        <Row gap={SPACE.xs} style={styles.bar}>
          <IconButton icon="arrow-back" label={t('Back')} onPress={() => navigation.goBack()} />
          <Text kind="section" role="heading" grow tight numberOfLines={1}>
            {title}
          </Text>
          {actions}
        </Row>
      </View>
      <View style={[styles.body, !footer && { paddingBottom: bottom }]}>{children}</View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={{ paddingBottom: bottom, backgroundColor: colours.card }}
        >
          <Divider />
          <BottomBar style={styles.footer}>{footer}</BottomBar>
        </KeyboardStickyView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACE.xs },
  body: { flex: 1, paddingHorizontal: SPACE.s },
  footer: { padding: SPACE.s, gap: SPACE.s },
});
