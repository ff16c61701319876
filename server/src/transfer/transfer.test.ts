import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join, relative } from 'node:path';
import { gunzipSync } from 'node:zlib';
import {
  accountRoutes,
  chatRoutes,
  DAY_MS,
  offerRoutes,
  privacyRoutes,
  profileRoutes,
  teamRoutes,
  verificationRoutes,
} from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { list } from 'tar';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readConfig } from '../config';
import { withContext } from '../openContext';
import { queryRows } from '../db/database';
import { issueResetCode } from '../features/accounts';
import {
  addHomeowner,
  ApiClient,
  connectPair,
  createScratchDatabase,
  liveFullLife,
  MovableClock,
  offerInput,
  plainJpeg,
  runCommand,
  scratchFolder,
  sendText,
  startTestServer,
  TEST_POSTGRES_URL,
  type ConnectedPair,
  type TestMember,
} from '../testing';
import { backUp } from './backup';
import { moveToPostgres } from './moveToPostgres';
import { restore } from './restore';

const PUSH_TOKEN = 'a-lost-phone';
const quiet = () => {};
const root = scratchFolder();
const at = (...names: string[]) => join(root, ...names);
const configOf = (name: string, env = {}) => readConfig({ DATA_DIR: at(name), ...env });
const secretKey = () => readFileSync(at('original', 'secret.key'), 'utf8');

