import { eq } from 'drizzle-orm';
import type { MemberData } from '../../memberData';
import { resetCodes, sessions, users } from './tables';
import { readUser } from './user';

export const memberData: MemberData = {
  textTables: [users],
  exportSections: {
    account: readUser,
    sessions: ({ db }, id) => db.select().from(sessions).where(eq(sessions.userId, id)),
    resetCodes: ({ db }, id) => db.select().from(resetCodes).where(eq(resetCodes.userId, id)),
  },
};
