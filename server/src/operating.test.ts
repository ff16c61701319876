import fs from 'node:fs';
import { accountRoutes } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { readConfig } from './config';
import { ApiClient, runCommand, scratchFolder, startServerProcess, startTestServer, type TestServer } from './testing';

describe('the embedded data folder', () => {
  const env = { DATA_DIR: scratchFolder() };
  afterAll(() => fs.rmSync(env.DATA_DIR, { recursive: true }));

  test('create-admin prints a working password, one server owns the folder, and a kill leaves no lock', async () => {
    const created = await runCommand(['create-admin', ' Boss@Example.com'], env);
    const body = { email: 'boss@example.com', password: created.output.trim().split('\n').at(-1)! };
    const first = await startServerProcess(env);
    const { refreshToken, user } = await new ApiClient(first.url).call(accountRoutes.signIn, { body });
    expect(user.role).toBe('admin');
    expect(await runCommand(['serve'], env)).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('in use by another process'),
    });

    await first.stop('SIGKILL');
    const second = await startServerProcess(env);
    expect((await new ApiClient(second.url).call(accountRoutes.refresh, { body: { refreshToken } })).user.id).toBe(
      user.id,
    );
    expect(await second.stop('SIGTERM')).toBe(0);
  });

  test('reset-code lets a locked-out admin back in', async () => {
    const { output } = await runCommand(['reset-code', 'boss@example.com'], env);
    const server = await startTestServer({ env });
    const body = { email: 'boss@example.com', code: output.trim().split('\n').at(-1)!, password: 'a new password' };
    expect((await server.anonymous.call(accountRoutes.resetPassword, { body })).user.role).toBe('admin');
    await server.close();
  });

  test('a commit is flushed to the disk', async () => {
    const server = await startTestServer({ env });
    const flush = vi.spyOn(fs, 'fsyncSync');
    await server.ctx.db.execute(sql`insert into server_state values ('flushed', 'yes')`);
    expect(flush).toHaveBeenCalled();
    flush.mockRestore();
    await server.close();
  });

  test('a wrong key and a database from a newer release are refused', async () => {
    await expect(startTestServer({ env: { ...env, SECRET_KEY: 'c'.repeat(64) } })).rejects.toThrow('SECRET_KEY');
    const server = await startTestServer({ env });
    await server.ctx.db.execute(
      sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('next', 99999999999999)`,
    );
    await server.close();
    await expect(startTestServer({ env })).rejects.toThrow('newer release');
  });
});

test.each([
  ['PORT', 'eighty'],
  ['SECRET_KEY', 'short'],
  ['DATABASE_URL', 'mysql://db'],
  ['TRUST_PROXY', 'true'],
  ['S3_URL', 'https://host/bucket'],
  ['RATE_LIMIT_SCALE', '0'],
])('a bad %s is named', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`The setting ${name} is not valid.`);
});

describe('a running server', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ env: { TRUST_PROXY: '127.0.0.1', RATE_LIMIT_SCALE: '0.05' } });
  });
  afterAll(() => server.close());

  const post = (body: string, type = 'application/json') =>
    fetch(`${server.url}/api/auth/sign-in`, { method: 'POST', headers: { 'content-type': type }, body });

  test('logs a failed query without its values', async () => {
    const member = await server.addMember();
    await member.call(accountRoutes.me);
    await server.ctx.db.execute(sql`select ${member.email}::int`).catch((err: unknown) => server.ctx.log.warn({ err }));

    const logs = server.logs.join('');
    expect(logs).toContain('22P02');
    for (const secret of [member.email, member.token]) expect(logs).not.toContain(secret);
  });

  test('answers with security headers and a request id that is in the log', async () => {
    const { headers } = await server.anonymous.send(accountRoutes.health);
    expect(headers.get('content-security-policy')).toContain("script-src 'self'");
    expect(headers.get('cache-control')).toBe('no-store');
    await expect.poll(() => server.logs.join('')).toContain(headers.get('x-request-id'));
  });

  test('refuses malformed requests with a code', async () => {
    const answers = [
      await post('{'),
      await post('<a/>', 'text/xml'),
      await post(JSON.stringify('x'.repeat(70_000))),
      await post('['.repeat(20_000) + ']'.repeat(20_000)),
      await fetch(`${server.url}/api/nothing`),
    ];
    const codes = await Promise.all(answers.map(async (answer) => [answer.status, (await answer.json()).code]));
    expect(codes).toEqual([
      [400, 'invalid_input'],
      [415, 'unsupported_media'],
      [413, 'too_large'],
      [400, 'invalid_input'],
      [404, 'not_found'],
    ]);
  });

  test('behind a proxy, limits each client by the address that the proxy saw', async () => {
    const from = async (forwarded: string) =>
      (await fetch(`${server.url}/api/service`, { headers: { 'x-forwarded-for': forwarded } })).status;
    for (let request = 0; request < 60; request++) expect(await from('203.0.113.1')).toBe(200);
    expect(await from('203.0.113.9, 203.0.113.1')).toBe(429);
    expect(await from('203.0.113.2')).toBe(200);
  });

  test('a taken port is named', async () => {
    await expect(startTestServer({ env: { PORT: new URL(server.url).port } })).rejects.toThrow('already in use');
  });
});
