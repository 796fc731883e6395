import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TIGHT_TEXT_GROWTH, TYPE_SCALE } from '@/constants/typography';
import { useColours } from '@/hooks/use-theme';

export type Tone = 'text' | 'muted' | 'accentText' | 'onAccent' | 'success' | 'danger' | 'card';

interface Props extends TextProps {
  kind?: keyof typeof TYPE_SCALE;
  tone?: Tone;
  centred?: boolean;
  /** Takes the room that is left in a row, and wraps there. */
  grow?: boolean;
  /** Its place cannot grow, so it follows the phone's text size only part of the way. */
  tight?: boolean;
  /** For an amount: it stays on one line, and shrinks rather than break or lose a digit. */
  whole?: boolean;
}

export function Text({
  kind = 'body',
  tone = 'text',
  centred,
  grow,
  tight,
  whole,
  style,
  ...props
}: Props) {
  const colours = useColours();
  return (
    <NativeText
      maxFontSizeMultiplier={tight ? TIGHT_TEXT_GROWTH : undefined}
      numberOfLines={whole ? 1 : undefined}
      adjustsFontSizeToFit={whole}
      style={[
        TYPE_SCALE[kind],
        { color: colours[tone] },
        centred && styles.centred,
        grow && styles.grow,
        whole && styles.whole,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
  whole: { maxWidth: '100%' },
});
