import { useState } from 'react';
import { Button, Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import type { Commands } from './rig';

/** A tab at the edge of the screen that opens the stand-ins' controls. */
export function DevPanel({ commands }: { commands: Commands }) {
  const [open, setOpen] = useState(false);

  function run(command: () => unknown) {
    setOpen(false);
    void command();
  }

  if (!open) {
    return (
      <Pressable id="dev-tab" role="button" onPress={() => setOpen(true)} style={styles.tab}>
        <Text style={styles.tabLabel}>DEV</Text>
      </Pressable>
    );
  }
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.panel]}
      contentContainerStyle={styles.commands}
    >
      {Object.entries(commands).map(([name, command]) => (
        <Button key={name} title={name} onPress={() => run(command)} />
      ))}
      <Button title="Close" color="grey" onPress={() => setOpen(false)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    left: 0,
    paddingVertical: 14,
    paddingHorizontal: 2,
    backgroundColor: '#0008',
  },
  tabLabel: { color: 'white', fontSize: 9 },
  panel: { backgroundColor: 'white' },
  commands: { gap: 8, paddingHorizontal: 24, paddingVertical: 64 },
});
