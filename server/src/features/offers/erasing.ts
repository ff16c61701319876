import { setImmediate } from 'node:timers/promises';
import { eq, or } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { isEditOf, sentenceKey, sentencesOf } from './carriedWords';
import { offers } from './tables';

const CUT = '… ';

const CARRIED_FIELDS = ['conditions', 'swapNote'] as const;

interface Exchanged extends Pick<typeof offers.$inferSelect, 'id' | 'parentOfferId' | 'fromUserId'> {
  text: string | null;
}

/** Who first wrote each sentence of one negotiation, by `sentenceKey`: true for the member being purged. */
type Authorship = Map<string, boolean>;

/** Which of an offer's sentences are the member's: those that they added, and the other party's edits of those. */
function attribute(sentences: string[], isFromMember: boolean, carried: string[], authorship: Authorship): boolean[] {
  return sentences.map((sentence) => {
    const key = sentenceKey(sentence);
    const isMembers = authorship.get(key) ?? (isFromMember || carried.some((words) => isEditOf(words, sentence)));
    authorship.set(key, isMembers);
    return isMembers;
  });
}

/** One mark stands for each run of sentences that were cut. Null when none is left. */
function withoutCut(sentences: string[], isCut: boolean[]): string | null {
  if (isCut.every(Boolean)) return null;
  const kept = sentences.map((sentence, at) => (isCut[at] ? (isCut[at - 1] ? '' : CUT) : sentence));
  return kept.join('').trim();
}

/** A counter starts from its parent's wording, so the other party's counters may hold the member's own words. */
async function cutCarriedWords(work: Work, memberId: string, field: (typeof CARRIED_FIELDS)[number]): Promise<void> {
  const { id, parentOfferId, fromUserId, toUserId } = offers;
  const exchanged: Exchanged[] = await work.db
    .select({ id, parentOfferId, fromUserId, text: offers[field] })
    .from(offers)
    .where(or(eq(fromUserId, memberId), eq(toUserId, memberId)));
  // An offer can be countered only once, so each negotiation is a chain.
  const counterTo = new Map(exchanged.map((offer) => [offer.parentOfferId, offer]));

  for (const first of exchanged.filter((offer) => offer.parentOfferId === null)) {
    const authorship: Authorship = new Map();
    let carried: string[] = [];
    for (let offer: Exchanged | undefined = first; offer; offer = counterTo.get(offer.id)) {
      const sentences = offer.text ? sentencesOf(offer.text) : [];
      const isFromMember = offer.fromUserId === memberId;
      const isMembers = attribute(sentences, isFromMember, carried, authorship);
      carried = sentences.filter((_, at) => isMembers[at]);
      if (!isFromMember && carried.length > 0)
        await work.db
          .update(offers)
          .set({ [field]: withoutCut(sentences, isMembers) })
          .where(eq(id, offer.id));
      // A long negotiation must not hold up other requests.
      if (offer !== first) await setImmediate();
    }
  }
}

/** Part of a purge: call it before the member's row goes. What the other party wrote stays. */
export async function eraseOffersOf(work: Work, memberId: string): Promise<void> {
  for (const field of CARRIED_FIELDS) await cutCarriedWords(work, memberId, field);
  await work.db
    .update(offers)
    .set({ amountAud: null, settlementDate: null, conditions: null, swapNote: null, clientId: null })
    .where(eq(offers.fromUserId, memberId));
  await work.db.update(offers).set({ home: null }).where(eq(offers.sellerId, memberId));
}
