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
const isNamed = (place: number, size: number, hasFormed: boolean): boolean =>
  hasFormed || place <= 1 || place === size - 1;

function shown(viewer: Viewer, seats: Seat[], hasFormed: boolean): Pick<Circle, 'members' | 'moneyGap'> {
  const members = seats.map((seat, place): CircleMember => {
    const { id, firstName, lastInitial, home, status = 'active' } = seat;
    const isGone = status === 'suspended' || !unlessFormer({ status });
    return isNamed(place, seats.length, hasFormed) && !isGone ? { id, firstName, lastInitial, home } : {};
  });
  const band = members[1]?.home?.valueBand;
  return { members, moneyGap: band ? moneyGap(viewer.plan.ownedProperty.estValueAud, band) : null };
}

/** Only those whom I know in both circles, since a count of the others would put a name to an unnamed member. */
function countKept(members: Person[], broken: StoredCircle | undefined): number {
  const known = broken?.members.filter(
    ({ hasLeft }, place, all) => place > 0 && !hasLeft && isNamed(place, all.length, broken.settlementDate !== null),
  );
  return members.filter(
    ({ id }, place) => isNamed(place, members.length, false) && known?.some((member) => member.id === id),
  ).length;
}

export function suggestedView(
  viewer: Viewer,
  { id, members, shared }: LiveCircle,
  broken: StoredCircle | undefined,
): Circle {
  const keptCount = countKept(members, broken);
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
    joinedCount: circle.members.filter(({ hasJoined }) => hasJoined).length,
    iJoined: Boolean(circle.members[0]?.hasJoined),
    lapsesAt: status === 'forming' ? (circle.expiresAt?.toISOString() ?? null) : null,
    keptCount: 0,
    progress: status === 'formed' ? await readProgress(ctx, circle) : null,
    ...shown(viewer, live?.members ?? circle.members, status === 'formed'),
    // How many had joined, or who is now missing, could say who broke it and why.
    ...(status === 'broken' && { joinedCount: 0, members: circle.members.map(() => ({})), moneyGap: null }),
  };
}

/** My own Hide of any member takes a circle out of my sight. One that a block broke must not just vanish. */
export function isInSight({ ties }: Viewer, { members, status }: StoredCircle): boolean {
  const isUnwanted = ({ id }: Person): boolean =>
    Boolean((ties.get(id)?.blocked && status !== 'broken') || ties.get(id)?.hidden);
  return !members[0]?.hasMoved && !members.some(isUnwanted);
}
