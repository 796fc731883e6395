import type { THEMES } from '@/constants/themes';
import type { Language } from '@/i18n/languages';

/** A phone as its owner has set it up. A walk takes every tour on one such phone. */
export interface Walk {
  viewport: { width: number; height: number };
  fontScale: number;
  settings: { theme: keyof typeof THEMES; language: Language };
}

const REGULAR = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

export const WALKS: Record<string, Walk> = {
  marigold: { viewport: REGULAR, fontScale: 1, settings: { theme: 'marigold', language: 'en' } },
  brass: { viewport: REGULAR, fontScale: 1, settings: { theme: 'brass', language: 'en' } },
  jamun: { viewport: SMALL, fontScale: 1, settings: { theme: 'jamun', language: 'en' } },
  'large-text': { viewport: SMALL, fontScale: 2, settings: { theme: 'brass', language: 'en' } },
  hindi: { viewport: SMALL, fontScale: 1, settings: { theme: 'jamun', language: 'hi' } },
  tamil: { viewport: SMALL, fontScale: 1, settings: { theme: 'marigold', language: 'ta' } },
};

/** Between them they have every theme and size, so the others run only when asked for. */
export const USUAL_WALKS = ['marigold', 'large-text', 'hindi', 'tamil'];
