import type { JSXElementConstructor } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { BareButtonProps, BareTextProps, BoxProps } from './elementProps';

/** For layout. Only something that is measured, focused or lets touches through needs a `View`. */
export const Box: JSXElementConstructor<BoxProps> = View;
export const BareText: JSXElementConstructor<BareTextProps> = Text;
export const BareButton: JSXElementConstructor<BareButtonProps> = Pressable;
