import { and, eq, ne, or } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { offers } from './tables';

const CUT = '…';

/** A counter starts from its parent's conditions, so the other party's counters may hold the member's own words. */
async function cutCarriedConditions(work: Work, memberId: string): Promise<void> {
  const { id, parentOfferId, fromUserId, toUserId, conditions } = offers;
  const exchanged = await work.db
    .select({ id, parentOfferId, fromUserId, conditions })
    .from(offers)
    .where(and(or(eq(fromUserId, memberId), eq(toUserId, memberId)), ne(conditions, '')));
  type Exchanged = (typeof exchanged)[number];
  const byId = new Map<string | null, Exchanged>(exchanged.map((offer) => [offer.id, offer]));
  const parentOf = (offer: Exchanged): Exchanged | undefined => byId.get(offer.parentOfferId);

  for (const counter of exchanged.filter((offer) => offer.fromUserId !== memberId)) {
    let kept = counter.conditions ?? '';
    for (let earlier = parentOf(counter); earlier?.conditions; earlier = parentOf(earlier)) {
      const isMembersWording = earlier.fromUserId === memberId && earlier.conditions !== parentOf(earlier)?.conditions;
      if (isMembersWording) kept = kept.replace(earlier.conditions, CUT);
    }
    if (kept !== counter.conditions)
      await work.db
        .update(offers)
        .set({ conditions: kept === CUT ? null : kept })
        .where(eq(id, counter.id));
  }
}

/** Part of a purge: call it before the member's row goes. What the other party wrote stays. */
export async function eraseOffersOf(work: Work, memberId: string): Promise<void> {
  await cutCarriedConditions(work, memberId);
  await work.db
    .update(offers)
    .set({ amountAud: null, settlementDate: null, conditions: null, swapNote: null, clientId: null })
    .where(eq(offers.fromUserId, memberId));
  await work.db.update(offers).set({ home: null }).where(eq(offers.sellerId, memberId));
}
