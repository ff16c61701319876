import type { Offer, offerRoutes, RouteOutput } from '@movematch/domain';
import { and, desc, eq, gt, or, type SQLWrapper } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { notFound, theRow } from '../../errors';
import { pageOf } from '../../http/cursors';
import { requireParticipant, type JoinedConversation } from '../chat';
import { loadOffers } from './reading';
import { offers } from './tables';

/** One open offer from each member, and one accepted offer on each home. */
const MAX_STANDING = 4;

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

function standingOffers(ctx: AppContext, conversation: JoinedConversation): Promise<Offer[]> {
  const inConversation = eq(offers.conversationId, conversation.id);
  const newestAcceptedOn = (sellerId: string): SQLWrapper =>
    ctx.db
      .select({ id: offers.id })
      .from(offers)
      .where(and(inConversation, eq(offers.sellerId, sellerId), eq(offers.status, 'accepted')))
      .orderBy(desc(offers.createdAt))
      .limit(1);
  const sellerIds = [conversation.memberAId, conversation.memberBId].filter((id) => id !== null);
  const isStanding = or(
    and(inConversation, eq(offers.status, 'open'), gt(offers.expiresAt, ctx.clock.now())),
    ...sellerIds.map((sellerId) => eq(offers.id, newestAcceptedOn(sellerId))),
  );
  return loadOffers(ctx, isStanding, MAX_STANDING);
}

export async function listOffers(
  ctx: AppContext,
  memberId: string,
  conversationId: string,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<RouteOutput<typeof offerRoutes.list>> {
  const conversation = await requireParticipant(ctx, memberId, conversationId);
  const { where } = keyset('newest', offers.createdAt, offers.id, cursor);
  const [rows, standing] = await Promise.all([
    loadOffers(ctx, and(eq(offers.conversationId, conversationId), where), limit + 1),
    standingOffers(ctx, conversation),
  ]);
  return { ...pageOf(rows, limit, (offer) => [offer.createdAt, offer.id]), standing };
}
