import { matchIdOf, type ConnectRequest, type ConnectSubject, type Match } from '@movematch/domain';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { Refusal } from '../../errors';
import { forEachFeature } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { spend } from '../../security/limits';
import { sendNotice, transactAs, type MemberWork } from '../accounts';
import { openConversation } from '../chat';
import { recordNotice } from '../notices';
import { hasMovedOut } from '../profile';
import { toMatch, type Candidate } from './cards';
import { openMatch, requireOtherMember } from './detail';
import { LIMITS } from './limits';
import { isSuggested } from './pairing';
import { postNotes, saveNote } from './requests';
import { matchChoices } from './tables';

type Action<Input> = (ctx: AppContext, memberId: string, matchId: string, input: Input) => Promise<Match>;

/** What an action leaves of our tie and of the Connect that waits. It is undefined when nothing changed. */
type Outcome = Partial<Pick<Candidate, 'tie' | 'request'>> | undefined;

/** Both members' rows are locked before the tie is read, so two Connects take turns and the second sees the first. */
function actionOnMatch<Input = void>(
  act: (work: MemberWork, other: Candidate, input: Input) => Promise<Outcome>,
): Action<Input> {
  return (ctx, id, matchId, input) => {
    const otherId = requireOtherMember(matchId, id);
    return transactAs(ctx, { id, access: 'verified', withMember: otherId }, async (work) => {
      const { viewer, candidate } = await openMatch(work, work.me, otherId);
      const outcome = await act(work, candidate, input);
      if (outcome) refreshScreens(work, [id], 'matches');
      return toMatch(work, viewer, { ...candidate, ...outcome });
    });
  };
}

const choiceOf = (userId: string, otherId: string): SQL | undefined =>
  and(eq(matchChoices.userId, userId), eq(matchChoices.otherId, otherId));

async function saveChoice(
  work: MemberWork,
  otherId: string,
  change: { connectedAt?: Date | null; hiddenAt?: Date | null; isAboutOwnHome?: boolean },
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
  const about = { otherId: me.id, conversationId };
  if (conversationId) await recordNotice(work, otherId, 'connected', about);
  else await recordNotice(work, otherId, 'connectRequested', { ...about, onceKey: me.id });
  work.afterCommit((ctx) =>
    sendNotice(ctx, other, me, { kind: 'connect', matchId: matchIdOf(me.id, otherId), conversationId }),
  );
}

/** A buyer whose home is not on my list can only have been found among my buyers. */
const likelySubject = (other: Candidate): ConnectSubject =>
  other.isBuyer && !isSuggested(other) ? 'myHome' : 'theirHome';

export const connect = actionOnMatch<ConnectRequest>(async (work, other, input) => {
  const { id: otherId, tie, request: theirRequest } = other;
  if (tie.iConnected) return undefined;
  const { id } = work.me;
  if (await hasMovedOut(work, id)) throw new Refusal('not_matching', 'Start a new move in My move to connect again.');
  await spend(work, LIMITS.connects, id);
  await spend(work, LIMITS.connectsWithOneMember, `${id} ${otherId}`);
  const request = { about: input.about ?? likelySubject(other), note: input.note || null };
  const isAboutOwnHome = request.about === 'myHome';
  await saveChoice(work, otherId, { connectedAt: work.clock.now(), hiddenAt: null, isAboutOwnHome });

  let conversationId: string | undefined;
  if (theirRequest) {
    // They tapped first, so the home is the one that they were asking about.
    const pinnedOwnerId = theirRequest.about === 'myHome' ? id : otherId;
    conversationId = await openConversation(work, { memberIds: [id, otherId], pinnedOwnerId });
    await postNotes(work, conversationId, { theirs: theirRequest.note, mine: request.note });
  } else {
    await saveNote(work, otherId, request.note);
  }
  await announceConnect(work, otherId, conversationId);
  return { tie: { ...tie, iConnected: true, hidden: false, conversationId }, request: theirRequest ? null : request };
});

export const withdraw = actionOnMatch(async (work, { id: otherId, tie }) => {
  if (tie.conversationId) {
    const details = { conversationId: tie.conversationId };
    throw new Refusal('already_connected', 'They have just connected too, so you now share a chat.', { details });
  }
  if (!tie.iConnected) return undefined;
  await saveChoice(work, otherId, { connectedAt: null });
  refreshScreens(work, [otherId], 'matches');
  return { tie: { ...tie, iConnected: false }, request: null };
});

/** Leaves any Connect in place, so that the other member sees no change and undoing restores everything. */
export const hide = actionOnMatch(async (work, { id: otherId, tie }) => {
  if (tie.hidden) return undefined;
  await spend(work, LIMITS.hides, work.me.id);
  await saveChoice(work, otherId, { hiddenAt: work.clock.now() });
  await forEachFeature(work, ({ onHide }) => onHide?.(work, [work.me.id, otherId]));
  return { tie: { ...tie, hidden: true } };
});

export const unhide = actionOnMatch(async (work, { id: otherId, tie }) => {
  if (!tie.hidden) return undefined;
  await saveChoice(work, otherId, { hiddenAt: null });
  return { tie: { ...tie, hidden: false } };
});
