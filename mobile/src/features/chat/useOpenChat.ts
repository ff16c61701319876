import { router, useNavigationContainerRef } from 'expo-router';
import type { NavigationState, PartialState } from 'expo-router/react-navigation';

function holdsChat({ routes, index = routes.length - 1 }: NavigationState | PartialState<NavigationState>): boolean {
  const inner = routes[index]?.state;
  return routes.some(({ name }) => name === 'chat/[id]/index') || (inner !== undefined && holdsChat(inner));
}

/**
 * Opens a chat from anywhere. A chat screen that lies behind this one is gone back to, so copies never pile up.
 * The router's `dangerouslySingular` would move it to the front instead, which can freeze a screen on iOS.
 */
export function useOpenChat(): (id: string) => void {
  const container = useNavigationContainerRef();
  return (id) => router[holdsChat(container.getRootState()) ? 'dismissTo' : 'push'](`/chat/${id}`);
}
