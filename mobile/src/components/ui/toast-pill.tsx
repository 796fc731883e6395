import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CONTROL_HEIGHT, SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useColours } from '@/hooks/use-theme';
import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';

const TIME_TO_UNDO_MS = 7000;
const timeToRead = (message: string) => 2000 + 50 * message.length;
// Clear of the tab bar and its raised button.
const HEIGHT_ABOVE_INSET = 96;

export function ToastPill() {
  const { toasts } = useApp();
  const { toast } = useStore(toasts);
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const undo = useAction((work: () => Promise<unknown>) => {
    toasts.hide();
    return work();
  });

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(toasts.hide, toast.undo ? TIME_TO_UNDO_MS : timeToRead(toast.message));
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  const work = toast.undo;
  return (
    <View style={[styles.place, { bottom: bottom + HEIGHT_ABOVE_INSET }]}>
      <Row style={[styles.pill, !work && styles.untouchable, { backgroundColor: colours.raised }]}>
        <Text kind="small" style={styles.message}>
          {toast.message}
        </Text>
        {work && <Button kind="link" label="Undo" onPress={() => undo.run(work)} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: SPACE.m,
    right: SPACE.m,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    borderRadius: CONTROL_HEIGHT / 2,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.2)',
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACE.s },
});
