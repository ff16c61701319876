import {
  OFFER_MOVES,
  ruleOnOfferAction,
  type ClosedOfferStatus,
  type Offer,
  type OfferAction,
} from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { notFound, Refusal, theRow } from '../../errors';
import { sendNotice } from '../accounts';
import { actInConversation, appendMessage, type ChatWork } from '../chat';
import { closeOffers, withdrawWhere } from './closing';
import { conversationOfOffer } from './queries';
import { offers, type OfferRow } from './tables';

const ALREADY: Record<ClosedOfferStatus, string> = {
  accepted: 'has already been accepted (non-binding)',
  declined: 'has already been declined',
  countered: 'has already been countered',
  withdrawn: 'has been withdrawn',
  expired: 'has expired',
};

type Answer = Exclude<OfferAction, 'counter'>;

/** These name nobody, so they need no rewriting when a member leaves. */
const CHAT_LINES: Record<Answer, string> = {
  accept: 'Offer accepted (non-binding)',
  decline: 'Offer declined',
  withdraw: 'Offer withdrawn',
};

/** Applies one move of the state machine. The clock is read after the lock is held, so waiting cannot beat an expiry. */
export async function moveOffer(
  work: ChatWork,
  offerId: string,
  action: OfferAction,
): Promise<{ before: OfferRow; after: Offer }> {
  const [before] = await work.db
    .select()
    .from(offers)
    .where(and(eq(offers.id, offerId), eq(offers.conversationId, work.conversation.id)))
    .for('update');
  if (!before) throw notFound('offer');

  const ruling = ruleOnOfferAction(before, action, work.me.id, work.clock.now());
  if (ruling.ok) return { before, after: theRow(await closeOffers(work, eq(offers.id, offerId), ruling.status)) };

  if (ruling.reason === 'wrongParty') {
    const party = OFFER_MOVES[action].by === 'fromUserId' ? 'made' : 'received';
    throw new Refusal('offer_wrong_party', `Only the member who ${party} an offer can ${action} it.`);
  }
  const whose = before.fromUserId === work.me.id ? 'Your' : 'This';
  throw new Refusal('offer_closed', `${whose} offer ${ALREADY[ruling.status]}.`, {
    details: { offerId, status: ruling.status },
  });
}

/** The message makes it count as unread, which is how a member who was away finds out. */
export async function tellOtherParty(work: ChatWork, content: Parameters<typeof appendMessage>[2]): Promise<void> {
  const { me, other, conversation } = work;
  await appendMessage(work, conversation, content);
  work.afterCommit((ctx) => sendNotice(ctx, other, me, { kind: 'offer', conversationId: conversation.id }));
}

export async function answerOffer(ctx: AppContext, memberId: string, offerId: string, answer: Answer): Promise<Offer> {
  const conversationId = await conversationOfOffer(ctx, memberId, offerId);
  return actInConversation(ctx, memberId, conversationId, async (work) => {
    const { before, after } = await moveOffer(work, offerId, answer);
    // A rival price for the same home could otherwise be accepted as well.
    if (answer === 'accept' && before.sellerId)
      await withdrawWhere(work, and(eq(offers.conversationId, conversationId), eq(offers.sellerId, before.sellerId)));
    await tellOtherParty(work, { kind: 'system', offerId, text: CHAT_LINES[answer] });
    return after;
  });
}
