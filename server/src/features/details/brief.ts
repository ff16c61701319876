import { missingFromBrief, termsOf, type Brief, type BriefSale, type Offer } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { requireParticipant } from '../chat';
import { loadOffers } from '../offers';
import { offers } from '../offers/tables';
import { sales } from '../sales/tables';
import { asRecipientSees } from './reading';
import { readShare } from './shares';

/** One for each member's home. */
const MAX_ACTIVE_SALES = 2;

async function describeSale(ctx: AppContext, memberId: string, offer: Offer): Promise<BriefSale[]> {
  const { sale, home, buyer, seller } = offer;
  const terms = termsOf(offer);
  if (!sale || !home || !buyer || !seller || !terms) return [];
  const ofBuyer = await asRecipientSees(ctx, await readShare(ctx, { userId: buyer.id, recipientId: seller.id }));
  const ofSeller = await asRecipientSees(ctx, await readShare(ctx, { userId: seller.id, recipientId: buyer.id }));
  return [
    {
      ...terms,
      saleId: sale.id,
      role: seller.id === memberId ? 'seller' : 'buyer',
      home,
      address: ofSeller.address,
      swapNote: offer.swapNote,
      acceptedAt: offer.closedAt,
      buyer: { person: buyer, legalName: ofBuyer.legalName, phone: ofBuyer.phone, agent: ofBuyer.buyingAgent },
      seller: { person: seller, legalName: ofSeller.legalName, phone: ofSeller.phone, agent: ofSeller.sellingAgent },
    },
  ];
}

/** Both members get the same facts, so their two agents work from one brief. */
export async function readBrief(ctx: AppContext, memberId: string, conversationId: string): Promise<Brief> {
  await requireParticipant(ctx, memberId, conversationId);
  const isAgreedHere = and(eq(offers.conversationId, conversationId), eq(sales.status, 'active'));
  const agreed = await loadOffers(ctx, isAgreedHere, MAX_ACTIVE_SALES);
  const described = (await Promise.all(agreed.map((offer) => describeSale(ctx, memberId, offer)))).flat();
  const myHomeFirst = described[0]?.role === 'seller' ? described : described.toReversed();
  return { sales: myHomeFirst, missing: missingFromBrief(described) };
}
