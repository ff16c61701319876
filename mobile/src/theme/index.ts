export * from './motion';
export * from './tokens';
export { useAppFonts } from './useAppFonts';
export { usePalette } from './usePalette';
