import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

/** Makes the folder if need be. */
export function emptyFolder(folder: string, { except = '' } = {}): void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  for (const name of readdirSync(folder)) if (name !== except) rmSync(join(folder, name), { recursive: true });
}
