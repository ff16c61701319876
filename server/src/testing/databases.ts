import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, openAsBlob, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Database } from '../db/database';
import { embeddedDatabase } from '../db/embedded';

export type DatabaseKind = Database['kind'];

/** A PostgreSQL server on which tests may create databases. `.ci/run` starts one. */
export const TEST_POSTGRES_URL = process.env.TEST_POSTGRES_URL;

/** For `describe.each`. PGlite's single connection hides races, so those tests run on PostgreSQL too. */
export const DATABASE_KINDS: DatabaseKind[] = TEST_POSTGRES_URL ? ['embedded', 'postgres'] : ['embedded'];

// Loading an empty cluster takes a sixth of the time that creating one does.
const EMPTY_CLUSTER = fileURLToPath(new URL('../../../node_modules/.cache/empty-cluster.tar', import.meta.url));

export async function emptyCluster(): Promise<Blob> {
  if (!existsSync(EMPTY_CLUSTER)) {
    const client = await PGlite.create();
    const unfinished = `${EMPTY_CLUSTER}.${randomUUID()}`;
    mkdirSync(dirname(unfinished), { recursive: true });
    writeFileSync(unfinished, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    renameSync(unfinished, EMPTY_CLUSTER);
    await client.close();
  }
  return openAsBlob(EMPTY_CLUSTER);
}

export async function openInMemory(): Promise<Database> {
  return embeddedDatabase(await PGlite.create({ loadDataDir: await emptyCluster() }));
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
