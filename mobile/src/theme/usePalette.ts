import { Appearance } from 'react-native';
import { observable, useObserved } from '@/lib';
import { PALETTES, type Palette } from './tokens';

const systemPalette = (): Palette => (Appearance.getColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light);

// One listener for the whole app, since every icon asks.
const palette = observable(systemPalette());
Appearance.addChangeListener(() => palette.set(systemPalette()));

/** For props that take a colour and no class. */
export function usePalette(): Palette {
  return useObserved(palette);
}
