import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useApp } from '@/hooks/use-app';

/** Goes around controls that are pinned to the bottom of a screen, so that toasts stay above them. */
export function BottomBar(props: ViewProps) {
  const { toasts } = useApp();
  const inFront = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => (inFront ? toasts.raise(height) : undefined), [toasts, inFront, height]);

  return (
    <View
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
      {...props}
    />
  );
}
