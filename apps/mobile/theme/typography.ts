import { PixelRatio, Platform, type TextStyle } from 'react-native';

export const fonts = { regular: 'PlexThai-Regular', semibold: 'PlexThai-SemiBold', bold: 'PlexThai-Bold' } as const;

// Less than this cuts off Thai tone marks.
const LINE_HEIGHT = 1.6;

// Phones scale points by the user's text size. Browsers do so only for rem.
const scalable = (points: number): number => (Platform.OS === 'web' ? `${points / 16}rem` : points) as number;

/** A width that grows with the user's text size. */
export const textWidth = (points: number): number => scalable(points * PixelRatio.getFontScale());

const face = (points: number, fontFamily: string): TextStyle => ({
  fontFamily,
  fontSize: scalable(points),
  lineHeight: scalable(Math.ceil(points * LINE_HEIGHT)),
});

export const textStyles = {
  hero: face(42, fonts.bold),
  title: face(24, fonts.bold),
  figure: face(20, fonts.bold),
  heading: face(17, fonts.bold),
  input: face(16, fonts.semibold),
  strong: face(15, fonts.semibold),
  body: face(15, fonts.regular),
  label: face(14, fonts.semibold),
  caption: face(13, fonts.regular),
  tiny: face(12, fonts.regular),
};
export type TextVariant = keyof typeof textStyles;
