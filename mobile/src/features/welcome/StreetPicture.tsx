import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { FADE_MS, RADII } from '@/theme';
import streetAtDusk from '../../../assets/welcome-dark.png';
import streetByDay from '../../../assets/welcome-light.png';

const STYLE = { aspectRatio: 9 / 4, borderRadius: RADII.lg };

export function StreetPicture(): ReactNode {
  const source = useColorScheme() === 'dark' ? streetAtDusk : streetByDay;
  return <Image source={source} accessibilityLabel="" transition={FADE_MS.long} style={STYLE} />;
}
