import { accountRoutes, matchRoutes, routeUrl } from '@movematch/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInAs, startTestServer, type TestServer } from '../testing';

const REQUESTS = 12;
const SIGN_INS = 3;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { TRUST_PROXY: '127.0.0.1', RATE_LIMIT_SCALE: '0.01' } });
});
afterAll(() => server.close());

async function expectLimit(max: number, usual: number, send: (turn: number) => Promise<Response>): Promise<void> {
  const statuses: number[] = [];
  for (let turn = 0; turn <= max; turn++) statuses.push((await send(turn)).status);
  expect(statuses).toEqual([...Array(max).fill(usual), 429]);
}

const getFrom = (address: string, path: string) =>
  fetch(server.url + path, { headers: { 'x-forwarded-for': address } });

test('refused requests count towards the limit', async () => {
  const suspended = await server.addMember();
  await suspended.update({ suspendedAt: server.clock.now() });

  await expectLimit(REQUESTS, 403, () => suspended.send(matchRoutes.list));
  await expectLimit(REQUESTS, 401, () => getFrom('203.0.113.1', routeUrl(accountRoutes.me)));
});

test("a signed-out session cannot use up its member's limit", async () => {
  const member = await server.addMember();
  const elsewhere = await signInAs(server, member);
  await member.call(accountRoutes.signOut, { body: { refreshToken: member.refreshToken } });

  await expectLimit(REQUESTS, 401, () => member.send(accountRoutes.me));
  expect((await elsewhere.send(accountRoutes.me)).status).toBe(200);
});

test('the addresses of one IPv6 network share a limit on requests', async () => {
  const path = routeUrl(accountRoutes.service);
  await expectLimit(REQUESTS, 200, (turn) => getFrom(`2001:db8:0:1${10 + turn}::1`, path));
  expect((await getFrom('2001:db8:0:200::1', path)).status).toBe(200);
});

test('the addresses of one IPv6 network share a limit on sign-ins', async () => {
  await expectLimit(SIGN_INS, 401, (turn) =>
    fetch(server.url + routeUrl(accountRoutes.signIn), {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': `2001:db8:0:30${turn}::1` },
      body: JSON.stringify({ email: `nobody${turn}@example.com`, password: 'wrong' }),
    }),
  );
});
