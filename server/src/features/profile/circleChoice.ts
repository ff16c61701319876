import type { Work } from '../../db/transaction';
import { markJoinsCircles } from '../accounts';
import { announceChange, announceWithdrawal } from './changes';

export async function setJoinsCircles(work: Work, userId: string, joinsCircles: boolean): Promise<void> {
  await markJoinsCircles(work, userId, joinsCircles);
  await (joinsCircles ? announceChange : announceWithdrawal)(work, userId);
}
