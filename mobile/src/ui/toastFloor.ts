import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { observable } from '@/lib';

/** How far down the window the content in front reaches. Null leaves toasts under the header. */
export const toastFloor = observable<number | null>(null);

type OnLayout = (event: LayoutChangeEvent) => void;

/** Rests toasts just above this screen's footer, or above the dock, while the screen is in front. */
export function useToastFloor(isWanted = true): { onScreenLayout: OnLayout; onFooterLayout: OnLayout } {
  const [screenHeight, setScreenHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const isInFront = useIsFocused();
  useEffect(() => {
    if (!isInFront || !isWanted || screenHeight === 0) return undefined;
    toastFloor.set(screenHeight - footerHeight);
    return () => toastFloor.set(null);
  }, [isInFront, isWanted, screenHeight, footerHeight]);
  return {
    onScreenLayout: ({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height),
    onFooterLayout: ({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height),
  };
}
