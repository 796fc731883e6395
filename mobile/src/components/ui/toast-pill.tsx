import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CONTROL_HEIGHT, SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useApp } from '@/hooks/use-app';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';

const TIME_TO_UNDO_MS = 7000;
const timeToRead = (message: string) => 2000 + 50 * message.length;

/** The room to leave at the end of what scrolls, so that its last control stays clear of a toast. */
export function useRoomForToast(): number {
  return useStore(useApp().toasts, ({ tallest }) => Math.max(SPACE.xxl, tallest + SPACE.m));
}

export function ToastPill() {
  const { toasts } = useApp();
  const { toast, raisedBy } = useStore(toasts);
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const undo = useAction(async () => {
    toasts.hide();
    await toast?.undo?.();
  });

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toasts.hide, toast.undo ? TIME_TO_UNDO_MS : timeToRead(toast.message));
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  return (
    <KeyboardStickyView
      testID="toast"
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => toasts.noteHeight(nativeEvent.layout.height)}
      style={[styles.place, { bottom: bottom + raisedBy + SPACE.m }]}
    >
      {toast && (
        <Row
          style={[
            styles.pill,
            !toast.undo && styles.untouchable,
            { backgroundColor: colours.raised },
          ]}
        >
          <Text kind="small" tight style={styles.message}>
            {toast.message}
          </Text>
          {toast.undo && <Button kind="link" label={t('Undo')} onPress={undo.run} />}
        </Row>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.m, right: SPACE.m, alignItems: 'center' },
  pill: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    borderRadius: CONTROL_HEIGHT / 2,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.2)' as const,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACE.s },
});
