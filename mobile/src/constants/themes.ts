import { t } from '@/i18n';

export interface Theme {
  label: () => string;
  dark: boolean;
  page: string;
  /** Cards and bars. */
  card: string;
  /** Raised surfaces, outlines and dividers. */
  raised: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  accentText: string;
  success: string;
  danger: string;
}

const DARK = {
  dark: true,
  page: '#000000',
  card: '#161616',
  raised: '#2A2A2A',
  text: '#FFFFFF',
  muted: '#A3A3A3',
  onAccent: '#171717',
  success: '#32D583',
  danger: '#F97066',
};

export const THEMES = {
  marigold: {
    label: () => t('Marigold'),
    dark: false,
    page: '#F0F0F3',
    card: '#FFFFFF',
    raised: '#E0E1E6',
    text: '#000000',
    muted: '#60646C',
    accent: '#F5A95C',
    onAccent: '#171717',
    accentText: '#995209',
    success: '#0B7343',
    danger: '#C51C21',
  },
  brass: { ...DARK, label: () => t('Brass'), accent: '#D4AF37', accentText: '#D4AF37' },
  jamun: { ...DARK, label: () => t('Jamun'), accent: '#A855F7', accentText: '#B56FF8' },
} satisfies Record<string, Theme>;

export type ThemeChoice = keyof typeof THEMES | 'system';

/** Dims whatever lies behind a sheet or a dialog. */
export const SCRIM = 'rgba(0, 0, 0, 0.55)';

/** A see-through version of one of a theme's colours. */
export function tint(colour: string, opacity: number): string {
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
