import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { tint } from '@/constants/themes';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';

const NUDGE = 8;
const NUDGES = [
  { name: 'left', label: () => t('Move left'), right: -NUDGE, down: 0 },
  { name: 'right', label: () => t('Move right'), right: NUDGE, down: 0 },
  { name: 'up', label: () => t('Move up'), right: 0, down: -NUDGE },
  { name: 'down', label: () => t('Move down'), right: 0, down: NUDGE },
];

type OnMove = (right: number, down: number) => void;

/** What a screen reader offers in place of dragging. */
export function nudgeActions(
  onMove: OnMove,
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: NUDGES.map(({ name, label }) => ({ name, label: label() })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName);
      if (nudge) onMove(nudge.right, nudge.down);
    },
  };
}

interface Props {
  label: string;
  left: number;
  top: number;
  onMove: OnMove;
  onHoldChange?: (held: boolean) => void;
}

export function CornerHandle({ label, left, top, onMove, onHoldChange }: Props) {
  const colours = useColours();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onHoldChange?.(true))
    .onChange(({ changeX, changeY }) => onMove(changeX, changeY))
    .onFinalize(() => onHoldChange?.(false));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="button"
        aria-label={label}
        {...nudgeActions(onMove)}
        style={[styles.target, { left, top }]}
      >
        <View
          style={[
            styles.ring,
            { borderColor: colours.accent, backgroundColor: tint(colours.accent, 0.3) },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { width: 26, height: 26, borderWidth: 3, borderRadius: RADIUS.round },
});
