import { profileRoutes, saleRoutes, teamRoutes as routes, type FinanceMode } from '@movematch/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { finishMove, profileInput, startTestServer, type TestServer } from '../../testing';

let server: TestServer;
// At this scale a member has six changes to their requests, and two marks on their move.
beforeAll(async () => void (server = await startTestServer({ env: { RATE_LIMIT_SCALE: '0.1' } })));
afterAll(() => server.close());

test('changing finance in the profile counts as a change to requests', async () => {
  const member = await server.addMember();
  const paying = (mode: FinanceMode) => ({ body: profileInput({ finance: { mode } }, server.clock.now()) });
  for (const mode of ['cash', 'broker', 'cash', 'broker', 'cash', 'broker'] as const)
    await member.call(profileRoutes.save, paying(mode));

  expect(await member.refusal(profileRoutes.save, paying('cash'))).toMatchObject({
    status: 429,
    message: expect.stringContaining('changes to your requests'),
  });
  expect((await member.call(routes.overview)).financeMode).toBe('broker');
});

test('without a profile, a finance choice is refused but a broker can be asked for', async () => {
  const member = await server.addMember();
  expect(await member.refusal(routes.setFinance, { body: { mode: 'broker' } })).toMatchObject({
    status: 404,
    message: expect.stringContaining('Save your profile'),
  });
  expect((await member.call(routes.requests)).items).toEqual([]);
  expect((await member.call(routes.submitRequest, { body: { kind: 'broker' } })).status).toBe('submitted');
});

test("a new move closes the last one's requests, so that choosing the broker again reaches staff", async () => {
  const member = await server.addMember();
  const withBroker = { body: profileInput({ finance: { mode: 'broker' } }, server.clock.now()) };
  await member.call(profileRoutes.save, withBroker);
  await finishMove(member);
  await member.call(saleRoutes.startNewMove);
  server.clock.advance(1000);
  await member.call(profileRoutes.save, withBroker);
  const causes = (await member.call(routes.requests)).items.map(({ timeline }) => timeline.at(-1)?.cause);
  expect(causes).toEqual(['requested', 'newMove']);
});
