import { type ReactNode, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, ROW_GAP, SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { Card } from './card';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { useOwnLayer } from './overlay-layer';
import { ShrinkingScroll } from './shrinking-scroll';
import { Text } from './text';

const PULL_TO_CLOSE = 80;

interface Props {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, footer, children }: Props) {
  const colours = useColours();
  const { presence, close } = useOwnLayer();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [pulled] = useState(() => new Animated.Value(0));
  useAnnouncement(title);

  const slide = presence.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  const pullDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACE.s)
    .onUpdate(({ translationY }) => pulled.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > PULL_TO_CLOSE) close();
      else Animated.timing(pulled, { toValue: 0, duration: 150, useNativeDriver: true }).start();
    });

  return (
    <View style={[styles.place, { paddingTop: top + SPACE.m }]}>
      <Animated.View
        style={[styles.shrink, { transform: [{ translateY: Animated.add(slide, pulled) }] }]}
      >
        <Card
          flush
          role="dialog"
          aria-label={title}
          style={[styles.sheet, { paddingBottom: bottom + SPACE.s }]}
        >
          <GestureDetector gesture={pullDown}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colours.raised }]} />
              <Row style={styles.header}>
                <Text kind="section" role="heading" grow tight numberOfLines={2}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('Close')} tone="muted" onPress={close} />
              </Row>
            </View>
          </GestureDetector>
          <ShrinkingScroll style={styles.body}>{children}</ShrinkingScroll>
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </Card>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  shrink: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.round,
    alignSelf: 'center',
    marginTop: SPACE.s,
  },
  header: { paddingLeft: SPACE.l, paddingRight: ROW_GAP },
  body: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, gap: SPACE.s },
  footer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
