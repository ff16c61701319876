import { APP_NAME } from '@movematch/domain';
import { Command } from 'commander';
import { readConfig, type Config } from '../config';
import { hasAdmin } from '../operator/startUpChecks';
import { startServer, type RunningServer } from '../server';

const NO_ADMIN = `There is no admin yet, so nobody can be verified. Leave this running, and make one in another terminal:
  move-match create-admin you@example.com
In a checkout, that is: npm run cli -- create-admin you@example.com`;

/** Starts the server, which drains and stops on SIGTERM or Ctrl-C. */
export async function serve(config: Config): Promise<RunningServer> {
  console.error(`Starting on ${config.DATABASE_URL ? 'PostgreSQL' : `the data folder ${config.DATA_DIR}`}`);
  const server = await startServer(config);
  // npm passes Ctrl-C on as a second signal, so these stay in place while the server drains.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.close());
  if (!(await hasAdmin(server.ctx))) console.error(NO_ADMIN);
  console.error(`${APP_NAME} is ready at ${server.url}`);
  return server;
}

export const serveCommand = new Command('serve')
  .description('serve the API, chat and the web app')
  .action(async () => void (await serve(readConfig())));
