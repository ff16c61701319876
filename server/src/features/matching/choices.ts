import { matchIdOf, type Match } from '@movematch/domain';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { Refusal } from '../../errors';
import { refreshScreens } from '../../realtime/announce';
import { spend } from '../../security/limits';
import { sendNotice, transactAs, type MemberWork } from '../accounts';
import { openConversation } from '../chat';
import { toMatch } from './cards';
import { openMatch, requireOtherMember } from './detail';
import { LIMITS } from './limits';
import { matchChoices } from './tables';
import type { Tie } from './ties';

type Action = (ctx: AppContext, memberId: string, matchId: string) => Promise<Match>;

/** Both members' rows are locked before the tie is read, so two Connects take turns and the second sees the first. */
function actionOnMatch(act: (work: MemberWork, otherId: string, tie: Tie) => Promise<Tie>): Action {
  return (ctx, id, matchId) => {
    const otherId = requireOtherMember(matchId, id);
    return transactAs(ctx, { id, access: 'verified', withMember: otherId }, async (work) => {
      const { viewer, candidate } = await openMatch(work, work.me, otherId);
      const tie = await act(work, otherId, candidate.tie);
      if (tie !== candidate.tie) refreshScreens(work, [id], 'matches');
      return toMatch(work, viewer, { ...candidate, tie });
    });
  };
}

const choiceOf = (userId: string, otherId: string): SQL | undefined =>
  and(eq(matchChoices.userId, userId), eq(matchChoices.otherId, otherId));

async function saveChoice(
  work: MemberWork,
  otherId: string,
  change: { connectedAt?: Date | null; hiddenAt?: Date | null },
): Promise<void> {
  await work.db
    .insert(matchChoices)
    .values({ userId: work.me.id, otherId, ...change })
    .onConflictDoUpdate({ target: [matchChoices.userId, matchChoices.otherId], set: change });
  const isEmpty = and(isNull(matchChoices.connectedAt), isNull(matchChoices.hiddenAt));
  await work.db.delete(matchChoices).where(and(choiceOf(work.me.id, otherId), isEmpty));
}

/** Someone who has hidden me is not troubled, unless this completes a Connect of their own. */
async function announceConnect(work: MemberWork, otherId: string, conversationId: string | undefined): Promise<void> {
  const { me, other } = work;
  const hidingMe = await work.db.$count(matchChoices, and(choiceOf(otherId, me.id), isNotNull(matchChoices.hiddenAt)));
  refreshScreens(work, [otherId], 'matches');
  if (!other || (hidingMe > 0 && !conversationId)) return;
  work.afterCommit((ctx) =>
    sendNotice(ctx, other, me, { kind: 'connect', matchId: matchIdOf(me.id, otherId), conversationId }),
  );
}

export const connect = actionOnMatch(async (work, otherId, tie) => {
  if (tie.iConnected) return tie;
  const { id } = work.me;
  await spend(work, LIMITS.connects, id);
  await spend(work, LIMITS.connectsWithOneMember, `${id} ${otherId}`);
  await saveChoice(work, otherId, { connectedAt: work.clock.now(), hiddenAt: null });
  // They tapped first, and the home that they were looking at is mine.
  const conversationId = tie.theyConnected
    ? await openConversation(work, { memberIds: [id, otherId], pinnedOwnerId: id })
    : undefined;
  await announceConnect(work, otherId, conversationId);
  return { ...tie, iConnected: true, hidden: false, conversationId };
});

export const withdraw = actionOnMatch(async (work, otherId, tie) => {
  if (tie.conversationId) {
    const details = { conversationId: tie.conversationId };
    throw new Refusal('already_connected', 'They have just connected too, so you now share a chat.', { details });
  }
  if (!tie.iConnected) return tie;
  await saveChoice(work, otherId, { connectedAt: null });
  refreshScreens(work, [otherId], 'matches');
  return { ...tie, iConnected: false };
});

/** Leaves any Connect in place, so that the other member sees no change and undoing restores everything. */
export const hide = actionOnMatch(async (work, otherId, tie) => {
  if (tie.hidden) return tie;
  await spend(work, LIMITS.hides, work.me.id);
  await saveChoice(work, otherId, { hiddenAt: work.clock.now() });
  return { ...tie, hidden: true };
});

export const unhide = actionOnMatch(async (work, otherId, tie) => {
  if (!tie.hidden) return tie;
  await saveChoice(work, otherId, { hiddenAt: null });
  return { ...tie, hidden: false };
});
