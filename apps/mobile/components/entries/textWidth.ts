import { PixelRatio, Platform } from 'react-native';

/** A width that grows with the user's text size, for a box whose text cannot wrap. */
export const textWidth = (points: number): number =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points * PixelRatio.getFontScale();
