import { matchIdOf, MAX_SAVED_HOMES, type RouteOutput, type savedHomeRoutes } from '@movematch/domain';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { Refusal } from '../../errors';
import { refreshScreens } from '../../realtime/announce';
import { spend, type Limit } from '../../security/limits';
import { transactAs, type Member } from '../accounts';
import { mayOpen, openMatch, readCandidates, readViewer, requireOtherMember, toMatch } from '../matching';
import { savedHomes } from './tables';

const SAVES: Limit = { what: 'changes to your saved homes', max: 240, minutes: 60 };

export const savedBy = (userId: string, ownerId: string): SQL | undefined =>
  and(eq(savedHomes.userId, userId), eq(savedHomes.ownerId, ownerId));

export function loadSavedHomes({ db }: AppContext, memberId: string): Promise<(typeof savedHomes.$inferSelect)[]> {
  const { userId, savedAt, ownerId } = savedHomes;
  return db.select().from(savedHomes).where(eq(userId, memberId)).orderBy(desc(savedAt), ownerId);
}

export async function listSavedHomes(
  ctx: AppContext,
  member: Member,
): Promise<RouteOutput<typeof savedHomeRoutes.savedHomes>> {
  const [rows, viewer] = await Promise.all([loadSavedHomes(ctx, member.id), readViewer(ctx, member)]);
  if (!viewer) return { items: [], nextCursor: null, standing: 'noProfile' };
  const owners = await readCandidates(
    ctx,
    viewer,
    rows.map(({ ownerId }) => ownerId),
  );
  const items = rows.map(({ ownerId, note }) => {
    const owner = owners.find(({ id }) => id === ownerId);
    const match = owner && mayOpen(viewer, owner) ? toMatch(ctx, viewer, owner) : null;
    return { id: matchIdOf(member.id, ownerId), note, match };
  });
  return { items, nextCursor: null, standing: viewer.standing };
}

/** The owner is locked too, so that a save comes wholly before their block or deletion, or is refused. */
export function saveHome(ctx: AppContext, id: string, matchId: string, note: string | undefined): Promise<void> {
  const ownerId = requireOtherMember(matchId, id);
  return transactAs(ctx, { id, access: 'verified', withMember: ownerId }, async (work) => {
    await spend(work, SAVES, id);
    const saved = await loadSavedHomes(work, id);
    if (saved.some((home) => home.ownerId === ownerId)) {
      if (note !== undefined) await work.db.update(savedHomes).set({ note }).where(savedBy(id, ownerId));
    } else {
      await openMatch(work, work.me, ownerId);
      if (saved.length >= MAX_SAVED_HOMES)
        throw new Refusal('saved_homes_full', `You can keep ${MAX_SAVED_HOMES} saved homes. Remove one to save this.`);
      await work.db.insert(savedHomes).values({ userId: id, ownerId, note, savedAt: work.clock.now() });
    }
    refreshScreens(work, [id], 'matches');
  });
}

export async function dropSavedHomes(work: Work, which: SQL | undefined): Promise<void> {
  const dropped = await work.db.delete(savedHomes).where(which).returning({ userId: savedHomes.userId });
  if (dropped.length > 0) refreshScreens(work, [...new Set(dropped.map(({ userId }) => userId))], 'matches');
}

export function unsaveHome(ctx: AppContext, id: string, matchId: string): Promise<void> {
  const ownerId = requireOtherMember(matchId, id);
  return transactAs(ctx, { id, access: 'verified' }, (work) => dropSavedHomes(work, savedBy(id, ownerId)));
}
