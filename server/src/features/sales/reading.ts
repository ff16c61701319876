import {
  SALE_STEPS,
  termsOf,
  type Page,
  type PageQuery,
  type Sale,
  type SaleRole,
  type StepTick,
} from '@movematch/domain';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { theRow } from '../../errors';
import { pageOf } from '../../http/cursors';
import { conversations } from '../chat/tables';
import { loadOffers } from '../offers';
import { offers } from '../offers/tables';
import { loadHomeSummaries } from '../profile';
import { sales, saleSteps, type SaleRow } from './tables';

export const salesOf = (memberId: string): SQL | undefined =>
  or(eq(sales.buyerId, memberId), eq(sales.sellerId, memberId));

export const roleOf = (memberId: string, sale: Pick<SaleRow, 'sellerId'>): SaleRole =>
  sale.sellerId === memberId ? 'seller' : 'buyer';

const ticks = sql<StepTick[]>`(
  select coalesce(json_agg(json_build_object('step', step, 'tickedBy', ticked_by, 'tickedAt', ticked_at)), '[]')
  from ${saleSteps} where ${saleSteps.saleId} = ${sales.id}
)`;

const inStepOrder = (steps: StepTick[]): StepTick[] =>
  steps
    .map((tick) => ({ ...tick, tickedAt: new Date(tick.tickedAt).toISOString() }))
    .sort((a, b) => SALE_STEPS.indexOf(a.step) - SALE_STEPS.indexOf(b.step));

/** Sales as this party to them sees them, newest first. */
export async function loadSales(
  ctx: AppContext,
  memberId: string,
  where: SQL | undefined,
  { limit, cursor }: PageQuery,
): Promise<Sale[]> {
  const page = keyset('newest', sales.startedAt, sales.id, cursor);
  const rows = await ctx.db
    .select({ sale: sales, steps: ticks, blockedAt: conversations.blockedAt })
    .from(sales)
    .innerJoin(conversations, eq(conversations.id, sales.conversationId))
    .where(and(salesOf(memberId), where, page.where))
    .orderBy(...page.orderBy)
    .limit(limit);
  const visible = rows.filter((row) => !row.blockedAt).map((row) => row.sale);
  const offerIds = visible.map((sale) => sale.offerId);
  const [agreed, homes] = await Promise.all([
    offerIds.length > 0 ? loadOffers(ctx, inArray(offers.id, offerIds), offerIds.length) : [],
    loadHomeSummaries(
      ctx,
      visible.map((sale) => sale.homeId),
      memberId,
    ),
  ]);

  return rows.map(({ sale, steps, blockedAt }) => {
    const offer = agreed.find(({ id }) => id === sale.offerId);
    const role = roleOf(memberId, sale);
    return {
      ...sale,
      role,
      isBlocked: blockedAt !== null,
      other: offer?.[role === 'seller' ? 'buyer' : 'seller'] ?? null,
      home: offer?.home ? { ...offer.home, thumbUrl: homes.get(sale.homeId)?.thumbUrl ?? null } : null,
      terms: offer ? termsOf(offer) : null,
      reason: offer ? sale.reason : null,
      steps: inStepOrder(steps),
      startedAt: sale.startedAt.toISOString(),
      endedAt: sale.endedAt?.toISOString() ?? null,
    };
  });
}

export async function readSale(ctx: AppContext, memberId: string, saleId: string): Promise<Sale> {
  return theRow(await loadSales(ctx, memberId, eq(sales.id, saleId), { limit: 1 }));
}

export async function listSales(ctx: AppContext, memberId: string, { limit, cursor }: PageQuery): Promise<Page<Sale>> {
  const rows = await loadSales(ctx, memberId, undefined, { limit: limit + 1, cursor });
  return pageOf(rows, limit, (sale) => [sale.startedAt, sale.id]);
}
