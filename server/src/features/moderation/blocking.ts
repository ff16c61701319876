import type { AppContext } from '../../context';
import { invalid, notFound } from '../../errors';
import { forEachFeature } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { transactAs } from '../accounts';
import { blocks } from './tables';

/** Sends, offers and Connects lock the same two members, so each comes wholly before a block or is refused. */
export async function blockMember(ctx: AppContext, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw invalid({ id: "You can't block yourself." });
  await transactAs(ctx, { id: blockerId, access: 'verified', withMember: blockedId }, async (work) => {
    if (!work.other) throw notFound('member');
    const added = await work.db
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: work.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) return;

    await forEachFeature(work, ({ onBlock }) => onBlock?.(work, [blockerId, blockedId]));
    refreshScreens(work, [blockerId, blockedId], 'matches');
  });
}
