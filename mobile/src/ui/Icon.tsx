import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode } from 'react';
import { Text } from 'react-native';
import { usePalette, type ColourRole } from '@/theme';
import { growingUpTo } from './textScale';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourRole;
}

const fontFamily = Ionicons.getFontFamily();

// An icon grows with the text beside it, as far as a 44-point button has room for. A larger one is a picture.
const LARGEST_SCALE = 1.5;
const LARGEST_GROWING_SIZE = 28;

/**
 * Decoration only: the text or control beside it carries the meaning.
 * A bare glyph, since the font is loaded before any screen and the library's component checks for it on each mount.
 */
export function Icon({ name, size = 22, colour = 'second' }: IconProps): ReactNode {
  const color = usePalette()[colour];
  const grows = size <= LARGEST_GROWING_SIZE;
  return (
    <Text
      aria-hidden
      allowFontScaling={grows}
      maxFontSizeMultiplier={LARGEST_SCALE}
      selectable={false}
      style={{ fontFamily, fontSize: grows ? growingUpTo(LARGEST_SCALE, size) : size, color }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
