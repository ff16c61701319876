import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import type { Database } from '../db/database';
import { DATABASE_FOLDER } from '../db/dataFolder';
import { embeddedDatabase } from '../db/embedded';
import { migrateDatabase } from '../db/migrate';
import { MIGRATIONS_DIR } from '../paths';

export type DatabaseKind = Database['kind'];

/** A PostgreSQL server on which tests may create databases. `.ci/run` starts one. */
export const TEST_POSTGRES_URL = process.env.TEST_POSTGRES_URL;

/** For `describe.each`. PGlite's single connection hides races, so those tests run on PostgreSQL too. */
export const DATABASE_KINDS: DatabaseKind[] = TEST_POSTGRES_URL ? ['embedded', 'postgres'] : ['embedded'];

/** Loading a cluster takes a sixth of the time that creating one does, so each is made once and kept. */
async function keptCluster(name: string, prepare?: (database: Database) => Promise<void>): Promise<Blob> {
  const file = fileURLToPath(new URL(`../../../node_modules/.cache/${name}-cluster.tar`, import.meta.url));
  if (!existsSync(file)) {
    const client = await PGlite.create();
    await prepare?.(embeddedDatabase(client));
    await client.exec('checkpoint');
    const unfinished = `${file}.${randomUUID()}`;
    mkdirSync(dirname(unfinished), { recursive: true });
    writeFileSync(unfinished, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    renameSync(unfinished, file);
    await client.close();
  }
  // Not openAsBlob, whose reads fail if another worker replaces the file meanwhile.
  return new Blob([readFileSync(file)]);
}

/** Gives a data folder the empty database that a first start would create, and runs a script in it. */
export async function createEmbedded(dataDir: string, script = ''): Promise<void> {
  mkdirSync(dataDir, { recursive: true });
  const client = await PGlite.create(join(dataDir, DATABASE_FOLDER), { loadDataDir: await keptCluster('empty') });
  await client.exec(script).finally(() => client.close());
}

/** Already migrated. */
export async function openInMemory(): Promise<Database> {
  const migrations = JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }));
  const name = createHash('sha256').update(migrations).digest('hex').slice(0, 12);
  // Setting up the usual 128 MB of buffers is a third of the start, and the files are in memory anyway.
  const startParams = [...PGlite.defaultStartParams, '-c', 'shared_buffers=16MB'];
  return embeddedDatabase(await PGlite.create({ loadDataDir: await keptCluster(name, migrateDatabase), startParams }));
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createScratchDatabase(serverUrl = TEST_POSTGRES_URL): Promise<ScratchDatabase> {
  if (!serverUrl) throw new Error('Set TEST_POSTGRES_URL to a PostgreSQL server that tests may create databases on.');
  const name = `movematch_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string): Promise<void> => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create database ${name}`);
  return { url: new URL(`/${name}`, serverUrl).href, drop: () => run(`drop database ${name} with (force)`) };
}
