import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const WIDTH_OF_A_LONG_WORD = 104;

/** In a row that wraps, takes the spare room, and a line of its own when its text would be cramped. */
export function Roomy({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: WIDTH_OF_A_LONG_WORD * fontScale }}>
      {children}
    </View>
  );
}
