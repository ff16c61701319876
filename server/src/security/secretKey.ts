import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { SECRET_KEY_PATTERN, type Config } from '../config';
import type { Database, Db } from '../db/database';
import { serverState } from '../db/tables';
import { OperatorError } from '../errors';
import { Keys } from './keys';

const KEY_FILE = 'secret.key';
const KEY_CHECK = 'key-check';

/** An empty file, which a crash or a full disk can leave, counts as none. Any other text would make a guessable key. */
export function readKeyFile(dataDir: string): string | undefined {
  const file = join(dataDir, KEY_FILE);
  const secret = existsSync(file) ? readFileSync(file, 'utf8').trim() : '';
  if (secret && !SECRET_KEY_PATTERN.test(secret)) throw new OperatorError(`${file} must hold 64 hex digits.`);
  return secret || undefined;
}

export function writeKeyFile(dataDir: string, secret: string): string {
  const file = join(dataDir, KEY_FILE);
  if (!readKeyFile(dataDir)) rmSync(file, { force: true });
  writeFileSync(file, secret, { mode: 0o600, flag: 'wx', flush: true });
  return secret;
}

/** The database remembers a signature by its key. With another key, ID details would be unreadable and tokens refused. */
export function loadKeys(config: Config, database: Database): Promise<Keys> {
  return database.exclusively(KEY_CHECK, async () => {
    const [remembered] = await database.db.select().from(serverState).where(eq(serverState.key, KEY_CHECK));
    const given = config.SECRET_KEY ?? readKeyFile(config.DATA_DIR);
    if (remembered && !(given && new Keys(given).isSigned('key-check', '', remembered.value))) {
      throw new OperatorError(
        `This data needs the secret key that it was written with. Set SECRET_KEY to that key: unless you chose it, it is in ${KEY_FILE} in the first data folder.`,
      );
    }
    const keys = new Keys(given ?? writeKeyFile(config.DATA_DIR, randomBytes(32).toString('hex')));
    if (!remembered)
      await database.db.insert(serverState).values({ key: KEY_CHECK, value: keys.sign('key-check', '') });
    return keys;
  });
}

/** Lets the database be opened with a new key. */
export async function forgetKey(db: Db): Promise<void> {
  await db.delete(serverState).where(eq(serverState.key, KEY_CHECK));
}
