import { router, useNavigationContainerRef, type Href } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';
import { useIdleInFront } from './whenIdle';

/** A screen opened from a link or a reload has nothing behind it. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Has the screen at this address drawn out of sight while this one is being read. */
export function useDrawAhead(address: string | undefined): void {
  useIdleInFront(useCallback(() => address && router.prefetch(address), [address]));
}

interface MemberScreens {
  'property/[matchId]': { matchId: string };
  'chat/[id]/index': { id: string };
  'chat/[id]/offer': { id: string };
  'chat/[id]/offers': { id: string };
  'edit-profile/[step]': { step: string };
  'team/agent': Record<string, never>;
}

/**
 * Opens one of the heaviest screens by its file's name, from within the `(member)` group. `router.push` would first
 * rebuild its table of every route to read the address, which takes a tenth of the time that a tap has.
 */
export function usePush(): <Name extends keyof MemberScreens>(name: Name, params: MemberScreens[Name]) => void {
  const container = useNavigationContainerRef();
  return (name, params) => container.dispatch(StackActions.push(name, params));
}
