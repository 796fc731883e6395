// Each weight is its own family, with no fontWeight: given both, Android makes the text bolder still.
export const FONTS = {
  regular: 'Inter-Regular' as const,
  medium: 'Inter-Medium' as const,
  semibold: 'Inter-SemiBold' as const,
  bold: 'Inter-Bold' as const,
};

export const TYPE_SCALE = {
  figure: { fontSize: 36, lineHeight: 42, fontFamily: FONTS.bold },
  title: { fontSize: 28, lineHeight: 34, fontFamily: FONTS.semibold },
  section: { fontSize: 17, lineHeight: 24, fontFamily: FONTS.semibold },
  strong: { fontSize: 16, lineHeight: 21, fontFamily: FONTS.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONTS.medium },
  rowTitle: { fontSize: 15, lineHeight: 21, fontFamily: FONTS.semibold },
  paragraph: { fontSize: 15, lineHeight: 22, fontFamily: FONTS.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.medium },
  meta: { fontSize: 12, lineHeight: 17, fontFamily: FONTS.medium },
  tab: { fontSize: 11, lineHeight: 14, fontFamily: FONTS.medium },
} as const;

/** As a multiple of the font's size. Vowel signs stand above and below the letters of Indian scripts. */
export const INDIAN_LINE_HEIGHT = 1.55;

/** How far text may grow where its place cannot: tabs, calendar cells, bars. */
export const TIGHT_TEXT_GROWTH = 1.3;
