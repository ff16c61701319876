import type { AppContext } from '../context';
import { requireRoom } from '../db/diskSpace';
import { OperatorError } from '../errors';
import { createAdmin, findResettable, issueResetCode } from '../features/accounts';
import { cleanUp } from '../features/privacy';
import { listStoredFiles } from '../media/storedFiles';
import { snapshotDatabase } from '../transfer/snapshot';

type Task = (ctx: AppContext, input: string) => AsyncIterable<string | Buffer>;

/** The part of each command that needs the database, and so runs in whichever process has it open. */
export const TASKS = {
  async *createAdmin(ctx, email) {
    requireRoom(ctx);
    yield await createAdmin(ctx, email);
  },
  async *issueResetCode(ctx, email) {
    requireRoom(ctx);
    const userId = await findResettable(ctx, email);
    if (!userId) throw new OperatorError(`${email} has no account.`);
    yield (await issueResetCode(ctx, userId)).code;
  },
  async *cleanUp(ctx) {
    yield (await cleanUp(ctx)).join(' or ');
  },
  async *listStoredFiles(ctx) {
    yield (await listStoredFiles(ctx)).join('\n');
  },
  snapshotDatabase,
} satisfies Record<string, Task>;

export type TaskName = keyof typeof TASKS;

export const startTask = (ctx: AppContext, name: TaskName, input: string): ReturnType<Task> =>
  (TASKS[name] as Task)(ctx, input);
