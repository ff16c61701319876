import type {
  Access,
  AccessClaims,
  NotificationSettings,
  Person,
  Role,
  UserStatus,
  VerificationStatus,
} from '@movematch/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { transact, type Work } from '../../db/transaction';
import { Refusal } from '../../errors';
import { sessions, users } from './tables';

/** A member as the database has them now. */
export interface Member extends Person {
  role: Role;
  status: UserStatus;
  verificationStatus: VerificationStatus;
  notifications: NotificationSettings;
}

export interface Caller extends Member {
  sessionId: string;
}

const { id, firstName, lastInitial, role, status, verificationStatus, notifications } = users;
const memberColumns = { id, firstName, lastInitial, role, status, verificationStatus, notifications };

const callerQuery = perDb((db) =>
  db
    .select({ ...memberColumns, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sql.placeholder('sid')), eq(users.id, sql.placeholder('sub'))))
    .prepare('caller'),
);

const signInAgain = (): Refusal => new Refusal('unauthenticated', 'Please sign in again.');

/** The token only names a session. Role and status are read afresh, so a change applies to the very next request. */
export async function requireCaller(
  ctx: AppContext,
  claims: Pick<AccessClaims, 'sub' | 'sid'> | null,
): Promise<Caller> {
  const [caller] = claims ? await callerQuery(ctx.db).execute(claims) : [];
  if (!caller || caller.status === 'deletionRequested') throw signInAgain();
  return caller;
}

export function requireAccess(member: Pick<Member, 'role' | 'status' | 'verificationStatus'>, access: Access): void {
  if (access === 'public') return;
  if (member.status === 'deletionRequested') throw signInAgain();
  if (access === 'account') return;
  if (member.status === 'suspended')
    throw new Refusal('suspended', 'Your account is suspended. Please contact support.');
  if (access === 'admin' && member.role !== 'admin') throw new Refusal('forbidden', 'Only staff can do this.');
  if (access === 'verified' && member.verificationStatus !== 'verified') {
    throw new Refusal('verification_required', 'Verify your identity to connect, chat and make offers.');
  }
}

/** Locks members' rows in id order. Take these before any other lock. Purged members are left out. */
export async function lockMembers(work: Work, memberIds: string[]): Promise<Member[]> {
  return work.db
    .select(memberColumns)
    .from(users)
    .where(inArray(users.id, memberIds))
    .orderBy(users.id)
    .for('no key update');
}

export interface MemberWork extends Work {
  me: Member;
  /** The member named by `withMember`, unless they have been purged. */
  other: Member | undefined;
}

/**
 * A transaction on a member's behalf. Locking their row makes their writes take turns, so a double tap acts once,
 * and checks their access again, so nothing is written after a suspension or deletion that overtook the request.
 */
export function transactAs<Result>(
  ctx: AppContext,
  actor: { id: string; access: Access; withMember?: string | null },
  task: (work: MemberWork) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (work) => {
    const members = await lockMembers(work, actor.withMember ? [actor.id, actor.withMember] : [actor.id]);
    const me = members.find((member) => member.id === actor.id);
    if (!me) throw signInAgain();
    requireAccess(me, actor.access);
    return task({ ...work, me, other: members.find((member) => member.id === actor.withMember) });
  });
}
