import type { ClientEvents, Route } from '@movematch/domain';
import { FEATURES } from '../../features';
import type { Job } from '../../jobs/scheduler';
import type { ApiClient } from '../client';
import type { Scenes } from '../scenes';
import { circleCases } from './circles';
import type { ReadyCall, RouteCase } from './examples';
import { accountsCases } from './accounts';
import { chatCases } from './chat';
import { matchingCases } from './matching';
import { moderationCases } from './moderation';
import { noticeCases } from './notices';
import { offersCases } from './offers';
import { privacyCases } from './privacy';
import { profileCases } from './profile';
import { salesCases } from './sales';
import { savedHomesCases } from './savedHomes';
import { teamCases } from './team';
import { verificationCases } from './verification';
import { viewingsCases } from './viewings';

export type { ReadyCall };

export const ROUTE_CASES: RouteCase[] = [
  ...accountsCases,
  ...profileCases,
  ...verificationCases,
  ...matchingCases,
  ...savedHomesCases,
  ...chatCases,
  ...offersCases,
  ...salesCases,
  ...teamCases,
  ...viewingsCases,
  ...moderationCases,
  ...circleCases,
  ...noticeCases,
  ...privacyCases,
];

export const SERVED_ROUTES: Route[] = FEATURES.flatMap(({ endpoints }) => endpoints.map(({ route }) => route));
export const SERVED_JOBS: Job[] = FEATURES.flatMap(({ jobs = [] }) => jobs);
export const SERVED_EVENTS: string[] = FEATURES.flatMap(({ socketEvents = {} }) => Object.keys(socketEvents));

function usualCaller({ access }: Route, { stage }: Scenes): ApiClient | Promise<ApiClient> {
  if (access === 'public') return stage.server.anonymous;
  return access === 'admin' ? stage.staff : stage.homeowner();
}

export async function prepareCall(route: Route, scenes: Scenes): Promise<ReadyCall> {
  const prepare = ROUTE_CASES.find(([known]) => known === route)?.[2];
  if (!prepare && (route.params || route.body || route.files))
    throw new Error(`Add an example of ${route.method} ${route.path} to its feature's file in testing/routes`);
  const call = await prepare?.(scenes);
  return { ...call, client: call?.client ?? (await usualCaller(route, scenes)) };
}

const FRAMES: Record<keyof ClientEvents, object> = {
  'message.send': { clientId: 'one', text: 'Hello' },
  'message.read': { upTo: 1 },
};

/** A socket frame that will be accepted from `client`. */
export async function prepareFrame(
  event: keyof ClientEvents,
  scenes: Scenes,
): Promise<{ client: ApiClient; frame: object }> {
  const { other, id } = await scenes.openOffer();
  return { client: other, frame: { ...FRAMES[event], conversationId: id } };
}
