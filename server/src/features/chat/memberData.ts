import { and, between, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import type { ExportSection, MemberData } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { markBlocked } from './lifecycle';
import { conversationsOf, partnerOf } from './pairs';
import { conversations, inboxEntries, messages } from './tables';

const EXPORT_BATCH = 250;

const exportConversations: ExportSection = ({ db }, id) =>
  db
    .select({
      id: conversations.id,
      pinsMyHome: sql`${eq(conversations.pinnedOwnerId, id)} is true`,
      readSeq: inboxEntries.readSeq,
      createdAt: conversations.createdAt,
    })
    .from(conversations)
    .leftJoin(inboxEntries, and(eq(inboxEntries.conversationId, conversations.id), eq(inboxEntries.userId, id)))
    .where(conversationsOf(id))
    .orderBy(conversations.createdAt);

async function* exportMessages({ db }: AppContext, memberId: string): AsyncGenerator<unknown[]> {
  const chats = await db.select().from(conversations).where(conversationsOf(memberId)).orderBy(conversations.id);
  for (const { id, lastSeq } of chats) {
    for (let first = 1; first <= lastSeq; first += EXPORT_BATCH) {
      const inBatch = and(eq(messages.conversationId, id), between(messages.seq, first, first + EXPORT_BATCH - 1));
      yield await db
        .select()
        .from(messages)
        .where(and(inBatch, eq(messages.senderId, memberId)))
        .orderBy(messages.seq);
    }
  }
}

/** Locks the member's conversations, and tells the other parties after commit. */
async function alertPartners(work: Work, memberId: string): Promise<void> {
  const chats = await work.db
    .select({ partnerId: partnerOf(memberId) })
    .from(conversations)
    .where(conversationsOf(memberId))
    .orderBy(conversations.id)
    .for('no key update');
  const partnerIds = chats.flatMap((chat) => chat.partnerId ?? []);
  refreshScreens(work, partnerIds, 'conversations', 'offers', 'sales', 'matches', 'team', 'safety');
}

async function eraseMessages(work: Work, memberId: string): Promise<void> {
  await alertPartners(work, memberId);
  await work.db
    .update(messages)
    .set({ senderId: null, clientId: null, text: null })
    .where(eq(messages.senderId, memberId));
  const nobodyElseIsLeft = isNull(partnerOf(memberId));
  await work.db.delete(conversations).where(and(conversationsOf(memberId), nobodyElseIsLeft));
}

export const memberData: MemberData = {
  textTables: [messages],
  exportSections: { conversations: exportConversations, messages: exportMessages },
  onBlock: (work, pair) => markBlocked(work, ...pair),
  onDeletionRequest: alertPartners,
  onPurge: eraseMessages,
};
