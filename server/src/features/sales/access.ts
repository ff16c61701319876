import type { Sale, SaleRole } from '@movematch/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { notFound, Refusal, theRow } from '../../errors';
import { transactAs, type MemberWork } from '../accounts';
import { conversations } from '../chat/tables';
import { readSale, roleOf, salesOf } from './reading';
import { sales, type SaleRow } from './tables';

export interface SaleWork extends MemberWork {
  sale: SaleRow;
  role: SaleRole;
}

/** A sale is written only under its conversation's lock, so what this returns stays true until the commit. */
export async function lockSales(work: Work, where: SQL | undefined): Promise<SaleRow[]> {
  await work.db
    .select({ id: conversations.id })
    .from(sales)
    .innerJoin(conversations, eq(conversations.id, sales.conversationId))
    .where(where)
    .orderBy(conversations.id)
    .for('no key update', { of: conversations });
  return work.db.select().from(sales).where(where);
}

/**
 * Runs `task` holding both parties' locks, and returns the sale as it then stands. Unlike a message, it goes through
 * when the other party has left or is blocked: nobody may be tied to a sale by someone they cannot reach.
 */
export async function actOnSale(
  ctx: AppContext,
  memberId: string,
  saleId: string,
  task: (work: SaleWork) => Promise<void>,
): Promise<Sale> {
  const isMine = and(eq(sales.id, saleId), salesOf(memberId));
  const [seen] = await ctx.db.select().from(sales).where(isMine);
  if (!seen) throw notFound('sale');
  const role = roleOf(memberId, seen);
  const withMember = role === 'seller' ? seen.buyerId : seen.sellerId;
  return transactAs(ctx, { id: memberId, access: 'verified', withMember }, async (work) => {
    await task({ ...work, role, sale: theRow(await lockSales(work, isMine)) });
    return readSale(work, memberId, saleId);
  });
}

export function saleClosed({ id, status }: SaleRow): Refusal {
  const message = status === 'settled' ? 'This sale has been marked as settled.' : 'This sale has been called off.';
  return new Refusal('sale_closed', message, { details: { saleId: id, status } });
}
