import type { Work } from '../../db/transaction';
import { announceMemberChanged } from '../../realtime/announce';
import { countUse, spend } from '../../security/limits';
import { LIMITS } from './limits';

/** Announces what a member changed about themselves. Past their limit it refuses, which undoes the change. */
export async function announceChange(work: Work, userId: string): Promise<void> {
  await spend(work, LIMITS.changes, userId);
  await announceMemberChanged(work, userId);
}

/** Taking something out of others' sight counts as a change, but is never refused. */
export async function announceWithdrawal(work: Work, userId: string): Promise<void> {
  await countUse(work, LIMITS.changes, userId);
  await announceMemberChanged(work, userId);
}
