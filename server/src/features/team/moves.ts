import type { MoveOutline, Offer, OfferOutline, State } from '@movematch/domain';
import { eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { acceptedOffersOf } from '../offers';
import { profiles, suburbs } from '../profile/tables';

interface MoveFacts {
  move: MoveOutline | null;
  acceptedOffers: OfferOutline[];
}

function outlineOffers(offers: Offer[], memberId: string): OfferOutline[] {
  const outlines: OfferOutline[] = [];
  for (const { id, conversationId, buyer, seller, home, amountAud, settlementDate } of offers) {
    if (!buyer || !seller || !home || amountAud === null || settlementDate === null) continue;
    if (buyer.id !== memberId && seller.id !== memberId) continue;
    const side = buyer.id === memberId ? 'buying' : 'selling';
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
  const offers = await acceptedOffersOf(ctx, memberIds);

  return (memberId) => {
    const outline = outlines.find((each) => each.memberId === memberId);
    const acceptedOffers = outlineOffers(offers, memberId);
    // A home that they have agreed to buy may lie outside the areas that they asked for.
    const agreedStates = acceptedOffers.filter(({ side }) => side === 'buying').map(({ home }) => home.state);
    const move = outline && { ...outline, buyingStates: [...new Set([...outline.buyingStates, ...agreedStates])] };
    return { move: move ?? null, acceptedOffers };
  };
}
