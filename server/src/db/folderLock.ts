import { closeSync, openSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../errors';
import { COMMAND_FILE, LOCK_FILE } from './dataFolder';

export class FolderInUse extends OperatorError {
  constructor(folder: string) {
    super(`The folder ${folder} is in use by another process. Wait for that one, or stop it first.`);
  }
}

/** The operating system holds the lock, so it ends with the process, however that dies. Returns the release. */
export function lockFolder(folder: string): () => void {
  const file = openSync(join(folder, LOCK_FILE), 'a');
  if (!tryLock(file)) {
    closeSync(file);
    throw new FolderInUse(folder);
  }
  // A server that was killed leaves its address behind.
  rmSync(join(folder, COMMAND_FILE), { force: true });
  return () => closeSync(file);
}
