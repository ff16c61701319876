import type { AriaAttributes, ReactNode } from 'react';
import type { PressableProps, TextProps, TextStyle, ViewProps, ViewStyle } from 'react-native';

// Only what a phone and a browser both understand as it is, so that the web twins need translate nothing.

type AriaProp = Extract<keyof ViewProps, keyof AriaAttributes>;

interface ElementProps extends Pick<ViewProps, AriaProp | 'role' | 'className'> {
  style?: Pick<ViewStyle, 'width' | 'height' | 'flexGrow' | 'marginTop' | 'paddingTop' | 'paddingBottom' | 'boxShadow'>;
  children?: ReactNode;
}

export interface BoxProps extends ElementProps, Pick<ViewProps, 'accessible' | 'testID'> {}

export interface BareTextProps
  extends
    Omit<ElementProps, 'style'>,
    Pick<TextProps, 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  style?: Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight' | 'color'>;
  'aria-level'?: number;
}

export interface BareButtonProps extends ElementProps, Pick<PressableProps, 'disabled'> {
  onPress: () => void;
  onPressIn?: () => void;
  /** Leaves the cursor in the field that has it, as every button does on a phone. */
  keepsCursor?: boolean;
}
