export const FONTS = {
  regular: 'Figtree_400Regular',
  italic: 'Figtree_400Regular_Italic',
  semibold: 'Figtree_600SemiBold',
  display: 'Nunito_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  figure: { fontFamily: FONTS.display, fontSize: 38, lineHeight: 46 },
  display: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONTS.display, fontSize: 23, lineHeight: 30 },
  heading: { fontFamily: FONTS.display, fontSize: 19, lineHeight: 25 },
  name: { fontFamily: FONTS.display, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.semibold, fontSize: 16.5, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13.5, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest styles are already large text, and would break words apart at the full system scale. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { figure: 1.4, display: 1.4, title: 1.5 };
