import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Roomy } from './roomy';

/** Equal columns, which go one above the other when the text is too large for them. */
export function SideBySide({ children }: { children: ReactNode }) {
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <Roomy>{child}</Roomy>)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
