import { eq } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { notFound } from '../../errors';
import { announceChange, announceWithdrawal } from './changes';
import { profiles } from './tables';

export async function setJoinsCircles(work: Work, userId: string, joinsCircles: boolean): Promise<void> {
  const saved = await work.db.update(profiles).set({ joinsCircles }).where(eq(profiles.userId, userId)).returning();
  if (saved.length === 0) throw notFound('profile');
  await (joinsCircles ? announceChange : announceWithdrawal)(work, userId);
}
