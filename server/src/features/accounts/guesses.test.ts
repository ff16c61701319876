import { accountRoutes as routes, routeUrl, type Route } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startSmtpServer, startTestServer, type TestServer, type TestSmtpServer } from '../../testing';
import { issueResetCode } from '.';
import { knownSources } from './tables';

const WRONG = { password: 'not the password', code: '00000000' };

let smtp: TestSmtpServer;
let server: TestServer;
// At this scale an address has one guess.
beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ env: { ...smtp.env, TRUST_PROXY: '127.0.0.1', RATE_LIMIT_SCALE: '0.1' } });
});
afterAll(async () => {
  await server.close();
  await smtp.close();
});

let addressesUsed = 0;
const newAddress = () => `2001:db8:${(++addressesUsed).toString(16)}::1`;

function post(address: string, route: Route, body: object, cookie = ''): Promise<Response> {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': address, cookie };
  return fetch(server.url + routeUrl(route), { method: 'POST', headers, body: JSON.stringify(body) });
}

const statusFrom = async (...call: Parameters<typeof post>) => (await post(...call)).status;
const cookieIn = (answer: Response) => answer.headers.getSetCookie()[0]!.split(';')[0]!;

/** Guesses from one new address after another, and says how many were heard. */
async function guessUntilRefused(route: Route, email: string): Promise<number> {
  let heard = 0;
  while ((await statusFrom(newAddress(), route, { email, ...WRONG })) !== 429) heard++;
  return heard;
}

describe.each([
  { secret: 'password', route: routes.signIn, refused: 401, ceiling: 10 },
  { secret: 'reset code', route: routes.resetPassword, refused: 400, ceiling: 50 },
])('guesses at a $secret', ({ route, refused, ceiling }) => {
  async function owner() {
    const { id, email, password } = await server.addMember();
    const home = newAddress();
    const cookie = cookieIn(await post(home, routes.signIn, { email, password }));
    return { home, cookie, right: { email, password, code: (await issueResetCode(server.ctx, id)).code } };
  }

  test('from one IPv6 /56 count as one address, and never lock the owner out at another', async () => {
    const { right } = await owner();
    const [network] = newAddress().split('::');
    for (let guess = 0; guess <= 10; guess++)
      expect(await statusFrom(`${network}:${guess}::1`, route, { ...right, ...WRONG })).toBe(guess ? 429 : refused);
    expect(await statusFrom(newAddress(), route, right)).toBe(200);
  });

  test("from everywhere meet a ceiling, which stops nobody at the owner's own network", async () => {
    const { home, right } = await owner();
    expect(await guessUntilRefused(route, right.email)).toBe(ceiling);
    expect(await statusFrom(newAddress(), route, right)).toBe(429);
    expect(await statusFrom(home, route, right)).toBe(200);
  });

  test("never stop the owner's device, even beside the guesser", async () => {
    const { cookie, right } = await owner();
    await guessUntilRefused(route, right.email);
    const cafe = newAddress();
    for (let guess = 0; guess <= 30; guess++) await statusFrom(cafe, route, { ...right, ...WRONG });
    expect(await statusFrom(cafe, route, right)).toBe(429);
    expect(await statusFrom(cafe, route, right, cookie)).toBe(200);
  });

  test("from the owner's device are limited too, and another member's device is a stranger's", async () => {
    const [{ cookie, right }, other] = [await owner(), await owner()];
    const guess = (device: string) => statusFrom(newAddress(), route, { ...right, ...WRONG }, device);
    expect([await guess(cookie), await guess(cookie)]).toEqual([refused, 429]);
    await guessUntilRefused(route, right.email);
    expect(await guess(other.cookie)).toBe(429);
  });
});

test('a device that was signed in before it had a cookie becomes known by refreshing', async () => {
  const { email, password, refreshToken } = await server.addAdmin();
  const cookie = cookieIn(await post(newAddress(), routes.refresh, { refreshToken }));
  await post(newAddress(), routes.refresh, { refreshToken }, cookie);
  await guessUntilRefused(routes.signIn, email);
  expect(await statusFrom(newAddress(), routes.signIn, { email, password }, cookie)).toBe(200);
});

test('new networks push out old ones, but never a device', async () => {
  const { id, email, password } = await server.addMember();
  const cookie = cookieIn(await post(newAddress(), routes.signIn, { email, password }));
  for (let trip = 0; trip < 11; trip++) await post(newAddress(), routes.signIn, { email, password }, cookie);
  const kept = await server.ctx.db.select().from(knownSources).where(eq(knownSources.userId, id));
  expect(kept.map(({ kind }) => kind).sort()).toEqual(['device', ...Array(10).fill('network')]);
});

test("strangers' requests for a code neither stop the owner's nor spoil it", async () => {
  const { email, password } = await server.addMember({ verified: false });
  const home = newAddress();
  await statusFrom(home, routes.signIn, { email, password });
  expect(await statusFrom(home, routes.forgotPassword, { email })).toBe(200);
  const code = await smtp.nextCode(email);
  expect(await statusFrom(newAddress(), routes.forgotPassword, { email })).toBe(200);
  expect(await statusFrom(newAddress(), routes.forgotPassword, { email })).toBe(429);
  const other = await smtp.nextCode(email);

  expect(await statusFrom(home, routes.resetPassword, { email, password, code })).toBe(200);
  expect(await statusFrom(newAddress(), routes.resetPassword, { email, password, code: other })).toBe(400);
});

test('requests made while mail is down are not held against the member', async () => {
  const { email } = await server.addMember();
  const home = newAddress();
  smtp.behaviour = 'refuseConnections';
  for (let turn = 0; turn < 2; turn++) expect(await statusFrom(home, routes.forgotPassword, { email })).toBe(503);
  smtp.behaviour = 'accept';
  expect(await statusFrom(home, routes.forgotPassword, { email })).toBe(200);
  await smtp.nextCode(email);
});

test('a code from staff works whatever was guessed before, and a mailed one brings no more guesses', async () => {
  const { id, email, password } = await server.addMember();
  for (const route of [routes.signIn, routes.resetPassword]) await guessUntilRefused(route, email);

  const home = newAddress();
  expect(await statusFrom(home, routes.forgotPassword, { email })).toBe(200);
  expect(await statusFrom(home, routes.resetPassword, { email, password, code: await smtp.nextCode(email) })).toBe(429);

  const { code } = await issueResetCode(server.ctx, id);
  expect(await statusFrom(home, routes.resetPassword, { email, password, code })).toBe(200);
  expect(await statusFrom(home, routes.signIn, { email, password })).toBe(200);
});

test('changing a password has guesses of its own, which no sign-in uses up', async () => {
  const member = await server.addMember();
  await server.anonymous.refusal(routes.signIn, { body: { email: member.email, ...WRONG } });
  const change = async (currentPassword: string) =>
    (await member.send(routes.changePassword, { body: { currentPassword, newPassword: 'a new password' } })).status;
  expect([await change(member.password), await change('wrong'), await change('wrong')]).toEqual([200, 400, 429]);
});
