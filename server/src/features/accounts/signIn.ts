import { randomBytes } from 'node:crypto';
import { purgeDate, type PersonName, type Role, type SignedIn } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact } from '../../db/transaction';
import { OperatorError, Refusal } from '../../errors';
import { resetAttempts, spendAttempt, spendFromNetwork } from './attempts';
import { emailTaken, offerConfirmation } from './email';
import { hashPassword, isPassword } from './hashing';
import { LIMITS } from './limits';
import { startSession } from './sessions';
import { rememberSource, type Source } from './sources';
import { users } from './tables';

interface Credentials {
  email: string;
  password: string;
}

type NewAccount = Credentials & PersonName;

/** Returns the new id, or nothing when the email is taken. */
export async function createAccount(ctx: AppContext, account: NewAccount, role: Role): Promise<string | undefined> {
  const { email, firstName, lastInitial } = account;
  const passwordHash = await hashPassword(account.password);
  const [user] = await ctx.db
    .insert(users)
    .values({ email, firstName, lastInitial, passwordHash, role, createdAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning({ id: users.id });
  return user?.id;
}

export async function signUp(ctx: AppContext, account: NewAccount, source: Source): Promise<SignedIn> {
  await spendFromNetwork(ctx, source);
  const id = await createAccount(ctx, account, 'member');
  if (!id) throw emailTaken('This email already has an account. Sign in instead.');
  await rememberSource(ctx, id, source);
  offerConfirmation(ctx, { id, email: account.email });
  return startSession(ctx, id);
}

/** An account that outlasts its purge date is being held by a report. */
function deletionPending(ctx: AppContext, requestedAt: Date): Refusal {
  const purgeAt = purgeDate(requestedAt, purgeDate(requestedAt) <= ctx.clock.now());
  return new Refusal('deletion_pending', 'This account is being deleted, as you asked.', {
    details: { purgeAt: purgeAt.toISOString() },
  });
}

export async function signIn(ctx: AppContext, { email, password }: Credentials, source: Source): Promise<SignedIn> {
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  await spendAttempt(ctx, LIMITS.passwordGuesses, { subject: email, userId: user?.id }, source);
  const wrong = new Refusal('wrong_credentials', "That email and password don't match. Check them and try again.");
  if (!(await isPassword(user?.passwordHash, password)) || !user) throw wrong;
  await resetAttempts(ctx, LIMITS.passwordGuesses, email, source);

  return transact(ctx, async (work) => {
    // A reset or deletion may have landed while the password was being checked.
    const [current] = await work.db.select().from(users).where(eq(users.id, user.id)).for('share');
    if (current?.passwordHash !== user.passwordHash) throw wrong;
    if (current.deletionRequestedAt) throw deletionPending(work, current.deletionRequestedAt);
    await rememberSource(work, user.id, source);
    return startSession(work, user.id);
  });
}

/** Returns the generated password. It never promotes an existing account, which anyone may have made. */
export async function createAdmin(ctx: AppContext, email: string): Promise<string> {
  const password = randomBytes(15).toString('base64url');
  const created = await createAccount(
    ctx,
    { email, password, firstName: 'Staff', lastInitial: email.charAt(0).toUpperCase() },
    'admin',
  );
  if (!created) throw new OperatorError(`${email} already has an account. Use another email for the admin.`);
  return password;
}
