import type { MoveOutline, Offer, OfferOutline, State } from '@movematch/domain';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { conversations } from '../chat/tables';
import { acceptedOffersOf } from '../offers';
import { profiles, suburbs } from '../profile/tables';

interface MoveFacts {
  move: MoveOutline | null;
  acceptedOffers: OfferOutline[];
}

/** An offer stays accepted after a block, but there is then nobody to settle with. */
async function liveAcceptedOffers(ctx: AppContext, memberIds: string[]): Promise<Offer[]> {
  const offers = await acceptedOffersOf(ctx, memberIds);
  if (offers.length === 0) return [];
  const conversationIds = offers.map((offer) => offer.conversationId);
  const unblocked = await ctx.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(inArray(conversations.id, conversationIds), isNull(conversations.blockedAt)));
  return offers.filter((offer) => unblocked.some(({ id }) => id === offer.conversationId));
}

/** Keeps the newest on each home in each conversation. `offers` is newest first. */
function outlineOffers(offers: Offer[], memberId: string): OfferOutline[] {
  const outlines: OfferOutline[] = [];
  for (const { id, conversationId, buyer, seller, home, amountAud, settlementDate } of offers) {
    if (!buyer || !seller || !home || amountAud === null || settlementDate === null) continue;
    if (buyer.id !== memberId && seller.id !== memberId) continue;
    const side = buyer.id === memberId ? 'buying' : 'selling';
    if (outlines.some((newer) => newer.conversationId === conversationId && newer.side === side)) continue;
    outlines.push({ id, conversationId, side, home, amountAud, settlementDate });
  }
  return outlines;
}

/** Reads the moves of a page of members at once, and returns a look-up by member. */
export async function loadMoves(ctx: AppContext, memberIds: string[]): Promise<(memberId: string) => MoveFacts> {
  const outlines = await ctx.db
    .select({
      memberId: profiles.userId,
      sellingSuburb: suburbs.name,
      sellingState: suburbs.state,
      buyingStates: sql<State[]>`array(
        select distinct area.state from ${suburbs} area where area.id = any(${profiles.areaSuburbIds}) order by 1
      )`,
      timeframe: { earliest: profiles.earliest, latest: profiles.latest },
    })
    .from(profiles)
    .innerJoin(suburbs, eq(suburbs.id, profiles.suburbId))
    .where(inArray(profiles.userId, memberIds));
  const offers = await liveAcceptedOffers(ctx, memberIds);

  return (memberId) => ({
    move: outlines.find((outline) => outline.memberId === memberId) ?? null,
    acceptedOffers: outlineOffers(offers, memberId),
  });
}
