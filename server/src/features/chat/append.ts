import { CHATTING_STATUSES, type Message, type NotificationSettings } from '@movematch/domain';
import { eq, sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { queryRows } from '../../db/database';
import type { Work } from '../../db/transaction';
import { theRow } from '../../errors';
import { emitTo } from '../../realtime/announce';
import { sendNotice } from '../accounts';
import type { ChatWork } from './access';
import { conversations } from './tables';

type Content = Pick<Message, 'kind'> & Partial<Pick<Message, 'text' | 'offerId' | 'viewingId' | 'clientId'>>;

export interface Draft extends Content {
  conversationId: string;
  senderId: string;
}

interface StoredRow {
  id: string;
  conversationId: string;
  seq: number;
  recipientId: string;
  notifications: NotificationSettings;
  firstName: string;
  lastInitial: string;
}

export const CAN_CHAT = sql.raw(`status in ('${CHATTING_STATUSES.join("', '")}') and verification_status = 'verified'`);

/**
 * The only statement that writes messages. It takes at most one draft for each conversation, and passes over any
 * that is not allowed, is a repeat or would have to wait for a lock, so one draft never fails or holds up the rest.
 */
const appendStatement = (drafts: string, memberCheck = sql`and ${CAN_CHAT} for share skip locked`): SQL => sql`
  with cleared as (
    select draft.*, chat.last_seq + 1 as seq, chat.recipient_id,
      sender.first_name, sender.last_initial, recipient.notifications
    from json_to_recordset(${drafts}::text::json) as draft("conversationId" uuid, "senderId" uuid, "clientId" text,
      kind text, text text, "offerId" uuid, "viewingId" uuid, "sentAt" timestamptz),
    lateral (
      select last_seq, case member_a_id when draft."senderId" then member_b_id else member_a_id end as recipient_id
      from conversations
      where id = draft."conversationId" and draft."senderId" in (member_a_id, member_b_id) and blocked_at is null
      for no key update skip locked) as chat,
    lateral (
      select first_name, last_initial from users where id = draft."senderId" ${memberCheck}) as sender,
    lateral (
      select notifications from users where id = chat.recipient_id ${memberCheck}) as recipient
  ), stored as (
    insert into messages (conversation_id, seq, sender_id, client_id, kind, text, offer_id, viewing_id, sent_at)
    select "conversationId", seq, "senderId", "clientId", kind, text, "offerId", "viewingId", "sentAt" from cleared
    on conflict (sender_id, client_id) do nothing
    returning id, conversation_id, seq, sender_id, kind, sent_at
  ), advanced as (
    update conversations set last_seq = stored.seq, last_message_at = stored.sent_at
    from stored
    where conversations.id = stored.conversation_id
      and conversations.id = any(array(select conversation_id from stored))
  ), listed as (
    update inbox_entries as entry
    set last_message_at = stored.sent_at, unread_count = unread_count + (entry.user_id <> stored.sender_id)::int,
      is_unread_noticed = is_unread_noticed and unread_count > 0,
      text_unread_since = coalesce(case when unread_count > 0 then text_unread_since end,
        case when entry.user_id <> stored.sender_id and stored.kind = 'text' then stored.sent_at end)
    from stored
    where entry.conversation_id = stored.conversation_id
      and entry.conversation_id = any(array(select conversation_id from stored))
  )
  select stored.id, "conversationId", stored.seq, recipient_id as "recipientId", notifications,
    first_name as "firstName", last_initial as "lastInitial"
  from stored join cleared on "conversationId" = stored.conversation_id`;

const APPEND_SQL = new PgDialect().sqlToQuery(appendStatement('')).sql;

const serialise = (drafts: Draft[], sentAt: string): string =>
  JSON.stringify(drafts.map((draft) => ({ ...draft, sentAt })));

function messageFrom(draft: Draft, { id, seq }: StoredRow, sentAt: string): Message {
  return { id, seq, clientId: null, text: null, offerId: null, viewingId: null, ...draft, sentAt, readAt: null };
}

function broadcast(ctx: AppContext, draft: Draft, row: StoredRow, message: Message): void {
  emitTo(ctx, [row.recipientId, draft.senderId], 'message.new', message);
  if (draft.kind !== 'text') return;
  const recipient = { id: row.recipientId, notifications: row.notifications };
  sendNotice(ctx, recipient, row, { kind: 'message', conversationId: row.conversationId });
}

/** Adds the acting member's message, and broadcasts it after commit. Only text raises a notice. */
export async function appendMessage(work: ChatWork, content: Content): Promise<Message> {
  const draft = { ...content, conversationId: work.conversation.id, senderId: work.me.id };
  const sentAt = work.clock.now().toISOString();
  const row = theRow(await queryRows<StoredRow>(work.db, appendStatement(serialise([draft], sentAt))));
  const message = messageFrom(draft, row, sentAt);
  work.afterCommit((ctx) => broadcast(ctx, draft, row, message));
  return message;
}

/**
 * Adds a system line whatever the two members' standing, unless the conversation is blocked or one of them is purged.
 * It is unread for the member who is not `senderId`. Its text must name nobody, and hold nothing that a purge erases.
 */
export async function appendLine(
  work: Work,
  conversationId: string,
  line: Pick<Draft, 'senderId' | 'offerId' | 'viewingId'> & { text: string },
): Promise<void> {
  const { id } = conversations;
  await work.db.select({ id }).from(conversations).where(eq(id, conversationId)).for('no key update');
  const draft: Draft = { ...line, conversationId, kind: 'system' };
  const sentAt = work.clock.now().toISOString();
  const [row] = await queryRows<StoredRow>(work.db, appendStatement(serialise([draft], sentAt), sql.empty()));
  if (row) work.afterCommit((ctx) => broadcast(ctx, draft, row, messageFrom(draft, row, sentAt)));
}

/** Commits and broadcasts drafts for different conversations at once. A draft that was passed over gives null. */
export async function appendTogether(ctx: AppContext, drafts: Draft[]): Promise<(Message | null)[]> {
  const sentAt = ctx.clock.now().toISOString();
  const rows = await ctx.database.run<StoredRow>('append-messages', APPEND_SQL, [serialise(drafts, sentAt)]);
  const stored = new Map(rows.map((row) => [row.conversationId, row]));
  return drafts.map((draft) => {
    const row = stored.get(draft.conversationId);
    if (!row) return null;
    const message = messageFrom(draft, row, sentAt);
    broadcast(ctx, draft, row, message);
    return message;
  });
}
