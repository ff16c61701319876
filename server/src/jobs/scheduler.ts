import { Cron } from 'croner';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context';
import { hasRoom } from '../db/diskSpace';
import { serverState } from '../db/tables';

/** A job does whatever is due, so it is safe to repeat and catches up after downtime. */
export interface Job {
  name: string;
  /** A cron pattern. Every job also runs at start-up. */
  schedule: string;
  run: (ctx: AppContext) => Promise<void>;
  /** Other jobs wait while the disk is nearly full. */
  freesSpace?: boolean;
}

/** Servers fire together. The first to take the lock runs the job, and the rest see that it has just been run. */
async function runOnce(ctx: AppContext, job: Job, isScheduled: boolean): Promise<void> {
  if (!job.freesSpace && !hasRoom(ctx)) return;
  const key = `job:${job.name}`;
  const minute = ctx.clock.now().toISOString().slice(0, 16);
  await ctx.database.exclusively(key, async () => {
    const [last] = await ctx.db.select().from(serverState).where(eq(serverState.key, key));
    if (isScheduled && last?.value === minute) return;
    await job.run(ctx);
    if (!isScheduled) return;
    await ctx.db
      .insert(serverState)
      .values({ key, value: minute })
      .onConflictDoUpdate({ target: serverState.key, set: { value: minute } });
  });
}

interface Scheduler {
  /** Runs every job now, as at start-up. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function startScheduler(ctx: AppContext, jobs: Job[]): Scheduler {
  // One at a time, so that stopping has one thing to wait for.
  let queue = Promise.resolve();
  const enqueue = (job: Job, isScheduled: boolean): Promise<void> =>
    (queue = queue
      .then(() => runOnce(ctx, job, isScheduled))
      .catch((err: unknown) => ctx.log.error({ err, job: job.name }, 'a job failed')));

  const crons = jobs.map((job) => new Cron(job.schedule, { protect: true }, () => enqueue(job, true)));
  return {
    async runAll() {
      await Promise.all(jobs.map((job) => enqueue(job, false)));
    },
    async stop() {
      for (const cron of crons) cron.stop();
      await queue;
    },
  };
}
