import { APP_NAME, CODE_LENGTH, DAY_MS, type User } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { failureCode } from '../../db/database';
import { invalid, Refusal } from '../../errors';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { spend } from '../../security/limits';
import { recordEmailChange } from '../notices';
import { transactAs } from './caller';
import { LIMITS } from './limits';
import { transactWithPassword } from './passwords';
import { dropResetCodes } from './resetCodes';
import { users } from './tables';
import { readUser } from './user';
import { withMailer } from './withMailer';

type Addressee = Pick<User, 'id' | 'email'>;

const UNIQUE_VIOLATION = '23505';

export function emailTaken(message: string): Refusal {
  return new Refusal('email_taken', message, { fields: { email: message } });
}

/** Signed, not stored: every mail of one day holds the same code, and it fits no other member or address. */
export function confirmationCode(ctx: AppContext, { id, email }: Addressee, daysAgo = 0): string {
  const day = Math.floor(ctx.clock.now().getTime() / DAY_MS) - daysAgo;
  const signature = Buffer.from(ctx.keys.sign('email-code', `${id} ${email} ${day}`), 'base64url');
  return String(signature.readUIntBE(0, 6) % 10 ** CODE_LENGTH).padStart(CODE_LENGTH, '0');
}

/** The address may be a stranger's, so the mail says nothing about the member. */
async function sendConfirmationCode(ctx: AppContext, to: Addressee): Promise<void> {
  await spend(ctx, LIMITS.confirmationMails, to.email);
  const text = [
    `Your ${APP_NAME} confirmation code is ${confirmationCode(ctx, to)}`,
    'Enter it in the app within a day, under Settings and then Email.',
    `If you haven't given this address to ${APP_NAME}, ignore this email.`,
  ].join('\n\n');
  await withMailer(ctx, (mailer) => mailer.send({ to: to.email, subject: `Confirm your email for ${APP_NAME}`, text }));
}

/** Nothing waits on it. A member whose code doesn't come can ask for another, and is then told what is wrong. */
export function offerConfirmation(ctx: AppContext, to: Addressee): void {
  if (!ctx.mailer) return;
  sendConfirmationCode(ctx, to).catch((err: unknown) => ctx.log.warn({ err }, 'a confirmation code was not sent'));
}

export async function resendConfirmationCode(ctx: AppContext, userId: string): Promise<void> {
  const user = await readUser(ctx, userId);
  if (!user.emailConfirmed) await sendConfirmationCode(ctx, user);
}

/** Safe to repeat. */
export async function confirmEmail(ctx: AppContext, userId: string, code: string): Promise<User> {
  await spend(ctx, LIMITS.confirmationGuesses, userId);
  return transactAs(ctx, { id: userId, access: 'account' }, async (work) => {
    const user = await readUser(work, userId);
    if (![0, 1].some((daysAgo) => confirmationCode(work, user, daysAgo) === code))
      throw invalid({ code: 'This code is wrong or has expired. Check it, or ask for a new one.' });
    if (user.emailConfirmed) return user;
    await work.db.update(users).set({ emailConfirmedAt: work.clock.now() }).where(eq(users.id, userId));
    refreshScreens(work, [userId], 'account');
    return { ...user, emailConfirmed: true };
  });
}

/** The new address signs in at once. Codes that were mailed to the old one stop working. Safe to repeat. */
export async function changeEmail(
  ctx: AppContext,
  userId: string,
  { email, password }: { email: string; password: string },
): Promise<User> {
  return transactWithPassword(ctx, userId, { field: 'password', password }, async (work) => {
    const before = await readUser(work, userId);
    if (before.email === email) return before;
    await spend(work, LIMITS.emailChanges, userId);
    await work.db.update(users).set({ email, emailConfirmedAt: null }).where(eq(users.id, userId));
    await dropResetCodes(work, userId);
    if (before.emailConfirmed) await recordEmailChange(work, userId, before.email);
    refreshScreens(work, [userId], 'account');
    refreshScreens(work, [STAFF], 'admin');
    work.afterCommit((after) => offerConfirmation(after, { id: userId, email }));
    return readUser(work, userId);
  }).catch((error: unknown) => {
    throw failureCode(error) === UNIQUE_VIOLATION ? emailTaken('Another account has this email.') : error;
  });
}
