import { missingFromBrief, termsOf, type Brief, type BriefSale, type Offer } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { requireParticipant } from '../chat';
import { offersById } from '../offers';
import { sales } from '../sales/tables';
import { asRecipientSees } from './reading';
import { readShare } from './shares';

async function describeSale(ctx: AppContext, memberId: string, saleId: string, offer: Offer): Promise<BriefSale[]> {
  const { buyer, seller, home, swapNote, closedAt } = offer;
  const terms = termsOf(offer);
  if (!buyer || !seller || !home || !terms) return [];
  const ofBuyer = await asRecipientSees(ctx, await readShare(ctx, { userId: buyer.id, recipientId: seller.id }));
  const ofSeller = await asRecipientSees(ctx, await readShare(ctx, { userId: seller.id, recipientId: buyer.id }));
  return [
    {
      ...terms,
      saleId,
      role: seller.id === memberId ? 'seller' : 'buyer',
      home,
      address: ofSeller.address,
      swapNote,
      acceptedAt: closedAt,
      buyer: { person: buyer, legalName: ofBuyer.legalName, phone: ofBuyer.phone, agent: ofBuyer.buyingAgent },
      seller: { person: seller, legalName: ofSeller.legalName, phone: ofSeller.phone, agent: ofSeller.sellingAgent },
    },
  ];
}

/** Both members get the same facts, so their two agents work from one brief. */
export async function readBrief(ctx: AppContext, memberId: string, conversationId: string): Promise<Brief> {
  await requireParticipant(ctx, memberId, conversationId);
  const active = await ctx.db
    .select({ id: sales.id, offerId: sales.offerId })
    .from(sales)
    .where(and(eq(sales.conversationId, conversationId), eq(sales.status, 'active')));
  const offers = await offersById(
    ctx,
    active.map((sale) => sale.offerId),
  );

  const described: BriefSale[] = [];
  for (const { id, offerId } of active) {
    const offer = offers.get(offerId);
    if (offer) described.push(...(await describeSale(ctx, memberId, id, offer)));
  }
  const inOrder = described.toSorted((a, b) => Number(a.role === 'buyer') - Number(b.role === 'buyer'));
  return { sales: inOrder, missing: missingFromBrief(inOrder) };
}
