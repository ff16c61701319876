import { PixelRatio, Platform } from 'react-native';
import { lineGrowingUpTo } from './textScale';

test.each([
  [1.2, 20],
  [2, Platform.OS === 'android' ? 15 : 20],
])('at a text size of %s, a capped line asks for %s points', (fontScale, points) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  expect(lineGrowingUpTo(1.5, 20)).toBe(points);
});
