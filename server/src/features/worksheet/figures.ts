import { BLANK_WORKSHEET, changeWorksheet, type Worksheet, type WorksheetChange } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { refreshScreens } from '../../realtime/announce';
import { spend, type Limit } from '../../security/limits';
import { sealJson, unsealJson } from '../../security/sealedJson';
import { transactAs } from '../accounts';
import { worksheets } from './tables';

const WORKSHEET_SAVES: Limit = { what: 'saves of your worksheet', max: 240, minutes: 60 };

export async function readWorksheet(ctx: AppContext, memberId: string): Promise<Worksheet> {
  const [row] = await ctx.db.select().from(worksheets).where(eq(worksheets.userId, memberId));
  return row ? unsealJson(ctx.keys.for('worksheet'), memberId, row.sealedFigures) : BLANK_WORKSHEET;
}

export function toWorksheetRow(ctx: AppContext, userId: string, sheet: Worksheet): typeof worksheets.$inferSelect {
  return { userId, sealedFigures: sealJson(ctx.keys.for('worksheet'), userId, sheet) };
}

export function saveWorksheet(ctx: AppContext, memberId: string, change: WorksheetChange): Promise<Worksheet> {
  return transactAs(ctx, { id: memberId, access: 'member' }, async (work) => {
    await spend(work, WORKSHEET_SAVES, memberId);
    const sheet = changeWorksheet(await readWorksheet(work, memberId), change);
    const row = toWorksheetRow(work, memberId, sheet);
    await work.db.insert(worksheets).values(row).onConflictDoUpdate({ target: worksheets.userId, set: row });
    refreshScreens(work, [memberId], 'worksheet');
    return sheet;
  });
}

export async function dropWorksheet(work: Work, memberId: string): Promise<void> {
  await work.db.delete(worksheets).where(eq(worksheets.userId, memberId));
  refreshScreens(work, [memberId], 'worksheet');
}
