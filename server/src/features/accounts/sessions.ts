import { DAY_MS, type SignedIn } from '@movematch/domain';
import { and, eq, gt, lte, ne } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact, type Work } from '../../db/transaction';
import { Refusal, theRow } from '../../errors';
import { remember, type Source } from './sources';
import { resetCodes, sessions, users } from './tables';
import { readUser } from './user';

const IDLE_DAYS = 90;

type Session = typeof sessions.$inferSelect;

const idleDeadline = (ctx: AppContext): Date => new Date(ctx.clock.now().getTime() + IDLE_DAYS * DAY_MS);

/** A refresh token is its session and generation, signed. Nothing in the database can be turned into one. */
async function tokensFor(ctx: AppContext, session: Session): Promise<SignedIn> {
  const user = await readUser(ctx, session.userId);
  const name = `${session.id}.${session.generation}`;
  return {
    accessToken: ctx.accessTokens.issue({ sub: user.id, sid: session.id, role: user.role }),
    refreshToken: `${name}.${ctx.keys.sign('refresh', name)}`,
    user,
  };
}

async function lockSession(work: Work, token: string): Promise<{ session: Session; generation: number } | undefined> {
  const [id = '', generation = '', signature = ''] = token.split('.');
  if (!work.keys.isSigned('refresh', `${id}.${generation}`, signature)) return undefined;
  const [session] = await work.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, id), gt(sessions.expiresAt, work.clock.now())))
    .for('update');
  return session && { session, generation: Number(generation) };
}

export async function startSession(ctx: AppContext, userId: string): Promise<SignedIn> {
  const session = await ctx.db
    .insert(sessions)
    .values({ userId, expiresAt: idleDeadline(ctx) })
    .returning()
    .then(theRow);
  return tokensFor(ctx, session);
}

export async function refreshSession(ctx: AppContext, refreshToken: string, source: Source): Promise<SignedIn> {
  const signedIn = await transact(ctx, async (work) => {
    const found = await lockSession(work, refreshToken);
    if (!found) return undefined;
    const { session, generation } = found;
    // The reply that carried the successor may have been lost, so the previous token gets that same successor.
    if (generation === session.generation - 1) return tokensFor(work, session);
    // An older token means that two parties hold this session.
    if (generation !== session.generation) return endSessions(work, session.userId, { onlyId: session.id });

    const renewed = { generation: generation + 1, expiresAt: idleDeadline(work) };
    await work.db.update(sessions).set(renewed).where(eq(sessions.id, session.id));
    return tokensFor(work, { ...session, ...renewed });
  });
  if (!signedIn) throw new Refusal('session_ended', 'Your session has ended. Please sign in again.');
  // A client that drops cookies would be a new device at every refresh, and push out the real ones.
  if (source.keepsCookies) await remember(ctx, signedIn.user.id, 'device', source.deviceId);
  return signedIn;
}

/** The push token goes too, or the device's next user would get this member's notices. Other devices register again. */
export async function signOut(ctx: AppContext, refreshToken: string): Promise<void> {
  const userId = await transact(ctx, async (work) => {
    const found = await lockSession(work, refreshToken);
    if (found) await endSessions(work, found.session.userId, { onlyId: found.session.id });
    return found?.session.userId;
  });
  // Apart from the transaction, because a member's row is never locked after a session's.
  if (userId) await ctx.db.update(users).set({ pushToken: null }).where(eq(users.id, userId));
}

/** Ends a member's sessions and closes their sockets, on every server. */
export async function endSessions(
  work: Work,
  memberId: string,
  { onlyId, exceptId }: { onlyId?: string; exceptId?: string } = {},
): Promise<undefined> {
  const only = onlyId ? eq(sessions.id, onlyId) : undefined;
  const except = exceptId ? ne(sessions.id, exceptId) : undefined;
  await work.db.delete(sessions).where(and(eq(sessions.userId, memberId), only, except));
  await work.bus.publishOnCommit(work, 'sessionsEnded', { memberId, onlyId, exceptId });
}

export async function dropExpiredCredentials(ctx: AppContext): Promise<void> {
  await ctx.db.delete(sessions).where(lte(sessions.expiresAt, ctx.clock.now()));
  await ctx.db.delete(resetCodes).where(lte(resetCodes.expiresAt, ctx.clock.now()));
}
