import { randomInt } from 'node:crypto';
import { APP_NAME, RESET_CODE_LENGTH, RESET_CODE_MINUTES, type SignedIn } from '@movematch/domain';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact, type Work } from '../../db/transaction';
import { invalid, Refusal, theRow } from '../../errors';
import { forgive, forgiveWithParts, spend } from '../../security/limits';
import { forgivePasswordGuesses, spendAttempt, spendGuess } from './attempts';
import { transactAs, type Caller } from './caller';
import { hashPassword, isPassword } from './hashing';
import { LIMITS } from './limits';
import { endSessions, startSession } from './sessions';
import { resetCodes, users } from './tables';

/** Replaces any earlier code. Only a keyed hash of it is stored. */
async function storeResetCode(ctx: AppContext, userId: string): Promise<{ code: string; expiresAt: Date }> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const expiresAt = new Date(ctx.clock.now().getTime() + RESET_CODE_MINUTES * 60_000);
  const stored = { codeHash: ctx.keys.sign('reset-code', code), expiresAt };
  await ctx.db
    .insert(resetCodes)
    .values({ userId, ...stored })
    .onConflictDoUpdate({ target: [resetCodes.userId, resetCodes.codeHash], set: stored });
  return { code, expiresAt };
}

/** For staff and the operator, whose code must work whatever was guessed before. Anyone can ask for a mailed one. */
export async function issueResetCode(ctx: AppContext, userId: string): Promise<{ code: string; expiresAt: Date }> {
  const { email } = await ctx.db.select({ email: users.email }).from(users).where(eq(users.id, userId)).then(theRow);
  await forgiveWithParts(ctx, LIMITS.resetGuesses, email);
  return storeResetCode(ctx, userId);
}

export async function findResettable(ctx: AppContext, email: string): Promise<string | undefined> {
  const [user] = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deletionRequestedAt)));
  return user?.id;
}

/** Answers alike whether or not the account exists, so it asks whether the mail server is up but waits for no mail. */
export async function mailResetCode(ctx: AppContext, email: string, ip: string): Promise<void> {
  await spendAttempt(ctx, ip);
  await ctx.mailer?.check().catch((err: unknown) => {
    ctx.log.error({ err }, 'mail failed');
    throw new Refusal('mail_unavailable', "We can't send email just now. Try again shortly, or contact support.");
  });
  await spend(ctx, LIMITS.resetMails, email);
  const userId = await findResettable(ctx, email);
  if (!userId || !ctx.mailer) return;

  const { code } = await storeResetCode(ctx, userId);
  const text = [
    `Your ${APP_NAME} reset code is ${code}`,
    `It works once, for the next ${RESET_CODE_MINUTES} minutes.`,
    "If you didn't ask for it, ignore this email. Your password has not changed.",
  ].join('\n\n');
  ctx.mailer
    .send({ to: email, subject: `Your ${APP_NAME} reset code`, text })
    .catch((err: unknown) => ctx.log.error({ err }, 'mail failed'));
}

async function setPassword(work: Work, userId: string, passwordHash: string, keptSessionId?: string): Promise<void> {
  await work.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await work.db.delete(resetCodes).where(eq(resetCodes.userId, userId));
  await endSessions(work, userId, { exceptId: keptSessionId });
  await forgive(work, LIMITS.currentPasswordGuesses, userId);
}

export async function resetPassword(
  ctx: AppContext,
  { email, code, password }: { email: string; code: string; password: string },
  ip: string,
): Promise<SignedIn> {
  await spendAttempt(ctx, ip);
  await spendGuess(ctx, LIMITS.resetGuesses, email, ip);
  const passwordHash = await hashPassword(password);
  return transact(ctx, async (work) => {
    const userId = await findResettable(work, email);
    const isLive = and(
      eq(resetCodes.codeHash, work.keys.sign('reset-code', code)),
      gt(resetCodes.expiresAt, work.clock.now()),
    );
    const [spent] = userId
      ? await work.db
          .delete(resetCodes)
          .where(and(eq(resetCodes.userId, userId), isLive))
          .returning()
      : [];
    if (!spent) throw invalid({ code: 'This code is wrong or has expired. Check it, or ask for a new one.' });
    await setPassword(work, spent.userId, passwordHash);
    await forgivePasswordGuesses(work, email, ip);
    return startSession(work, spent.userId);
  });
}

export async function changePassword(
  ctx: AppContext,
  caller: Caller,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  const user = await ctx.db.select().from(users).where(eq(users.id, caller.id)).then(theRow);
  await spend(ctx, LIMITS.currentPasswordGuesses, caller.id);
  if (!(await isPassword(user.passwordHash, currentPassword))) {
    throw invalid({ currentPassword: "This isn't your current password." });
  }
  const passwordHash = await hashPassword(newPassword);
  await transactAs(ctx, { id: caller.id, access: 'account' }, (work) =>
    setPassword(work, caller.id, passwordHash, caller.sessionId),
  );
}
