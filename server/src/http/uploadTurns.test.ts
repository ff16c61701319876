import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import type { AppContext } from '../context';
import { inUploadTurn } from './uploadTurns';

test("a member's stalled uploads hold up their own further ones, and nobody else's", async () => {
  const ctx = { database: {} } as AppContext;
  const begun: (() => void)[] = [];
  for (let upload = 0; upload < 5; upload++)
    void inUploadTurn(ctx, 'slow', () => new Promise<void>((end) => begun.push(end)));
  expect(await inUploadTurn(ctx, 'other', async () => 'stored')).toBe('stored');
  expect(begun).toHaveLength(3);

  begun[0]!();
  await setImmediate();
  expect(begun).toHaveLength(4);
});
