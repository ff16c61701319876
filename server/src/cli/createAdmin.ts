import { emailSchema } from '@movematch/domain';
import { Command } from 'commander';
import { readConfig } from '../config';
import { OperatorError } from '../errors';
import { createAdmin } from '../features/accounts';
import { withContext } from '../context';

export const createAdminCommand = new Command('create-admin')
  .description('make a staff account and print its generated password')
  .argument('<email>')
  .action(async (typed: string) => {
    const email = emailSchema.safeParse(typed).data;
    if (!email) throw new OperatorError(`"${typed}" is not an email address.`);
    const password = await withContext(readConfig(), (ctx) => createAdmin(ctx, email));
    console.log(`Created the admin ${email}. This password is shown only once:\n${password}`);
  });
