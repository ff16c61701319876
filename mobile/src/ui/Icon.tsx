import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { usePalette, type ColourRole } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourRole;
}

/** Decoration only: the text or control beside it carries the meaning. */
export function Icon({ name, size = 22, colour = 'second' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[colour]} aria-hidden />;
}
