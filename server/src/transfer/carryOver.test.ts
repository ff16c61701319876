import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  accountRoutes,
  circleRoutes,
  detailsRoutes,
  offerRoutes,
  privacyRoutes,
  privacyStaffRoutes,
  profileRoutes,
  safetyRoutes,
  staffRoutes,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { extract } from 'tar';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../config';
import {
  addHomeowner,
  ApiClient,
  connectPair,
  createScratchDatabase,
  offerInput,
  plainJpeg,
  RecordingSocket,
  runCommand,
  scratchFolder,
  startTestServer,
  tables,
  TEST_PASSWORD,
  TEST_POSTGRES_URL,
  trySend,
  type ConnectedPair,
  type TestMember,
  type TestServer,
} from '../testing';
import { backUp } from './backup';
import { restore } from './restore';

const NEW_PASSWORD = 'a password chosen since';
const quiet = () => {};
const root = scratchFolder();
const at = (...names: string[]) => join(root, ...names);
afterAll(() => rmSync(root, { recursive: true }));

const sharePhone = ({ a, conversationId }: ConnectedPair, phone: string | null) =>
  a.call(detailsRoutes.change, { params: { id: conversationId }, body: { phone } });

async function beforeTheBackup(server: TestServer) {
  const [admin, leaver] = [await server.addAdmin(), await addHomeowner(server)];
  const [blocked, suspended] = [await connectPair(server), await connectPair(server)];
  const offerIds = [];
  for (const { b, conversationId } of [blocked, suspended])
    offerIds.push((await b.call(offerRoutes.make, { params: { id: conversationId }, body: offerInput() })).id);
  const photo = await blocked.a.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
  const sharing = await connectPair(server);
  await sharePhone(sharing, '0412 345 678');
  const purged = await addHomeowner(server);
  await purged.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
  return { admin, leaver, purged, blocked, suspended, sharing, offerIds, photo };
}
type Cast = Awaited<ReturnType<typeof beforeTheBackup>>;

async function stopThings(server: TestServer, { admin, leaver, purged, blocked, suspended, sharing, photo }: Cast) {
  await sharePhone(sharing, null);
  await sharing.a.call(circleRoutes.chooseCircles, { body: { joinsCircles: false } });
  await blocked.a.call(safetyRoutes.blockMember, { params: { id: blocked.b.id } });
  await blocked.a.call(safetyRoutes.blockMember, { params: { id: (await addHomeowner(server)).id } });
  await blocked.a.call(profileRoutes.removePhoto, { params: { id: photo.id } });
  await blocked.a.call(profileRoutes.setPaused, { body: { paused: true } });
  await blocked.a.call(accountRoutes.saveNotifications, { body: { message: false } });
  await blocked.a.call(accountRoutes.changePassword, {
    body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
  });
  const report = await suspended.a.call(safetyRoutes.report, { body: { reportedId: suspended.b.id, reason: 'Fraud' } });
  await admin.call(staffRoutes.suspendReported, { params: { id: report.id } });
  await leaver.call(privacyRoutes.requestDeletion);
  const { id } = await purged.call(privacyRoutes.requestDeletion);
  await admin.call(privacyStaffRoutes.purgeNow, { params: { id } });
}

async function serve(env: Record<string, string>) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  const signIn = async ({ email }: TestMember, password = TEST_PASSWORD) => {
    const { accessToken } = await server.anonymous.call(accountRoutes.signIn, { body: { email, password } });
    return new ApiClient(server.url, accessToken);
  };
  return { url: server.url, ctx: server.ctx, signIn };
}

