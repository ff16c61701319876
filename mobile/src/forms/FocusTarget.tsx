import { useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View, type TextInput } from 'react-native';
import { useScrollIntoView } from '@/ui';

export interface FocusTargetProps {
  /** The `field.ref` of `useController`, through which a form focuses its first field at fault. */
  ref?: Ref<{ focus: () => void }>;
  /** Takes the cursor. Without one, the field as a whole takes the focus. */
  input?: RefObject<TextInput | null>;
  className?: string;
  children: ReactNode;
}

function focusWhole(view: View): void {
  if (Platform.OS === 'web') return view.focus();
  Keyboard.dismiss();
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Goes around a field of any kind, so that a failed submit shows it from its label down. */
export function FocusTarget({ ref, input, className, children }: FocusTargetProps): ReactNode {
  const frame = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(ref, () => ({
    focus() {
      if (!frame.current) return;
      if (input?.current) input.current.focus();
      else focusWhole(frame.current);
      scrollIntoView(frame.current);
    },
  }));
  return (
    <View ref={frame} collapsable={false} tabIndex={-1} className={`web:outline-none ${className ?? ''}`}>
      {children}
    </View>
  );
}
