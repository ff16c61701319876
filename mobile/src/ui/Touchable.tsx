import { cssInterop } from 'nativewind';
import type { KeyboardEvent, ReactNode, SyntheticEvent } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import { PRESSED, SPRINGS } from '@/theme';
import { acceptPress } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Leaves the cursor in the field that has it, as every button does on a phone. */
  keepsCursor?: boolean;
  /** Counts every tap, as a stepper must. Otherwise a double tap is one tap. */
  repeats?: boolean;
}

/** Everything that can be tapped: it has a role, is big enough for a thumb and shows the press. */
export function Touchable({
  role = 'button',
  className = '',
  onPress,
  keepsCursor = false,
  repeats = false,
  ...rest
}: TouchableProps): ReactNode {
  const press = (event?: GestureResponderEvent): void => {
    if (acceptPress(event, repeats)) onPress();
  };
  return (
    <SpringPressable
      role={role}
      className={`min-h-11 min-w-11 ${className}`}
      onPress={press}
      {...(Platform.OS === 'web' && {
        onMouseDown: keepsCursor ? (event: SyntheticEvent) => event.preventDefault() : undefined,
        onKeyDown: role === 'button' ? undefined : onSpace(press),
      })}
      {...rest}
    />
  );
}

/** In a browser, Pressable takes the space bar only as a button, and not as a tick box, switch or tab. */
function onSpace(press: () => void): (event: KeyboardEvent) => void {
  return (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press();
  };
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

function SpringPressable({ style, ...rest }: TouchableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const depth = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - depth.get() * (1 - PRESSED.opacity) }
      : { transform: [{ scale: 1 - depth.get() * (1 - PRESSED.scale) }] },
  );
  return (
    <AnimatedPressable
      onPressIn={() => depth.set(withSpring(1, SPRINGS.small))}
      onPressOut={() => depth.set(withSpring(0, SPRINGS.small))}
      style={[style, pressedStyle]}
      {...rest}
    />
  );
}

// Classes become a style here, outside the animation, which NativeWind would otherwise flatten into a still one.
cssInterop(SpringPressable, { className: 'style' });
