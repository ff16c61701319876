import { fullAddress, type DetailsChange, type ShareableDetail } from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { invalid, notFound } from '../../errors';
import { spend, type Limit } from '../../security/limits';
import { actInConversation, appendMessage, homeIdOf, type ChatWork } from '../chat';
import { loadHomeSummaries } from '../profile';
import { readShare, visibleAddress, writeShare, type Direction, type Share } from './shares';

const DETAILS_SHARED: Limit = { what: 'changes to your shared details', max: 60, minutes: 60 };

const DETAIL_NAMES: Record<ShareableDetail, string> = {
  legalName: 'legal name',
  phone: 'phone',
  address: 'address',
  agent: 'settlement agent',
};

async function withSuburb(work: ChatWork, typed: string): Promise<string> {
  const [home] = (await loadHomeSummaries(work, [homeIdOf(work.conversation, work.me.id)])).values();
  if (!home) throw notFound('home');
  return fullAddress(typed, home);
}

/** The names of the details that the recipient can see now and could not before. */
function newlyShared(before: Share, after: Share): string[] {
  const visible = (share: Share): Record<ShareableDetail, unknown> => ({
    ...share,
    address: visibleAddress(share),
    agent: share.sharesAgent,
  });
  const [was, is] = [visible(before), visible(after)];
  return (Object.keys(DETAIL_NAMES) as ShareableDetail[])
    .filter((detail) => is[detail] && is[detail] !== was[detail])
    .map((detail) => DETAIL_NAMES[detail]);
}

/** The chat is told which details were shared, never what they are. Taking back is silent, and is never limited. */
export function changeDetails(
  ctx: AppContext,
  memberId: string,
  conversationId: string,
  { agent, address, ...typed }: DetailsChange,
): Promise<void> {
  return actInConversation(ctx, memberId, conversationId, async (work) => {
    const before = await readShare(work, { userId: memberId, recipientId: work.other.id });
    const after = { ...before, ...typed, sharesAgent: agent ?? before.sharesAgent };
    if (address !== undefined) {
      after.address = address && (await withSuburb(work, address));
      after.isAddressHeld = false;
    }
    await writeShare(work, after);

    const added = newlyShared(before, after);
    if (added.length === 0) return;
    await spend(work, DETAILS_SHARED, memberId);
    await appendMessage(work, { kind: 'system', text: `Details shared: ${added.join(', ')}` });
  });
}

/** For an owner who agrees to a time. An address that the visitor cannot see yet is held until `releaseAddress`. */
export async function holdAddress(work: ChatWork, typed: string | null): Promise<void> {
  const share = await readShare(work, { userId: work.me.id, recipientId: work.other.id });
  if (!typed && !share.address) throw invalid({ address: 'Enter the address, so that they can find your home.' });
  if (!typed) return;
  const address = await withSuburb(work, typed);
  await writeShare(work, { ...share, address, isAddressHeld: !visibleAddress(share) });
}

export async function releaseAddress(work: Work, direction: Direction): Promise<void> {
  const share = await readShare(work, direction);
  if (share.isAddressHeld) await writeShare(work, { ...share, isAddressHeld: false });
}

export async function readSharedAddress(ctx: AppContext, direction: Direction): Promise<string | null> {
  return visibleAddress(await readShare(ctx, direction));
}
