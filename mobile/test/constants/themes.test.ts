import { THEMES } from '@/constants/themes';

// As WCAG 2 defines them.
function luminance(colour: string): number {
  const linear = (at: number) => {
    const value = parseInt(colour.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5);
}

function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const PAIRS = [
  ...(['text', 'muted', 'accentText', 'success', 'danger'] as const).flatMap((text) =>
    (['page', 'card', 'raised'] as const).map((ground) => [text, ground] as const),
  ),
  ['onAccent', 'accent'] as const,
];

describe.each(Object.entries(THEMES))('%s', (_name, theme) => {
  test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (text, ground) => {
    expect(contrast(theme[text], theme[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
