import { and, eq, or, type SQL } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import type { MemberData } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { notices } from './tables';

async function forget(work: Work, where: SQL | undefined): Promise<void> {
  const gone = await work.db.delete(notices).where(where).returning({ userId: notices.userId });
  if (gone.length > 0) refreshScreens(work, [...new Set(gone.map(({ userId }) => userId))], 'notices');
}

const forgetAbout = (work: Work, memberId: string): Promise<void> => forget(work, eq(notices.otherId, memberId));

const toAbout = (userId: string, otherId: string): SQL | undefined =>
  and(eq(notices.userId, userId), eq(notices.otherId, otherId));

export const memberData: MemberData = {
  textTables: [notices],
  exportSections: {
    async notices({ db }, id) {
      const rows = await db.select().from(notices).where(eq(notices.userId, id)).orderBy(notices.createdAt);
      // A digest can be about someone whom the member has not been shown.
      return rows.map((row) => (row.isDigest ? { ...row, otherId: null } : row));
    },
  },
  onBlock: (work, [one, other]) => forget(work, or(toAbout(one, other), toAbout(other, one))),
  onSuspension: forgetAbout,
  onDeletionRequest: forgetAbout,
  onPurge: forgetAbout,
};
