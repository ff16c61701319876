import type { Route } from '@movematch/domain';
import type { QueryKey } from '@tanstack/react-query';

/** Every query key is made here, topic first, so that one topic can be refreshed as a whole. */
export const keys = {
  /** Every cached read of a route, whatever its input. */
  route: (route: Route): QueryKey => [route.topic, route.name],
  single: (route: Route, input: object = {}): QueryKey => [...keys.route(route), 'single', input],
  pages: (route: Route, input: object = {}): QueryKey => [...keys.route(route), 'pages', input],
};