async function expectStillStopped(
  env: Record<string, string>,
  { leaver, purged, blocked, suspended, sharing, offerIds }: Cast,
) {
  const { url, ctx, signIn } = await serve(env);
  expect(await ctx.db.$count(tables.users, eq(tables.users.id, purged.id))).toBe(0);
  expect(existsSync(join(ctx.config.MEDIA_DIR, 'photos', purged.id))).toBe(false);
  await expect(signIn(leaver)).rejects.toThrow('deletion_pending');
  await expect(signIn(blocked.a)).rejects.toThrow('wrong_credentials');
  expect((await new ApiClient(url, blocked.b.token).refusal(accountRoutes.me)).status).toBe(401);

  const blocker = await signIn(blocked.a, NEW_PASSWORD);
  const { account, photos, offersReceived } = await blocker.call(privacyRoutes.exportData);
  expect({ account, photos, offersReceived }).toMatchObject({
    account: { status: 'paused', notifications: { message: false } },
    photos: [],
    offersReceived: [{ id: offerIds[0], status: 'withdrawn' }],
  });
  const socket = await RecordingSocket.open(url, (await signIn(blocked.b)).token);
  expect(await trySend(socket, blocked.conversationId, 'Hello again')).toHaveProperty('code');

  expect((await (await signIn(suspended.b)).call(accountRoutes.me)).status).toBe('suspended');
  const offer = await (await signIn(suspended.a)).call(offerRoutes.read, { params: { id: offerIds[1]! } });
  expect(offer.status).toBe('withdrawn');

  const details = await (await signIn(sharing.b)).call(detailsRoutes.read, { params: { id: sharing.conversationId } });
  expect(details.theirs.phone).toBeNull();
  expect(await ctx.db.$count(tables.users, eq(tables.users.joinsCircles, false))).toBe(1);
}

describe('a restore of a backup that was made beside the running server', () => {
  const config = readConfig({ DATA_DIR: at('live') });
  let cast: Cast;
  let first: string;
  let second: string;
  beforeAll(async () => {
    const server = await startTestServer({ env: { DATA_DIR: at('live') } });
    cast = await beforeTheBackup(server);
    first = await backUp(config, at('first'), quiet);
    await stopThings(server, cast);
    second = await backUp(config, at('second'), quiet);
    await server.close();
  });

  test('stops again whatever the folder that was backed up says was stopped', async () => {
    await restore(readConfig({ DATA_DIR: at('by-folder') }), first, {}, quiet);
    await expectStillStopped({ DATA_DIR: at('by-folder') }, cast);
  });

  test('does the same from a later backup, when that folder is lost', async () => {
    renameSync(at('live', 'database'), at('lost'));
    cpSync(first, at('second', 'older.tar.gz'));
    await restore(readConfig({ DATA_DIR: at('by-backup') }), at('second', 'older.tar.gz'), {}, quiet);
    await expectStillStopped({ DATA_DIR: at('by-backup') }, cast);
  });

  test('takes no password from a folder that is older than the backup, even one named as newer', async () => {
    mkdirSync(at('older'));
    await extract({ file: first, cwd: at('older') });
    const said: string[] = [];
    await restore(readConfig({ DATA_DIR: at('from-second') }), second, { newer: at('older') }, (line) =>
      said.push(line),
    );
    expect(said).toContainEqual(expect.stringContaining('Taking only deletions'));
    await (await serve({ DATA_DIR: at('from-second') })).signIn(cast.blocked.a, NEW_PASSWORD);
  });
});

test.runIf(TEST_POSTGRES_URL)('finish-restore does the same for a database restored from pg_dump', async () => {
  const [live, restored] = [await createScratchDatabase(), await createScratchDatabase()];
  onTestFinished(() => live.drop().then(restored.drop));
  const env = { DATA_DIR: at('postgres'), DATABASE_URL: restored.url };
  const server = await startTestServer({ env: { ...env, DATABASE_URL: live.url } });
  const cast = await beforeTheBackup(server);
  execFileSync('pg_dump', ['--format=custom', '--file', at('dump'), live.url]);
  await stopThings(server, cast);
  await server.close();

  execFileSync('pg_restore', ['--dbname', restored.url, at('dump')]);
  const { exitCode, output } = await runCommand(['finish-restore', '--newer', live.url], env);
  expect(exitCode, output).toBe(0);
  await expectStillStopped(env, cast);
});
