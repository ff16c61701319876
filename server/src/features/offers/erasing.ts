import { and, eq, inArray, ne, or } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { offers } from './tables';

/** A counter starts from its parent's conditions. Left unchanged, they belong to whoever first wrote them. */
async function countersRepeating(work: Work, memberId: string): Promise<string[]> {
  const { id, parentOfferId, fromUserId, toUserId, conditions } = offers;
  const exchanged = await work.db
    .select({ id, parentOfferId, fromUserId, conditions })
    .from(offers)
    .where(and(or(eq(fromUserId, memberId), eq(toUserId, memberId)), ne(conditions, '')));
  const byId = new Map(exchanged.map((offer) => [offer.id, offer]));

  const authorOf = (offer: (typeof exchanged)[number]): string | null => {
    for (let first = offer; ;) {
      const parent = first.parentOfferId && byId.get(first.parentOfferId);
      if (!parent || parent.conditions !== offer.conditions) return first.fromUserId;
      first = parent;
    }
  };
  return exchanged
    .filter((offer) => offer.fromUserId !== memberId && authorOf(offer) === memberId)
    .map((offer) => offer.id);
}

/** Part of a purge: call it before the member's row goes. What the other party wrote stays. */
export async function eraseOffersOf(work: Work, memberId: string): Promise<void> {
  const repeats = await countersRepeating(work, memberId);
  if (repeats.length > 0) await work.db.update(offers).set({ conditions: null }).where(inArray(offers.id, repeats));
  await work.db
    .update(offers)
    .set({ amountAud: null, settlementDate: null, conditions: null, swapNote: null, clientId: null })
    .where(eq(offers.fromUserId, memberId));
  await work.db.update(offers).set({ home: null }).where(eq(offers.sellerId, memberId));
}
