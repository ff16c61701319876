import { z } from 'zod';
import { exactText, lenient } from '../values/text';
import { wholeNumber } from '../values/numbers';

export const idSchema = z.guid('This is not a valid id.').toLowerCase();
export const idParams = z.object({ id: idSchema });

const NEEDS_CLIENT_ID = 'Give the message a clientId.';

/** The sender's own id for a message or an offer, which makes sending it again safe. */
export const clientIdSchema = exactText(100, NEEDS_CLIENT_ID).min(1, NEEDS_CLIENT_ID);

/** A moment in time, as ISO 8601 in UTC. */
export const instantSchema = z.string().meta({ format: 'date-time' });

export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const MAX_PAGE_SIZE = 100;

/** Spread into the query of every list. */
export const pageQueryFields = {
  limit: wholeNumber(1, MAX_PAGE_SIZE).default(20),
  cursor: z.string().max(400, 'This cursor is not one that we gave out.').optional(),
};

export interface PageQuery {
  limit: number;
  cursor?: string;
}

/** A staff queue runs oldest first, so a short first page would leave out whatever has just arrived. */
export const queueQueryFields = { ...pageQueryFields, limit: wholeNumber(1, MAX_PAGE_SIZE).default(MAX_PAGE_SIZE) };

export const queryFlag = lenient(z.boolean('Use true or false.'), (text) => {
  const flag = z.stringbool().safeParse(text.trim());
  return flag.success ? flag.data : text;
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const MAX_UPLOAD_MEGABYTES = 20;
