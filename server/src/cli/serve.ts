import { APP_NAME } from '@movematch/domain';
import { Command } from 'commander';
import { readConfig, type Config } from '../config';
import { startServer, type RunningServer } from '../server';

/** Starts the server, which drains and stops on SIGTERM or Ctrl-C. */
export async function serve(config: Config): Promise<RunningServer> {
  console.error(`Starting on ${config.DATABASE_URL ? 'PostgreSQL' : `the data folder ${config.DATA_DIR}`}`);
  const server = await startServer(config);
  // npm passes Ctrl-C on as a second signal, so these stay in place while the server drains.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.close());
  console.error(`${APP_NAME} is ready at ${server.url}`);
  return server;
}

export const serveCommand = new Command('serve')
  .description('serve the API, chat and the web app')
  .action(async () => void (await serve(readConfig())));
