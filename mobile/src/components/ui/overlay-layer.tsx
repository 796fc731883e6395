import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Animated, Easing, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SCRIM } from '@/constants/themes';
import { useBackButton } from '@/hooks/use-back-button';
import { useTap } from '@/hooks/use-tap';

interface OwnLayer {
  /** Runs from 0 to 1 as the layer arrives, and back as it leaves. */
  presence: Animated.Value;
  close: () => void;
}

const OwnLayerContext = createContext<OwnLayer | null>(null);

/** The layer that the calling sheet or dialog is in. */
export function useOwnLayer(): OwnLayer {
  const layer = useContext(OwnLayerContext);
  if (!layer) throw new Error('Open sheets and dialogs with useOverlays().show.');
  return layer;
}

const ARRIVE = {
  toValue: 1,
  duration: 260,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};
const LEAVE = { toValue: 0, duration: 220, easing: Easing.in(Easing.cubic), useNativeDriver: true };

interface Props {
  onTop: boolean;
  leaving: boolean;
  onClose: () => void;
  onGone: () => void;
  children: ReactNode;
}

export function OverlayLayer({ onTop, leaving, onClose, onGone, children }: Props) {
  const [presence] = useState(() => new Animated.Value(0));
  const reportGone = useEffectEvent(onGone);
  useBackButton(onClose);

  useEffect(() => {
    const animation = Animated.timing(presence, leaving ? LEAVE : ARRIVE);
    animation.start(() => {
      if (leaving) reportGone();
    });
    return () => animation.stop();
  }, [leaving, presence]);

  // With the keyboard up, a tap outside only puts it away, so that what was typed is not lost.
  const tapOutside = useTap(() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose()));

  return (
    <View
      style={[StyleSheet.absoluteFill, leaving && styles.untouchable]}
      collapsable={false}
      aria-hidden={!onTop}
      onAccessibilityEscape={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: presence }]}>
        <Pressable aria-hidden {...tapOutside} style={styles.scrim} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.content}>
        <OwnLayerContext value={{ presence, close: onClose }}>{children}</OwnLayerContext>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: SCRIM },
  content: { flex: 1 },
});
