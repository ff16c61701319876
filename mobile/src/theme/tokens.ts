// Read by Tailwind and the app config as well as by code, so this file imports nothing.

const light = {
  page: '#F1F2F6',
  card: '#FFFFFF',
  field: '#F5F5F5',
  hairline: '#E5E5E5',
  outline: '#8A8A8A',
  ink: '#171717',
  second: '#525252',
  quiet: '#666666',
  action: '#2563EB',
  'on-action': '#FFFFFF',
  'action-tint': '#DBEAFE',
  'action-ink': '#1D4ED8',
  'good-tint': '#DCFCE7',
  good: '#15803D',
  'caution-tint': '#FEF3C7',
  caution: '#92400E',
  'danger-tint': '#FEE2E2',
  danger: '#B91C1C',
  brand: '#DC2626',
  'on-photo': '#FFFFFF',
};

export type ColourRole = keyof typeof light;
export type Palette = Record<ColourRole, string>;

const dark: Palette = {
  page: '#0A0A0A',
  card: '#171717',
  field: '#262626',
  hairline: '#262626',
  outline: '#737373',
  ink: '#FAFAFA',
  second: '#A3A3A3',
  quiet: '#949494',
  action: '#60A5FA',
  'on-action': '#0A0A0A',
  'action-tint': '#172554',
  'action-ink': '#60A5FA',
  'good-tint': '#052E16',
  good: '#22C55E',
  'caution-tint': '#451A03',
  caution: '#F59E0B',
  'danger-tint': '#450A0A',
  danger: '#F87171',
  brand: '#EF4444',
  'on-photo': '#FFFFFF',
};

export const PALETTES = { light, dark };

/** Size and line height, in points. */
export const TYPE_SCALE = {
  hero: [34, 38],
  display: [28, 33],
  title: [22, 27],
  heading: [18, 23],
  body: [16, 24],
  label: [15, 22],
  detail: [14, 20],
  note: [13, 18],
  fine: [12, 16],
  tag: [11, 14],
} as const;

export const FONT_FAMILIES = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
} as const;

export const RADII = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28, full: 9999 } as const;

export const GUTTER = 16;

// Applied as styles, because toggling a shadow class crashes NativeWind.
export const CARD_SHADOW = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)' } as const;
export const FLOATING_SHADOW = { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.14)' } as const;
