import { pgTable, text } from 'drizzle-orm/pg-core';

/** Facts about this installation as a whole, such as when each job last ran. */
export const serverState = pgTable('server_state', {
  key: text().primaryKey(),
  value: text().notNull(),
});
