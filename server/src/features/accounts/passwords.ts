import type { accountRoutes, CalendarDate, ParsedInput, SignedIn } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact, type Work } from '../../db/transaction';
import { invalid, Refusal, theRow } from '../../errors';
import { resetCounts, spend } from '../../security/limits';
import { recordNotice } from '../notices';
import { resetAttempts, spendAttempt } from './attempts';
import { transactAs, type Caller } from './caller';
import { hashPassword, isPassword } from './hashing';
import { LIMITS } from './limits';
import { dropResetCodes, findResettable, hashCode, liveCodesOf, lockResettable } from './resetCodes';
import { endSessions, startSession } from './sessions';
import { rememberSource, type Source } from './sources';
import { users } from './tables';

/** The birth dates that a member has given in identity checks. */
export type BirthDateReader = (ctx: AppContext, userId: string) => Promise<CalendarDate[]>;

type Reset = ParsedInput<typeof accountRoutes.resetPassword>['body'];

async function setPassword(work: Work, userId: string, passwordHash: string, keptSessionId?: string): Promise<void> {
  await work.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await dropResetCodes(work, userId);
  await endSessions(work, userId, { exceptId: keptSessionId });
  await recordNotice(work, userId, 'passwordChanged');
  await resetCounts(work, LIMITS.currentPasswordGuesses, userId);
}

/** A code from staff starts fresh counts, so that it works whatever was guessed before. Anyone can ask for a mailed one. */
async function spendCodeGuess(ctx: AppContext, email: string, source: Source): Promise<void> {
  const userId = await findResettable(ctx, email);
  const fromStaff = userId ? (await liveCodesOf(ctx, userId)).find(({ isMailed }) => !isMailed) : undefined;
  await spendAttempt(ctx, LIMITS.resetGuesses, { subject: `${email} ${fromStaff?.codeHash ?? ''}`, userId }, source);
}

/** An unconfirmed address may be mistyped, so a code mailed to it is not enough to take over someone's identity. */
async function birthDateRefusal(
  work: Work,
  userId: string,
  dob: Reset['dob'],
  readBirthDates: BirthDateReader,
): Promise<Refusal | undefined> {
  const user = await work.db.select().from(users).where(eq(users.id, userId)).then(theRow);
  if (user.emailConfirmedAt) return undefined;
  const birthDates = await readBirthDates(work, userId);
  if (birthDates.length === 0) {
    if (user.verificationStatus !== 'verified') return undefined;
    // Their check was dropped with a lost secret key.
    return invalid({ code: "This email is not confirmed, so we can't use a code sent to it. Contact support." });
  }
  if (!dob)
    return invalid({ dob: 'This email is not confirmed, so also enter the date of birth that you gave with your ID.' });
  await spend(work, LIMITS.birthDateGuesses, userId);
  if (!birthDates.includes(dob)) return invalid({ dob: "This isn't the date of birth that you gave with your ID." });
  await resetCounts(work, LIMITS.birthDateGuesses, userId);
  return undefined;
}

export async function resetPassword(
  ctx: AppContext,
  { email, code, password, dob }: Reset,
  source: Source,
  readBirthDates: BirthDateReader,
): Promise<SignedIn> {
  await spendCodeGuess(ctx, email, source);
  const passwordHash = await hashPassword(password);
  // A refusal is returned, not thrown, so that the count of wrong birth dates is committed.
  const outcome = await transact(ctx, async (work) => {
    const userId = await lockResettable(work, email);
    const stored = (userId ? await liveCodesOf(work, userId) : []).find(
      (live) => live.codeHash === hashCode(work, code),
    );
    if (!stored) return invalid({ code: 'This code is wrong or has expired. Check it, or ask for a new one.' });
    const refusal = stored.isMailed && (await birthDateRefusal(work, stored.userId, dob, readBirthDates));
    if (refusal) return refusal;

    await setPassword(work, stored.userId, passwordHash);
    await resetAttempts(work, LIMITS.passwordGuesses, email, source);
    await rememberSource(work, stored.userId, source);
    return startSession(work, stored.userId);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** A transaction for a change that takes the member's password, which was typed in `field`. */
export async function transactWithPassword<Result>(
  ctx: AppContext,
  userId: string,
  { field, password }: { field: string; password: string },
  task: (work: Work) => Promise<Result>,
): Promise<Result> {
  const storedHash = async ({ db }: AppContext): Promise<string | undefined> =>
    (await db.select().from(users).where(eq(users.id, userId)))[0]?.passwordHash;
  const wrong = invalid({ [field]: "This isn't your current password." });
  await spend(ctx, LIMITS.currentPasswordGuesses, userId);
  const checkedHash = await storedHash(ctx);
  if (!(await isPassword(checkedHash, password))) throw wrong;
  await resetCounts(ctx, LIMITS.currentPasswordGuesses, userId);
  return transactAs(ctx, { id: userId, access: 'account' }, async (work) => {
    // A reset may have landed while the password was being checked.
    if ((await storedHash(work)) !== checkedHash) throw wrong;
    return task(work);
  });
}

export async function changePassword(
  ctx: AppContext,
  caller: Caller,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  const passwordHash = await hashPassword(newPassword);
  await transactWithPassword(ctx, caller.id, { field: 'currentPassword', password: currentPassword }, (work) =>
    setPassword(work, caller.id, passwordHash, caller.sessionId),
  );
}
