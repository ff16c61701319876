import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONT_FAMILIES, PALETTES, RADII, TYPE_SCALE, type Palette } from './src/theme/tokens';

function mapValues<From, To>(
  values: Record<string, From>,
  change: (value: From, name: string) => To,
): Record<string, To> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, change(value, name)]));
}

const rem = (points: number): string => `${points / 16}rem`;
const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([role, colour]) => [`--${role}`, colour]));

// Text is sized in rem, so that it follows a browser's text size. Spacing stays on the 4-point grid.
const gridSteps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 48, 56, 64,
];

export default {
  content: ['./{app,src}/**/*.{ts,tsx}'],
  presets: [nativewind],
  corePlugins: {
    // Each weight is its own font family.
    fontWeight: false,
    // Used or not, these have a browser set some fifty variables on every element.
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...mapValues(PALETTES.light, (_, role) => `var(--${role})`),
    },
    spacing: { px: '1px', ...Object.fromEntries(gridSteps.map((step) => [step, `${step * 4}px`])) },
    borderRadius: { none: '0px', ...mapValues(RADII, (radius) => `${radius}px`) },
    fontFamily: mapValues(FONT_FAMILIES, (family) => [family]),
    fontSize: {
      ...mapValues(TYPE_SCALE, ([size, line]): [string, string] => [rem(size), rem(line)]),
      // A line height clips DM Sans in a text field.
      input: rem(TYPE_SCALE.body[0]),
    },
    // On a phone, NativeWind's own `border-hairline` would add a width to all four sides of our colour's class.
    extend: { borderWidth: { hairline: undefined } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
