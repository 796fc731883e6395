import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What `forwardRef` returns, which both of react-native-web's text components are. */
interface ForwardRef {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaled(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style ?? {});
  if (!fontSize || props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const size = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, size] };
}

function shrinkToFit(text: HTMLElement | null) {
  if (!text || text.scrollWidth <= text.clientWidth) return;
  const size = (parseFloat(text.style.fontSize) * text.clientWidth) / text.scrollWidth;
  text.style.fontSize = `${Math.floor(size)}px`;
}

/**
 * A browser has no text size setting, so this applies `localStorage.fontScale` as a phone would
 * apply its own.
 */
export function applyTextSize(): void {
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);

  const report = () => Object.assign(Dimensions.get('window'), { fontScale });
  report();
  Dimensions.addEventListener('change', report);

  for (const component of [Text, TextInput] as unknown as ForwardRef[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaled(props, fontScale), props.adjustsFontSizeToFit ? shrinkToFit : ref);
  }
}
