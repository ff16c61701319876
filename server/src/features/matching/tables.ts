import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ownedBy } from '../accounts/tables';

/** What one member did about another. Suggestions themselves are computed when read, never stored. */
export const matchChoices = pgTable(
  'match_choices',
  { userId: ownedBy(), otherId: ownedBy(), connectedAt: instant(), hiddenAt: instant() },
  (table) => [primaryKey({ columns: [table.userId, table.otherId] }), index().on(table.otherId)],
);
