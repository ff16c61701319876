import { accessSync, constants, mkdirSync } from 'node:fs';
import type { DestinationStream } from 'pino';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import type { AppContext } from './context';
import { failureCode, type Database } from './db/database';
import { openEmbedded } from './db/embedded';
import { migrateDatabase } from './db/migrate';
import { openPostgres } from './db/postgres';
import { OperatorError } from './errors';
import { FEATURES } from './features';
import { createLog } from './log';
import { createMailer, type Mailer } from './mail';
import { openMediaStore } from './media/store';
import { Bus } from './realtime/bus';
import { Connections } from './realtime/connections';
import { createAccessTokens } from './security/accessTokens';
import { loadKeys } from './security/secretKey';

/** Parts that code, but no setting, can replace. */
export interface ContextParts {
  clock?: Clock;
  database?: Database;
  mailer?: Mailer;
  logDestination?: DestinationStream;
}

export function makeDataFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`Cannot write to the folder ${folder} (${failureCode(error)}).`);
  }
}

export async function openContext(config: Config, parts: ContextParts = {}): Promise<AppContext> {
  makeDataFolder(config.DATA_DIR);
  const clock = parts.clock ?? systemClock;
  const log = createLog(config, parts.logDestination);
  const database =
    parts.database ??
    (await (config.DATABASE_URL ? openPostgres(config.DATABASE_URL, log) : openEmbedded(config.DATA_DIR)));
  try {
    await migrateDatabase(database);
    const keys = await loadKeys(config, database);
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
      mailer: parts.mailer ?? createMailer(config),
      memberData: FEATURES.flatMap((feature) => feature.memberData ?? []),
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

/** Opens the server's data for one command, without serving it. */
export async function withContext<Result>(
  config: Config,
  task: (ctx: AppContext) => Promise<Result>,
  parts: ContextParts = {},
): Promise<Result> {
  const ctx = await openContext(config, { logDestination: process.stderr, ...parts });
  try {
    return await task(ctx);
  } finally {
    await closeContext(ctx);
  }
}
