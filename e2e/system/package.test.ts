import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import {
  accountRoutes,
  matchIdOf,
  matchRoutes,
  offerRoutes,
  profileRoutes,
  verificationStaffRoutes,
} from '@movematch/domain';
import {
  ApiClient,
  freePort,
  offerInput,
  plainJpeg,
  profileInput,
  RecordingSocket,
  scratchFolder,
  sendText,
  submitIdentity,
  TEST_PASSWORD,
} from '@movematch/server/testing';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

/** `.ci/run` names a Node 24 in TEST_OTHER_NODE. */
const NODES = [process.execPath, process.env.TEST_OTHER_NODE ?? []].flat();

async function joinAndVerify(admin: ApiClient, firstName: string) {
  const member = new ApiClient(admin.baseUrl);
  const email = `${firstName}@example.com`;
  const body = { email, password: TEST_PASSWORD, firstName, lastInitial: 'T', acceptedTerms: true };
  const { accessToken, user } = await member.call(accountRoutes.signUp, { body });
  member.token = accessToken;
  await member.call(profileRoutes.save, { body: profileInput() });
  const id = await submitIdentity(member);
  for (const image of ['idImage', 'selfie'] as const)
    await admin.call(verificationStaffRoutes.identityImage, { params: { id, image } });
  await admin.call(verificationStaffRoutes.approveVerification, { params: { id } });
  return Object.assign(member, { id: user.id });
}

async function matchChatAndAgree(admin: ApiClient) {
  const [buyer, seller] = [await joinAndVerify(admin, 'Alex'), await joinAndVerify(admin, 'Blair')];
  const photo = await seller.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
  expect((await fetch(admin.baseUrl + photo.url)).status).toBe(200);
  const params = { id: matchIdOf(buyer.id, seller.id) };
  expect((await buyer.call(matchRoutes.list)).items).toMatchObject([{ ...params, score: 100 }]);
  await buyer.call(matchRoutes.connect, { params });
  const chat = { id: (await seller.call(matchRoutes.connect, { params })).conversationId! };

  const open = ({ baseUrl, token }: ApiClient) => RecordingSocket.open(baseUrl, token);
  const [sending, hearing] = [await open(buyer), await open(seller)];
  await sendText(sending, chat.id, 'May we visit?');
  expect(await hearing.next('message.new')).toMatchObject({ text: 'May we visit?' });

  const { id } = await buyer.call(offerRoutes.make, { params: chat, body: offerInput() });
  expect((await seller.call(offerRoutes.accept, { params: { id } })).status).toBe('accepted');
}

async function expectWebApp(baseUrl: string) {
  const page = await (await fetch(`${baseUrl}/delete-account`)).text();
  const script = /src="(.+?\.js)"/.exec(page)![1]!;
  const font = /"(\/assets\/[^"]+\.ttf)"/.exec(await (await fetch(baseUrl + script)).text())![1]!;
  expect((await fetch(baseUrl + font)).status).toBe(200);
}

// It downloads the dependencies afresh, so it runs where the registry is known to be at hand.
describe.runIf(process.env.CI)('the packed program, installed outside the checkout', () => {
  let folder: string;
  beforeAll(() => {
    folder = scratchFolder();
    const npm = (cwd: string, ...args: string[]) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: 'pipe' });
    const packing = npm(join(import.meta.dirname, '../..'), 'pack', '--silent', '--pack-destination', folder);
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--prefer-offline', `./${packing.trim().split('\n').at(-1)}`);
  }, 600_000);
  afterAll(() => rmSync(folder, { recursive: true }));

  test.each(NODES)('takes two members from sign-up to an accepted offer, and backs up, on %s', async (node) => {
    const program = join(folder, 'node_modules/.bin/move-match');
    const PORT = String(await freePort());
    const where = {
      cwd: mkdtempSync(join(folder, 'run')),
      env: { PATH: dirname(node) + delimiter + process.env.PATH, PORT },
    };
    const run = (...args: string[]) =>
      execFileSync(program, args, { ...where, encoding: 'utf8', stdio: 'pipe' }).trim();
    expect(run('--help')).toContain('DATABASE_URL');

    const server = spawn(program, ['serve'], { ...where, stdio: 'ignore' });
    onTestFinished(() => void server.kill('SIGKILL'));
    const admin = new ApiClient(`http://127.0.0.1:${PORT}`);
    await expect.poll(() => admin.call(accountRoutes.health), { timeout: 60_000 }).toEqual({ ok: true });
    const body = { email: 'boss@example.com', password: run('create-admin', 'boss@example.com').split('\n').at(-1)! };
    admin.token = (await admin.call(accountRoutes.signIn, { body })).accessToken;

    await matchChatAndAgree(admin);
    await expectWebApp(admin.baseUrl);
    expect(run('backup')).toMatch(/\.tar\.gz$/);
    server.kill('SIGTERM');
    expect(await once(server, 'exit')).toEqual([0, null]);
  });
});
