import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../errors';
import type { Logger } from '../log';
import { DRIZZLE_OPTIONS, failureCode, type Database, type Listener } from './database';

const POOL_SIZE = 20;
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_DELAY_MS = 250;
/** Left to the system, an idle connection is first probed after two hours. */
const KEEP_ALIVE_MS = 10_000;

/** Drizzle never gives back a connection on which `begin` fails, so each outage would shrink the pool for good. */
function drizzleOn(pool: pg.Pool): NodePgDatabase {
  const db = drizzle(pool, DRIZZLE_OPTIONS);
  const onClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  db.transaction = async (task, config) => {
    const client = await pool.connect();
    try {
      const alone = onClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      onClient.set(client, alone);
      return await alone.transaction(task, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** A proxy answers TCP's probes even when its far side has gone, so a listener also has to hear from PostgreSQL. */
function dropWhenSilent(client: pg.Client): void {
  let isUnanswered = false;
  const timer = setInterval(() => {
    if (isUnanswered) return void client.connection.stream.destroy();
    isUnanswered = true;
    client.query('select 1', () => (isUnanswered = false));
  }, KEEP_ALIVE_MS);
  client.once('end', () => clearInterval(timer));
}

export async function openPostgres(connectionString: string, log: Logger, setting = 'DATABASE_URL'): Promise<Database> {
  const connection = {
    connectionString,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  };
  const pool = new pg.Pool({ ...connection, max: POOL_SIZE });
  // Without listeners, a connection that PostgreSQL drops would crash the process.
  const noteLoss = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', () => {}).on('connect', (client) => client.on('error', noteLoss));

  await pool.query('select 1').catch(async (error: Error) => {
    await pool.end();
    throw new OperatorError(`Cannot use the database in ${setting}: ${error.message || failureCode(error)}`);
  });

  const db = drizzleOn(pool);
  const listening = new Set<pg.Client>();
  let isClosed = false;

  async function connectAlone(): Promise<pg.Client> {
    const client = new pg.Client(connection).on('error', noteLoss);
    await client.connect();
    return client;
  }

  /** A lock that the task takes ends with its connection, even if the server is killed. */
  async function withSession<Result>(task: (client: pg.Client) => Promise<Result>): Promise<Result> {
    const client = await connectAlone();
    try {
      return await task(client);
    } finally {
      await client.end();
    }
  }

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = await connectAlone();
    dropWhenSilent(client);
    client.on('notification', ({ payload = '' }) => listener.onPayload(payload));
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    if (isClosed) return client.end();
    listening.add(client);
    client.once('end', () => {
      listening.delete(client);
      listenAgain(channel, listener);
    });
  }

  function listenAgain(channel: string, listener: Listener): void {
    if (isClosed) return;
    const retry = (): void => listenAgain(channel, listener);
    setTimeout(() => listen(channel, listener).then(() => isClosed || listener.onGap(), retry), RELISTEN_DELAY_MS);
  }

  return {
    kind: 'postgres',
    db,
    run: async <Row>(name: string, text: string, values: unknown[]) =>
      (await pool.query({ name, text, values })).rows as Row[],
    exclusively: (name, task) =>
      withSession(async (client) => {
        await client.query('select pg_advisory_lock(hashtext($1))', [name]);
        return task(drizzle(client, DRIZZLE_OPTIONS));
      }),
    unlessTaken: (name, task) =>
      withSession(async (client) => {
        const lock = 'select pg_try_advisory_lock(hashtext($1)) as "isMine"';
        if ((await client.query<{ isMine: boolean }>(lock, [name])).rows[0]?.isMine) await task();
      }),
    listen,
    applyMigrations: (migrationsFolder) => migrate(db, { migrationsFolder }),
    freeBytes: () => Infinity,
    async close() {
      isClosed = true;
      await Promise.all([pool.end(), ...[...listening].map((client) => client.end())]);
    },
  };
}
