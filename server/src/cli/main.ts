import { APP_NAME } from '@movematch/domain';
import { Command } from 'commander';
import { describeSettings } from '../config';
import { OperatorError, Refusal } from '../errors';
import { backupCommand, cleanUpCommand, finishRestoreCommand, moveCommand, restoreCommand } from './data';
import { createAdminCommand, resetCodeCommand } from './accounts';
import { demoCommand } from './demo';
import { serveCommand } from './serve';

/** Such as a full disk or a forbidden folder, whose message names the cause and the path. */
const isSystemError = (error: unknown): error is Error => error instanceof Error && 'syscall' in error;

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
  finishRestoreCommand,
  cleanUpCommand,
  moveCommand,
])
  program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal || isSystemError(error))) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
