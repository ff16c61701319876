import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette, type ColourRole } from '@/theme';
import type { BareButtonProps } from './elementProps';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Text, type TextColour } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'bg-action', colour: 'on-action' },
  secondary: { fill: 'bg-action-tint', colour: 'action-ink' },
  neutral: { fill: 'border border-outline', colour: 'ink' },
  plain: { fill: '', colour: 'action-ink' },
  danger: { fill: 'bg-danger-tint', colour: 'danger' },
} satisfies Record<string, { fill: string; colour: TextColour }>;

const DISABLED = { fill: 'bg-hairline', colour: 'second' } as const;

interface ButtonProps extends Omit<BareButtonProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  maxFontSizeMultiplier,
  disabled,
  className = '',
  ...rest
}: ButtonProps): ReactNode {
  const { fill, colour } = disabled ? DISABLED : KINDS[kind];
  const spinnerColour = usePalette()[colour];
  return (
    <Touchable
      onPress={() => void onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-md px-4 py-3 ${fill} ${className}`}
      {...rest}
    >
      {busy ? (
        <Box aria-hidden>
          <ActivityIndicator color={spinnerColour} />
        </Box>
      ) : (
        icon && <Icon name={icon} size={20} colour={colour} />
      )}
      <Text
        weight="semibold"
        colour={colour}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<BareButtonProps, 'children' | 'onPress'> {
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
