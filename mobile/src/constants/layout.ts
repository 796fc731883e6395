export const SPACE = { xxs: 2, xs: 4, s: 8, m: 16, l: 24, xl: 32, xxl: 64 } as const;

export const RADIUS = {
  thumbnail: 8,
  control: 12,
  card: 16,
  dialog: 20,
  sheet: 24,
  round: 999,
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;
/** Buttons, inputs and headers. They grow with the text size. */
export const CONTROL_HEIGHT = 48;
/** Between a row's picture or icon and its text. */
export const ROW_GAP = 12;

/** Two taps on one spot within this time are one double tap. */
export const DOUBLE_TAP_MS = 600;
