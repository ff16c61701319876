import { formatViewingTime, type Viewing } from '@movematch/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { theRow } from '../../errors';
import { refreshScreens } from '../../realtime/announce';
import { appendLine, appendMessage, type ChatWork } from '../chat';
import { recordNotice } from '../notices';
import { stillToCome, toViewing } from './reading';
import { viewings, type ViewingRow } from './tables';

/** These name no member, home or address, so they need no rewriting when a member leaves. */
const CHAT_LINES = {
  proposed: 'Viewing proposed',
  suggested: 'New time suggested for the viewing',
  confirmed: 'Viewing confirmed',
  cancelled: 'Viewing cancelled',
};
type ViewingEvent = keyof typeof CHAT_LINES;

const NOTICES = {
  proposed: 'viewingProposed',
  suggested: 'viewingProposed',
  confirmed: 'viewingConfirmed',
  cancelled: 'viewingCancelled',
} as const;

const lineOf = (event: ViewingEvent, row: ViewingRow): { text: string; viewingId: string } => ({
  text: `${CHAT_LINES[event]}: ${formatViewingTime(row)}`,
  viewingId: row.id,
});

export const asIRead = (work: ChatWork, row: ViewingRow): Viewing =>
  toViewing(row, work.me.id, work.other, work.clock.now());

/** Follows every change that a member makes. The line counts as unread, which is how one who was away finds out. */
export async function announceViewing(work: ChatWork, event: ViewingEvent, row: ViewingRow): Promise<Viewing> {
  refreshScreens(work, [row.ownerId, row.visitorId], 'viewings');
  await appendMessage(work, { kind: 'system', ...lineOf(event, row) });
  const about = { otherId: work.me.id, conversationId: row.conversationId, recordId: row.id };
  await recordNotice(work, work.other.id, NOTICES[event], { ...about, isInChat: true });
  return asIRead(work, row);
}

export function updateViewing(work: Work, row: ViewingRow, change: Partial<ViewingRow>): Promise<ViewingRow> {
  return work.db
    .update(viewings)
    .set({ ...change, version: row.version + 1, changedAt: work.clock.now() })
    .where(eq(viewings.id, row.id))
    .returning()
    .then(theRow);
}

/** Cancels on nobody's word. With `senderId`, each chat is told, so that nobody sets out for a viewing that is off. */
export async function cancelUpcoming(work: Work, where: SQL | undefined, senderId?: string): Promise<void> {
  const upcoming = await work.db
    .select()
    .from(viewings)
    .where(and(where, stillToCome(work.clock.now())))
    .orderBy(viewings.conversationId);
  for (const row of upcoming) {
    await updateViewing(work, row, { status: 'cancelled' });
    refreshScreens(work, [row.ownerId, row.visitorId], 'viewings');
    if (senderId) await appendLine(work, row.conversationId, { senderId, ...lineOf('cancelled', row) });
    const about = senderId ? { conversationId: row.conversationId, isInChat: true } : {};
    for (const id of [row.ownerId, row.visitorId])
      if (id !== senderId) await recordNotice(work, id, 'viewingCancelled', { ...about, recordId: row.id });
  }
}
