import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/layout';

const NARROWEST_COLUMN = 104;

/** Equal columns, which go one above the other when the text is too large for them. */
export function SideBySide({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_COLUMN * fontScale }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
