import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { GUTTER } from '@/theme';

interface ScrollingBodyProps {
  footer: ReactNode;
  /** The part of the footer that sinks behind the keyboard. */
  homeBar: number;
  /** Kept free between the caret and the footer. */
  clearance: number;
  paddingBottom: number;
  children: ReactNode;
}

/** Content that scrolls, and a footer that rides on the keyboard. An error or large text makes the footer taller. */
export function ScrollingBody({ footer, homeBar, clearance, paddingBottom, children }: ScrollingBodyProps): ReactNode {
  // It only grows: a change would scroll the form under the finger each time that typing clears an error.
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        bottomOffset={Math.max(footerHeight - homeBar, 0) + clearance}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, gap: 24, padding: GUTTER, paddingTop: 8, paddingBottom }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: homeBar }}
        onLayout={({ nativeEvent }) => setFooterHeight(Math.max(footerHeight, nativeEvent.layout.height))}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
