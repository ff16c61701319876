import { accountRoutes as routes, routeUrl, type Route } from '@movematch/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { issueResetCode } from '.';

const OWNER = '198.51.100.1';
const WRONG = { password: 'not the password', code: '00000000' };

let server: TestServer;
// At this scale an address has one guess.
beforeAll(async () => {
  server = await startTestServer({ env: { TRUST_PROXY: '127.0.0.1', RATE_LIMIT_SCALE: '0.1' } });
});
afterAll(() => server.close());

async function statusFrom(address: string, route: Route, body: object): Promise<number> {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': address };
  return (await fetch(server.url + routeUrl(route), { method: 'POST', headers, body: JSON.stringify(body) })).status;
}

describe.each([
  { secret: 'password', route: routes.signIn, refused: 401, ceiling: 10 },
  { secret: 'reset code', route: routes.resetPassword, refused: 400, ceiling: 5 },
])('guesses at a $secret', ({ route, refused, ceiling }) => {
  test('from one address never lock the owner out at another', async () => {
    const { id, email, password } = await server.addMember();
    const { code } = await issueResetCode(server.ctx, id);
    for (let guess = 0; guess <= ceiling; guess++)
      expect(await statusFrom('192.0.2.1', route, { email, ...WRONG })).toBe(guess === 0 ? refused : 429);
    expect(await statusFrom(OWNER, route, { email, password, code })).toBe(200);
  });

  test('from many addresses meet a ceiling', async () => {
    const { email } = await server.addMember();
    for (let guess = 0; guess <= ceiling; guess++)
      expect(await statusFrom(`203.0.113.${guess}`, route, { email, ...WRONG })).toBe(guess < ceiling ? refused : 429);
  });
});

test('a code from staff works whatever was guessed before, and a mailed one brings no more guesses', async () => {
  const { id, email, password } = await server.addMember();
  for (let guess = 1; guess <= 11; guess++)
    for (const route of [routes.signIn, routes.resetPassword])
      await statusFrom(`198.51.100.${guess}`, route, { email, ...WRONG });

  server.ctx.mailer = { send: async () => {}, check: async () => {} };
  expect(await statusFrom(OWNER, routes.forgotPassword, { email })).toBe(200);
  expect(await statusFrom(OWNER, routes.resetPassword, { email, ...WRONG })).toBe(429);

  const { code } = await issueResetCode(server.ctx, id);
  expect(await statusFrom(OWNER, routes.resetPassword, { email, password, code })).toBe(200);
  expect(await statusFrom(OWNER, routes.signIn, { email, password })).toBe(200);
});

test('changing a password has guesses of its own, which no sign-in uses up', async () => {
  const member = await server.addMember();
  await server.anonymous.refusal(routes.signIn, { body: { email: member.email, ...WRONG } });
  const change = async (currentPassword: string) =>
    (await member.send(routes.changePassword, { body: { currentPassword, newPassword: 'a new password' } })).status;
  expect([await change(member.password), await change('wrong'), await change('wrong')]).toEqual([200, 400, 429]);
});
