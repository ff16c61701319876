import { readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { accountRoutes } from '@movematch/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readConfig } from '../config';
import { ApiClient, runCommand, scratchFolder, startServerProcess } from '../testing';
import { streamTask } from './runTask';

const root = scratchFolder();
const env = { DATA_DIR: join(root, 'data') };
const email = 'boss@example.com';
const lastLine = ({ output }: { output: string }) => output.trim().split('\n').at(-1)!;

let server: Awaited<ReturnType<typeof startServerProcess>>;
let api: ApiClient;
beforeAll(async () => {
  server = await startServerProcess(env);
  api = new ApiClient(server.url);
});
afterAll(() => server.stop('SIGKILL').then(() => rmSync(root, { recursive: true })));

test('a first start says that there is no admin, and the commands that follow work beside it', async () => {
  expect(server.output()).toContain('There is no admin yet');
  const password = lastLine(await runCommand(['create-admin', email], env));
  expect((await api.call(accountRoutes.signIn, { body: { email, password } })).user.role).toBe('admin');
  expect(await runCommand(['create-admin', email], env)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('already has an account'),
  });

  const code = lastLine(await runCommand(['reset-code', email], env));
  await api.call(accountRoutes.resetPassword, { body: { email, code, password: 'a new password' } });
  expect(server.output()).not.toContain(password);
});

test('only someone who can read the data folder reaches the commands', async () => {
  const file = join(env.DATA_DIR, 'commands.json');
  expect(statSync(file).mode & 0o077).toBe(0);
  const { url, token } = JSON.parse(readFileSync(file, 'utf8'));
  expect(new URL(url).hostname).toBe('127.0.0.1');
  const ask = async (base: string, authorization: string) =>
    (await fetch(`${base}/issueResetCode`, { method: 'POST', headers: { authorization }, body: email })).status;
  expect([await ask(url, ''), await ask(url, 'f'.repeat(64)), await ask(server.url, token)]).toEqual([401, 401, 404]);
  expect(await ask(url, token)).toBe(200);
});

test('a backup that is abandoned half-way lets requests through again', async () => {
  await streamTask(readConfig(env), 'snapshotDatabase', async (tar) => {
    for await (const chunk of tar) if (chunk.length > 0) break;
  });
  await api.call(accountRoutes.health);
});

test('after a kill, a command opens the folder itself, and the next start finds its admin', async () => {
  await server.stop('SIGKILL');
  expect(await runCommand(['clean-up'], env)).toMatchObject({ exitCode: 0 });
  server = await startServerProcess(env);
  expect(server.output()).not.toContain('no admin');
});
