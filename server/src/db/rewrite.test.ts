import { privacyRoutes, privacyStaffRoutes } from '@movematch/domain';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { foundIn, runCommand, startPostgres, startTestServer, TEST_POSTGRES_URL, type TestServer } from '../testing';

const SECRET_KEY = 'e'.repeat(64);

// On a server of its own, whose files can be searched.
describe.runIf(TEST_POSTGRES_URL)('after a purge on PostgreSQL', () => {
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  let superuser: pg.Client;
  let files: string;
  beforeAll(async () => {
    postgres = await startPostgres({ wal_recycle: 'off', fsync: 'off' });
    await (superuser = new pg.Client(postgres.url)).connect();
    files = (await superuser.query('show data_directory')).rows[0].data_directory;
    await superuser.query('create role app login');
    await superuser.query('alter database postgres owner to app');
  });
  afterAll(() => superuser.end().then(postgres.remove));

  async function serveAs(username: string, env = {}) {
    const DATABASE_URL = Object.assign(new URL(postgres.url), { username }).href;
    const server = await startTestServer({ env: { DATABASE_URL, SECRET_KEY, ...env } });
    onTestFinished(() => server.close());
    return server;
  }

  /** Returns what should then be nowhere on disk. */
  async function purgeSomeone(server: TestServer, beforeLeaving?: () => Promise<unknown>) {
    const [admin, leaver] = [await server.addAdmin(), await server.addMember()];
    await server.ctx.db.execute('analyze users');
    await beforeLeaving?.();
    const { id } = await leaver.call(privacyRoutes.requestDeletion);
    await admin.call(privacyStaffRoutes.purgeNow, { params: { id } });
    return { email: leaver.email };
  }

  const cleanUpAs = (server: TestServer, DATABASE_URL = server.ctx.config.DATABASE_URL) =>
    runCommand(['clean-up'], { DATABASE_URL, SECRET_KEY, DATA_DIR: server.ctx.config.DATA_DIR });

  test("the database's owner rewrites the tables, and names what it leaves to a superuser's clean-up", async () => {
    const server = await serveAs('app');
    const traces = await purgeSomeone(server);
    await server.runJobs();
    await superuser.query('checkpoint');
    expect([foundIn(`${files}/base`, traces), foundIn(`${files}/pg_wal`, traces)]).toEqual([[], ['email']]);
    expect(server.logs.join('')).toContain('the write-ahead log');

    expect(await cleanUpAs(server)).toMatchObject({ exitCode: 1, output: expect.stringContaining('superuser') });
    expect(await cleanUpAs(server, postgres.url)).toMatchObject({ exitCode: 0 });
    expect(foundIn(files, traces)).toEqual([]);
  });

  test('a superuser leaves no byte, once no old transaction can see the rows', async () => {
    const server = await serveAs('postgres');
    const traces = await purgeSomeone(server, () => superuser.query('begin isolation level repeatable read; select 1'));
    await server.runJobs();
    expect(server.logs.join('')).toContain('can still see the purged rows');

    await superuser.query('commit');
    await server.runJobs();
    expect(foundIn(files, traces)).toEqual([]);
  });

  test('with CLEAN_UP=manual the server rewrites nothing', async () => {
    const server = await serveAs('postgres', { CLEAN_UP: 'manual' });
    const traces = await purgeSomeone(server);
    await server.runJobs();
    expect(foundIn(files, traces)).toEqual(['email']);
  });
});