/** Every row of every table that the database itself lists, and every photo. */
async function everything(config: ReturnType<typeof readConfig>) {
  const files = readdirSync(config.MEDIA_DIR, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  const paths = files.map((entry) => join(entry.parentPath, entry.name));
  const data: Record<string, unknown> = Object.fromEntries(
    paths.map((path) => [relative(config.MEDIA_DIR, path), readFileSync(path, 'base64')]),
  );
  await withContext(config, ({ db }) =>
    db.transaction(async (tx) => {
      await tx.execute(sql`set local timezone = 'UTC'`);
      for (const { name } of await queryRows<{ name: string }>(
        tx,
        sql`select tablename as name from pg_tables where schemaname = 'public'`,
      )) {
        const rows = await queryRows<{ row: string }>(tx, sql`select t::text as row from ${sql.identifier(name)} t`);
        data[name] = rows.map(({ row }) => row).sort();
      }
    }),
  );
  return data;
}

let pair: ConnectedPair;
let waiting: { email: string; password: string };
/** Has rows in every feature's tables. */
let veteran: TestMember;
let backup: string;
let original: Record<string, unknown>;

beforeAll(async () => {
  const server = await startTestServer({ env: { DATA_DIR: at('original') } });
  pair = await connectPair(server);
  const photo = await plainJpeg();
  for (const member of [pair.a, pair.b]) await member.call(profileRoutes.addPhoto, { files: { photo } });
  await sendText(await pair.a.openSocket(), pair.conversationId, 'G\'day 👋 "quoted" \\ back\nslash');
  await pair.a.call(offerRoutes.make, { params: { id: pair.conversationId }, body: offerInput() });
  await pair.a.call(teamRoutes.submitRequest, { body: { kind: 'settlementFind' } });
  const newcomer = await addHomeowner(server, { verified: false });
  await newcomer.call(verificationRoutes.submit, {
    body: { legalName: 'Alex Tan', dob: '1950-03-14' },
    files: { idImage: photo, selfie: photo },
  });
  waiting = newcomer;
  veteran = (await liveFullLife(server, await server.addAdmin())).member;
  await veteran.update({ pushToken: PUSH_TOKEN });
  await issueResetCode(server.ctx, pair.a.id);
  await server.close();

  const { exitCode, output } = await runCommand(['backup', at('backups')], { DATA_DIR: at('original') });
  expect(exitCode, output).toBe(0);
  backup = at('backups', readdirSync(at('backups'))[0]!);
  original = await everything(configOf('original'));
});
afterAll(() => rmSync(root, { recursive: true }));

async function signIn(url: string, { email, password }: { email: string; password: string }) {
  const { accessToken } = await new ApiClient(url).call(accountRoutes.signIn, { body: { email, password } });
  return new ApiClient(url, accessToken);
}

describe('backup and restore', () => {
  test('a restore holds every record and photo, but no session, reset code or push token, and is never overwritten', async () => {
    const { exitCode, output } = await runCommand(['restore', backup], { DATA_DIR: at('restored') });
    expect(exitCode, output).toBe(0);
    const users = (original.users as string[]).map((row) => row.replace(PUSH_TOKEN, ''));
    const signedOut = { users, sessions: [], reset_codes: [] };
    for (const [table, rows] of Object.entries(signedOut)) expect(original[table]).not.toEqual(rows);
    expect(await everything(configOf('restored'))).toEqual({ ...original, ...signedOut });
    await expect(restore(configOf('restored'), backup, {}, quiet)).rejects.toThrow('never overwrites');
  });

  test('the archive holds no secret key', async () => {
    const holders: string[] = [];
    await list({
      file: backup,
      onReadEntry: (entry) => entry.on('data', (chunk) => chunk.includes(secretKey()) && holders.push(entry.path)),
    });
    expect(holders).toEqual([]);
  });

  test('a damaged archive, a wrong key and a folder in use are refused with the cause', async () => {
    cpSync(backup, at('cut.tar.gz'));
    truncateSync(at('cut.tar.gz'), 500_000);
    await expect(restore(configOf('unused'), at('cut.tar.gz'), {}, quiet)).rejects.toThrow('damaged');
    await expect(restore(configOf('unused', { SECRET_KEY: 'a'.repeat(64) }), backup, {}, quiet)).rejects.toThrow(
      'SECRET_KEY',
    );
    expect(readdirSync(at('unused'), { recursive: true }).sort()).toEqual(['lock', 'restoring']);
    await withContext(configOf('original'), () =>
      expect(backUp(configOf('original'), at('backups'), quiet)).rejects.toThrow('in use'),
    );
  });

  test('without the key, members carry on and a waiting check is asked for again', async () => {
    const env = { DATA_DIR: at('rekeyed'), SECRET_KEY: 'b'.repeat(64) };
    await restore(readConfig(env), backup, { withoutKey: true }, quiet);
    const server = await startTestServer({ env });
    expect((await (await signIn(server.url, waiting)).call(verificationRoutes.mine)).status).toBe('none');
    expect((await (await signIn(server.url, pair.a)).call(chatRoutes.list)).items).toHaveLength(1);
    // The export opens everything of a member's that is sealed.
    expect((await (await signIn(server.url, veteran)).call(privacyRoutes.exportData)).verifications).toEqual([]);
    await server.close();
  });

  test('a backup that lacks photos fails, and with the wrong MEDIA_DIR keeps the older ones', async () => {
    cpSync(at('original'), at('astray'), { recursive: true });
    const expired = at('incomplete', 'movematch-backup-2020-01-01T000000Z.tar.gz');
    cpSync(backup, expired);
    const env = { DATA_DIR: at('astray'), MEDIA_DIR: at('nowhere') };
    const { exitCode, output } = await runCommand(['backup', at('incomplete')], env);
    expect([exitCode, output.includes('Done'), existsSync(expired)]).toEqual([1, false, true]);
    expect(output).toMatch(/(\d+) of \1 image files are not in .*nowhere/);
    await expect(startTestServer({ env })).rejects.toThrow('Set MEDIA_DIR or S3_URL');

    rmSync(at('astray', 'media', 'identity'), { recursive: true });
    await expect(backUp(configOf('astray'), at('incomplete'), quiet)).rejects.toThrow(': 2 of ');
    expect(existsSync(expired)).toBe(false);
  });

  test('a backup holds no bytes of a purged member whose clean-up is still owed, and old ones go after 7 days', async () => {
    cpSync(at('original'), at('later'), { recursive: true });
    const clock = new MovableClock();
    const later = await startTestServer({ clock, env: { DATA_DIR: at('later'), CLEAN_UP: 'manual' } });
    await (await signIn(later.url, pair.b)).call(privacyRoutes.requestDeletion);
    clock.advance(7 * DAY_MS + 60_000);
    await later.runJobs();
    await later.close();

    cpSync(at('backups'), at('kept'), { recursive: true });
    writeFileSync(at('kept', 'notes.tar.gz'), 'not ours');
    const newest = await backUp(configOf('later'), at('kept'), quiet, clock);
    expect(readdirSync(at('kept')).map((name) => at('kept', name))).toEqual([newest, at('kept', 'notes.tar.gz')]);
    const archive = gunzipSync(readFileSync(newest));
    const traces = [pair.a.email, pair.b.email, `photos/${pair.b.id}`];
    expect(traces.map((text) => archive.includes(text))).toEqual([true, false, false]);
  });
});

test.runIf(TEST_POSTGRES_URL)(
  'a move to PostgreSQL holds every row and photo, and the server carries on there',
  async () => {
    const postgres = await createScratchDatabase();
    const env = { DATA_DIR: at('original'), DATABASE_URL: postgres.url, MEDIA_DIR: at('shared-photos') };
    const { exitCode, output } = await runCommand(['move-to-postgres'], env);
    expect(exitCode, output).toBe(0);
    expect(await everything(readConfig(env))).toEqual(original);
    await expect(moveToPostgres(readConfig(env), quiet)).rejects.toThrow('never overwrites');

    const server = await startTestServer({ env });
    expect((await (await signIn(server.url, waiting)).call(verificationRoutes.mine)).legalName).toBe('Alex Tan');
    const { profile } = await addHomeowner(server, {
      ownedProperty: { suburb: 'Richmond', state: 'VIC', postcode: '3121' },
    });
    expect(profile.ownedProperty.suburb).toBe('Richmond');
    await server.close();
    await postgres.drop();
  },
);

test.runIf(TEST_POSTGRES_URL)('a move to a bucket takes the photos from MEDIA_DIR', async () => {
  const stored: string[] = [];
  const bucket = createServer((request, response) => {
    stored.push(new URL(request.url!, 'http://bucket').pathname);
    request.resume().on('end', () => response.end());
  }).listen(0, '127.0.0.1');
  await once(bucket, 'listening');
  cpSync(at('original'), at('apart'), { recursive: true });
  renameSync(at('apart', 'media'), at('photos-apart'));
  const postgres = await createScratchDatabase();
  const S3_URL = `http://key:secret@127.0.0.1:${(bucket.address() as AddressInfo).port}/bucket`;

  await moveToPostgres(configOf('apart', { DATABASE_URL: postgres.url, MEDIA_DIR: at('photos-apart'), S3_URL }), quiet);
  const files = Object.keys(original).filter((name) => name.includes('/'));
  expect(stored.sort()).toEqual(files.map((name) => `/bucket/${name}`).sort());
  bucket.close();
  await postgres.drop();
});
