import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDatabase, TEST_POSTGRES_URL } from '../testing';
import { failureCode } from './database';
import { openPostgres } from './postgres';

const MORE_THAN_THE_POOL_HOLDS = 25;
const SYNTAX_ERROR = '42601';

test.runIf(TEST_POSTGRES_URL)('a transaction that cannot begin gives its connection back', async () => {
  const scratch = await createScratchDatabase();
  onTestFinished(() => scratch.drop());
  const database = await openPostgres(scratch.url, pino({ level: 'silent' }));
  for (let attempt = 0; attempt < MORE_THAN_THE_POOL_HOLDS; attempt++) {
    const refused = database.db.transaction(async () => {}, { isolationLevel: 'unheard of' as never });
    expect(await refused.catch(failureCode)).toBe(SYNTAX_ERROR);
  }
  await database.close();
});

test.runIf(TEST_POSTGRES_URL)('a listener whose connection goes silent reconnects and reports the gap', async () => {
  const direct = new URL(TEST_POSTGRES_URL!);
  const upstreams: Socket[] = [];
  const proxy = createServer((client) => {
    const upstream = connect(Number(direct.port), direct.hostname).on('error', () => {});
    upstreams.push(upstream);
    client.on('error', () => {}).on('close', () => upstream.destroy());
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = Object.assign(new URL(direct), { port: (proxy.address() as AddressInfo).port }).href;
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const database = await openPostgres(url, pino({ level: 'silent' }));
  onTestFinished(async () => {
    await database.close();
    vi.useRealTimers();
    proxy.close();
  });
  const [heard, gap] = [vi.fn(), vi.fn()];
  await database.listen('silence', { onPayload: heard, onGap: gap });

  upstreams.at(-1)!.unpipe();
  vi.advanceTimersToNextTimer().advanceTimersToNextTimer();
  await vi.waitUntil(() => gap.mock.calls.length > 0, 30_000);
  await database.db.execute(`notify silence, 'back'`);
  await vi.waitFor(() => expect(heard).toHaveBeenCalledWith('back'), 30_000);
});
