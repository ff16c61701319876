import {
  offerExpiry,
  offerHomeSchema,
  settlementDateProblem,
  type CounterOffer,
  type MakeOffer,
  type Offer,
} from '@movematch/domain';
import { and, eq, lte } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { invalid, notFound, Refusal, theRow } from '../../errors';
import { spend, type Limit } from '../../security/limits';
import { actInConversation, type ChatWork } from '../chat';
import { loadPublicHomes, memberToday } from '../profile';
import { announceOffers, closeOffers } from './closing';
import { moveOffer, tellOtherParty } from './moves';
import { conversationOfOffer } from './queries';
import { loadOffers } from './reading';
import { offers, type OfferRow } from './tables';

const OFFERS_MADE: Limit = { what: 'offers', max: 120, minutes: 60 };

type Subject = Pick<OfferRow, 'buyerId' | 'sellerId' | 'homeId' | 'home' | 'parentOfferId'>;
type Terms = Pick<OfferRow, 'amountAud' | 'settlementDate' | 'conditions' | 'swapNote'>;

function storedTerms({ amountAud, settlementDate, conditions, swapNote }: MakeOffer): Terms {
  return { amountAud, settlementDate, conditions: conditions ?? '', swapNote: swapNote || null };
}

/** The offer that this very request has already made, if it is a retry. */
async function findRepeat(work: ChatWork, input: MakeOffer, parentOfferId: string | null): Promise<Offer | undefined> {
  if (!input.clientId) return undefined;
  const [first] = await loadOffers(
    work,
    and(eq(offers.fromUserId, work.me.id), eq(offers.clientId, input.clientId)),
    1,
  );
  const asked = { ...storedTerms(input), conversationId: work.conversation.id, parentOfferId };
  if (first && Object.entries(asked).some(([field, value]) => first[field as keyof Offer] !== value))
    throw invalid({ clientId: 'This id was already used for a different offer.' });
  return first;
}

async function requireNoOpenOffer(work: ChatWork): Promise<void> {
  const isMine = and(eq(offers.conversationId, work.conversation.id), eq(offers.fromUserId, work.me.id));
  // The unique index cannot read the clock, so an offer that has run out must be stored as expired first.
  await closeOffers(work, and(isMine, lte(offers.expiresAt, work.clock.now())), 'expired');
  const [open] = await work.db
    .select({ offerId: offers.id })
    .from(offers)
    .where(and(isMine, eq(offers.status, 'open')));
  if (!open) return;
  const message = 'You already have an open offer in this chat. Withdraw it before you make another.';
  throw new Refusal('offer_already_open', message, { details: open });
}

async function postOffer(work: ChatWork, subject: Subject, input: MakeOffer): Promise<Offer> {
  const problem = settlementDateProblem(input.settlementDate, await memberToday(work, work.me.id));
  if (problem) throw invalid({ settlementDate: problem });
  await requireNoOpenOffer(work);
  await spend(work, OFFERS_MADE, work.me.id);

  const createdAt = work.clock.now();
  const { id } = await work.db
    .insert(offers)
    .values({
      ...subject,
      ...storedTerms(input),
      conversationId: work.conversation.id,
      fromUserId: work.me.id,
      toUserId: work.other.id,
      clientId: input.clientId,
      status: 'open',
      createdAt,
      expiresAt: offerExpiry(createdAt),
    })
    .returning({ id: offers.id })
    .then(theRow);
  // The offer goes out ahead of its message, so that the card has something to show when it appears.
  const offer = theRow(await announceOffers(work, [id]));
  await tellOtherParty(work, { kind: 'offer', offerId: id });
  return offer;
}

export function makeOffer(ctx: AppContext, memberId: string, conversationId: string, input: MakeOffer): Promise<Offer> {
  return actInConversation(ctx, memberId, conversationId, async (work) => {
    const repeat = await findRepeat(work, input, null);
    if (repeat) return repeat;

    const sellerId = work.other.id;
    const home = (await loadPublicHomes(work, [sellerId])).get(sellerId);
    if (!home) throw notFound('home');
    const subject = {
      buyerId: memberId,
      sellerId,
      homeId: home.id,
      home: offerHomeSchema.parse(home),
      parentOfferId: null,
    };
    return postOffer(work, subject, input);
  });
}

/** One transaction: if any step is refused, the parent and the sender's own offer both stay open. */
export async function counterOffer(
  ctx: AppContext,
  memberId: string,
  parentOfferId: string,
  input: CounterOffer,
): Promise<Offer> {
  const conversationId = await conversationOfOffer(ctx, memberId, parentOfferId);
  return actInConversation(ctx, memberId, conversationId, async (work) => {
    const repeat = await findRepeat(work, input, parentOfferId);
    if (repeat) return repeat;

    const { buyerId, sellerId, homeId, home } = (await moveOffer(work, parentOfferId, 'counter')).before;
    if (input.withdrawOfferId) await moveOffer(work, input.withdrawOfferId, 'withdraw');
    return postOffer(work, { buyerId, sellerId, homeId, home, parentOfferId }, input);
  });
}
