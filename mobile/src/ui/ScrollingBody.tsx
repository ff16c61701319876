import { createContext, use, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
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

const ScrollIntoView = createContext<(view: View) => void>(() => undefined);

/** Brings a view to the top of the screen's scrolling content. */
export function useScrollIntoView(): (view: View) => void {
  return use(ScrollIntoView);
}

/** Content that scrolls, and a footer that rides on the keyboard. An error or large text makes the footer taller. */
export function ScrollingBody({ footer, homeBar, clearance, paddingBottom, children }: ScrollingBodyProps): ReactNode {
  // It only grows: a change would scroll the form under the finger each time that typing clears an error.
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const scrollIntoView = (view: View): void => {
    if (content.current)
      view.measureLayout(content.current, (_, top) => scroller.current?.scrollTo({ y: top - GUTTER, animated: false }));
  };
  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
        style={{ flex: 1 }}
        bottomOffset={Math.max(footerHeight - homeBar, 0) + clearance}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          ref={content}
          collapsable={false}
          style={{ flexGrow: 1, gap: 24, padding: GUTTER, paddingTop: 8, paddingBottom }}
        >
          <ScrollIntoView value={scrollIntoView}>{children}</ScrollIntoView>
        </View>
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
