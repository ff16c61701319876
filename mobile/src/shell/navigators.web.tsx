import {
  StackRouter,
  TabRouter,
  withLayoutContext,
  type StackNavigationState,
  type TabNavigationState,
} from 'expo-router';
import { createNavigatorFactory, useNavigationBuilder, type ParamListBase } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Box } from '@/ui';

// The library's routers, with plainer views. Its own views would redraw headers, frames and animations
// that we never show at each navigation, and hide screens in ways that lose a list's place or leave it focusable.

type NavigatorProps = Parameters<typeof useNavigationBuilder>[1];

interface SceneProps {
  isInFront: boolean;
  /** False for a tab that has been neither opened nor preloaded. */
  isWanted?: boolean;
  children: ReactNode;
}

function Scene({ isInFront, isWanted = true, children }: SceneProps): ReactNode {
  const [isKept, setIsKept] = useState(isWanted);
  if (isWanted && !isKept) setIsKept(true);
  return (
    <Box aria-hidden={!isInFront} className={`absolute inset-0 ${isInFront ? 'bg-page' : 'covered'}`}>
      {isKept && children}
    </Box>
  );
}

function StackNavigator(props: NavigatorProps): ReactNode {
  const { state, descriptors, describe, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const { preloadedRoutes } = state as StackNavigationState<ParamListBase>;
  return (
    <NavigationContent>
      <Box className="flex-1">
        {[...state.routes, ...preloadedRoutes].map((route, index) => (
          <Scene key={route.key} isInFront={index === state.index}>
            {(descriptors[route.key] ?? describe(route, true)).render()}
          </Scene>
        ))}
      </Box>
    </NavigationContent>
  );
}

function TabNavigator({ tabBar, ...props }: NavigatorProps & { tabBar: (tabs: object) => ReactNode }): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const { preloadedRouteKeys } = state as TabNavigationState<ParamListBase>;
  return (
    <NavigationContent>
      <Box className="flex-1">
        {state.routes.map(({ key }, index) => (
          <Scene
            key={key}
            isInFront={index === state.index}
            isWanted={index === state.index || preloadedRouteKeys.includes(key)}
          >
            {descriptors[key]?.render()}
          </Scene>
        ))}
      </Box>
      {tabBar({ state, navigation })}
    </NavigationContent>
  );
}

export const Stack = withLayoutContext(createNavigatorFactory(StackNavigator)().Navigator);
export const Tabs = withLayoutContext(createNavigatorFactory(TabNavigator)().Navigator);
