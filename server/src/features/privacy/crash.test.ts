import { rmSync } from 'node:fs';
import { DAY_MS, privacyRoutes } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../config';
import type { AppContext } from '../../context';
import { withContext } from '../../openContext';
import { MEDIA_AREAS, mediaKey } from '../../media/store';
import {
  createScratchDatabase,
  type DatabaseKind,
  type TestServer,
  DATABASE_KINDS,
  foundIn,
  liveFullLife,
  MovableClock,
  scratchFolder,
  signInAs,
  startServerProcess,
  startTestServer,
  tables,
} from '../../testing';

const DYING_PROGRAM = new URL('../../testing/dieInPurge.ts', import.meta.url);

async function readState({ db, media }: AppContext, memberId: string) {
  const { users, profiles, verifications, messages, offers, teamRequests, settlementAgents, reports, deletions } =
    tables;
  const rows = [];
  for (const table of [users, profiles, verifications, messages, offers, teamRequests, settlementAgents, reports])
    rows.push(...(await db.select().from(table)));
  const files = [];
  for (const area of MEDIA_AREAS) if (await media.exists(mediaKey(area, memberId, 'left'))) files.push(area);
  const [receipt] = await db.select().from(deletions).where(eq(deletions.memberId, memberId));
  return { records: rows.map((row) => JSON.stringify(row)).sort(), files, isPurged: receipt!.purgedAt !== null };
}

/** A server that lives nine days ago, so that the real program finds its deletions due as it starts. */
async function startInThePast(kind: DatabaseKind) {
  const scratch = kind === 'postgres' ? await createScratchDatabase() : undefined;
  const env = { DATA_DIR: scratchFolder(), ...(scratch && { DATABASE_URL: scratch.url, SECRET_KEY: 'a'.repeat(64) }) };
  onTestFinished(async () => {
    await scratch?.drop();
    rmSync(env.DATA_DIR, { recursive: true });
  });
  const clock = new MovableClock();
  clock.advance(-9 * DAY_MS);
  return { env, first: await startTestServer({ env, clock }) };
}

async function killAt(DIE_AT: string, env: Record<string, string>) {
  const started = startServerProcess({ ...env, DIE_AT }, ['serve'], DYING_PROGRAM);
  await expect(started.then((server) => server.stop())).rejects.toThrow(`Killed at ${DIE_AT}`);
}

async function restart(env: Record<string, string>): Promise<TestServer> {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  return server;
}

test.each(DATABASE_KINDS)(
  'a kill leaves the records whole or erased, and a restart ends the purge (%s)',
  async (kind) => {
    const { env, first } = await startInThePast(kind);
    const { member, canaries } = await liveFullLife(first, await first.addAdmin());
    await member.call(privacyRoutes.requestDeletion);
    // As an upload that was cut off would leave them.
    for (const area of MEDIA_AREAS) await first.ctx.media.put(mediaKey(area, member.id, 'left'), canaries.message!);
    const { records } = await readState(first.ctx, member.id);
    await first.close();

    const stateWithoutJobs = () => withContext(readConfig(env), (ctx) => readState(ctx, member.id));
    const traces = [member.id, ...Object.values(canaries)];
    const mentions = (rows: string[]) => rows.filter((row) => traces.some((trace) => row.includes(trace)));
    expect(mentions(records)).not.toEqual([]);

    await killAt('records', env);
    expect(await stateWithoutJobs()).toEqual({ records, files: ['photos', 'identity'], isPurged: false });

    await killAt('files', env);
    const erased = await stateWithoutJobs();
    expect({ ...erased, records: mentions(erased.records) }).toEqual({
      records: [],
      files: ['identity'],
      isPurged: false,
    });

    const { ctx } = await restart(env);
    expect(await readState(ctx, member.id)).toEqual({ records: erased.records, files: [], isPurged: true });
    expect(foundIn(env.DATA_DIR, canaries)).toEqual([]);
  },
);

test("a rewrite that a kill cuts off is done again, and its copy outlives nobody's purge", async () => {
  const { env, first } = await startInThePast('embedded');
  const [leaver, stayer] = [await first.addMember(), await first.addMember()];
  const emails = { leaver: leaver.email, stayer: stayer.email };
  await leaver.call(privacyRoutes.requestDeletion);
  await first.close();

  await killAt('rewrite', { ...env, DIE_ON_TEXT: stayer.email });
  const second = await restart(env);
  expect(foundIn(env.DATA_DIR, emails)).toEqual(['stayer']);

  await (await signInAs(second, stayer)).call(privacyRoutes.requestDeletion);
  second.clock.advance(9 * DAY_MS);
  await second.runJobs();
  expect(foundIn(env.DATA_DIR, emails)).toEqual([]);
});
