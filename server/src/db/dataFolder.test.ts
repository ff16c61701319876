import { cpSync, mkdirSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readConfig } from '../config';
import { createAdmin } from '../features/accounts';
import { withContext } from '../openContext';
import { runCommand, scratchFolder, tables } from '../testing';
import { queryRows } from './database';

const root = scratchFolder();
const DATA_DIR = join(root, 'data');
const countUsers = (folder = DATA_DIR) =>
  withContext(readConfig({ DATA_DIR: folder }), async ({ db }) => db.$count(tables.users));

function listing(folder: string) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => {
    const { size, mtimeMs } = statSync(join(folder, name));
    return [name, size, mtimeMs];
  });
}

async function whileMissing(path: string, task: () => Promise<unknown>) {
  renameSync(join(DATA_DIR, path), join(root, 'aside'));
  await task().finally(() => renameSync(join(root, 'aside'), join(DATA_DIR, path)));
}

let usersFile: string;
beforeAll(async () => {
  // A new volume, on which a first start was cut off.
  for (const name of ['lost+found', 'media', 'database.new/base']) mkdirSync(join(DATA_DIR, name), { recursive: true });
  await withContext(readConfig({ DATA_DIR }), async (ctx) => {
    await createAdmin(ctx, 'boss@example.com');
    const [file] = await queryRows<{ path: string }>(ctx.db, sql`select pg_relation_filepath('users') as path`);
    usersFile = `database/${file!.path}`;
  });
});
afterAll(() => rmSync(root, { recursive: true }));

test('a folder that lacks a part is refused untouched, and opens whole once the part is back', async () => {
  for (const part of ['database/PG_VERSION', 'database/global/pg_control', 'database/pg_wal', 'database']) {
    await whileMissing(part, async () => {
      const before = listing(DATA_DIR);
      await expect(countUsers()).rejects.toThrow(part === 'database' ? 'holds secret.key but no database' : part);
      expect(listing(DATA_DIR)).toEqual(before);
    });
  }
  await whileMissing(usersFile, () => expect(countUsers()).rejects.toThrow('which holds users, is missing'));
  expect(await countUsers()).toBe(1);
});

test('a folder that a restore was killed in is refused', async () => {
  mkdirSync(join(root, 'killed/restoring'), { recursive: true });
  await expect(countUsers(join(root, 'killed'))).rejects.toThrow('has not finished');
  expect(readdirSync(join(root, 'killed'))).toEqual(['restoring']);
});

test("a database that cannot recover from a crash ends the program in one line, with PostgreSQL's reason", async () => {
  const copy = join(root, 'copy');
  await withContext(readConfig({ DATA_DIR }), async () => cpSync(DATA_DIR, copy, { recursive: true }));
  // The checkpoint that ends the recovery needs it.
  rmSync(join(copy, 'database/pg_logical/snapshots'), { recursive: true });
  const { exitCode, output } = await runCommand(['serve'], { DATA_DIR: copy });
  expect(output.trim().split('\n').slice(1)).toEqual([expect.stringMatching(/cannot start: .*pg_logical/)]);
  expect(exitCode).toBe(1);
});
