import { useNavigation } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/**
 * For navigation that follows a reply. The router acts on whichever screen is open by then, so the step waits while
 * another screen covers this one, and is dropped once this one has closed.
 * It follows the screen, not the component, which news from the socket may remove before the reply arrives.
 */
export function useWhenInFront(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    (navigate) => {
      if (navigation.isFocused()) return navigate();
      const stop = navigation.addListener('focus', () => {
        stop();
        navigate();
      });
    },
    [navigation],
  );
}
