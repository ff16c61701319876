import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

// A phone only dims. There, a transition would hand every control's whole style to Reanimated, even in long lists.
const PRESSED = 'active:opacity-70 web:transition-transform web:duration-100 web:motion-safe:active:scale-[0.97]';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped: it has a role, is big enough for a thumb and shows the press. */
export function Touchable({ role = 'button', className = '', ...rest }: TouchableProps): ReactNode {
  return <Pressable role={role} className={`min-h-11 min-w-11 ${PRESSED} ${className}`} {...rest} />;
}
