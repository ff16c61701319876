import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { systemClock } from '../clock';
import { createScratchDatabase, startTestServer, TEST_POSTGRES_URL } from '../testing';
import { startScheduler } from './scheduler';

test.runIf(TEST_POSTGRES_URL)(
  'servers that start together migrate once, and a job that is due runs on one of them',
  async () => {
    const postgres = await createScratchDatabase();
    const env = { DATABASE_URL: postgres.url, SECRET_KEY: 'e'.repeat(64) };
    const servers = await Promise.all([startTestServer({ env }), startTestServer({ env })]);
    const run = vi.fn(async () => {});
    const turns = servers.map(({ ctx }) => vi.spyOn(ctx.database, 'exclusively'));
    const clock = { ...systemClock, now: () => new Date('2027-01-01T00:00:00Z') };
    const schedulers = servers.map(({ ctx }) =>
      startScheduler({ ...ctx, clock }, [{ name: 'test', schedule: '* * * * * *', run }]),
    );

    await vi.waitFor(
      () => turns.forEach((turn) => expect(turn).toHaveBeenCalledWith('job:test', expect.anything())),
      30_000,
    );
    await Promise.all(schedulers.map((scheduler) => scheduler.stop()));
    expect(run).toHaveBeenCalledTimes(1);
    await Promise.all(servers.map((server) => server.close()));
    await postgres.drop();
  },
);

test.runIf(TEST_POSTGRES_URL)("another server's slow job is neither repeated nor waited for", async () => {
  const server = await startTestServer({ database: 'postgres' });
  const run = vi.fn(async (_ctx, stopping) => void (await once(stopping, 'abort')));
  const [busy, idle] = [1, 2].map(() =>
    startScheduler(server.ctx, [{ name: 'slow', schedule: '0 0 29 2 *', isSlow: true, run }]),
  );
  await busy.catchUp();
  await vi.waitFor(() => expect(run).toHaveBeenCalled(), 30_000);
  await idle.runAll();
  await idle.stop();
  expect(run).toHaveBeenCalledTimes(1);
  await busy.stop();
  await server.close();
});
