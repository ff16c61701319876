import { and, eq, inArray, or } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { transact } from '../../db/transaction';
import { sales } from '../sales/tables';
import { closeOffers } from './closing';
import { offers } from './tables';

/** A counter is lost with the restore, so the offer that it answered is withdrawn. An accepted one can be accepted anew. */
export async function closeOffersEndedSince(ctx: AppContext, newer: Db): Promise<void> {
  const { id, status } = offers;
  const hasEnded = or(inArray(status, ['withdrawn', 'declined', 'countered']), eq(sales.status, 'calledOff'));
  const ended = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db
      .select({ id, status })
      .from(offers)
      .leftJoin(sales, eq(sales.offerId, id))
      .where(and(isInSlice(id), hasEnded)),
  );
  for await (const offer of ended) {
    const outcome = offer.status === 'declined' ? 'declined' : 'withdrawn';
    await transact(ctx, (work) => closeOffers(work, eq(id, offer.id), outcome));
  }
}
