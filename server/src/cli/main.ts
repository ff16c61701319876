import { APP_NAME } from '@movematch/domain';
import { Command } from 'commander';
import { OperatorError } from '../errors';
import { createAdminCommand } from './createAdmin';
import { demoCommand } from './demo';
import { serveCommand } from './serve';

const program = new Command('move-match')
  .description(`The ${APP_NAME} server. Settings come from the environment.`)
  .showHelpAfterError();
for (const command of [serveCommand, demoCommand, createAdminCommand]) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
