import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_FOLDER } from '../db/embedded';
import { OperatorError } from '../errors';

export function holdsDatabase(dataDir: string): boolean {
  return existsSync(join(dataDir, DATABASE_FOLDER));
}

/** Opening a mistyped folder would otherwise create an empty database there, and copy that. */
export function requireDatabase(dataDir: string): void {
  if (!holdsDatabase(dataDir)) throw new OperatorError(`There is no embedded database in ${dataDir}.`);
}
