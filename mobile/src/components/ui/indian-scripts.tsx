import { Children, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

// Devanagari to Malayalam, with the joiners and spaces between their letters.
const INDIAN_RUN = /([\u0900-\u0d7f](?:[\u0900-\u0d7f ]|\u200c|\u200d)*)/;

export function hasIndianScript(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && INDIAN_RUN.test(child),
  );
}

/**
 * Inter has no Indian letters, and its weight is in its family's name, which the phone's own font
 * may not follow. So those letters ask for their weight, and Latin ones and figures stay in Inter.
 */
export function emboldenIndianScript(children: ReactNode): ReactNode {
  return Children.map(children, (child) =>
    typeof child === 'string'
      ? child.split(INDIAN_RUN).map((run, index) =>
          INDIAN_RUN.test(run) ? (
            <Text key={index} style={styles.bold}>
              {run}
            </Text>
          ) : (
            run
          ),
        )
      : child,
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: 'System' as const, fontWeight: 'bold' },
});
