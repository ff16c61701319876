import { useFocusEffect } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { observable } from '@/lib';
import { useDockHeight } from './useDockHeight';

/** How far down the window the content in front reaches. Null leaves toasts under the header. */
export const toastPosition = observable<number | null>(null);

type OnLayout = (event: LayoutChangeEvent) => void;

/**
 * Rests toasts just above this screen's footer, or above the dock, while the screen is in front.
 * It keeps no state, which would draw the screen again at each measurement and each navigation.
 */
export function useToastPosition(isWanted = true): { onScreenLayout: OnLayout; onFooterLayout: OnLayout } {
  const dockHeight = useDockHeight();
  const latest = useRef({ screenHeight: 0, footerHeight: 0, isInFront: false });
  const update = useCallback(
    (change: Partial<typeof latest.current>): void => {
      const { screenHeight, footerHeight, isInFront } = Object.assign(latest.current, change);
      if (isInFront && screenHeight > 0) toastPosition.set(screenHeight - footerHeight - dockHeight);
    },
    [dockHeight],
  );
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return undefined;
      update({ isInFront: true });
      return () => {
        update({ isInFront: false });
        toastPosition.set(null);
      };
    }, [isWanted, update]),
  );
  return {
    onScreenLayout: ({ nativeEvent }) => update({ screenHeight: nativeEvent.layout.height }),
    onFooterLayout: ({ nativeEvent }) => update({ footerHeight: nativeEvent.layout.height }),
  };
}
