import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { PALETTES, type Palette } from './tokens';

const current = (): Palette => (Appearance.getColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light);

function subscribe(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** For props that take a colour and no class. The web's `useColorScheme` would subscribe afresh on every render. */
export function usePalette(): Palette {
  return useSyncExternalStore(subscribe, current);
}
