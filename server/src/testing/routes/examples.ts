import type { Route } from '@movematch/domain';
import type { ApiClient, LooseInput } from '../client';
import type { Scenes } from '../scenes';
import type { Outcomes } from './outcomes';

/** A call that will succeed once. */
export interface ReadyCall extends LooseInput {
  client: ApiClient;
}

/** A call with no `client` is made by staff, by a homeowner or by nobody, as the route's access suggests. */
export type Prepare = (scenes: Scenes) => Partial<ReadyCall> | Promise<Partial<ReadyCall>>;

export const sending = (body: unknown): Prepare => {
  return () => ({ body });
};

/** A call about whatever the scene has made. */
export function about<Made extends { id: string; member?: ApiClient; other?: ApiClient }>(
  scene: (scenes: Scenes) => Promise<Made>,
): (caller: 'member' | 'other' | 'staff', body?: (made: Made) => unknown) => Prepare {
  return (caller, body) => async (scenes) => {
    const made = await scene(scenes);
    const client = caller === 'staff' ? scenes.stage.staff : made[caller];
    return { client, params: { id: made.id }, body: body?.(made) };
  };
}

export const onNewChat = about((scenes) => scenes.conversation());
export const onChat = about((scenes) => scenes.openOffer());
export const onMember = about((scenes) => scenes.stage.server.addMember());

/** One that a small market's queue can fill, so that timings compare pages of the same size. */
export const shortPage = (): LooseInput => ({ query: { limit: 20 } });

/** A route, what each kind of caller gets from it, and an example unless it needs no input. */
export type RouteCase = [route: Route, outcomes: Outcomes, example?: Prepare];
