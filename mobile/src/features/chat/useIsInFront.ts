import { useIsFocused } from 'expo-router';
import { useIsAppInFront } from '@/lib';

/** Whether the app is in the foreground with no other screen over this one. */
export function useIsInFront(): boolean {
  const isAppInFront = useIsAppInFront();
  return useIsFocused() && isAppInFront;
}
