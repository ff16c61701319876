import { Platform, useWindowDimensions, type DimensionValue } from 'react-native';

const POINTS_PER_REM = 16;

/** A width that grows with the text inside it. A browser scales text by the rem, and a phone by its font scale. */
export function useScaledWidth(points: number): DimensionValue {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === 'web' ? (`${points / POINTS_PER_REM}rem` as DimensionValue) : points * fontScale;
}
