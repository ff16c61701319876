import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { list } from 'tar';
import { z } from 'zod';
import type { Config } from '../config';
import { OperatorError } from '../errors';

export const MANIFEST_FILE = 'manifest.json';
export const MEDIA_FOLDER = 'media';

const ARCHIVE_NAME = /^movematch-backup-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z\.tar\.gz$/;

const manifestSchema = z.object({
  /** Where the data came from, and so where newer data is likely to be. */
  dataDir: z.string(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The settings that open an archive's contents where they lie. */
export function unpackedConfig(config: Config, folder: string): Config {
  return { ...config, DATA_DIR: folder, MEDIA_DIR: join(folder, MEDIA_FOLDER), S3_URL: undefined };
}

export function archiveName(madeAt: Date): string {
  return `movematch-backup-${madeAt.toISOString().replace(/:|\.\d+/g, '')}.tar.gz`;
}

/** The backups in a folder, oldest first. Files with any other name are not ours. */
export function archivesIn(folder: string): { file: string; madeAt: Date }[] {
  const names = readdirSync(folder).filter((name) => ARCHIVE_NAME.test(name));
  return names
    .sort()
    .map((name) => ({ file: join(folder, name), madeAt: new Date(name.replace(ARCHIVE_NAME, '$1T$2:$3:$4Z')) }));
}

/** Reads the whole archive, so one that is cut short is refused here. */
export async function readManifest(file: string): Promise<Manifest> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  const chunks: Buffer[] = [];
  try {
    await list({ file, strict: true, onReadEntry: (entry) => entry.on('data', (chunk) => chunks.push(chunk)) }, [
      MANIFEST_FILE,
    ]);
    return manifestSchema.parse(JSON.parse(Buffer.concat(chunks).toString()));
  } catch {
    throw new OperatorError(`${file} is not a backup, or is damaged.`);
  }
}
