import { offerStatusAt, termsOf, type Offer, type Person } from '@movematch/domain';
import { and, desc, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { users } from '../accounts/tables';
import { offers, type OfferRow } from './tables';

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');
const parents = alias(offers, 'parents');

const NEWEST_FIRST = [desc(offers.createdAt), desc(offers.id)];
const MAX_ACCEPTED_OFFERS = 200;

interface JoinedOffer {
  row: OfferRow;
  buyer: Person | null;
  seller: Person | null;
  parent: Pick<OfferRow, 'id' | 'amountAud' | 'settlementDate' | 'conditions'> | null;
}

function present({ row, buyer, seller, parent }: JoinedOffer, now: Date): Offer {
  const status = offerStatusAt(row, now);
  const home = seller && row.home;
  const unlessFormer = (id: string | null): string | null => (id === buyer?.id || id === seller?.id ? id : null);
  return {
    id: row.id,
    conversationId: row.conversationId,
    clientId: row.clientId,
    propertyId: home?.id ?? null,
    fromUserId: unlessFormer(row.fromUserId),
    toUserId: unlessFormer(row.toUserId),
    buyer,
    seller,
    home,
    amountAud: row.amountAud,
    settlementDate: row.settlementDate,
    conditions: row.conditions,
    swapNote: row.swapNote,
    status,
    parentOfferId: row.parentOfferId,
    parentTerms: parent && termsOf(parent),
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    closedAt: (status === 'expired' ? row.expiresAt : row.closedAt)?.toISOString() ?? null,
  };
}

/** Offers as their two parties see them, newest first. It checks nobody's access. */
export async function loadOffers(ctx: AppContext, where: SQL | undefined, limit: number): Promise<Offer[]> {
  const { id, amountAud, settlementDate, conditions } = parents;
  const rows = await ctx.db
    .select({
      row: offers,
      buyer: { id: buyers.id, firstName: buyers.firstName, lastInitial: buyers.lastInitial },
      seller: { id: sellers.id, firstName: sellers.firstName, lastInitial: sellers.lastInitial },
      parent: { id, amountAud, settlementDate, conditions },
    })
    .from(offers)
    .leftJoin(buyers, and(eq(buyers.id, offers.buyerId), isNull(buyers.deletionRequestedAt)))
    .leftJoin(sellers, and(eq(sellers.id, offers.sellerId), isNull(sellers.deletionRequestedAt)))
    .leftJoin(parents, eq(parents.id, offers.parentOfferId))
    .where(where)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  const now = ctx.clock.now();
  return rows.map((row) => present(row, now));
}

/** The accepted offers that any of these members is a party to, newest first. */
export function acceptedOffersOf(ctx: AppContext, memberIds: string[]): Promise<Offer[]> {
  const isParty = or(inArray(offers.buyerId, memberIds), inArray(offers.sellerId, memberIds));
  return loadOffers(ctx, and(eq(offers.status, 'accepted'), isParty), MAX_ACCEPTED_OFFERS * memberIds.length);
}
