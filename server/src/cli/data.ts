import { join, resolve } from 'node:path';
import { DELETION_DAYS } from '@movematch/domain';
import { Command } from 'commander';
import { readConfig } from '../config';
import { DATABASE_FOLDER } from '../db/dataFolder';
import { OperatorError } from '../errors';
import { cleanUp } from '../features/privacy';
import { withContext } from '../openContext';
import { backUp } from '../transfer/backup';
import { moveToPostgres } from '../transfer/moveToPostgres';
import { restore, type RestoreOptions } from '../transfer/restore';

export const backupCommand = new Command('backup')
  .description(`archive DATA_DIR, without its secret key, and remove backups after ${DELETION_DAYS.backups} days`)
  .argument('[folder]', 'where backups are kept', 'backups')
  .action(async (folder: string) => {
    const file = await backUp(readConfig(), resolve(folder), console.error);
    console.error('Done. A restore also needs the secret key, so keep a copy of that somewhere else.');
    console.log(file);
  });

export const restoreCommand = new Command('restore')
  .description('unpack a backup into a new DATA_DIR, and apply the deletions made since')
  .argument('<file>')
  .option('--newer <source>', 'a data folder or PostgreSQL URL to read later deletions from')
  .option('--without-key', 'the secret key is lost: drop the stored ID details and use a new key')
  .action(async (file: string, options: RestoreOptions) => {
    const config = readConfig();
    await restore(config, resolve(file), options, console.error);
    console.log(`Restored into ${config.DATA_DIR}`);
  });

export const cleanUpCommand = new Command('clean-up')
  .description("rewrite the database's files now, so that they hold no bytes of purged members")
  .action(async () => {
    const left = await withContext(readConfig(), cleanUp);
    if (left.length > 0)
      throw new OperatorError(`This role may not rewrite ${left.join(' or ')}. Run this again as a superuser.`);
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
