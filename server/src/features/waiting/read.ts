import {
  displayName,
  MAX_WAITING,
  screenFor,
  WAITING_KINDS,
  type NoticeKind,
  type Waiting,
  type WaitingItem,
  type WaitingKind,
} from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { IS_SEEN, UPDATE_KINDS } from '../notices';
import { ME, SOURCES } from './sources';

const MAX_UNSEEN = 50;

interface Row {
  kind: WaitingKind | NoticeKind;
  isNotice: boolean;
  id: string;
  recordId: string | null;
  otherId: string | null;
  conversationId: string | null;
  dueAt: Date | null;
  sale: WaitingItem['sale'];
  firstName: string | null;
  lastInitial: string;
}

/** One statement, because the first screen asks for it. */
const WAITING_SQL = new PgDialect().sqlToQuery(sql`
  select kind, false as "isNotice", item.id, item.id as "recordId", other_id as "otherId",
    conversation_id as "conversationId", due_at as "dueAt", sale, first_name as "firstName", last_initial as "lastInitial"
  from (${sql.join(
    SOURCES.map((source) => sql`(${source} limit ${sql.raw(String(MAX_WAITING))})`),
    sql` union all `,
  )}) as item(kind, id, other_id, conversation_id, due_at, sale)
  left join users on users.id = other_id
  union all (
    select kind, true, id, record_id, other_id, conversation_id, null, null, null, null from notices
    where user_id = ${ME} and not ${IS_SEEN} order by created_at desc limit ${sql.raw(String(MAX_UNSEEN))})`).sql;

const soonestFirst = (one: WaitingItem, other: WaitingItem): number =>
  (one.dueAt ?? 'never').localeCompare(other.dueAt ?? 'never') ||
  WAITING_KINDS.indexOf(one.kind) - WAITING_KINDS.indexOf(other.kind);

export async function readWaiting(ctx: AppContext, userId: string): Promise<Waiting> {
  const rows = await ctx.database.run<Row>('waiting', WAITING_SQL, [userId, ctx.clock.now().toISOString()]);
  const waiting: Waiting = { items: [], unseen: [] };
  for (const { kind, isNotice, id, dueAt, sale, firstName, lastInitial, ...subject } of rows) {
    const screen = screenFor(kind, { userId, ...subject });
    if (isNotice) waiting.unseen.push({ id, screen, isUpdate: UPDATE_KINDS.includes(kind as NoticeKind) });
    else {
      const name = firstName === null ? null : displayName({ firstName, lastInitial });
      waiting.items.push({ kind: kind as WaitingKind, id, name, dueAt: dueAt?.toISOString() ?? null, sale, screen });
    }
  }
  waiting.items.sort(soonestFirst);
  return waiting;
}
