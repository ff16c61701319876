import { matchRoutes } from '@movematch/domain';
import { expect, onTestFinished, test } from 'vitest';
import { addHomeowner, startTestServer } from '../../testing';

test('suggestions have a limit of their own, which leaves the list alone', async () => {
  const server = await startTestServer({ env: { RATE_LIMIT_SCALE: '0.05' } });
  onTestFinished(() => server.close());
  const member = await addHomeowner(server);
  for (let read = 0; read < 12; read++) await member.call(matchRoutes.suggestions);

  expect(await member.refusal(matchRoutes.suggestions)).toMatchObject({
    status: 429,
    message: expect.stringContaining('suggestions'),
  });
  await member.call(matchRoutes.list);
  server.clock.advance(60_000);
  await member.call(matchRoutes.suggestions);
});
