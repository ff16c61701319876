import type { Match } from '@movematch/domain';
import { and, eq, exists, inArray, isNotNull, not, or, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Member, MemberWork } from '../accounts';
import { appendMessage, requireParticipant } from '../chat';
import { connectNotes, matchChoices } from './tables';
import type { Viewer } from './viewer';

/** A Connect that awaits its answer. */
export type ConnectionRequest = NonNullable<Match['request']>;

/** By the other member's id. Most pages have none, and then the database is not asked. */
export async function readRequests(
  ctx: AppContext,
  { id: myId, ties }: Viewer,
  ids: string[],
): Promise<Map<string, ConnectionRequest>> {
  const pending = ids.filter((id) => ties.get(id)?.iConnected !== ties.get(id)?.theyConnected);
  if (pending.length === 0) return new Map();
  const { userId, otherId, isAboutOwnHome, connectedAt } = matchChoices;
  const fromMe = and(eq(userId, myId), inArray(otherId, pending));
  const toMe = and(inArray(userId, pending), eq(otherId, myId));
  const rows = await ctx.db
    .select({ userId, otherId, isAboutOwnHome, note: connectNotes.text })
    .from(matchChoices)
    .leftJoin(connectNotes, latestNote(userId, otherId))
    .where(and(isNotNull(connectedAt), or(fromMe, toMe)));
  return new Map(
    rows.map((row) => {
      const isMine = row.userId === myId;
      const about = row.isAboutOwnHome === isMine ? 'myHome' : 'theirHome';
      return [isMine ? row.otherId : row.userId, { about, note: row.note }];
    }),
  );
}

type MemberRef = string | typeof matchChoices.userId | typeof matchChoices.otherId;

function latestNote(sender: MemberRef, recipient: MemberRef): SQL | undefined {
  const { senderId, recipientId, isLatest } = connectNotes;
  return and(eq(senderId, sender), eq(recipientId, recipient), isLatest);
}

/** The note on a Connect that still awaits its answer. */
export async function readWaitingNote(
  { db }: AppContext,
  senderId: string,
  recipientId: string,
): Promise<string | null> {
  const { userId, otherId, connectedAt } = matchChoices;
  const hasAsked = (from: string, to: string): SQL =>
    exists(
      db
        .select({ userId })
        .from(matchChoices)
        .where(and(eq(userId, from), eq(otherId, to), isNotNull(connectedAt))),
    );
  const [note] = await db
    .select({ text: connectNotes.text })
    .from(connectNotes)
    .where(
      and(latestNote(senderId, recipientId), hasAsked(senderId, recipientId), not(hasAsked(recipientId, senderId))),
    );
  return note?.text ?? null;
}

/** For each Connect that will wait, with a note or without, so that an earlier note is not shown again. */
export async function saveNote(work: MemberWork, recipientId: string, text: string | null): Promise<void> {
  const senderId = work.me.id;
  await work.db.update(connectNotes).set({ isLatest: false }).where(latestNote(senderId, recipientId));
  if (text) await work.db.insert(connectNotes).values({ senderId, recipientId, text, sentAt: work.clock.now() });
}

/** The notes open the conversation, as ordinary messages, since no card shows them from now on. */
export async function postNotes(
  work: MemberWork,
  conversationId: string,
  notes: { theirs: string | null; mine: string | null },
): Promise<void> {
  const post = async (me: Member, other: Member, text: string | null): Promise<void> => {
    if (!text) return;
    const conversation = await requireParticipant(work, me.id, conversationId);
    await appendMessage({ ...work, me, other, conversation }, { kind: 'text', text });
  };
  await post(work.other as Member, work.me, notes.theirs);
  await post(work.me, work.other as Member, notes.mine);
}
