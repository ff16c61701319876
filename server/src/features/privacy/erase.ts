import { and, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { theRow } from '../../errors';
import { MEDIA_AREAS, mediaKey } from '../../media/store';
import { forEachFeature } from '../../memberData';
import { emitTo, refreshScreens, STAFF } from '../../realtime/announce';
import { eraseAccount } from '../accounts';
import { deletions, type DeletionRow } from './tables';

/** The member's row must already be locked. */
export async function eraseRecords(work: Work, memberId: string): Promise<void> {
  await forEachFeature(work, ({ onPurge }) => onPurge?.(work, memberId));
  await eraseAccount(work, memberId);
  refreshScreens(work, [STAFF], 'admin');
}

/** By folder, so that it also finds a file whose upload was cut off before its row was saved. */
export async function eraseFiles(ctx: AppContext, { id, memberId }: DeletionRow): Promise<void> {
  for (const area of MEDIA_AREAS) await ctx.media.deleteAll(mediaKey(area, memberId));
  await ctx.db
    .update(deletions)
    .set({ filesErasedAt: ctx.clock.now() })
    .where(and(eq(deletions.id, id), isNull(deletions.filesErasedAt)));
}

/** Follows `eraseRecords`, which thus never waits for the photo store. The receipt does. */
export async function completePurge(ctx: AppContext, deletion: DeletionRow): Promise<DeletionRow> {
  await eraseFiles(ctx, deletion);
  const receipt = await ctx.db
    .update(deletions)
    .set({ purgedAt: sql`coalesce(${deletions.purgedAt}, ${(deletion.purgedAt ?? ctx.clock.now()).toISOString()})` })
    .where(eq(deletions.id, deletion.id))
    .returning()
    .then(theRow);
  emitTo(ctx, [STAFF], 'changed', { topics: ['admin'] });
  return receipt;
}
