import { missingFromBrief, termsOf, type Brief, type BriefSale, type Person } from '@movematch/domain';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { users } from '../accounts/tables';
import { requireParticipant } from '../chat';
import { offers, type OfferRow } from '../offers/tables';
import { sales } from '../sales/tables';
import { asRecipientSees } from './reading';
import { readShare } from './shares';

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');

interface ActiveSale {
  saleId: string;
  offer: OfferRow;
  buyer: Person;
  seller: Person;
}

async function describeSale(ctx: AppContext, memberId: string, sale: ActiveSale): Promise<BriefSale[]> {
  const { saleId, offer, buyer, seller } = sale;
  const terms = termsOf(offer);
  if (!offer.home || !terms) return [];
  const ofBuyer = await asRecipientSees(ctx, await readShare(ctx, { userId: buyer.id, recipientId: seller.id }));
  const ofSeller = await asRecipientSees(ctx, await readShare(ctx, { userId: seller.id, recipientId: buyer.id }));
  return [
    {
      ...terms,
      saleId,
      role: seller.id === memberId ? 'seller' : 'buyer',
      home: offer.home,
      address: ofSeller.address,
      swapNote: offer.swapNote,
      acceptedAt: offer.closedAt?.toISOString() ?? null,
      buyer: { person: buyer, legalName: ofBuyer.legalName, phone: ofBuyer.phone, agent: ofBuyer.buyingAgent },
      seller: { person: seller, legalName: ofSeller.legalName, phone: ofSeller.phone, agent: ofSeller.sellingAgent },
    },
  ];
}

/** Both members get the same facts, so their two agents work from one brief. */
export async function readBrief(ctx: AppContext, memberId: string, conversationId: string): Promise<Brief> {
  await requireParticipant(ctx, memberId, conversationId);
  const active = await ctx.db
    .select({
      saleId: sales.id,
      offer: offers,
      buyer: { id: buyers.id, firstName: buyers.firstName, lastInitial: buyers.lastInitial },
      seller: { id: sellers.id, firstName: sellers.firstName, lastInitial: sellers.lastInitial },
    })
    .from(sales)
    .innerJoin(offers, eq(offers.id, sales.offerId))
    .innerJoin(buyers, eq(buyers.id, sales.buyerId))
    .innerJoin(sellers, eq(sellers.id, sales.sellerId))
    .where(and(eq(sales.conversationId, conversationId), eq(sales.status, 'active')))
    .orderBy(sql`${eq(sales.buyerId, memberId)}`);
  const described = (await Promise.all(active.map((sale) => describeSale(ctx, memberId, sale)))).flat();
  return { sales: described, missing: missingFromBrief(described) };
}
