import {
  OFFER_ACTIONS,
  ruleOnOfferAction,
  type ClosedOfferStatus,
  type NoticeKind,
  type Offer,
  type OfferAction,
} from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { notFound, Refusal, theRow } from '../../errors';
import { sendNotice } from '../accounts';
import { actInConversation, appendMessage, type ChatWork } from '../chat';
import { recordNotice } from '../notices';
import { announceOffers, closeOffers } from './closing';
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

/** These hold no name or amount, so a purge need not rewrite them. The app names the offer from `offerId`. */
const CHAT_LINES: Record<Answer, string> = {
  accept: 'Offer accepted (non-binding)',
  decline: 'Offer declined',
  withdraw: 'Offer withdrawn',
};

const NOTICES: Record<Answer, NoticeKind> = {
  accept: 'offerAccepted',
  decline: 'offerDeclined',
  withdraw: 'offerWithdrawn',
};

/**
 * Applies one action of the state machine, and returns the offer as it was. The caller announces it.
 * The clock is read after the lock is held, so waiting cannot beat an expiry.
 */
export async function setOfferStatus(work: ChatWork, offerId: string, action: OfferAction): Promise<OfferRow> {
  const [before] = await work.db
    .select()
    .from(offers)
    .where(and(eq(offers.id, offerId), eq(offers.conversationId, work.conversation.id)))
    .for('update');
  if (!before) throw notFound('offer');

  const ruling = ruleOnOfferAction(before, action, work.me.id, work.clock.now());
  if (ruling.ok) {
    await closeOffers(work, eq(offers.id, offerId), ruling.status);
    return before;
  }

  if (ruling.reason === 'wrongParty') {
    const party = OFFER_ACTIONS[action].by === 'fromUserId' ? 'made' : 'received';
    throw new Refusal('offer_wrong_party', `Only the member who ${party} an offer can ${action} it.`);
  }
  const whose = before.fromUserId === work.me.id ? 'Your' : 'This';
  throw new Refusal('offer_closed', `${whose} offer ${ALREADY[ruling.status]}.`, {
    details: { offerId, status: ruling.status },
  });
}

/** The message makes it count as unread, which is how a member who was away finds out. */
export async function tellOtherParty(
  work: ChatWork,
  kind: NoticeKind,
  content: Parameters<typeof appendMessage>[1],
): Promise<void> {
  const { me, other, conversation } = work;
  await appendMessage(work, content);
  const about = { otherId: me.id, conversationId: conversation.id, recordId: content.offerId };
  await recordNotice(work, other.id, kind, { ...about, isInChat: true });
  work.afterCommit((ctx) => sendNotice(ctx, other, me, { kind: 'offer', conversationId: conversation.id }));
}

/** Sends an answered offer to both parties, and puts its outcome in their chat. */
export async function announceAnswer(work: ChatWork, offerId: string, answer: Answer): Promise<Offer> {
  const offer = theRow(await announceOffers(work, [offerId]));
  await tellOtherParty(work, NOTICES[answer], { kind: 'system', offerId, text: CHAT_LINES[answer] });
  return offer;
}

/** Accepting starts a sale, so `sales` does that. */
export async function answerOffer(
  ctx: AppContext,
  memberId: string,
  offerId: string,
  answer: Exclude<Answer, 'accept'>,
): Promise<Offer> {
  const conversationId = await conversationOfOffer(ctx, memberId, offerId);
  return actInConversation(ctx, memberId, conversationId, async (work) => {
    await setOfferStatus(work, offerId, answer);
    return announceAnswer(work, offerId, answer);
  });
}
