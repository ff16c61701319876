import { randomBytes } from 'node:crypto';
import type { Role, SignedIn } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact } from '../../db/transaction';
import { OperatorError, Refusal } from '../../errors';
import { deletions } from '../privacy/tables';
import { forgivePasswordGuesses, spendAttempt, spendGuess } from './attempts';
import { hashPassword, isPassword } from './hashing';
import { LIMITS } from './limits';
import { startSession } from './sessions';
import { users } from './tables';

interface Credentials {
  email: string;
  password: string;
}

interface NewAccount extends Credentials {
  firstName: string;
  lastInitial: string;
}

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

export async function signUp(ctx: AppContext, account: NewAccount, ip: string): Promise<SignedIn> {
  await spendAttempt(ctx, ip);
  const userId = await createAccount(ctx, account, 'member');
  if (userId) return startSession(ctx, userId);
  const message = 'This email already has an account. Sign in instead.';
  throw new Refusal('email_taken', message, { fields: { email: message } });
}

export async function signIn(ctx: AppContext, { email, password }: Credentials, ip: string): Promise<SignedIn> {
  await spendAttempt(ctx, ip);
  await spendGuess(ctx, LIMITS.passwordGuesses, email, ip);
  const wrong = new Refusal('wrong_credentials', "That email and password don't match. Check them and try again.");
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  if (!(await isPassword(user?.passwordHash, password)) || !user) throw wrong;
  await forgivePasswordGuesses(ctx, email, ip);

  return transact(ctx, async (work) => {
    // A reset or deletion may have landed while the password was being checked.
    const [current] = await work.db.select().from(users).where(eq(users.id, user.id)).for('share');
    if (current?.passwordHash !== user.passwordHash) throw wrong;
    const [deletion] = await work.db.select().from(deletions).where(eq(deletions.memberId, user.id));
    if (!deletion) return startSession(work, user.id);
    throw new Refusal('deletion_pending', 'This account is being deleted, as you asked.', {
      details: { purgeAt: deletion.purgeAt.toISOString() },
    });
  });
}

/** Returns the generated password. It never promotes an existing account, whose email nobody has confirmed. */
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
