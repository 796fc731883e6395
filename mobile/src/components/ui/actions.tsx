import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { MenuRow } from './menu-row';
import { useOwnLayer } from './overlay-layer';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Action {
  icon: IconName;
  label: string;
  dangerous?: boolean;
  onPress: () => void;
}

/** A row of icons with their labels below, for the bottom of a screen. */
export function ActionStrip({ actions }: { actions: Action[] }) {
  return (
    <Row gap={0} style={styles.strip}>
      {actions.map(({ icon, label, dangerous, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          <Icon name={icon} size={22} tone={dangerous ? 'danger' : 'text'} />
          <Text kind="tab" tone={dangerous ? 'danger' : 'text'} centred tight>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function ActionSheet({ title, actions }: { title: string; actions: Action[] }) {
  const { close } = useOwnLayer();
  return (
    <Sheet title={title}>
      {actions.map(({ onPress, ...action }) => (
        <MenuRow
          key={action.label}
          {...action}
          trailing={null}
          onPress={() => {
            close();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-start' },
  action: { flex: 1, alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xs },
});
