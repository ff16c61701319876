import {
  formatViewingTime,
  isUpcoming,
  timeZoneOf,
  viewedHomeSchema,
  viewingStart,
  viewingStatusAt,
  type HomeSummary,
  type Viewing,
  type ViewingAcceptance,
  type ViewingProposal,
  type ViewingSuggestion,
  type WallTime,
} from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { invalid, notFound, Refusal, theRow } from '../../errors';
import { spend, type Limit } from '../../security/limits';
import { actInConversation, homeIdOf, type ChatWork } from '../chat';
import { holdAddress, releaseAddress } from '../details';
import { loadHomeSummaries } from '../profile';
import { announceViewing, asIRead, updateViewing } from './changes';
import { readViewing, roleOf, stillToCome } from './reading';
import { viewings, type ViewingRow } from './tables';

const TIMES_PROPOSED: Limit = { what: 'viewing times', max: 60, minutes: 60 };

function requireStart(work: ChatWork, wall: WallTime, timeZone: string): Date {
  const start = viewingStart(wall, timeZone, work.clock.now());
  if (!start.ok) throw invalid({ [start.field]: start.message });
  return start.startsAt;
}

/** A home that is sold can still be viewed, as its buyer may want to before moving in. */
async function requireHomeToView(work: ChatWork, homeId: string): Promise<HomeSummary> {
  const homes = await loadHomeSummaries(
    work,
    [work.me, work.other].map(({ id }) => homeIdOf(work.conversation, id)),
  );
  const home = homes.get(homeId);
  if (!home) throw notFound('home');
  if ([...homes.values()].some((each) => each.hasMovedOut))
    throw new Refusal('move_ended', 'This chat is from a move that has ended.');
  return home;
}

/** An owner agrees to a time only together with the address. */
async function takeAddress(work: ChatWork, ownerId: string, address: string | null): Promise<void> {
  if (ownerId === work.me.id) await holdAddress(work, address);
  else if (address) throw invalid({ address: 'Only the owner of the home gives its address.' });
}

const isMyProposal = (work: ChatWork, row: ViewingRow): boolean => row.proposedBy === roleOf(row, work.me.id);
const startsThen = (row: ViewingRow, startsAt: Date): boolean => row.startsAt.getTime() === startsAt.getTime();

export function proposeViewing(
  ctx: AppContext,
  memberId: string,
  conversationId: string,
  { homeId, address, ...wall }: ViewingProposal,
): Promise<Viewing> {
  return actInConversation(ctx, memberId, conversationId, async (work) => {
    const home = await requireHomeToView(work, homeId);
    const { ownerId } = home;
    const timeZone = timeZoneOf(home);
    const startsAt = requireStart(work, wall, timeZone);

    const now = work.clock.now();
    const [open] = await work.db
      .select()
      .from(viewings)
      .where(and(eq(viewings.conversationId, conversationId), eq(viewings.homeId, homeId), stillToCome(now)));
    if (open && isMyProposal(work, open) && startsThen(open, startsAt)) return asIRead(work, open);
    if (open) {
      const message = `A viewing of this home is already ${open.status} for ${formatViewingTime(open)}. You can change its time in the chat.`;
      throw new Refusal('viewing_already_arranged', message, { details: { viewingId: open.id } });
    }

    await spend(work, TIMES_PROPOSED, memberId);
    await takeAddress(work, ownerId, address);
    const isMine = ownerId === memberId;
    const row = await work.db
      .insert(viewings)
      .values({
        conversationId,
        ownerId,
        visitorId: isMine ? work.other.id : memberId,
        homeId,
        home: viewedHomeSchema.parse(home),
        timeZone,
        startsAt,
        status: 'proposed',
        proposedBy: isMine ? 'owner' : 'visitor',
        changedAt: now,
      })
      .returning()
      .then(theRow);
    return announceViewing(work, 'proposed', row);
  });
}

/** The locks of the two members guard their viewings, so the row is read again once those are held. */
async function actOnViewing(
  ctx: AppContext,
  memberId: string,
  id: string,
  task: (work: ChatWork, row: ViewingRow) => Promise<Viewing>,
): Promise<Viewing> {
  const { conversationId } = await readViewing(ctx, memberId, id);
  return actInConversation(ctx, memberId, conversationId, async (work) =>
    task(work, theRow(await work.db.select().from(viewings).where(eq(viewings.id, id)))),
  );
}

function requireUpcoming(work: ChatWork, row: ViewingRow): void {
  const now = work.clock.now();
  if (isUpcoming(row, now)) return;
  const status = viewingStatusAt(row, now);
  const message = status === 'cancelled' ? 'This viewing has been cancelled.' : 'The time of this viewing has passed.';
  throw new Refusal('viewing_closed', message, { details: { status } });
}

function requireUnchanged(row: ViewingRow, seenVersion: number): void {
  if (row.version === seenVersion) return;
  const news = row.status === 'confirmed' ? 'This viewing has just been confirmed for' : 'The time has just changed to';
  throw new Refusal('viewing_changed', `${news} ${formatViewingTime(row)}. Check it, then try again.`, {
    details: { status: row.status, version: row.version },
  });
}

export function acceptViewing(
  ctx: AppContext,
  memberId: string,
  id: string,
  { version, address }: ViewingAcceptance,
): Promise<Viewing> {
  return actOnViewing(ctx, memberId, id, async (work, row) => {
    const isRepeat = row.status === 'confirmed' && !isMyProposal(work, row) && row.version <= version + 1;
    if (isRepeat) return asIRead(work, row);
    requireUpcoming(work, row);
    requireUnchanged(row, version);
    if (isMyProposal(work, row))
      throw new Refusal('viewing_wrong_party', 'You proposed this time, so it is for the other member to accept.');

    await takeAddress(work, row.ownerId, address);
    await releaseAddress(work, { userId: row.ownerId, recipientId: row.visitorId });
    return announceViewing(work, 'confirmed', await updateViewing(work, row, { status: 'confirmed' }));
  });
}

export function suggestTime(
  ctx: AppContext,
  memberId: string,
  id: string,
  { version, address, ...wall }: ViewingSuggestion,
): Promise<Viewing> {
  return actOnViewing(ctx, memberId, id, async (work, row) => {
    requireUpcoming(work, row);
    const startsAt = requireStart(work, wall, row.timeZone);
    if (isMyProposal(work, row) && startsThen(row, startsAt)) return asIRead(work, row);
    requireUnchanged(row, version);
    if (startsThen(row, startsAt)) throw invalid({ time: 'The viewing is already at this time. Choose another.' });

    await spend(work, TIMES_PROPOSED, memberId);
    await takeAddress(work, row.ownerId, address);
    const change = { startsAt, status: 'proposed', proposedBy: roleOf(row, memberId) } as const;
    return announceViewing(work, 'suggested', await updateViewing(work, row, change));
  });
}

export function cancelViewing(ctx: AppContext, memberId: string, id: string): Promise<Viewing> {
  return actOnViewing(ctx, memberId, id, async (work, row) => {
    if (row.status === 'cancelled') return asIRead(work, row);
    requireUpcoming(work, row);
    const change = { status: 'cancelled', cancelledBy: roleOf(row, memberId) } as const;
    return announceViewing(work, 'cancelled', await updateViewing(work, row, change));
  });
}
