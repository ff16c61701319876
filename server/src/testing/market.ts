import { todayIn, type Place, type ProfileInput } from '@movematch/domain';
import type { AppContext } from '../context';
import { transact } from '../db/transaction';
import { inventMembers, take, type InventedMember } from '../demo/invent';
import { memberStore } from '../demo/store';
import { findCircles, liveMarketOf, Outlook, todayAt } from '../features/market';
import { TestMember, type AccountChange, type MemberHost } from './members';

export { inventMembers, take, type InventedMember } from '../demo/invent';
export { Random } from '../demo/random';
export { liveMarketOf, loadMarket } from '../features/market';

const BATCH_SIZE = 5000;
const WRITERS = 3;

/** Stores an invented market of any size, without keeping it in memory. Returns its first few thousand members. */
export async function fillMarket(ctx: AppContext, size: number, seed = 1): Promise<InventedMember[]> {
  const source = inventMembers(seed, todayIn('NSW', ctx.clock.now()));
  const store = await memberStore(ctx);
  const first = take(source, Math.min(size, BATCH_SIZE));
  await store(first);
  let left = size - first.length;
  const write = async (): Promise<void> => {
    while (left > 0) {
      const batch = take(source, Math.min(left, BATCH_SIZE));
      left -= batch.length;
      await store(batch);
    }
  };
  await Promise.all(Array.from({ length: WRITERS }, write));
  return first;
}

/** Makes running servers see what was written behind their backs. This one has done so on return. */
export function reloadMarket(ctx: AppContext): Promise<void> {
  return transact(ctx, (work) => work.bus.publishOnCommit(work, 'gap', {}));
}

/** How many members have a swap, how many that or a circle of three, and how many either or a circle of four. */
export async function countLoops(ctx: AppContext): Promise<Record<'swap' | 'upToThree' | 'upToFour', number>> {
  const market = liveMarketOf(ctx).current;
  const smallest: number[] = [];
  for (let slot = 0; slot < market.directory.size; slot++) {
    const outlook = new Outlook(market, market.entries.at(slot), todayAt(ctx.clock.now()));
    const seeker = { id: market.directory.idOf(slot), outlook, unwanted: new Set<number>() };
    const hasSwap = outlook.fits.some((them) => outlook.isBuyer(them));
    smallest.push(hasSwap ? 2 : ((await findCircles(ctx, seeker))[0]?.memberIds.length ?? Infinity));
  }
  const upTo = (size: number): number => smallest.filter((found) => found <= size).length;
  return { swap: upTo(2), upToThree: upTo(3), upToFour: upTo(4) };
}

export function signInAs(host: MemberHost, member: Pick<InventedMember, 'id'>): Promise<TestMember> {
  return new TestMember(host, member.id, `${member.id}@invented.example`).signInAgain();
}

/** Adds one invented member a call, with a change to their account. It hashes no password, so it suits hundreds. */
export async function inventedHomeowners(
  host: MemberHost,
  seed = 1,
): Promise<(change: AccountChange) => Promise<TestMember>> {
  const source = inventMembers(seed, todayIn('NSW', host.ctx.clock.now()));
  const store = await memberStore(host.ctx);
  return async (change) => {
    const invented = source.next().value;
    await store([invented]);
    const member = await signInAs(host, invented);
    await member.update(change);
    return member;
  };
}

/** What the member would send to save this profile. */
export function profileInputOf({ home, suburb, areas, wantedHome, timeframe, finance }: InventedMember): ProfileInput {
  const placeOf = ({ name, state, postcode }: InventedMember['suburb']): Place => ({ suburb: name, state, postcode });
  return {
    ownedProperty: { ...home, ...placeOf(suburb) },
    wantedHome: { ...wantedHome, types: [...wantedHome.types] },
    wantedAreas: areas.map(placeOf),
    timeframe,
    finance,
  };
}
