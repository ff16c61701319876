import { contactKey, type Contact, type RequestKind, type SuggestedContact } from '@movematch/domain';
import { desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { transactAs } from '../accounts';
import { recordStaffAction } from '../audit';
import type { RequestRow } from './requestRows';
import { teamContacts } from './tables';

const MAX_SUGGESTIONS = 50;

export async function rememberContact(work: Work, kind: RequestKind, contact: Contact): Promise<void> {
  const latest = { contact, lastAssignedAt: work.clock.now() };
  await work.db
    .insert(teamContacts)
    .values({ kind, key: contactKey(contact), ...latest })
    .onConflictDoUpdate({ target: [teamContacts.kind, teamContacts.key], set: latest });
}

/** Most recently assigned first. */
export async function suggestContacts(ctx: AppContext, request: RequestRow): Promise<SuggestedContact[]> {
  const passedOver = request.timeline.flatMap(({ cause, contact }) =>
    cause === 'someoneElse' && contact ? [contactKey(contact)] : [],
  );
  const rows = await ctx.db
    .select()
    .from(teamContacts)
    .where(eq(teamContacts.kind, request.kind))
    .orderBy(desc(teamContacts.lastAssignedAt))
    .limit(MAX_SUGGESTIONS);
  return rows.filter((row) => !passedOver.includes(row.key)).map((row) => ({ ...row.contact, id: row.id }));
}

export function forgetContact(ctx: AppContext, staffId: string, id: string): Promise<void> {
  return transactAs(ctx, { id: staffId, access: 'admin' }, async (work) => {
    const forgotten = await work.db.delete(teamContacts).where(eq(teamContacts.id, id)).returning();
    if (forgotten.length === 0) return;
    await recordStaffAction(work, { staffId, action: 'teamContact.forget', memberId: null, recordId: id });
    refreshScreens(work, [STAFF], 'admin');
  });
}
