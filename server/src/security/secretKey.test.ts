import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readConfig } from '../config';
import { withContext } from '../openContext';
import { openInMemory, scratchFolder } from '../testing';
import { Keys } from './keys';

const DATA_DIR = scratchFolder();
const file = join(DATA_DIR, 'secret.key');
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

const signAtFirstStart = async () =>
  withContext(readConfig({ DATA_DIR }), async ({ keys }) => keys.sign('refresh', 'text'), {
    database: await openInMemory(),
  });

test('a key file that a crash left empty is replaced, and never used as the key', async () => {
  writeFileSync(file, '');
  const signature = await signAtFirstStart();
  expect(readFileSync(file, 'utf8')).toMatch(/^[0-9a-f]{64}$/);
  expect(signature).toBe(new Keys(readFileSync(file, 'utf8')).sign('refresh', 'text'));
});

test('a key file that holds anything but a key is refused, and kept', async () => {
  writeFileSync(file, 'my own long passphrase');
  await expect(signAtFirstStart()).rejects.toThrow('64 hex digits');
  expect(readFileSync(file, 'utf8')).toBe('my own long passphrase');
});
