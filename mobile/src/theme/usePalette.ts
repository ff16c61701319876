import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './tokens';

/** For props that take a colour and no class. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
