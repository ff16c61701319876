import type { MoveHalfName, PageQuery, RouteOutput, saleRoutes } from '@movematch/domain';
import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { pageOf } from '../../http/cursors';
import { conversations } from '../chat/tables';
import { isAgreedOffer, isOpenNow, loadOffers } from '../offers';
import { offers } from '../offers/tables';
import { homes, profiles } from '../profile/tables';

const MAX_CURRENT_OFFERS = 100;

const isUnblocked = sql`(select blocked_at is null from ${conversations} where id = ${offers.conversationId})`;

/** Nothing from an earlier move: the offers on the member's current home, or theirs since they last moved. */
function offersIn(half: MoveHalfName, memberId: string): SQL | undefined {
  if (half === 'selling')
    return eq(offers.homeId, sql`(select property_id from ${profiles} where user_id = ${memberId})`);
  const lastMovedAt = sql`(
    select coalesce(max(moved_out_at), '-infinity') from ${homes} where owner_id = ${memberId} and last_facts is not null
  )`;
  return and(eq(offers.buyerId, memberId), sql`${offers.createdAt} > ${lastMovedAt}`);
}

export async function listMoveOffers(
  ctx: AppContext,
  memberId: string,
  half: MoveHalfName,
  { limit, cursor }: PageQuery,
): Promise<RouteOutput<typeof saleRoutes.offers>> {
  const isMine = and(offersIn(half, memberId), isUnblocked);
  const page = keyset('newest', offers.createdAt, offers.id, cursor);
  const [rows, current] = await Promise.all([
    loadOffers(ctx, and(isMine, ne(offers.status, 'countered'), page.where), limit + 1),
    loadOffers(ctx, and(isMine, or(isOpenNow(ctx), isAgreedOffer)), MAX_CURRENT_OFFERS),
  ]);
  return { ...pageOf(rows, limit, (offer) => [offer.createdAt, offer.id]), current };
}
