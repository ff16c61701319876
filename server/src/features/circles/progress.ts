import type { CircleProgress, LinkStage } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { instantOf } from '../../db/columns';
import { queryRows } from '../../db/database';
import { idsOf, type StoredCircle } from './stored';

interface LinkRow {
  conversationId: string;
  hasOpenOffer: boolean;
  agreedDate: string | null;
}

const stageOf = ({ agreedDate, hasOpenOffer }: LinkRow): LinkStage =>
  agreedDate ? 'accepted' : hasOpenOffer ? 'offerMade' : 'talking';

/** How far each link has got. Another link's terms are read here, and go no further. */
export async function readProgress(ctx: AppContext, circle: StoredCircle): Promise<CircleProgress> {
  const buyers = idsOf(circle);
  const sellers = [...buyers.slice(1), buyers[0]];
  const rows = await queryRows<LinkRow>(
    ctx.db,
    sql`select chat.id as "conversationId",
        exists (select from offers where conversation_id = chat.id and seller_id = link.seller
          and status = 'open' and expires_at > ${instantOf(ctx.clock.now())}) as "hasOpenOffer",
        (select settlement_date::text from sales join offers on offers.id = offer_id
          where sales.conversation_id = chat.id and sales.home_id = seat.home_id and sales.status <> 'calledOff'
          limit 1) as "agreedDate"
      from unnest(${sql.param(buyers)}::uuid[], ${sql.param(sellers)}::uuid[]) with ordinality as link(buyer, seller, place)
      join circle_members as seat on circle_id = ${circle.id} and user_id = link.seller
      join conversations as chat on member_a_id = least(buyer, seller) and member_b_id = greatest(buyer, seller)
      order by place`,
  );
  const dates = rows.flatMap(({ agreedDate }) => agreedDate ?? []);
  const isMine = (place: number): boolean => place === 0 || place === rows.length - 1;
  return {
    settlementDate: String(circle.settlementDate),
    links: rows.map((row, place) => ({
      stage: stageOf(row),
      conversationId: isMine(place) ? row.conversationId : undefined,
    })),
    datesAgree: dates.length < 2 ? null : new Set(dates).size === 1,
  };
}
