import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/ui/bottom-bar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { useStartCapture } from '@/hooks/use-drafts';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import type { HomeParams } from '@/screens/home-screen';

const BAR_HEIGHT = 64;
const CAPTURE_SIZE = 52;
const CAPTURE_RAISED_BY = 24;
const OVERHANG = CAPTURE_RAISED_BY - (BAR_HEIGHT - CAPTURE_SIZE) / 2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colours = useColours();
  const route = state.routes[state.index];
  // With a folder chosen on Home, a document filed anywhere else would seem to vanish on saving.
  const { folderId } = (route?.params ?? {}) as HomeParams;
  const startCapture = useStartCapture(folderId);

  function tab(name: string, label: string, icon: 'home' | 'folder' | 'search' | 'settings') {
    const active = route?.name === name;
    const tone = active ? 'text' : 'muted';
    return (
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={active}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={active ? icon : `${icon}-outline`} size={24} tone={tone} />
        <Text kind="tab" tone={tone} tight whole>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bounds, { paddingBottom: insets.bottom }]}>
      <View style={[styles.bar, { backgroundColor: colours.card, borderColor: colours.raised }]} />
      <BottomBar style={styles.tabs}>
        {tab('Home' as const, t('Home'), 'home')}
        {tab('Folders' as const, t('Folders'), 'folder')}
        <Touchable
          aria-label={t('Capture')}
          onPress={startCapture}
          style={[styles.capture, { backgroundColor: colours.accent }]}
        >
          <Icon name="camera" size={26} tone="onAccent" />
        </Touchable>
        {tab('Search' as const, t('Search'), 'search')}
        {tab('Settings' as const, t('Settings'), 'settings')}
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches up over the screen to take in the raised button: Android ignores touches outside a parent.
  bounds: { marginTop: -OVERHANG, pointerEvents: 'box-none' },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACE.s },
  bar: {
    position: 'absolute',
    top: OVERHANG,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tab: { flex: 1, height: BAR_HEIGHT, marginTop: OVERHANG, alignItems: 'center', gap: SPACE.xxs },
  capture: {
    width: CAPTURE_SIZE,
    height: CAPTURE_SIZE,
    marginHorizontal: SPACE.s,
    alignItems: 'center',
    borderRadius: RADIUS.round,
  },
});
