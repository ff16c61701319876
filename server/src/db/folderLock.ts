import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../errors';

/** The operating system holds the lock, so it ends with the process, however that dies. Returns the release. */
export function lockFolder(folder: string): () => void {
  const file = openSync(join(folder, 'lock'), 'a');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new OperatorError(
    `The data folder ${folder} is in use by another process. Stop that one first, or set DATA_DIR to another folder.`,
  );
}
