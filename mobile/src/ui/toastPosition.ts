import { useFocusEffect } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { observable } from '@/lib';
import { useDockHeight } from './useDockHeight';

/** Which edge of a toast is fixed, and how far down the window. Null leaves toasts under the header. */
export const toastPosition = observable<{ edge: 'top' | 'bottom'; y: number } | null>(null);

type OnLayout = (event: LayoutChangeEvent) => void;

/**
 * Rests toasts just above this screen's footer, or above the dock, while the screen is in front. `isAtTop` hangs
 * them below its header instead.
 * It keeps no state, which would draw the screen again at each measurement and each navigation.
 */
export function useToastPosition(
  isAtTop = false,
): Record<'onScreenLayout' | 'onHeaderLayout' | 'onFooterLayout', OnLayout> {
  const dockHeight = useDockHeight();
  const latest = useRef({ screenHeight: 0, headerEnd: 0, footerHeight: 0, isInFront: false });
  const update = useCallback(
    (change: Partial<typeof latest.current>): void => {
      const { screenHeight, headerEnd, footerHeight, isInFront } = Object.assign(latest.current, change);
      if (!isInFront || screenHeight === 0) return;
      toastPosition.set(
        isAtTop ? { edge: 'top', y: headerEnd } : { edge: 'bottom', y: screenHeight - footerHeight - dockHeight },
      );
    },
    [dockHeight, isAtTop],
  );
  useFocusEffect(
    useCallback(() => {
      update({ isInFront: true });
      return () => {
        update({ isInFront: false });
        toastPosition.set(null);
      };
    }, [update]),
  );
  return {
    onScreenLayout: ({ nativeEvent }) => update({ screenHeight: nativeEvent.layout.height }),
    onHeaderLayout: ({ nativeEvent: { layout } }) => update({ headerEnd: layout.y + layout.height }),
    onFooterLayout: ({ nativeEvent }) => update({ footerHeight: nativeEvent.layout.height }),
  };
}
