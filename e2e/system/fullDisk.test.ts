import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { renameSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountRoutes, chatRoutes, privacyRoutes, privacyStaffRoutes, profileRoutes } from '@movematch/domain';
import {
  ApiClient,
  connectPair,
  plainJpeg,
  RecordingSocket,
  scratchFolder,
  sendText,
  startServerProcess,
  startTestServer,
  trySend,
} from '@movematch/server/testing';
import { expect, onTestFinished, test } from 'vitest';

const MEGABYTE = 2 ** 20;
const OWN_MOUNTS = ['--user', '--map-root-user', '--mount'];
const canMount = spawnSync('unshare', [...OWN_MOUNTS, 'true']).status === 0;

/** A real file system of 128 MB, which lasts as long as the process that mounted it. */
async function smallDisk() {
  const folder = scratchFolder();
  const script = `mount -t tmpfs -o size=128m tmpfs ${folder} && echo mounted && cat`;
  const holder = spawn('unshare', [...OWN_MOUNTS, 'sh', '-c', script]);
  onTestFinished(() => void (holder.stdin.end(), rmSync(folder, { recursive: true })));
  await once(holder.stdout, 'data');
  const path = `/proc/${holder.pid}/root${folder}`;
  const empty = () => rmSync(join(path, 'filler'), { force: true });
  const leaveFree = (megabytes: number) => {
    empty();
    const { bavail, bsize } = statfsSync(path);
    writeFileSync(join(path, 'filler'), Buffer.alloc(bavail * bsize - megabytes * MEGABYTE));
  };
  return { path, leaveFree, empty };
}

/** A chat, and a deletion that staff have yet to purge. */
async function prepare(DATA_DIR: string) {
  const first = await startTestServer({ env: { DATA_DIR } });
  const [pair, admin, leaver] = [await connectPair(first), await first.addAdmin(), await first.addMember()];
  const { id } = await leaver.call(privacyRoutes.requestDeletion);
  await first.close();
  const purgeOn = (url: string) =>
    new ApiClient(url, admin.token).send(privacyStaffRoutes.purgeNow, { params: { id } });
  return { ...pair, purgeOn };
}

async function serve(DATA_DIR: string) {
  const server = await startServerProcess({ DATA_DIR });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

test.runIf(canMount)('a nearly full disk stops writes but not reads, and writes resume when room returns', async () => {
  const disk = await smallDisk();
  const DATA_DIR = join(disk.path, 'data');
  const { a, conversationId, purgeOn } = await prepare(DATA_DIR);
  const before = await serve(DATA_DIR);
  const params = { id: conversationId };
  const chat = await RecordingSocket.open(before.url, a.token);
  await sendText(chat, conversationId, 'Before');

  disk.leaveFree(30);
  await new ApiClient(before.url).call(accountRoutes.refresh, { body: { refreshToken: a.refreshToken } });
  disk.leaveFree(14);
  expect(await trySend(chat, conversationId, 'During')).toMatchObject({ code: 'unavailable' });
  expect((await purgeOn(before.url)).status).toBe(503);
  expect(before.output().match(/the disk is nearly full/g)).toHaveLength(1);
  await before.stop('SIGKILL');

  const server = await serve(DATA_DIR);
  const member = new ApiClient(server.url, a.token);
  const full = { status: 503, message: expect.stringContaining('disk is full') };
  expect(await member.refusal(accountRoutes.health)).toMatchObject(full);
  expect(await member.refusal(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } })).toMatchObject(full);
  expect((await member.call(chatRoutes.messages, { params })).items).toMatchObject([{ text: 'Before' }]);

  // Enough for a purge, but not for the rewrite after it.
  disk.leaveFree(50);
  expect((await purgeOn(server.url)).status).toBe(200);
  await expect.poll(server.output).toContain('too little room to rewrite');

  disk.empty();
  await member.call(accountRoutes.health);
  await sendText(await RecordingSocket.open(server.url, a.token), conversationId, 'After');
  expect(server.output()).toContain('the disk has room again');
  expect(await server.stop('SIGTERM')).toBe(0);
});

test('a database that dies ends the process with the cause, and the next start recovers', async () => {
  const DATA_DIR = scratchFolder();
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const { a, purgeOn } = await prepare(DATA_DIR);
  const server = await serve(DATA_DIR);

  // PostgreSQL panics at its next checkpoint, as it does when it cannot write its log.
  const control = join(DATA_DIR, 'database/global/pg_control');
  renameSync(control, `${control}.aside`);
  await expect(purgeOn(server.url)).rejects.toThrow();
  expect(await server.stop('SIGCONT')).toBe(1);
  expect(server.output()).toMatch(/The embedded database has stopped: .*pg_control/);

  renameSync(`${control}.aside`, control);
  expect((await new ApiClient((await serve(DATA_DIR)).url, a.token).call(accountRoutes.me)).id).toBe(a.id);
});
