import fs from 'node:fs';
import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';

const FLUSHES_AT_ONCE = 16;

/** Windows refuses to flush a folder, or a file that is not open for writing. NTFS logs changes to folders itself. */
const canFlushFolders = (): boolean => process.platform !== 'win32';

async function flush(path: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export const flushFile = (file: string): Promise<void> => flush(file, 'r+');

/** Makes the names in a folder survive a power cut. */
export async function flushFolder(folder: string): Promise<void> {
  if (canFlushFolders()) await flush(folder, 'r');
}

export async function flushTree(folder: string): Promise<void> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  await pLimit(FLUSHES_AT_ONCE).map(entries, (entry) =>
    (entry.isDirectory() ? flushFolder : flushFile)(join(entry.parentPath, entry.name)),
  );
  await flushFolder(folder);
}

export function flushDescriptor(descriptor: number): void {
  if (canFlushFolders() || !fs.fstatSync(descriptor).isDirectory()) fs.fsyncSync(descriptor);
}
