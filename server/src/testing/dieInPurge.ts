// The real program, except that it sends itself SIGKILL at the point in a purge that DIE_AT names.
import fs from 'node:fs';
import { getTableName } from 'drizzle-orm';
import { PgDatabase } from 'drizzle-orm/pg-core';
import { Disk } from 'flydrive';

const { DIE_AT, DIE_ON_TEXT = '' } = process.env;

/** Dies in place of the first call to the method that `isFatal` picks. */
function dieBefore<Name extends string>(
  owner: Record<Name, (...args: never[]) => unknown>,
  method: Name,
  isFatal: (...args: never[]) => boolean,
): void {
  const original = owner[method];
  owner[method] = function (this: unknown, ...args) {
    if (isFatal(...args)) {
      fs.writeSync(process.stderr.fd, `Killed at ${DIE_AT}\n`);
      process.kill(process.pid, 'SIGKILL');
    }
    return original.apply(this, args);
  };
}

// The last statement of the transaction that erases the records.
if (DIE_AT === 'records') dieBefore(PgDatabase.prototype, 'delete', (table) => getTableName(table) === 'conversations');

// Between the member's two folders.
if (DIE_AT === 'files') dieBefore(Disk.prototype, 'deleteAll', (folder: string) => folder.startsWith('identity/'));

// Once a table's new file holds DIE_ON_TEXT, and before the rewrite commits.
if (DIE_AT === 'rewrite') {
  let stage: 'waiting' | 'copying' | 'copied' = 'waiting';
  dieBefore(PgDatabase.prototype, 'execute', (statement: unknown) => {
    if (statement === 'vacuum full users') stage = 'copying';
    return false;
  });
  dieBefore(fs, 'writeSync', (fd: number, bytes: Int8Array, offset: number, length: number) => {
    if (stage === 'waiting' || fd <= process.stderr.fd) return false;
    if (stage === 'copied') return true;
    if (Buffer.from(bytes.buffer, bytes.byteOffset + offset, length).includes(DIE_ON_TEXT)) stage = 'copied';
    return false;
  });
}

await import('../cli/main');
