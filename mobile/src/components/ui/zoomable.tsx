import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/domain/image';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
// Android waits for the fingers to spread, by when the list around the page has taken them.
const PINCH_STARTS_LATE = Platform.OS === 'android';

/** The lengths of the frame and of the unzoomed content, in one direction. */
interface Axis {
  frame: number;
  content: number;
}

/** The nearest shift that leaves no gap between the scaled content and the edges of its frame. */
function withinFrame(shift: number, { frame, content }: Axis, scale: number): number {
  'worklet';
  const slack = Math.max(0, (content * scale - frame) / 2);
  return clamp(shift, -slack, slack);
}

/** The shift that keeps what is under the fingers, at `focus`, in place as the scale changes. */
function shiftAround(focus: number, shift: number, axis: Axis, from: number, to: number): number {
  'worklet';
  const fromCentre = focus - axis.frame / 2;
  const inContent = (fromCentre - withinFrame(shift, axis, from)) / from;
  return withinFrame(fromCentre - inContent * to, axis, to);
}

interface Props {
  size: Size;
  /** For content taller than the frame. It starts at its top, and can be dragged unzoomed. */
  contentHeight?: number;
  onZoomChange?: (zoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag while zoomed. Otherwise drags are left to the list around it. */
export function Zoomable({ size, contentHeight, onZoomChange, children }: Props) {
  const across = { frame: size.width, content: size.width };
  const down = { frame: size.height, content: contentHeight ?? size.height };
  const [zoomed, setZoomed] = useState(false);
  const scale = useSharedValue(1);
  const shiftX = useSharedValue(0);
  const shiftY = useSharedValue(withinFrame(Infinity, down, 1));

  const report = (isZoomed: boolean) => {
    setZoomed(isZoomed);
    onZoomChange?.(isZoomed);
  };

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onTouchesDown(({ numberOfTouches }, gesture) => {
      if (PINCH_STARTS_LATE && numberOfTouches === 2) gesture.activate();
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const from = scale.get();
      const to = clamp(from * scaleChange, 1, MAX_SCALE);
      shiftX.set(shiftAround(focalX, shiftX.get(), across, from, to));
      shiftY.set(shiftAround(focalY, shiftY.get(), down, from, to));
      scale.set(to);
    })
    .onEnd(() => {
      scheduleOnRN(report, scale.get() > 1);
    });

  const drag = Gesture.Pan()
    .withTestId('drag')
    .enabled(zoomed || down.content > down.frame)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      shiftX.set(withinFrame(shiftX.get() + changeX, across, scale.get()));
      shiftY.set(withinFrame(shiftY.get() + changeY, down, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const from = scale.get();
      const to = from > 1 ? 1 : DOUBLE_TAP_SCALE;
      shiftX.set(withTiming(shiftAround(x, shiftX.get(), across, from, to)));
      shiftY.set(withTiming(shiftAround(y, shiftY.get(), down, from, to)));
      scale.set(withTiming(to));
      scheduleOnRN(report, to > 1);
    });

  const zoom = useAnimatedStyle(() => ({
    transform: [
      { translateX: shiftX.get() },
      // The keyboard can change the frame's height after a drag.
      { translateY: withinFrame(shiftY.get(), down, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={[styles.frame, { width: across.frame, height: down.frame }]}>
        <Animated.View testID="zoomed" style={[{ height: down.content }, zoom]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', justifyContent: 'center' },
});
