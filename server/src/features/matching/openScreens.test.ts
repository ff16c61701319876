import { performance } from 'node:perf_hooks';
import { matchIdOf, matchRoutes } from '@movematch/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addHomeowner, startTestServer } from '../../testing';

test('a partner hears of a change without waiting in the queue, and the others in their turn', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [mover, partner, onlooker] = [
    await addHomeowner(server),
    await addHomeowner(server),
    await addHomeowner(server),
  ];
  await partner.call(matchRoutes.connect, { params: { id: matchIdOf(partner.id, mover.id) } });

  // No turn comes while the queue's clock stands still.
  const stillClock = vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue(performance.eventLoopUtilization());
  onTestFinished(() => stillClock.mockRestore());
  const emit = vi.spyOn(server.ctx.connections, 'emit');
  const [partnerSocket, onlookerSocket] = [await partner.openSocket(), await onlooker.openSocket()];
  await mover.update({ paused: true });
  expect(await partnerSocket.next('changed')).toEqual({ topics: ['matches'] });
  expect(emit.mock.calls.flatMap(([to]) => to)).not.toContain(onlooker.id);

  stillClock.mockRestore();
  expect(await onlookerSocket.next('changed')).toEqual({ topics: ['matches'] });
});
