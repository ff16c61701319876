import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { theRow } from '../../errors';
import { MEDIA_AREAS, mediaKey } from '../../media/store';
import { emitTo, STAFF } from '../../realtime/announce';
import { users } from '../accounts/tables';
import { conversations, messages } from '../chat/tables';
import { reports } from '../moderation/tables';
import { eraseOffersOf } from '../offers';
import { alertPartners } from './partners';
import { deletions, type DeletionRow } from './tables';

/**
 * Blanks what the member wrote in rows that others keep, then deletes their account, whose foreign keys delete or
 * unlink the rest. The member's row must already be locked.
 */
export async function eraseRecords(work: Work, memberId: string): Promise<void> {
  const conversationIds = await alertPartners(work, memberId);
  await work.db
    .update(messages)
    .set({ senderId: null, clientId: null, text: null })
    .where(eq(messages.senderId, memberId));
  await eraseOffersOf(work, memberId);
  await work.db.update(reports).set({ reason: null }).where(eq(reports.reporterId, memberId));
  await work.db.delete(users).where(eq(users.id, memberId));

  const nobodyIsLeft = and(isNull(conversations.memberAId), isNull(conversations.memberBId));
  await work.db.delete(conversations).where(and(inArray(conversations.id, conversationIds), nobodyIsLeft));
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
