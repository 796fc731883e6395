import type { THEMES } from '@/constants/themes';

/** A phone as its owner has set it up. A walk takes every tour on one such phone. */
export interface Walk {
  viewport: { width: number; height: number };
  fontScale: number;
  settings: { theme: keyof typeof THEMES };
}

const REGULAR = { width: 390, height: 844 };
const SMALL = { width: 320, height: 640 };

export const WALKS: Record<string, Walk> = {
  marigold: { viewport: REGULAR, fontScale: 1, settings: { theme: 'marigold' } },
  brass: { viewport: REGULAR, fontScale: 1, settings: { theme: 'brass' } },
  jamun: { viewport: SMALL, fontScale: 1, settings: { theme: 'jamun' } },
  'large-text': { viewport: SMALL, fontScale: 2, settings: { theme: 'brass' } },
};

/** Between them they have every theme and size, so the others run only when asked for. */
export const USUAL_WALKS = ['marigold', 'jamun', 'large-text'];
