import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette, type ColourRole } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextColour } from './Text';
import { LARGEST_BAR_SCALE } from './textScale';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { fill: 'bg-action', colour: 'on-action' },
  secondary: { fill: 'bg-action-tint', colour: 'action-ink' },
  neutral: { fill: 'border border-outline', colour: 'ink' },
  plain: { fill: '', colour: 'action-ink' },
  danger: { fill: 'bg-danger-tint', colour: 'danger' },
} satisfies Record<string, { fill: string; colour: TextColour }>;

const SIZES = {
  regular: { box: 'px-4 py-3', largestScale: undefined },
  // For a bar that never scrolls away, where the label wraps rather than crowd out what is beside it.
  compact: { box: 'max-w-28 px-3 py-2', largestScale: LARGEST_BAR_SCALE },
  header: { box: 'max-w-[100px] px-1', largestScale: LARGEST_BAR_SCALE },
};

const DISABLED = { fill: 'bg-hairline', colour: 'second' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled,
  className = '',
  ...rest
}: ButtonProps): ReactNode {
  const { fill, colour } = disabled ? DISABLED : KINDS[kind];
  const { box, largestScale } = SIZES[size];
  const spinnerColour = usePalette()[colour];
  return (
    <Touchable
      onPress={() => void onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-md ${box} ${fill} ${className}`}
      {...rest}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={spinnerColour} />
        </View>
      ) : (
        icon && <Icon name={icon} size={20} colour={colour} />
      )}
      <Text weight="semibold" colour={colour} maxFontSizeMultiplier={largestScale} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** Read aloud, since there is no text. */
  label: string;
  onPress: () => unknown;
  colour?: ColourRole;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour = 'ink',
  className = '',
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => void onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
      {...rest}
    >
      <Icon name={icon} size={24} colour={colour} />
    </Touchable>
  );
}
