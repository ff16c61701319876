import { memo, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { TYPE_SCALE } from '@/theme';
import { LargestTextScale } from './Bar';
import { growingUpTo, lineGrowingUpTo } from './textScale';

// Class names are spelled out in full, because Tailwind finds them by reading the source.
const SIZES = {
  hero: 'text-hero',
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  label: 'text-label',
  detail: 'text-detail',
  note: 'text-note',
  fine: 'text-fine',
  tag: 'text-tag uppercase',
};
const WEIGHTS = { regular: 'font-regular', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };
const COLOURS = {
  ink: 'text-ink',
  second: 'text-second',
  quiet: 'text-quiet',
  'action-ink': 'text-action-ink',
  'on-action': 'text-on-action',
  good: 'text-good',
  caution: 'text-caution',
  danger: 'text-danger',
  card: 'text-card',
  'on-photo': 'text-on-photo',
};

type Size = keyof typeof SIZES;
type Weight = keyof typeof WEIGHTS;
export type TextColour = keyof typeof COLOURS;

const USUAL_WEIGHTS: Partial<Record<Size, Weight>> = {
  hero: 'bold',
  display: 'bold',
  title: 'semibold',
  heading: 'semibold',
  label: 'medium',
  tag: 'semibold',
};

interface TextProps extends Omit<NativeTextProps, 'style'> {
  'aria-level'?: number;
  size?: Size;
  weight?: Weight;
  colour?: TextColour;
}

function cappedStyle(size: Size, scale: number): TextStyle {
  const [fontSize, lineHeight] = TYPE_SCALE[size];
  return { fontSize: growingUpTo(scale, fontSize), lineHeight: lineGrowingUpTo(scale, lineHeight) };
}

// The compiler cannot keep what is drawn from `rest`, which is new each time.
export const Text = memo(function Text({
  size = 'body',
  weight,
  colour = 'ink',
  className = '',
  maxFontSizeMultiplier,
  ...rest
}: TextProps): ReactNode {
  const font = WEIGHTS[weight ?? USUAL_WEIGHTS[size] ?? 'regular'];
  const largestScale = maxFontSizeMultiplier ?? use(LargestTextScale);
  const style = largestScale ? cappedStyle(size, largestScale) : undefined;
  return (
    <NativeText
      style={style}
      maxFontSizeMultiplier={largestScale}
      className={`${SIZES[size]} ${font} ${COLOURS[colour]} ${className}`}
      {...rest}
    />
  );
});
