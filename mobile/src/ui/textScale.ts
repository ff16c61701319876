import { PixelRatio, Platform } from 'react-native';

/** For text in a `Bar`, or with as little room as one. */
export const LARGEST_BAR_SCALE = 1.5;

/** `maxFontSizeMultiplier` for a browser, which scales text through `rem`. React Native's types do not know that unit. */
export function growingUpTo(scale: number, points: number): number {
  return Platform.OS === 'web' ? (`min(${points / 16}rem, ${points * scale}px)` as unknown as number) : points;
}

/** Android caps the letters but goes on scaling their lines. */
export function lineGrowingUpTo(scale: number, points: number): number {
  return Platform.OS === 'android'
    ? points * Math.min(1, scale / PixelRatio.getFontScale())
    : growingUpTo(scale, points);
}
