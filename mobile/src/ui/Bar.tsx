import { createContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { LARGEST_BAR_SCALE } from './textScale';

export const LargestTextScale = createContext<number | undefined>(undefined);

/** Something that never scrolls away. All text inside stops growing sooner, or it would crowd out the content. */
export function Bar({ children, ...rest }: ViewProps): ReactNode {
  return (
    <View {...rest}>
      <LargestTextScale value={LARGEST_BAR_SCALE}>{children}</LargestTextScale>
    </View>
  );
}
