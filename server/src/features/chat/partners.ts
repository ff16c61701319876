import { and, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { conversationsOf } from './pairs';
import { conversations } from './tables';

/** Runs on every server, so each tells only its own sockets that a partner's name, home or standing has changed. */
export async function refreshPartners(ctx: AppContext, memberId: string): Promise<void> {
  const { memberAId, memberBId, blockedAt } = conversations;
  const pairs = await ctx.db
    .select({ memberAId, memberBId })
    .from(conversations)
    .where(and(conversationsOf(memberId), isNull(blockedAt)));
  if (pairs.length === 0) return;
  const members = new Set(pairs.flatMap((pair) => [pair.memberAId, pair.memberBId]).filter((id) => id !== null));
  ctx.connections.emit([...members], 'changed', { topics: ['conversations', 'matches', 'offers', 'sales'] });
}
