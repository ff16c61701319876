import { APP_NAME } from '@movematch/domain';
import { Command } from 'commander';
import { readConfig, type Config } from '../config';
import type { ContextParts } from '../openContext';
import { hasAdmin } from '../operator/startUpChecks';
import { startServer, type RunningServer } from '../server';

const NO_ADMIN = `There is no admin yet, so nobody can be verified. Leave this running, and make one in another terminal:
  move-match create-admin you@example.com
In a checkout, that is: npm run cli -- create-admin you@example.com`;

const NO_MAIL = `SMTP_URL is not set, so no mail is sent. Members will hear of offers, viewings, messages and new matches only when they
open the app, and staff must issue password reset codes.`;
const NO_LINKS = 'PUBLIC_URL is not set, so mail holds no link to the app, and none to unsubscribe.';

/** Starts the server, which drains and stops on SIGTERM or Ctrl-C. */
export async function serve(config: Config, parts?: ContextParts): Promise<RunningServer> {
  console.error(`Starting on ${config.DATABASE_URL ? 'PostgreSQL' : `the data folder ${config.DATA_DIR}`}`);
  const server = await startServer(config, parts);
  // npm passes Ctrl-C on as a second signal, so these stay in place while the server drains.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.close());
  if (!server.ctx.mailer) console.error(NO_MAIL);
  else if (!config.PUBLIC_URL) console.error(NO_LINKS);
  if (!(await hasAdmin(server.ctx))) console.error(NO_ADMIN);
  console.error(`${APP_NAME} is ready at ${server.url}`);
  return server;
}

export const serveCommand = new Command('serve')
  .description('serve the API, chat and the web app')
  .action(async () => void (await serve(readConfig())));
