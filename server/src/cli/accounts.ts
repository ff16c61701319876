import { emailSchema, RESET_CODE_MINUTES } from '@movematch/domain';
import { Command } from 'commander';
import { readConfig } from '../config';
import { requireDatabase } from '../db/dataFolder';
import { OperatorError } from '../errors';
import { runTask } from '../operator/runTask';

function readEmail(typed: string): string {
  const email = emailSchema.safeParse(typed).data;
  if (!email) throw new OperatorError(`"${typed}" is not an email address.`);
  return email;
}

export const createAdminCommand = new Command('create-admin')
  .description('make a staff account and print its generated password')
  .argument('<email>', "the admin's email", readEmail)
  .action(async (email: string) => {
    const config = readConfig();
    const password = await runTask(config, 'createAdmin', email);
    const place = config.DATABASE_URL ? 'PostgreSQL' : config.DATA_DIR;
    console.log(`Created the admin ${email} in ${place}. This password is shown only once:\n${password}`);
  });

export const resetCodeCommand = new Command('reset-code')
  .description('print a password reset code, for an admin who is locked out')
  .argument('<email>', "the account's email", readEmail)
  .action(async (email: string) => {
    const config = readConfig();
    if (!config.DATABASE_URL) requireDatabase(config.DATA_DIR);
    const code = await runTask(config, 'issueResetCode', email);
    console.log(`Enter this under "Forgot your password?" within ${RESET_CODE_MINUTES} minutes:\n${code}`);
  });
