import { eq } from 'drizzle-orm';
import type { MemberData } from '../../memberData';
import { blocks, reports } from './tables';

export const memberData: MemberData = {
  textTables: [reports],
  exportSections: {
    blocks: ({ db }, id) => db.select().from(blocks).where(eq(blocks.blockerId, id)),
    reports: ({ db }, id) => db.select().from(reports).where(eq(reports.reporterId, id)).orderBy(reports.createdAt),
  },
  onPurge: ({ db }, id) => db.update(reports).set({ reason: null }).where(eq(reports.reporterId, id)),
};
