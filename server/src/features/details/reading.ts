import type { ConversationDetails, SharedDetails, State, TypedDetails } from '@movematch/domain';
import { eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { requireParticipant } from '../chat';
import { profiles, suburbs } from '../profile/tables';
import { readAgent } from '../team';
import { readMyVerification } from '../verification';
import { loadShares, readShare, visibleAddress, type Direction, type Share } from './shares';
import { sharedDetails } from './tables';

const RECENT_SHARES = 10;

const NOTHING_SHARED = { legalName: null, phone: null, address: null, sellingAgent: null, buyingAgent: null };

async function liveInDifferentStates(ctx: AppContext, { userId, recipientId }: Direction): Promise<boolean> {
  const states: { state: State }[] = await ctx.db
    .selectDistinct({ state: suburbs.state })
    .from(profiles)
    .innerJoin(suburbs, eq(suburbs.id, profiles.suburbId))
    .where(inArray(profiles.userId, [userId, recipientId]));
  return states.length > 1;
}

/** The agent is read afresh, so that the recipient never holds the details of one who has been replaced. */
export async function asRecipientSees(ctx: AppContext, share: Share): Promise<SharedDetails> {
  const typed = { legalName: share.legalName, phone: share.phone, address: visibleAddress(share) };
  if (!share.sharesAgent) return { ...NOTHING_SHARED, ...typed };
  const main = await readAgent(ctx, share.userId);
  const buyingAgent = (await liveInDifferentStates(ctx, share)) ? await readAgent(ctx, share.userId, 'buying') : main;
  return { ...typed, sellingAgent: main, buyingAgent };
}

async function rememberedDetails(ctx: AppContext, memberId: string): Promise<TypedDetails> {
  const recent = await loadShares(ctx, eq(sharedDetails.userId, memberId), RECENT_SHARES);
  const last = (field: keyof TypedDetails): string | null => recent.find((share) => share[field])?.[field] ?? null;
  const legalName = last('legalName') ?? (await readMyVerification(ctx, memberId)).legalName ?? null;
  return { legalName, phone: last('phone'), address: last('address') };
}

export async function readDetails(
  ctx: AppContext,
  memberId: string,
  conversationId: string,
): Promise<ConversationDetails> {
  const { otherId } = await requireParticipant(ctx, memberId, conversationId);
  const remembered = await rememberedDetails(ctx, memberId);
  if (!otherId)
    return { mine: { ...NOTHING_SHARED, sharesAgent: false, heldAddress: null }, theirs: NOTHING_SHARED, remembered };

  const mine = await readShare(ctx, { userId: memberId, recipientId: otherId });
  const theirs = await readShare(ctx, { userId: otherId, recipientId: memberId });
  const onlyForMe = { sharesAgent: mine.sharesAgent, heldAddress: mine.isAddressHeld ? mine.address : null };
  return {
    mine: { ...(await asRecipientSees(ctx, mine)), ...onlyForMe },
    theirs: await asRecipientSees(ctx, theirs),
    remembered,
  };
}
