import { APP_NAME } from '@movematch/domain';
import { Command } from 'commander';
import { describeSettings } from '../config';
import { OperatorError } from '../errors';
import { backupCommand, cleanUpCommand, moveCommand, restoreCommand } from './data';
import { createAdminCommand, resetCodeCommand } from './accounts';
import { demoCommand } from './demo';
import { serveCommand } from './serve';

const program = new Command('move-match')
  .description(`The ${APP_NAME} server. Settings come from the environment.`)
  .addHelpText('after', `\nSettings:\n${describeSettings()}`)
  .showHelpAfterError();
for (const command of [
  serveCommand,
  demoCommand,
  createAdminCommand,
  resetCodeCommand,
  backupCommand,
  restoreCommand,
  cleanUpCommand,
  moveCommand,
])
  program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
