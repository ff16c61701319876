import { idSchema } from '@movematch/domain';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { decodeCursor } from '../http/cursors';

const positionSchema = z.tuple([z.iso.datetime().refine((time) => time >= '1970'), idSchema]);

interface Keyset {
  where: SQL | undefined;
  orderBy: SQL[];
}

/** Pages by time and then id, which costs the same on any page given an index on both. Positions are `[time, id]`. */
export function keyset(order: 'oldest' | 'newest', time: PgColumn, id: PgColumn, cursor: string | undefined): Keyset {
  const [direction, beyond] = order === 'oldest' ? [asc, sql`>`] : [desc, sql`<`];
  const position = cursor === undefined ? undefined : decodeCursor(positionSchema, cursor);
  return {
    where: position && sql`(${time}, ${id}) ${beyond} (${position[0]}::timestamptz, ${position[1]}::uuid)`,
    orderBy: [direction(time), direction(id)],
  };
}
