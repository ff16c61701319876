import type { CircleHome, Person, UserStatus } from '@movematch/domain';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { circleMembers, circles } from './tables';

export interface StoredMember extends Person {
  status: UserStatus;
  home: CircleHome;
  hasJoined: boolean;
  hasLeft: boolean;
  /** Their move out of that home is over. */
  hasMoved: boolean;
}

/** As one of its members has it: `members` starts with them. */
export type StoredCircle = typeof circles.$inferSelect & { members: StoredMember[] };

const storedMembers = sql<StoredMember[]>`(
  select json_agg(json_build_object(
      'id', users.id, 'firstName', first_name, 'lastInitial', last_initial, 'status', users.status, 'home', seat.home,
      'hasJoined', seat.joined_at is not null, 'hasLeft', seat.has_left, 'hasMoved', moved_out_at is not null)
    order by seat.position < circle_members.position, seat.position)
  from circle_members as seat join users on users.id = seat.user_id left join homes on homes.id = seat.home_id
  where seat.circle_id = circle_members.circle_id)`;

const storedQuery = perDb((db) =>
  db
    .select({ circle: circles, members: storedMembers })
    .from(circleMembers)
    .innerJoin(circles, eq(circles.id, circleMembers.circleId))
    .where(
      and(
        eq(circleMembers.userId, sql.placeholder('memberId')),
        or(isNull(circles.expiresAt), gt(circles.expiresAt, sql`${sql.placeholder('now')}::text::timestamptz`)),
      ),
    )
    .orderBy(circles.expiresAt, circles.id)
    .prepare('stored-circles'),
);

/** The clock ends an invitation, whether or not a job has run. */
export async function readStored(ctx: AppContext, memberId: string): Promise<StoredCircle[]> {
  const rows = await storedQuery(ctx.db).execute({ memberId, now: ctx.clock.now().toISOString() });
  return rows.map(({ circle, members }) => ({ ...circle, members }));
}

export const idsOf = ({ members }: { members: { id: string }[] }): string[] => members.map(({ id }) => id);
