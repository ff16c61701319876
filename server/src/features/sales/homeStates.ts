import type { HomeState } from '@movematch/domain';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { forEachFeature } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { appendLine } from '../chat';
import { announceOffers, lockOpenOffers } from '../offers';
import { offers } from '../offers/tables';
import { setProgress } from '../profile';
import { homes, profiles } from '../profile/tables';
import { sales, type SaleRow } from './tables';

const hasSale = (where: SQL): SQL => sql`exists (select from ${sales} where ${where})`;
const isSoldAs = (status: SaleRow['status']): SQL =>
  hasSale(sql`${sales.homeId} = ${homes.id} and ${sales.status} = ${status}`);

const trueState = {
  homeState: sql<HomeState>`case
    when coalesce(${homes.soldElsewhereAt}, ${homes.movedOutAt}) is not null or ${isSoldAs('settled')} then 'sold'
    when ${isSoldAs('active')} then 'underOffer' else 'forSale' end`,
  isLooking: sql<boolean>`coalesce(${homes.boughtElsewhereAt}, ${homes.movedOutAt}) is null
    and not ${hasSale(sql`${sales.buyerHomeId} = ${homes.id} and ${sales.status} <> 'calledOff'`)}`,
};

/** They say that the home is under offer, and never to whom or for how much. */
const BACK_UP_LINES = {
  underOffer: 'The home is under offer, so this is a back-up',
  forSale: 'The home is for sale again, and this offer is still open',
};

async function tellBackUpBuyers(
  work: Work,
  homeId: string,
  sellerId: string,
  state: keyof typeof BACK_UP_LINES,
): Promise<void> {
  const isFromAnotherBuyer = sql`not ${hasSale(
    sql`${sales.homeId} = ${homeId} and ${sales.conversationId} = ${offers.conversationId} and ${sales.status} = 'active'`,
  )}`;
  const open = await lockOpenOffers(work, and(eq(offers.homeId, homeId), isFromAnotherBuyer));
  await announceOffers(
    work,
    open.map(({ id }) => id),
  );
  for (const { id, conversationId } of open)
    await appendLine(work, conversationId, { senderId: sellerId, text: BACK_UP_LINES[state], offerId: id });
}

/**
 * Makes these members' profiles say what their homes and sales now do. It ends every change to either.
 * A deletion or a replaced sale changes a member whose own lock is not held, so the profiles are locked before the
 * sales are read: of two such changes at once, the later then sees both.
 */
export async function refreshHomeStates(work: Work, memberIds: string[]): Promise<void> {
  const present = [...new Set(memberIds)];
  if (present.length === 0) return;
  refreshScreens(work, present, 'sales', 'offers', 'team');
  const { userId, propertyId, homeState, isLooking } = profiles;
  const stored = await work.db
    .select({ userId, propertyId, homeState, isLooking })
    .from(profiles)
    .where(inArray(userId, present))
    .orderBy(userId)
    .for('no key update');

  for (const before of stored) {
    const [after] = await work.db.select(trueState).from(homes).where(eq(homes.id, before.propertyId));
    if (!after || (after.homeState === before.homeState && after.isLooking === before.isLooking)) continue;
    await setProgress(work, before.userId, after);
    if (after.homeState === before.homeState) continue;
    if (after.homeState === 'sold') await forEachFeature(work, ({ onHomeSold }) => onHomeSold?.(work, before.userId));
    else await tellBackUpBuyers(work, before.propertyId, before.userId, after.homeState);
  }
}

export const partiesTo = (changed: SaleRow[]): string[] =>
  changed.flatMap((sale) => [sale.buyerId, sale.sellerId]).filter((id) => id !== null);
