import { accountRoutes, BACKGROUND_HEADER, noticeRoutes, offerRoutes, routeUrl } from '@movematch/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connectPair, offerInput, startTestServer } from '../testing';
import { MOST_READS_AT_ONCE } from './overload';

test('a server that is behind turns away background reads alone, until it has caught up', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { a, conversationId: id } = await connectPair(server);
  const headers = { authorization: `Bearer ${a.token}`, [BACKGROUND_HEADER]: '1' };
  const refetch = () => fetch(server.url + routeUrl(accountRoutes.me), { headers });

  let catchUp = () => {};
  const stuck = new Promise<never[]>((resolve) => (catchUp = () => resolve([])));
  const { run } = server.ctx.database;
  const slowed = vi.spyOn(server.ctx.database, 'run');
  slowed.mockImplementation((name, ...rest) => (name === 'waiting' ? stuck : run(name, ...rest)));
  const reads = Array.from({ length: MOST_READS_AT_ONCE }, () => a.call(noticeRoutes.waiting));
  await vi.waitFor(() => expect(slowed).toHaveBeenCalledTimes(MOST_READS_AT_ONCE), 30_000);

  const shed = await refetch();
  expect([shed.status, shed.headers.get('retry-after'), (await shed.json()).code]).toEqual([503, '5', 'busy']);
  expect((await a.call(accountRoutes.me)).id).toBe(a.id);
  expect((await a.call(offerRoutes.make, { params: { id }, body: offerInput() })).status).toBe('open');

  catchUp();
  await Promise.all(reads);
  expect((await refetch()).status).toBe(200);
});
