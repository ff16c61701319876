import {
  moneyGap,
  unlessFormer,
  type Circle,
  type CircleHome,
  type CircleMember,
  type Person,
  type UserStatus,
} from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Viewer } from '../matching';
import { readProgress } from './progress';
import type { LiveCircle } from './recheck';
import type { StoredCircle } from './stored';

type Seat = Person & { home: CircleHome; status?: UserStatus };

/** Until all have joined, a member sees only their own seller and buyer. */
function shown(viewer: Viewer, seats: Seat[], hasFormed: boolean): Pick<Circle, 'members' | 'moneyGap'> {
  const members = seats.map((seat, place): CircleMember => {
    const isNeighbour = place <= 1 || place === seats.length - 1;
    const { id, firstName, lastInitial, home, status = 'active' } = seat;
    const isGone = status === 'suspended' || !unlessFormer({ status });
    return (hasFormed || isNeighbour) && !isGone ? { id, firstName, lastInitial, home } : {};
  });
  const band = members[1]?.home?.valueBand;
  return { members, moneyGap: band ? moneyGap(viewer.plan.ownedProperty.estValueAud, band) : null };
}

export function suggestedView(viewer: Viewer, { id, members, shared }: LiveCircle, kept: string[]): Circle {
  const keptCount = members.filter((member) => kept.includes(member.id)).length;
  const untouched = { joinedCount: 0, iJoined: false, lapsesAt: null, progress: null };
  return { id, status: 'suggested', shared, keptCount, ...untouched, ...shown(viewer, members, false) };
}

/** A forming circle needs `live`: without it, a date has passed that breaks it with no write. */
export async function storedView(
  ctx: AppContext,
  viewer: Viewer,
  circle: StoredCircle,
  live?: LiveCircle,
): Promise<Circle> {
  const status = circle.status === 'forming' && !live ? 'broken' : circle.status;
  return {
    id: circle.id,
    status,
    shared: live?.shared ?? { from: circle.sharedFrom, to: circle.sharedTo },
    // How many had joined a broken circle could say who broke it.
    joinedCount: status === 'broken' ? 0 : circle.members.filter(({ hasJoined }) => hasJoined).length,
    iJoined: Boolean(circle.members[0]?.hasJoined),
    lapsesAt: status === 'forming' ? (circle.expiresAt?.toISOString() ?? null) : null,
    keptCount: 0,
    progress: status === 'formed' ? await readProgress(ctx, circle) : null,
    ...shown(viewer, live?.members ?? circle.members, circle.settlementDate !== null),
  };
}

/** A block, or my own Hide, of any member takes the circle out of my sight. */
export function isInSight({ ties }: Viewer, { members }: StoredCircle): boolean {
  const isUnwanted = ({ id }: Person): boolean => Boolean(ties.get(id)?.blocked || ties.get(id)?.hidden);
  return !members[0]?.hasMoved && !members.some(isUnwanted);
}
