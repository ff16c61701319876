import { like } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { AppContext } from '../context';
import type { Db } from '../db/database';
import { rowsOnlyIn } from '../db/differences';
import { deletions, serverState, users } from '../db/schema';

/** Goes into the backup and stays in the database, which can then be told from an older or unrelated one. */
export async function markBackup({ db, clock }: AppContext): Promise<void> {
  await db
    .insert(serverState)
    .values({ key: `backup:${clock.now().toISOString()}`, value: '' })
    .onConflictDoNothing();
}

async function marksIn(db: Db): Promise<string[]> {
  const marks = await db.select().from(serverState).where(like(serverState.key, 'backup:%'));
  return marks.map(({ key }) => key);
}

export async function hasEveryMark(newer: Db, restored: Db): Promise<boolean> {
  const marks = new Set(await marksIn(newer));
  return (await marksIn(restored)).every((mark) => marks.has(mark));
}

/** Nobody ever leaves without a receipt. This also works for dumps, which have no mark. */
export async function knowsEveryMember(newer: Db, restored: Db): Promise<boolean> {
  const unknown = rowsOnlyIn(restored, newer, (db, isInSlice) => {
    const present = db.select({ id: users.id }).from(users).where(isInSlice(users.id));
    const gone = db.select({ id: deletions.memberId }).from(deletions).where(isInSlice(deletions.memberId));
    return db === newer ? union(present, gone) : present;
  });
  return Boolean((await unknown.next()).done);
}
