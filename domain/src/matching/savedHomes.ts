import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { doneSchema, pageSchema } from '../api/shapes';
import { paragraph } from '../values/text';
import { MATCH_STANDINGS, matchSchema } from './match';
import { matchIdSchema } from './matchId';

export const MAX_SAVED_HOMES = 50;
export const MAX_SAVED_NOTE_LENGTH = 500;
export const MAX_COMPARED_HOMES = 3;

export const savedNoteSchema = z.object({ note: paragraph(MAX_SAVED_NOTE_LENGTH) });

export const savedHomeSchema = z.object({
  /** The match's id. */
  id: z.string(),
  note: z.string(),
  /** Null while I may not see the home. Saving keeps no copy of it, and gives no right to see it. */
  match: matchSchema.nullable(),
});
export type SavedHome = z.infer<typeof savedHomeSchema>;

const oneHome = {
  path: '/me/saved-homes/:id',
  access: 'verified',
  params: z.object({ id: matchIdSchema }),
  response: doneSchema,
} as const;

export const savedHomeRoutes = defineRoutes('matches', {
  savedHomes: {
    method: 'GET',
    path: '/me/saved-homes',
    access: 'verified',
    summary: 'All my saved homes, newest first',
    response: pageSchema(savedHomeSchema).extend({ standing: z.enum(MATCH_STANDINGS) }),
  },
  saveHome: {
    ...oneHome,
    method: 'PUT',
    summary: "Save a match's home, or change my private note on it. A note that is left out is kept",
    body: savedNoteSchema.partial(),
  },
  unsaveHome: { ...oneHome, method: 'DELETE', summary: 'Remove a saved home and its note. Safe to repeat' },
});
