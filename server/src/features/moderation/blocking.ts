import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { invalid, notFound } from '../../errors';
import { forEachFeature } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { transactAs } from '../accounts';
import { blocks } from './tables';

/** Both members' rows must already be locked. */
export async function block(work: Work, row: typeof blocks.$inferInsert): Promise<void> {
  const added = await work.db.insert(blocks).values(row).onConflictDoNothing().returning();
  if (added.length === 0) return;

  await forEachFeature(work, ({ onBlock }) => onBlock?.(work, [row.blockerId, row.blockedId]));
  refreshScreens(work, [row.blockerId, row.blockedId], 'matches');
}

/** Sends, offers and Connects lock the same two members, so each comes wholly before a block or is refused. */
export async function blockMember(ctx: AppContext, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw invalid({ id: "You can't block yourself." });
  await transactAs(ctx, { id: blockerId, access: 'verified', withMember: blockedId }, async (work) => {
    if (!work.other) throw notFound('member');
    await block(work, { blockerId, blockedId, createdAt: work.clock.now() });
  });
}
