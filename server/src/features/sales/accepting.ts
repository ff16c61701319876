import { hasSettlementDatePassed, type Offer } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { notFound, Refusal } from '../../errors';
import { actInConversation, homeIdOf, type ChatWork } from '../chat';
import {
  announceAnswer,
  announceOffers,
  conversationOfOffer,
  requireHomeOnOffer,
  setOfferStatus,
  withdrawWhere,
} from '../offers';
import { offers } from '../offers/tables';
import { isCurrentHomeOf, markHome, memberToday } from '../profile';
import { lockSales } from './access';
import { endSales, isActive } from './callingOff';
import { refreshHomeStates } from './homeStates';
import { sales, type SaleRow } from './tables';

/** Only the seller may set another buyer's sale aside, and only by naming it. A buyer learns nothing of it. */
function requireReplaceable(work: ChatWork, rivals: SaleRow[], replaceSaleId: string | null | undefined): void {
  const [rival] = rivals;
  if (!rival) return;
  if (rival.sellerId !== work.me.id) {
    const message = 'This home is under offer, so you cannot accept unless the seller calls that sale off.';
    throw new Refusal('home_under_offer', message);
  }
  if (rivals.length > 1)
    throw new Refusal(
      'home_under_offer',
      'You have accepted several offers on your home. Choose one in My move first.',
    );
  if (rival.id !== replaceSaleId) {
    const message = 'Your home is under offer to another buyer. To accept this offer, call that sale off too.';
    throw new Refusal('home_under_offer', message, { details: { saleId: rival.id } });
  }
}

/** Starts a sale, or gives the pair's sale new terms. Every acceptance on a home holds its seller's lock. */
export async function acceptOffer(
  ctx: AppContext,
  memberId: string,
  offerId: string,
  replaceSaleId?: string | null,
): Promise<Offer> {
  const conversationId = await conversationOfOffer(ctx, memberId, offerId);
  return actInConversation(ctx, memberId, conversationId, async (work) => {
    const { buyerId, sellerId, settlementDate } = await setOfferStatus(work, offerId, 'accept');
    if (!buyerId || !sellerId) throw notFound('offer');
    if (hasSettlementDatePassed({ settlementDate }, await memberToday(work, memberId))) {
      const message = 'The settlement date in this offer has passed. Counter it with a new date.';
      throw new Refusal('offer_date_passed', message);
    }
    const homeId = (await requireHomeOnOffer(work, sellerId)).id;

    const active = await lockSales(work, and(eq(sales.homeId, homeId), isActive));
    const ours = active.find((sale) => sale.conversationId === conversationId);
    const rivals = active.filter((sale) => sale !== ours);
    requireReplaceable(work, rivals, replaceSaleId);
    const displaced = rivals[0]
      ? await endSales(work, eq(sales.id, rivals[0].id), { memberId, calledOffBy: 'seller' })
      : [];

    if (ours) {
      await work.db.update(sales).set({ offerId }).where(eq(sales.id, ours.id));
      await announceOffers(work, [ours.offerId]);
    } else {
      const buyerHomeId = homeIdOf(work.conversation, buyerId);
      const parties = { buyerId, sellerId, homeId, buyerHomeId };
      await work.db
        .insert(sales)
        .values({ ...parties, conversationId, offerId, status: 'active', startedAt: work.clock.now() });
      // The mark withdrew their offers, so a buyer who has it made this one afterwards, and is looking again.
      await markHome(work, isCurrentHomeOf(buyerId), { boughtElsewhereAt: null });
    }

    const accepted = await announceAnswer(work, offerId, 'accept');
    // The pair's other price for the same home could otherwise be accepted as well.
    const line = { senderId: memberId, text: 'Offer withdrawn: other terms were accepted' };
    await withdrawWhere(work, and(eq(offers.conversationId, conversationId), eq(offers.homeId, homeId)), line);
    await refreshHomeStates(work, [buyerId, sellerId, ...displaced]);
    return accepted;
  });
}
