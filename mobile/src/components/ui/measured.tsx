import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Size } from '@/domain/image';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Fills its parent, and draws its content once it knows its own size. */
export function Measured({ style, children }: Props) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={[styles.fill, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && size.width > 0 && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
