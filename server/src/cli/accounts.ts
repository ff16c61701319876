import { emailSchema, RESET_CODE_MINUTES } from '@movematch/domain';
import { Command } from 'commander';
import { readConfig } from '../config';
import { withContext } from '../openContext';
import { OperatorError } from '../errors';
import { createAdmin, findResettable, issueResetCode } from '../features/accounts';

function readEmail(typed: string): string {
  const email = emailSchema.safeParse(typed).data;
  if (!email) throw new OperatorError(`"${typed}" is not an email address.`);
  return email;
}

export const createAdminCommand = new Command('create-admin')
  .description('make a staff account and print its generated password')
  .argument('<email>', "the admin's email", readEmail)
  .action(async (email: string) => {
    const password = await withContext(readConfig(), (ctx) => createAdmin(ctx, email));
    console.log(`Created the admin ${email}. This password is shown only once:\n${password}`);
  });

export const resetCodeCommand = new Command('reset-code')
  .description('print a password reset code, for an admin who is locked out')
  .argument('<email>', "the account's email", readEmail)
  .action((email: string) =>
    withContext(readConfig(), async (ctx) => {
      const userId = await findResettable(ctx, email);
      if (!userId) throw new OperatorError(`${email} has no account.`);
      const { code } = await issueResetCode(ctx, userId);
      console.log(`Enter this under "Forgot your password?" within ${RESET_CODE_MINUTES} minutes:\n${code}`);
    }),
  );
