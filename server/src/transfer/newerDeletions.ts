import { dirname } from 'node:path';
import type { Config } from '../config';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { deletions } from '../db/schema';
import { OperatorError } from '../errors';
import { createLog } from '../log';
import { archivesIn, readManifest, type Manifest } from './archive';
import type { Progress } from './progress';
import { requireDatabase } from '../db/dataFolder';

type Receipt = Manifest['deletions'][number];

export const isDatabaseUrl = (source: string): boolean => /^postgres(ql)?:/.test(source);

async function readLive(config: Config, source: string): Promise<Receipt[]> {
  if (!isDatabaseUrl(source)) requireDatabase(source);
  try {
    const database = await (isDatabaseUrl(source) ? openPostgres(source, createLog(config)) : openEmbedded(source));
    return await database.db
      .select()
      .from(deletions)
      .finally(() => database.close());
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError('The newer data cannot be read. If it is damaged, move it away and restore without it.');
  }
}

/** The newest word on each deletion: from the last readable backup beside this one, then from newer live data. */
export async function findNewerDeletions(
  config: Config,
  file: string,
  liveSource: string | undefined,
  progress: Progress,
): Promise<Receipt[]> {
  const receipts: Receipt[] = [];
  for (const newest of archivesIn(dirname(file)).reverse()) {
    if (newest.file === file) break;
    const manifest = await readManifest(newest.file).catch((error: Error) => progress(error.message));
    if (!manifest) continue;
    progress(`Taking later deletions from ${newest.file}`);
    receipts.push(...manifest.deletions);
    break;
  }
  if (liveSource) progress(`Taking later deletions from ${isDatabaseUrl(liveSource) ? 'PostgreSQL' : liveSource}`);
  else
    progress('No newer data is at hand. Members who asked for deletion after the last backup must be deleted again.');
  const live = liveSource ? await readLive(config, liveSource) : [];
  return [...new Map(receipts.concat(live).map((receipt) => [receipt.memberId, receipt])).values()];
}
