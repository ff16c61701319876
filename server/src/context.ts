import { mkdirSync } from 'node:fs';
import type { DestinationStream } from 'pino';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import type { Database, Db } from './db/database';
import { openEmbedded } from './db/embedded';
import { migrateDatabase } from './db/migrate';
import { openPostgres } from './db/postgres';
import { createLog, type Logger } from './log';
import { createMailer, type SendMail } from './mail';
import { openMediaStore, type MediaStore } from './media/store';
import { Bus } from './realtime/bus';
import { Connections } from './realtime/connections';
import { createAccessTokens, type AccessTokens } from './security/accessTokens';
import { loadKeys, type Keys } from './security/keys';

/** What services are given, in place of globals. */
export interface AppContext {
  config: Config;
  clock: Clock;
  log: Logger;
  database: Database;
  db: Db;
  bus: Bus;
  connections: Connections;
  keys: Keys;
  accessTokens: AccessTokens;
  media: MediaStore;
  sendMail: SendMail | null;
}

/** Parts that code, but no setting, can replace. */
export interface ContextParts {
  clock?: Clock;
  database?: Database;
  logDestination?: DestinationStream;
}

export async function openContext(config: Config, parts: ContextParts = {}): Promise<AppContext> {
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const clock = parts.clock ?? systemClock;
  const log = createLog(config, parts.logDestination);
  const database =
    parts.database ??
    (await (config.DATABASE_URL ? openPostgres(config.DATABASE_URL, log) : openEmbedded(config.DATA_DIR)));
  try {
    await migrateDatabase(database);
    const keys = loadKeys(config);
    return {
      config,
      clock,
      log,
      database,
      db: database.db,
      bus: new Bus(database, log),
      connections: new Connections(),
      keys,
      accessTokens: createAccessTokens(keys, clock),
      media: await openMediaStore(config),
      sendMail: createMailer(config),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function closeContext(ctx: AppContext): Promise<void> {
  await ctx.bus.close();
  await ctx.database.close();
}

/** State that a feature keeps in memory, once for each running server. */
export function perServer<State>(create: () => State): (ctx: AppContext) => State {
  const states = new WeakMap<Database, State>();
  return ({ database }) => {
    const state = states.get(database) ?? create();
    states.set(database, state);
    return state;
  };
}
