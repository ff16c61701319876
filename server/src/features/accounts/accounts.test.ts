import { randomUUID } from 'node:crypto';
import { accountRoutes as routes, DAY_MS, displayName } from '@movematch/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  acceptFixedTokens,
  ApiClient,
  DATABASE_KINDS,
  FIXED_TOKENS,
  RecordingSocket,
  startTestServer,
  type TestServer,
} from '../../testing';
import { issueResetCode } from '.';

const joining = {
  email: ' Margaret@Example.COM ',
  password: 'a long password',
  firstName: '  Mary  Anne ',
  lastInitial: 't.',
  acceptedTerms: true,
};

describe.each(DATABASE_KINDS)('accounts on %s', (database) => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ database })));
  afterAll(() => server.close());

  const refresh = (refreshToken: string) => server.anonymous.call(routes.refresh, { body: { refreshToken } });
  const refusedRefresh = (refreshToken: string) => server.anonymous.refusal(routes.refresh, { body: { refreshToken } });

  test('sign-up tidies what was typed, and the email is then taken in any letter case', async () => {
    const { accessToken } = await server.anonymous.call(routes.signUp, { body: { ...joining, role: 'admin' } });
    const user = await new ApiClient(server.url, accessToken).call(routes.me);
    expect(user).toMatchObject({
      email: 'margaret@example.com',
      firstName: 'Mary Anne',
      lastInitial: 'T',
      role: 'member',
      hasProfile: false,
    });
    expect(JSON.stringify(user)).not.toContain('argon2');

    const again = await server.anonymous.refusal(routes.signUp, {
      body: { ...joining, email: 'MARGARET@example.com' },
    });
    expect(again).toMatchObject({ status: 409, code: 'email_taken' });
    const signedIn = await server.anonymous.call(routes.signIn, { body: joining });
    expect(signedIn.user.id).toBe(user.id);
  });

  test('bad sign-up input names every field', async () => {
    const body = { email: 'nope', password: 'short', firstName: 'a\u0000', lastInitial: 'Smith', acceptedTerms: false };
    const { status, fields } = await server.anonymous.refusal(routes.signUp, { body });
    expect(status).toBe(400);
    expect(Object.keys(fields!).sort()).toEqual(Object.keys(body).sort());
  });

  test.each([undefined, '', ' '])('someone with one name joins with the initial %j', async (lastInitial) => {
    const body = { ...joining, email: `${randomUUID()}@example.com`, firstName: 'Sukarno', lastInitial };
    expect(displayName((await server.anonymous.call(routes.signUp, { body })).user)).toBe('Sukarno');
  });

  test.each([' '.repeat(8), '\t\u00a0\u200b'.repeat(3), 'a       '])('%j is not a password', async (password) => {
    const { fields } = await server.anonymous.refusal(routes.signUp, { body: { ...joining, password } });
    expect(fields).toEqual({ password: expect.stringContaining('not counting spaces') });
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await server.addMember();
    const wrong = await server.anonymous.refusal(routes.signIn, { body: { email, password: 'wrong' } });
    expect(wrong.status).toBe(401);
    expect(
      await server.anonymous.refusal(routes.signIn, { body: { email: 'nobody@example.com', password: 'wrong' } }),
    ).toEqual(wrong);
  });

  test('a refresh token works again only while its successor is unused', async () => {
    const { refreshToken: first } = await server.addMember();
    const [second, repeat] = await Promise.all([refresh(first), refresh(first)]);
    expect(repeat.refreshToken).toBe(second.refreshToken);
    expect(second.refreshToken).not.toBe(first);

    const third = await refresh(second.refreshToken);
    expect(await refusedRefresh(first)).toMatchObject({ status: 401, code: 'session_ended' });
    expect((await refusedRefresh(third.refreshToken)).code).toBe('session_ended');
  });

  test('signing out ends that session and its socket, and no other', async () => {
    const member = await server.addMember();
    const other = await server.anonymous.call(routes.signIn, {
      body: { email: member.email, password: member.password },
    });
    const socket = await member.openSocket();
    await server.anonymous.call(routes.signOut, { body: { refreshToken: member.refreshToken } });

    await socket.next('session.ended');
    expect((await member.refusal(routes.me)).status).toBe(401);
    await expect(RecordingSocket.open(server.url, member.token)).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
    expect((await refresh(other.refreshToken)).user.id).toBe(member.id);
  });

  test('signing out forgets the push token', async () => {
    const member = await server.addMember();
    await member.call(routes.savePushToken, { body: { pushToken: 'this-phone' } });
    await server.anonymous.call(routes.signOut, { body: { refreshToken: member.refreshToken } });
    expect((await (await member.signInAgain()).call(routes.me)).pushToken).toBeNull();
  });

  test('a reset code works once and ends every session', async () => {
    const member = await server.addMember();
    const { code } = await issueResetCode(server.ctx, member.id);
    const body = { email: member.email, code: `${code.slice(0, 4)} ${code.slice(4)}`, password: 'a new password' };
    await server.anonymous.call(routes.resetPassword, { body });

    expect((await member.refusal(routes.me)).status).toBe(401);
    expect((await server.anonymous.refusal(routes.resetPassword, { body })).fields).toHaveProperty('code');
    expect((await server.anonymous.call(routes.signIn, { body })).user.id).toBe(member.id);
  });

  test('changing the password needs the current one and keeps only this session', async () => {
    const member = await server.addMember();
    const elsewhere = member.refreshToken;
    await member.signInAgain();
    const body = { currentPassword: 'wrong', newPassword: 'a new password' };
    expect((await member.refusal(routes.changePassword, { body })).fields).toHaveProperty('currentPassword');

    await member.call(routes.changePassword, { body: { ...body, currentPassword: member.password } });
    expect((await member.call(routes.me)).id).toBe(member.id);
    expect((await refusedRefresh(elsewhere)).status).toBe(401);
  });

  test('one notification toggle changes without the others', async () => {
    const member = await server.addMember();
    await member.call(routes.saveNotifications, { body: { offer: false } });
    const { notifications } = await member.call(routes.saveNotifications, { body: { message: false } });
    expect(notifications).toEqual({ message: false, offer: false, connect: true });
  });

  test('fixed tokens work only once test support has switched them on', async () => {
    const admin = new ApiClient(server.url, FIXED_TOKENS.admin);
    expect((await admin.refusal(routes.me)).status).toBe(401);
    await acceptFixedTokens(server);
    expect((await admin.call(routes.me)).role).toBe('admin');
    expect((await new ApiClient(server.url, FIXED_TOKENS.member).call(routes.me)).role).toBe('member');
  });

  test("tokens, codes and idle sessions expire by the server's clock", async () => {
    const member = await server.addMember();
    const { code } = await issueResetCode(server.ctx, member.id);
    server.clock.advance(31 * 60_000);
    expect((await member.refusal(routes.me)).code).toBe('unauthenticated');
    const body = { email: member.email, code, password: 'a new password' };
    expect((await server.anonymous.refusal(routes.resetPassword, { body })).fields).toHaveProperty('code');

    const { refreshToken } = await refresh(member.refreshToken);
    server.clock.advance(91 * DAY_MS);
    expect((await refusedRefresh(refreshToken)).code).toBe('session_ended');
  });
});

test('ten wrong passwords pause sign-in for that email alone, and say for how long', async () => {
  const server = await startTestServer({ env: { RATE_LIMIT_SCALE: '1' } });
  const [target, bystander] = [await server.addMember(), await server.addMember()];
  for (let guess = 0; guess < 10; guess++)
    await server.anonymous.refusal(routes.signIn, { body: { email: target.email, password: 'wrong' } });

  const body = { email: target.email, password: target.password };
  expect(await server.anonymous.refusal(routes.signIn, { body })).toMatchObject({
    status: 429,
    message: expect.stringContaining('15 minutes'),
  });
  await server.anonymous.call(routes.signIn, { body: { ...body, email: bystander.email } });
  server.clock.advance(15 * 60_000);
  await server.anonymous.call(routes.signIn, { body });
  await server.close();
});
