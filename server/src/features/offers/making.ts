import {
  offerExpiry,
  offerHomeSchema,
  settlementDateProblem,
  type CounterOffer,
  type MakeOffer,
  type Offer,
} from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { invalid, Refusal, theRow } from '../../errors';
import { spend, type Limit } from '../../security/limits';
import { actInConversation, type ChatWork } from '../chat';
import { memberToday } from '../profile';
import { setOfferStatus, tellOtherParty } from './answering';
import { announceOffers, expireWhere } from './closing';
import { conversationOfOffer } from './queries';
import { loadOffers } from './reading';
import { requireHomeOnOffer } from './subject';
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
  await expireWhere(work, isMine);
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
  await tellOtherParty(work, subject.parentOfferId ? 'offerCountered' : 'offerMade', { kind: 'offer', offerId: id });
  return offer;
}

export function makeOffer(ctx: AppContext, memberId: string, conversationId: string, input: MakeOffer): Promise<Offer> {
  return actInConversation(ctx, memberId, conversationId, async (work) => {
    const repeat = await findRepeat(work, input, null);
    if (repeat) return repeat;

    const sellerId = work.other.id;
    const home = await requireHomeOnOffer(work, sellerId);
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
    const parent = theRow(await work.db.select().from(offers).where(eq(offers.id, parentOfferId)));
    const terms = input.swapNote === undefined ? { ...input, swapNote: parent.swapNote } : input;
    const repeat = await findRepeat(work, terms, parentOfferId);
    if (repeat) return repeat;

    const { buyerId, sellerId, homeId, home } = await setOfferStatus(work, parentOfferId, 'counter');
    await announceOffers(work, [parentOfferId]);
    if (input.withdrawOfferId) {
      await setOfferStatus(work, input.withdrawOfferId, 'withdraw');
      await announceOffers(work, [input.withdrawOfferId]);
    }
    return postOffer(work, { buyerId, sellerId, homeId, home, parentOfferId }, terms);
  });
}
