import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/layout';

interface Props extends ViewProps {
  gap?: number;
  grow?: boolean;
}

export function Column({ gap = SPACE.s, grow, style, ...props }: Props) {
  return <View style={[{ gap }, grow && styles.grow, style]} {...props} />;
}

export function Row({ style, ...props }: Props) {
  return <Column style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
