import { randomInt } from 'node:crypto';
import { APP_NAME, CODE_LENGTH, MINUTE_MS, RESET_CODE_MINUTES } from '@movematch/domain';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact, type Work } from '../../db/transaction';
import { resetAttempts, spendAttempt } from './attempts';
import { lockMembers } from './caller';
import { LIMITS } from './limits';
import type { Source } from './sources';
import { resetCodes, users } from './tables';
import { withMailer } from './withMailer';

interface IssuedCode {
  code: string;
  expiresAt: Date;
}

export type StoredCode = typeof resetCodes.$inferSelect;

/** Only this is stored. */
export const hashCode = (ctx: AppContext, code: string): string => ctx.keys.sign('reset-code', code);

async function storeCode(ctx: AppContext, userId: string, isMailed: boolean): Promise<IssuedCode> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = new Date(ctx.clock.now().getTime() + RESET_CODE_MINUTES * MINUTE_MS);
  await ctx.db.insert(resetCodes).values({ userId, codeHash: hashCode(ctx, code), isMailed, expiresAt });
  return { code, expiresAt };
}

export async function dropResetCodes(ctx: AppContext, userId: string): Promise<void> {
  await ctx.db.delete(resetCodes).where(eq(resetCodes.userId, userId));
}

export function liveCodesOf(ctx: AppContext, userId: string): Promise<StoredCode[]> {
  return ctx.db
    .select()
    .from(resetCodes)
    .where(and(eq(resetCodes.userId, userId), gt(resetCodes.expiresAt, ctx.clock.now())));
}

/** For staff and the operator. It replaces every earlier code. */
export async function issueResetCode(ctx: AppContext, userId: string): Promise<IssuedCode> {
  await dropResetCodes(ctx, userId);
  return storeCode(ctx, userId, false);
}

export async function findResettable(ctx: AppContext, email: string): Promise<string | undefined> {
  const [user] = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deletionRequestedAt)));
  return user?.id;
}

/** The member who has this address once their row is locked, which a change of address may have got to first. */
export async function lockResettable(work: Work, email: string): Promise<string | undefined> {
  const userId = await findResettable(work, email);
  if (!userId) return undefined;
  await lockMembers(work, [userId]);
  return (await findResettable(work, email)) === userId ? userId : undefined;
}

async function sendResetCode(ctx: AppContext, email: string): Promise<void> {
  const issued = await transact(ctx, async (work) => {
    const userId = await lockResettable(work, email);
    return userId ? storeCode(work, userId, true) : undefined;
  });
  if (!issued) return;
  const text = [
    `Your ${APP_NAME} reset code is ${issued.code}`,
    `It works once, for the next ${RESET_CODE_MINUTES} minutes.`,
    "If you didn't ask for it, ignore this email. Your password has not changed.",
  ].join('\n\n');
  await ctx.mailer?.send({ to: email, subject: `Your ${APP_NAME} reset code`, text });
}

/** Answers alike whether or not the account exists: it asks whether the mail server is up, but waits for no mail. */
export async function mailResetCode(ctx: AppContext, email: string, source: Source): Promise<void> {
  await spendAttempt(ctx, LIMITS.resetMails, { subject: email, userId: await findResettable(ctx, email) }, source);
  if (!ctx.mailer) return;
  await withMailer(ctx, (mailer) => mailer.check()).catch(async (refusal: unknown) => {
    // Tries during an outage must not leave the member with none for when it ends.
    await resetAttempts(ctx, LIMITS.resetMails, email, source);
    throw refusal;
  });
  sendResetCode(ctx, email).catch((err: unknown) => ctx.log.error({ err }, 'mail failed'));
}
