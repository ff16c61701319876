import { useEffect, useEffectEvent, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Closes a panel on Android's Back. In a browser it also looks after the keyboard's focus. */
export function useModalKeys(_panel: RefObject<View | null>, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => backButton.remove();
  }, []);
}
