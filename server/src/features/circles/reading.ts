import { DAY_MS, INVITATION_DAYS, MAX_CIRCLES, type Circle } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { notFound, theRow } from '../../errors';
import { users } from '../accounts/tables';
import { findCircles } from '../market';
import { readViewer, type Viewer } from '../matching';
import { recheck, type LiveCircle } from './recheck';
import { idsOf, readStored, type StoredCircle } from './stored';
import { isInSight, storedView, suggestedView } from './views';

interface Outset {
  viewer: Viewer;
  /** Every stored circle of mine, in sight or not. None of them is suggested again. */
  stored: StoredCircle[];
  /** Those that I had joined and that someone else broke in the last fortnight, the newest first. */
  brokenLately: StoredCircle[];
}

async function readOutset(ctx: AppContext, id: string): Promise<Outset | undefined> {
  const [viewer, stored] = await Promise.all([readViewer(ctx, { id }), readStored(ctx, id)]);
  const since = ctx.clock.now().getTime() - INVITATION_DAYS * DAY_MS;
  const brokenLately = stored
    .filter(({ brokenAt, members: [me] }) => Number(brokenAt) > since && me?.hasJoined && !me.hasLeft)
    .reverse();
  return viewer && { viewer, stored, brokenLately };
}

/** The index proposes, and the database has the last word. */
async function findSuggestions(ctx: AppContext, { viewer, stored, brokenLately }: Outset): Promise<LiveCircle[]> {
  if (viewer.standing !== 'matching') return [];
  const keep = idsOf({ members: brokenLately[0]?.members.slice(1).filter(({ hasLeft }) => !hasLeft) ?? [] });
  const search = async (ignoresBlocks: boolean): ReturnType<typeof recheck> => {
    const found = await findCircles(ctx, viewer, { keep, ignoresBlocks });
    const lists = found.map(({ memberIds }) => memberIds);
    return recheck(ctx, lists);
  };
  // Blocks between the others are rare, so the search goes round them only once a circle has failed.
  const hoped = await search(true);
  const live = hoped.includes(undefined) ? await search(false) : hoped;
  return live.flatMap((circle) => (circle && !stored.some(({ id }) => id === circle.id) ? circle : []));
}

async function viewStored(ctx: AppContext, viewer: Viewer, stored: StoredCircle[]): Promise<Circle[]> {
  const inSight = stored.filter((circle) => isInSight(viewer, circle)).slice(0, MAX_CIRCLES);
  const forming = inSight.filter(({ status }) => status === 'forming');
  const live = await recheck(ctx, forming.map(idsOf));
  return Promise.all(inSight.map((circle) => storedView(ctx, viewer, circle, live[forming.indexOf(circle)])));
}

const withStatus = (stored: StoredCircle[], status: StoredCircle['status']): StoredCircle[] =>
  stored.filter((circle) => circle.status === status);

export async function listCircles(ctx: AppContext, memberId: string): Promise<Circle[]> {
  const outset = await readOutset(ctx, memberId);
  if (!outset) return [];
  const { viewer, stored, brokenLately } = outset;
  const underWay = [...withStatus(stored, 'formed'), ...withStatus(stored, 'forming'), ...brokenLately];
  const suggested = (await findSuggestions(ctx, outset)).map((circle) =>
    suggestedView(viewer, circle, brokenLately[0]),
  );
  return [...(await viewStored(ctx, viewer, underWay)), ...suggested].slice(0, MAX_CIRCLES);
}

export async function readJoinsCircles({ db }: AppContext, memberId: string): Promise<boolean> {
  return theRow(await db.select().from(users).where(eq(users.id, memberId))).joinsCircles;
}

export async function listFormed(
  ctx: AppContext,
  memberId: string,
): Promise<{ items: Circle[]; joinsCircles: boolean }> {
  const outset = await readOutset(ctx, memberId);
  const items = outset ? await viewStored(ctx, outset.viewer, withStatus(outset.stored, 'formed')) : [];
  return { items, joinsCircles: await readJoinsCircles(ctx, memberId) };
}

/** An id names nobody, so it is sought among the member's own circles. Any other is as good as made up. */
export async function findCircle(
  ctx: AppContext,
  memberId: string,
  id: string,
): Promise<{ circle: Circle; memberIds: string[] }> {
  const outset = await readOutset(ctx, memberId);
  if (!outset) throw notFound('circle');
  const stored = outset.stored.find((circle) => circle.id === id);
  if (stored) {
    const [circle] = await viewStored(ctx, outset.viewer, [stored]);
    if (!circle) throw notFound('circle');
    return { circle, memberIds: idsOf(stored) };
  }
  const live = (await findSuggestions(ctx, outset)).find((circle) => circle.id === id);
  if (!live) throw notFound('circle');
  return { circle: suggestedView(outset.viewer, live, outset.brokenLately[0]), memberIds: idsOf(live) };
}

export const readCircle = async (ctx: AppContext, memberId: string, id: string): Promise<Circle> =>
  (await findCircle(ctx, memberId, id)).circle;
