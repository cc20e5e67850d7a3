export const SPACING = {
  /** Between the screen edge and a card. */
  gutter: 10,
  /** Between cards, and between chips. */
  gap: 8,
  /** Inside a card. */
  padding: 16,
  /** Between the screen edge and a title. */
  titleInset: 22,
} as const;

export const RADII = { thumbnail: 14, field: 14, card: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const FLOATING_SHADOW = '0 2px 10px rgba(10, 20, 35, 0.18)';
