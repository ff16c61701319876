import { offerRoutes, saleRoutes, type Offer } from '@movematch/domain';
import type { ApiClient } from './client';
import { offerInput } from './offers';

export function acceptOffer(member: ApiClient, { id }: { id: string }, replaceSaleId?: string): Promise<Offer> {
  return member.call(offerRoutes.accept, { params: { id }, body: { replaceSaleId } });
}

/** The buyer offers and the seller accepts. Returns the sale's id. */
export async function agreeSale(
  buyer: ApiClient,
  seller: ApiClient,
  conversationId: string,
  terms?: Parameters<typeof offerInput>[0],
): Promise<string> {
  const offer = await buyer.call(offerRoutes.make, { params: { id: conversationId }, body: offerInput(terms) });
  return String((await acceptOffer(seller, offer)).sale?.id);
}

/** Marks whichever halves have no sale as done elsewhere, and ends the move. */
export async function finishMove(member: ApiClient): Promise<void> {
  const move = await member.call(saleRoutes.move);
  for (const half of ['selling', 'buying'] as const)
    if (move[half].sales.length === 0) await member.call(saleRoutes.markDoneElsewhere, { params: { half } });
  await member.call(saleRoutes.finishMove);
}
