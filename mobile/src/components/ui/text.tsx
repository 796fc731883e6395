import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONTS, INDIAN_LINE_HEIGHT, TIGHT_TEXT_GROWTH, TYPE_SCALE } from '@/constants/typography';
import { useColours } from '@/hooks/use-theme';
import { emboldenIndianScript, hasIndianScript } from './indian-scripts';

export type Tone = 'text' | 'muted' | 'accentText' | 'onAccent' | 'success' | 'danger' | 'card';

interface Props extends TextProps {
  kind?: keyof typeof TYPE_SCALE;
  tone?: Tone;
  centred?: boolean;
  /** Takes the room that is left in a row, and wraps there. */
  grow?: boolean;
  /** Its place cannot grow, so it follows the phone's text size only part of the way. */
  tight?: boolean;
  /** For an amount or a single word: it stays on one line, and shrinks rather than break. */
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
  children,
  ...props
}: Props) {
  const colours = useColours();
  const { fontSize, fontFamily } = TYPE_SCALE[kind];
  const isIndian = hasIndianScript(children);
  const isBold = fontFamily === FONTS.semibold || fontFamily === FONTS.bold;
  return (
    <NativeText
      maxFontSizeMultiplier={tight ? TIGHT_TEXT_GROWTH : undefined}
      numberOfLines={whole ? 1 : undefined}
      adjustsFontSizeToFit={whole}
      style={[
        TYPE_SCALE[kind],
        isIndian && { lineHeight: Math.round(fontSize * INDIAN_LINE_HEIGHT) },
        { color: colours[tone] },
        centred && styles.centred,
        grow && styles.grow,
        whole && styles.whole,
        style,
      ]}
      {...props}
    >
      {isIndian && isBold ? emboldenIndianScript(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
  whole: { maxWidth: '100%' },
});
