import { readOnlyReasonFor, type ReadOnlyReason } from '@movematch/domain';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import type { Work } from '../../db/transaction';
import { notFound, Refusal } from '../../errors';
import { transactAs, type Member, type MemberWork } from '../accounts';
import { conversations } from './tables';

type ConversationRow = typeof conversations.$inferSelect;

/** A conversation, from the side of one of its members. */
export interface JoinedConversation extends ConversationRow {
  /** Null once the other member has been purged. */
  otherId: string | null;
}

/** A transaction that holds the locks of a conversation and of its two members, who can both still chat. */
export interface ChatWork extends MemberWork {
  other: Member;
  conversation: JoinedConversation;
}

const READ_ONLY_MESSAGES: Record<ReadOnlyReason, string> = {
  formerMember: 'This member has left, so nothing more can be sent.',
  memberUnavailable: 'This member cannot receive messages or offers at the moment.',
};

const conversationQuery = perDb((db) =>
  db
    .select()
    .from(conversations)
    .where(eq(conversations.id, sql.placeholder('id')))
    .prepare('conversation'),
);

/** A stranger gets the same answer as for a conversation that does not exist. */
function admit(row: ConversationRow | undefined, memberId: string): JoinedConversation {
  if (!row || (row.memberAId !== memberId && row.memberBId !== memberId)) throw notFound('conversation');
  if (row.blockedAt) throw new Refusal('conversation_blocked', 'This conversation is no longer available.');
  return { ...row, otherId: row.memberAId === memberId ? row.memberBId : row.memberAId };
}

/** For reads. Refuses strangers and blocked conversations, and lets read-only ones through. */
export async function requireParticipant(
  ctx: AppContext,
  memberId: string,
  conversationId: string,
): Promise<JoinedConversation> {
  const [row] = await conversationQuery(ctx.db).execute({ id: conversationId });
  return admit(row, memberId);
}

/** As `requireParticipant`, holding the conversation's lock. Lock any members first. */
export async function lockConversation(
  work: Work,
  memberId: string,
  conversationId: string,
): Promise<JoinedConversation> {
  const [row] = await work.db
    .select()
    .from(conversations)
    .where(eq(conversations.id, conversationId))
    .for('no key update');
  return admit(row, memberId);
}

/** Standing is checked under the locks, so a block, suspension or deletion comes wholly before `task` or after it. */
export async function actInConversation<Result>(
  ctx: AppContext,
  callerId: string,
  conversationId: string,
  task: (work: ChatWork) => Promise<Result>,
): Promise<Result> {
  const [seen] = await conversationQuery(ctx.db).execute({ id: conversationId });
  const pair = [seen?.memberAId, seen?.memberBId];
  const withMember = pair.includes(callerId) ? pair.find((memberId) => memberId !== callerId) : null;

  return transactAs(ctx, { id: callerId, access: 'verified', withMember }, async (work) => {
    const conversation = await lockConversation(work, callerId, conversationId);
    const reason = readOnlyReasonFor(work.other);
    if (reason) throw new Refusal('conversation_read_only', READ_ONLY_MESSAGES[reason], { details: { reason } });
    return task({ ...work, other: work.other as Member, conversation });
  });
}
