import { join, resolve } from 'node:path';
import { DELETION_DAYS } from '@movematch/domain';
import { Command } from 'commander';
import { readConfig } from '../config';
import { DATABASE_FOLDER, requireDatabase } from '../db/dataFolder';
import { OperatorError } from '../errors';
import { runTask } from '../operator/runTask';
import { backUp } from '../transfer/backup';
import { moveToPostgres } from '../transfer/moveToPostgres';
import { finishRestore, restore, type RestoreOptions } from '../transfer/restore';

const NEWER_HELP = 'a data folder or PostgreSQL URL with later deletions, passwords, blocks and suspensions';

export const backupCommand = new Command('backup')
  .description(`archive DATA_DIR, without its secret key, and remove backups after ${DELETION_DAYS.backups} days`)
  .argument('[folder]', 'where backups are kept', 'backups')
  .action(async (folder: string) => {
    const file = await backUp(readConfig(), resolve(folder), console.error);
    console.error('Done. A restore also needs the secret key, so keep a copy of that somewhere else.');
    console.log(file);
  });

export const restoreCommand = new Command('restore')
  .description('unpack a backup into a new DATA_DIR, and stop again what has been stopped since')
  .argument('<file>')
  .option('--newer <source>', NEWER_HELP)
  .option('--without-key', 'the secret key is lost: drop the encrypted details and use a new key')
  .action(async (file: string, options: RestoreOptions) => {
    const config = readConfig();
    await restore(config, resolve(file), options, console.error);
    console.log(`Restored into ${config.DATA_DIR}`);
  });

export const finishRestoreCommand = new Command('finish-restore')
  .description('after pg_restore into DATABASE_URL, stop again what has been stopped since')
  .option('--newer <source>', NEWER_HELP)
  .action(async ({ newer }: RestoreOptions) => {
    await finishRestore(readConfig(), newer, console.error);
    console.log('Restored. Start the servers on this database, and drop the old one.');
  });

export const cleanUpCommand = new Command('clean-up')
  .description("rewrite the database's files now, so that they hold no bytes of purged members")
  .action(async () => {
    const config = readConfig();
    if (!config.DATABASE_URL) requireDatabase(config.DATA_DIR);
    const left = await runTask(config, 'cleanUp');
    if (left) throw new OperatorError(`This role may not rewrite ${left}. Run this again as a superuser.`);
    console.log("The database's files have been rewritten.");
  });

export const moveCommand = new Command('move-to-postgres')
  .description('copy DATA_DIR into the empty database in DATABASE_URL')
  .action(async () => {
    const config = readConfig();
    await moveToPostgres(config, console.error);
    console.log(
      `Moved, and every table matches. Once the server runs on PostgreSQL, remove ${join(config.DATA_DIR, DATABASE_FOLDER)} and any photos that were copied: deletions no longer reach them.`,
    );
  });
