import {
  offerStatusAt,
  personOf,
  termsOf,
  unlessFormer,
  type Offer,
  type Person,
  type UserStatus,
} from '@movematch/domain';
import { and, desc, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { users } from '../accounts/tables';
import { sales } from '../sales/tables';
import { offers, type OfferRow } from './tables';

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');
const parents = alias(offers, 'parents');
const rivals = alias(sales, 'rivals');

const NEWEST_FIRST = [desc(offers.createdAt), desc(offers.id)];
const MAX_ACCEPTED_OFFERS = 200;

/** In a query by `loadOffers`: the offer holds the terms of a sale that is active or settled. */
export const isAgreedOffer = ne(sales.status, 'calledOff');

const isBehindAnotherBuyer = sql<boolean>`case when ${offers.status} = 'open' then (
  select count(*) > 0 from ${sales} rivals
  where ${rivals.homeId} = ${offers.homeId} and ${rivals.status} = 'active'
    and ${rivals.conversationId} <> ${offers.conversationId}
) else false end`;

type Party = (Person & { status: UserStatus }) | null;

interface JoinedOffer extends Pick<Offer, 'sale' | 'isBackUp'> {
  row: OfferRow;
  buyer: Party;
  seller: Party;
  parent: Pick<OfferRow, 'id' | 'amountAud' | 'settlementDate' | 'conditions'> | null;
}

/** Offers also go out over sockets, where no schema filters them. */
function shown(party: Party): Person | null {
  const member = unlessFormer(party);
  return member && personOf(member);
}

function present({ row, parent, sale, ...joined }: JoinedOffer, now: Date): Offer {
  const [buyer, seller] = [shown(joined.buyer), shown(joined.seller)];
  const status = offerStatusAt(row, now);
  const home = seller && row.home;
  const ifShown = (id: string | null): string | null => (id === buyer?.id || id === seller?.id ? id : null);
  return {
    id: row.id,
    conversationId: row.conversationId,
    clientId: row.clientId,
    propertyId: home?.id ?? null,
    fromUserId: ifShown(row.fromUserId),
    toUserId: ifShown(row.toUserId),
    buyer,
    seller,
    home,
    amountAud: row.amountAud,
    settlementDate: row.settlementDate,
    conditions: row.conditions,
    swapNote: row.swapNote,
    status,
    sale,
    isBackUp: status === 'open' && joined.isBackUp,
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
      buyer: { ...personOf(buyers), status: buyers.status },
      seller: { ...personOf(sellers), status: sellers.status },
      parent: { id, amountAud, settlementDate, conditions },
      sale: { id: sales.id, status: sales.status },
      isBackUp: isBehindAnotherBuyer,
    })
    .from(offers)
    .leftJoin(buyers, eq(buyers.id, offers.buyerId))
    .leftJoin(sellers, eq(sellers.id, offers.sellerId))
    .leftJoin(parents, eq(parents.id, offers.parentOfferId))
    .leftJoin(sales, eq(sales.offerId, offers.id))
    .where(where)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  const now = ctx.clock.now();
  return rows.map((row) => present(row, now));
}

/** The current terms of the active sales that any of these members is a party to, newest first. */
export function acceptedOffersOf(ctx: AppContext, memberIds: string[]): Promise<Offer[]> {
  const isParty = or(inArray(sales.buyerId, memberIds), inArray(sales.sellerId, memberIds));
  return loadOffers(ctx, and(eq(sales.status, 'active'), isParty), MAX_ACCEPTED_OFFERS * memberIds.length);
}
