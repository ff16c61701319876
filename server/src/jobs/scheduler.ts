import { eq } from 'drizzle-orm';
import type { AppContext } from '../context';
import { hasRoom } from '../db/diskSpace';
import { serverState } from '../db/tables';

/** A job does whatever is due, so it is safe to repeat and catches up after downtime. */
export interface Job {
  name: string;
  /** A cron pattern. Every job also runs at start-up. */
  schedule: string;
  run: (ctx: AppContext, stopping: AbortSignal) => Promise<void>;
  /** It can take minutes, so neither other jobs nor the start-up wait for it. It must heed `stopping`. */
  isSlow?: boolean;
  /** Other jobs wait while the disk is nearly full. */
  freesSpace?: boolean;
}

/** Servers fire together. The first to take the lock runs the job, and the rest see that it has just been run. */
async function runOnce(ctx: AppContext, job: Job, isScheduled: boolean, stopping: AbortSignal): Promise<void> {
  if (!job.freesSpace && !hasRoom(ctx)) return;
  const key = `job:${job.name}`;
  const minute = ctx.clock.now().toISOString().slice(0, 16);
  // A server that queued behind another's slow job could not stop until that had finished.
  await ctx.database[job.isSlow ? 'unlessTaken' : 'exclusively'](key, async () => {
    const [last] = await ctx.db.select().from(serverState).where(eq(serverState.key, key));
    if (isScheduled && last?.value === minute) return;
    await job.run(ctx, stopping);
    if (!isScheduled) return;
    await ctx.db
      .insert(serverState)
      .values({ key, value: minute })
      .onConflictDoUpdate({ target: serverState.key, set: { value: minute } });
  });
}

interface Scheduler {
  /** Runs every job now, and returns when all but the slow ones have finished. */
  catchUp(): Promise<void>;
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function startScheduler(ctx: AppContext, jobs: Job[]): Scheduler {
  const stopping = new AbortController();
  // The quick jobs share one queue, and each slow job has its own.
  const queues = new Map<Job | 'quick', Promise<void>>();
  function enqueue(job: Job, isScheduled: boolean): Promise<void> {
    const name = job.isSlow ? job : 'quick';
    const run = (queues.get(name) ?? Promise.resolve())
      .then(() => (stopping.signal.aborted ? undefined : runOnce(ctx, job, isScheduled, stopping.signal)))
      .catch((err: unknown) => ctx.log.error({ err, job: job.name }, 'a job failed'));
    queues.set(name, run);
    return run;
  }
  async function runInOrder(slow: boolean): Promise<void> {
    for (const job of jobs.filter(({ isSlow = false }) => isSlow === slow)) await enqueue(job, false);
  }

  const cancels = jobs.map((job) => ctx.clock.repeat(job.schedule, () => enqueue(job, true)));
  return {
    async catchUp() {
      await runInOrder(false);
      void runInOrder(true);
    },
    async runAll() {
      await runInOrder(false);
      await runInOrder(true);
    },
    async stop() {
      for (const cancel of cancels) cancel();
      stopping.abort();
      await Promise.all(queues.values());
    },
  };
}
