import { eq } from 'drizzle-orm';
import type { MemberData } from '../../memberData';
import { carryOverAccounts, signEveryoneOut } from './restoring';
import { knownSources, resetCodes, sessions, users } from './tables';
import { readUser } from './user';

export const memberData: MemberData = {
  textTables: [users],
  exportSections: {
    account: readUser,
    sessions: ({ db }, id) => db.select().from(sessions).where(eq(sessions.userId, id)),
    knownSources: ({ db }, id) => db.select().from(knownSources).where(eq(knownSources.userId, id)),
    resetCodes: ({ db }, id) => db.select().from(resetCodes).where(eq(resetCodes.userId, id)),
  },
  carryOver: carryOverAccounts,
  onRestore: signEveryoneOut,
};
