import { eq } from 'drizzle-orm';
import type { MemberData } from '../../memberData';
import { carryOverBlocksAndSuspensions } from './restoring';
import { blocks, photoRemovals, reports } from './tables';

export const memberData: MemberData = {
  textTables: [reports, photoRemovals],
  exportSections: {
    blocks: ({ db }, id) => db.select().from(blocks).where(eq(blocks.blockerId, id)),
    photoRemovals: ({ db }, id) => db.select().from(photoRemovals).where(eq(photoRemovals.userId, id)),
    reports: ({ db }, id) => db.select().from(reports).where(eq(reports.reporterId, id)).orderBy(reports.createdAt),
  },
  onPurge: ({ db }, id) => db.update(reports).set({ reason: null }).where(eq(reports.reporterId, id)),
  carryOver: carryOverBlocksAndSuspensions,
};
