import { eq, isNotNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { resetCodes, sessions, users } from './tables';

/** Any of these may have been revoked since the backup, and the newer data at hand may itself be too old to say. */
export async function signEveryoneOut({ db }: AppContext): Promise<void> {
  await db.delete(sessions);
  await db.delete(resetCodes);
  await db.update(users).set({ pushToken: null }).where(isNotNull(users.pushToken));
}

/** Who each member is, how they sign in, and whether they are to be matched and mailed. */
export async function carryOverAccounts(ctx: AppContext, newer: Db): Promise<void> {
  const { id, firstName, lastInitial, email, emailConfirmedAt, passwordHash, paused, joinsCircles, notifications } =
    users;
  const carried = {
    id,
    firstName,
    lastInitial,
    email,
    emailConfirmedAt,
    passwordHash,
    paused,
    joinsCircles,
    notifications,
  };
  const changed = rowsOnlyIn(newer, ctx.db, (db, isInSlice) => db.select(carried).from(users).where(isInSlice(id)));
  const accounts: Pick<typeof users.$inferSelect, 'id' | 'email'>[] = [];
  for await (const account of changed) accounts.push(account);
  await ctx.db.transaction(async (db) => {
    // One member may have taken the address that another gave up.
    for (const account of accounts) await db.update(users).set({ email: account.id }).where(eq(id, account.id));
    for (const { id: memberId, ...account } of accounts) await db.update(users).set(account).where(eq(id, memberId));
  });
}
