import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** A screen's body that takes no tap or typing during a save, since that would find its draft gone. */
export function Inert({ when, children }: { when: boolean; children: ReactNode }) {
  useEffect(() => {
    if (when) Keyboard.dismiss();
  }, [when]);
  return <View style={[styles.body, when && styles.inert]}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
