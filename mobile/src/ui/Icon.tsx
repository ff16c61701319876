import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';
import { usePalette, type ColourRole } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourRole;
}

const fontFamily = Ionicons.getFontFamily();

/**
 * Decoration only: the text or control beside it carries the meaning.
 * A bare glyph, since the font is loaded before any screen and the library's component checks for it on each mount.
 */
export const Icon = memo(function Icon({ name, size = 22, colour = 'second' }: IconProps): ReactNode {
  const color = usePalette()[colour];
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={{ fontFamily, fontSize: size, color }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
