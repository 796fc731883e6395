import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useColours } from '@/hooks/use-theme';

interface Props {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: Props) {
  const colours = useColours();
  const percent = total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colours.raised }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colours.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.round },
});
