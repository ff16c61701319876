import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { queryRows } from './database';

const ROWS = 5000;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const run = (statement: string) => server.ctx.db.execute(statement);
const figure = async (query: string) => (await queryRows<{ n: number }>(server.ctx.db, sql.raw(query)))[0]!.n;
const addRows = (prefix: string) =>
  run(
    `insert into rate_limits select '${prefix}' || n, 0, now() + interval '1 day' from generate_series(1, ${ROWS}) n`,
  );
const plannedRows = () => figure(`select reltuples as n from pg_class where relname = 'rate_limits'`);

test('the planner learns of a table that has grown, also when a crash has reset the counters', async () => {
  await addRows('first');
  expect(await plannedRows()).toBeLessThan(1);
  await server.runJobs();
  expect(await plannedRows()).toBe(ROWS);

  await addRows('second');
  await run('select pg_stat_force_next_flush()');
  await run('select pg_stat_reset()');
  await server.runJobs();
  expect(await plannedRows()).toBe(2 * ROWS);
});

test('a table whose rows keep changing stops growing', async () => {
  await addRows('busy');
  const sizes = [];
  for (let round = 0; round < 6; round++) {
    await run('update rate_limits set count = count + 1');
    await server.runJobs();
    sizes.push(await figure(`select pg_relation_size('rate_limits')::int as n`));
  }
  expect(Math.max(...sizes)).toBeLessThan(1.2 * sizes[0]!);
});

test('recovery after a crash has only the latest writes to replay', async () => {
  const toReplay = () =>
    figure('select (pg_current_wal_insert_lsn() - redo_lsn)::int as n from pg_control_checkpoint()');
  await addRows('logged');
  const before = await toReplay();
  await server.runJobs();
  expect(await toReplay()).toBeLessThan(before / 100);
});
