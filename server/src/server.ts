import type { Config } from './config';
import type { AppContext } from './context';
import { closeContext, openContext, type ContextParts } from './openContext';
import { failureCode } from './db/database';
import { databaseUpkeep } from './db/upkeep';
import { OperatorError } from './errors';
import { FEATURES } from './features';
import { buildApp } from './http/app';
import { prepareToDrain } from './http/draining';
import { startScheduler } from './jobs/scheduler';
import { listenForCommands } from './operator/listener';
import { requireMediaFolder } from './operator/startUpChecks';
import { serveSockets } from './realtime/socketServer';

export interface RunningServer {
  url: string;
  ctx: AppContext;
  runJobs(): Promise<void>;
  /** Stops taking work, finishes what is under way and closes the database. */
  close(): Promise<void>;
}

export async function startServer(config: Config, parts: ContextParts = {}): Promise<RunningServer> {
  const ctx = await openContext(config, parts);
  const undo: (() => unknown)[] = [() => closeContext(ctx)];
  const close = async (): Promise<void> => {
    for (const step of undo.splice(0).reverse()) await step();
  };

  try {
    const isOnDataFolder = !config.DATABASE_URL && !parts.database;
    if (isOnDataFolder) await requireMediaFolder(ctx);
    await ctx.bus.start();
    for (const feature of FEATURES) {
      const stop = await feature.start?.(ctx);
      if (stop) undo.push(stop);
    }
    const scheduler = startScheduler(ctx, [...FEATURES.flatMap((feature) => feature.jobs ?? []), databaseUpkeep]);
    undo.push(scheduler.stop);
    await scheduler.catchUp();
    if (isOnDataFolder) undo.push(await listenForCommands(ctx));

    const app = await buildApp(
      ctx,
      FEATURES.flatMap((feature) => feature.endpoints),
    );
    const io = serveSockets(ctx, app.server, FEATURES);
    const drain = prepareToDrain(app.server);
    app.addHook('preClose', async () => {
      io.engine.close();
      drain();
    });
    undo.push(() => app.close());
    const url = await app.listen({ host: config.HOST, port: config.PORT }).catch(explainListenFailure(config));
    return { url, ctx, runJobs: scheduler.runAll, close };
  } catch (error) {
    await close();
    throw error;
  }
}

function explainListenFailure({ HOST, PORT }: Config): (error: Error) => never {
  return (error) => {
    throw new OperatorError(
      failureCode(error) === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop whatever is using it, or set PORT to another.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${error.message}`,
    );
  };
}
