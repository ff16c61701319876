import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { create } from 'tar';
import { MIGRATIONS_DIR } from '../../paths';
import { createEmbedded } from '../databases';
import { plainJpeg } from '../images';
import { idOf, MARGARETS_PHOTOS, type Rows } from './cast';
import { CHAT_ROWS } from './chats';
import { sealed, SECRET_KEY } from './formats';
import { MEMBER_ROWS, SAFETY_ROWS } from './members';
import { TEAM_ROWS } from './team';

/** Every table of `0000_init`, after those that it refers to. */
export const ROWS: Rows = { ...MEMBER_ROWS, ...CHAT_ROWS, ...SAFETY_ROWS, ...TEAM_ROWS };

const INIT_HASH = 'a0962e1e9d5f7c31af0a4a806891ed6000c5fb4d6c76bc8f4275833bf1cf3b4c';
const INIT_WRITTEN_AT = 1_799_236_723_519;

function insertion(table: string, row: object): string {
  const columns = Object.keys(row).map(pg.escapeIdentifier).join();
  const values = `jsonb_populate_record(null::${table}, ${pg.escapeLiteral(JSON.stringify(row))})`;
  return `insert into ${table} (${columns}) select ${columns} from ${values}`;
}

function databaseScript(): string {
  const init = readFileSync(join(MIGRATIONS_DIR, '0000_init.sql'), 'utf8');
  if (createHash('sha256').update(init).digest('hex') !== INIT_HASH) throw new Error('0000_init has been edited.');
  return [
    init,
    'create schema drizzle',
    'create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)',
    insertion('drizzle.__drizzle_migrations', { hash: INIT_HASH, created_at: INIT_WRITTEN_AT }),
    ...Object.entries(ROWS).flatMap(([table, rows]) => rows.map((row) => insertion(table, row))),
  ].join(';\n');
}

/** Every stored image is this one, sealed or not. */
export const storedImage = (): Promise<Buffer> => plainJpeg('olive', 48, 32);

async function writeFiles(dataDir: string): Promise<void> {
  const image = await storedImage();
  const photos = MARGARETS_PHOTOS.flatMap((id) =>
    ['full', 'thumb'].map((size) => `photos/${idOf('margaret')}/${id}-${size}.jpg`),
  );
  const idImages = ["nina's first check", "nina's check"].flatMap((check) =>
    ['idImage', 'selfie'].map((name) => `identity/${idOf('nina')}/${idOf(check)}/${name}`),
  );
  for (const key of [...photos, ...idImages]) {
    const file = join(dataDir, 'media', key);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, photos.includes(key) ? image : sealed(key, image));
  }
  writeFileSync(join(dataDir, 'secret.key'), SECRET_KEY);
  writeFileSync(join(dataDir, 'lock'), '');
}

/** A data folder as release 1.0.0 left it. With `databaseUrl`, the rows go there. */
export async function writeData(dataDir: string, databaseUrl?: string): Promise<void> {
  await writeFiles(dataDir);
  if (databaseUrl) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(databaseScript()).finally(() => client.end());
  } else {
    await createEmbedded(dataDir, databaseScript());
  }
}

/** Archives a folder from `writeData` as that release's `backup` did, and returns the archive's path. */
export async function writeBackup(dataDir: string, folder: string): Promise<string> {
  const deletions = (ROWS.deletions as Record<string, string>[]).map((row) => ({
    id: row.id,
    memberId: row.member_id,
    requestedAt: row.requested_at,
    purgeAt: row.purge_at,
    filesErasedAt: row.files_erased_at,
    purgedAt: row.purged_at ?? null,
    cleanedAt: row.cleaned_at ?? null,
  }));
  const manifest = join(dataDir, 'manifest.json');
  const file = join(folder, 'movematch-backup-2027-01-11T020000Z.tar.gz');
  mkdirSync(folder, { recursive: true });
  writeFileSync(manifest, JSON.stringify({ dataDir, deletions }));
  await create({ cwd: dataDir, file, gzip: { level: 1 } }, ['database', 'manifest.json', 'media']);
  rmSync(manifest);
  return file;
}
