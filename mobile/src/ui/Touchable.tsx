import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED =
  'transition-transform duration-100 active:scale-[0.97] active:opacity-80 motion-reduce:active:scale-100';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped: it has a role, is big enough for a thumb and shows the press. */
export function Touchable({ role = 'button', className = '', ...rest }: TouchableProps): ReactNode {
  return <Pressable role={role} className={`min-h-11 min-w-11 ${PRESSED} ${className}`} {...rest} />;
}
