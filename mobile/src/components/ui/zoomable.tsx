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

/** The nearest shift that leaves no gap between the scaled content and the edges of its frame. */
function withinFrame(shift: number, length: number, scale: number): number {
  'worklet';
  const slack = (length * (scale - 1)) / 2;
  return clamp(shift, -slack, slack);
}

/** The shift that keeps what is under the fingers, at `focus`, in place as the scale changes. */
function shiftAround(
  focus: number,
  shift: number,
  length: number,
  from: number,
  to: number,
): number {
  'worklet';
  const fromCentre = focus - length / 2;
  return withinFrame(fromCentre - ((fromCentre - shift) * to) / from, length, to);
}

interface Props {
  size: Size;
  onZoomChange: (zoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag while zoomed. Otherwise drags are left to the list around it. */
export function Zoomable({ size: { width, height }, onZoomChange, children }: Props) {
  const [zoomed, setZoomed] = useState(false);
  const scale = useSharedValue(1);
  const shiftX = useSharedValue(0);
  const shiftY = useSharedValue(0);

  const report = (isZoomed: boolean) => {
    setZoomed(isZoomed);
    onZoomChange(isZoomed);
  };

  const pinch = Gesture.Pinch()
    .onTouchesDown(({ numberOfTouches }, gesture) => {
      if (PINCH_STARTS_LATE && numberOfTouches === 2) gesture.activate();
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const from = scale.get();
      const to = clamp(from * scaleChange, 1, MAX_SCALE);
      shiftX.set(shiftAround(focalX, shiftX.get(), width, from, to));
      shiftY.set(shiftAround(focalY, shiftY.get(), height, from, to));
      scale.set(to);
    })
    .onEnd(() => {
      scheduleOnRN(report, scale.get() > 1);
    });

  const drag = Gesture.Pan()
    .enabled(zoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      shiftX.set(withinFrame(shiftX.get() + changeX, width, scale.get()));
      shiftY.set(withinFrame(shiftY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const from = scale.get();
      const to = from > 1 ? 1 : DOUBLE_TAP_SCALE;
      shiftX.set(withTiming(shiftAround(x, shiftX.get(), width, from, to)));
      shiftY.set(withTiming(shiftAround(y, shiftY.get(), height, from, to)));
      scale.set(withTiming(to));
      scheduleOnRN(report, to > 1);
    });

  const zoom = useAnimatedStyle(() => ({
    transform: [{ translateX: shiftX.get() }, { translateY: shiftY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        <Animated.View style={[styles.content, zoom]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { flex: 1 },
});
