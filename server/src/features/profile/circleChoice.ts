import { eq } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { users } from '../accounts/tables';
import { announceChange, announceWithdrawal } from './changes';

export async function setJoinsCircles(work: Work, userId: string, joinsCircles: boolean): Promise<void> {
  await work.db.update(users).set({ joinsCircles }).where(eq(users.id, userId));
  await (joinsCircles ? announceChange : announceWithdrawal)(work, userId);
}
