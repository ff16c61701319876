import type { Offer, offerRoutes, PageQuery, RouteOutput } from '@movematch/domain';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { notFound, theRow } from '../../errors';
import { pageOf } from '../../http/cursors';
import { requireParticipant, type JoinedConversation } from '../chat';
import { isOpenNow } from './closing';
import { isAgreedOffer, loadOffers } from './reading';
import { offers } from './tables';

/** One open offer from each member, and one agreed offer on each home. */
const MAX_CURRENT = 4;

/** A stranger gets the same answer as for an offer that does not exist. */
export async function conversationOfOffer(ctx: AppContext, memberId: string, offerId: string): Promise<string> {
  const [offer] = await ctx.db
    .select({ conversationId: offers.conversationId })
    .from(offers)
    .where(and(eq(offers.id, offerId), or(eq(offers.fromUserId, memberId), eq(offers.toUserId, memberId))));
  if (!offer) throw notFound('offer');
  return offer.conversationId;
}

export async function readOffer(ctx: AppContext, memberId: string, offerId: string): Promise<Offer> {
  await requireParticipant(ctx, memberId, await conversationOfOffer(ctx, memberId, offerId));
  return theRow(await loadOffers(ctx, eq(offers.id, offerId), 1));
}

function currentOffers(ctx: AppContext, { id, homeAId, homeBId }: JoinedConversation): Promise<Offer[]> {
  const homeIds = [homeAId, homeBId].filter((homeId) => homeId !== null);
  const isCurrent = or(isOpenNow(ctx), and(isAgreedOffer, inArray(offers.homeId, homeIds)));
  return loadOffers(ctx, and(eq(offers.conversationId, id), isCurrent), MAX_CURRENT);
}

export async function listOffers(
  ctx: AppContext,
  memberId: string,
  conversationId: string,
  { limit, cursor }: PageQuery,
): Promise<RouteOutput<typeof offerRoutes.list>> {
  const conversation = await requireParticipant(ctx, memberId, conversationId);
  const { where } = keyset('newest', offers.createdAt, offers.id, cursor);
  const [rows, current] = await Promise.all([
    loadOffers(ctx, and(eq(offers.conversationId, conversationId), where), limit + 1),
    currentOffers(ctx, conversation),
  ]);
  return { ...pageOf(rows, limit, (offer) => [offer.createdAt, offer.id]), standing: current };
}
