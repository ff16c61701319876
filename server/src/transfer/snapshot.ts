import { create } from 'tar';
import type { AppContext } from '../context';
import type { Db } from '../db/database';
import { DATABASE_FOLDER } from '../db/dataFolder';
import { markBackup } from './lineage';

const FILES_AT_ONCE = 32;

/** An open transaction keeps everything else off the embedded database's one connection. Returns the release. */
function holdStill(db: Db): Promise<() => void> {
  return new Promise((onHeld, onFailure) => {
    db.transaction(async (holding) => {
      await holding.execute('checkpoint');
      await new Promise<void>(onHeld);
    }).catch(onFailure);
  });
}

/** The embedded database's folder as a tar stream. Requests wait until it has been read, or abandoned. */
export async function* snapshotDatabase(ctx: AppContext): AsyncGenerator<Buffer> {
  await markBackup(ctx);
  const release = await holdStill(ctx.db);
  try {
    yield* create({ cwd: ctx.config.DATA_DIR, follow: true, strict: true, jobs: FILES_AT_ONCE }, [DATABASE_FOLDER]);
  } finally {
    release();
  }
}
