import { isHalfDone, type Move, type MoveHalf, type MoveHalfName, type Sale, type SaleRole } from '@movematch/domain';
import { and, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { notFound, Refusal } from '../../errors';
import { forEachFeature } from '../../memberData';
import { announceMemberChanged, refreshScreens } from '../../realtime/announce';
import { DAY_MINUTES, spend, type Limit } from '../../security/limits';
import { transactAs, type MemberWork } from '../accounts';
import { isOpenNow } from '../offers';
import { offers } from '../offers/tables';
import { isCurrentHomeOf, markHome } from '../profile';
import { homes } from '../profile/tables';
import { refreshHomeStates } from './homeStates';
import { loadSales } from './reading';
import { sales } from './tables';

const MARKS: Limit = { what: 'changes to your move', max: 20, minutes: 60 };
const NEW_MOVES: Limit = { what: 'new moves', max: 2, minutes: 30 * DAY_MINUTES };

const MAX_SALES_IN_A_MOVE = 100;
const DONE_ELSEWHERE = { selling: 'soldElsewhereAt', buying: 'boughtElsewhereAt' } as const;

function halfOf(all: Sale[], role: SaleRole, doneElsewhereAt: Date | null, openOffers: number): MoveHalf {
  const mine = all.filter((sale) => sale.role === role);
  const going = mine.filter((sale) => sale.status !== 'calledOff').reverse();
  const [lastEnded] = mine.sort((a, b) => Date.parse(b.endedAt ?? '') - Date.parse(a.endedAt ?? ''));
  return {
    sales: going,
    calledOff: going.length > 0 || doneElsewhereAt ? null : (lastEnded ?? null),
    doneElsewhereAt: doneElsewhereAt?.toISOString() ?? null,
    openOffers,
  };
}

export async function readMove(ctx: AppContext, memberId: string): Promise<Move> {
  const openOffersAs = (party: Column): SQL<number> =>
    sql`${ctx.db.$count(offers, and(eq(party, memberId), isOpenNow(ctx)))}`.mapWith(Number);
  const [row] = await ctx.db
    .select({ home: homes, toSell: openOffersAs(offers.sellerId), toBuy: openOffersAs(offers.buyerId) })
    .from(homes)
    .where(isCurrentHomeOf(memberId));
  if (!row) throw notFound('move');
  const { home } = row;
  const inMove = or(eq(sales.homeId, home.id), eq(sales.buyerHomeId, home.id));
  const all = await loadSales(ctx, memberId, inMove, { limit: MAX_SALES_IN_A_MOVE });
  return {
    selling: halfOf(all, 'seller', home.soldElsewhereAt, row.toSell),
    buying: halfOf(all, 'buyer', home.boughtElsewhereAt, row.toBuy),
    movedAt: home.movedOutAt?.toISOString() ?? null,
  };
}

function changeMove(
  ctx: AppContext,
  memberId: string,
  change: (work: MemberWork, move: Move) => Promise<void>,
): Promise<Move> {
  return transactAs(ctx, { id: memberId, access: 'member' }, async (work) => {
    await change(work, await readMove(work, memberId));
    await refreshHomeStates(work, [memberId]);
    return readMove(work, memberId);
  });
}

export function setDoneElsewhere(
  ctx: AppContext,
  memberId: string,
  half: MoveHalfName,
  isDone: boolean,
): Promise<Move> {
  return changeMove(ctx, memberId, async (work, move) => {
    if (isDone === (move[half].doneElsewhereAt !== null)) return;
    if (move.movedAt) throw new Refusal('move_ended', 'Your move has ended.');
    if (isDone && move[half].sales.length > 0) {
      const message = `You have a ${half === 'selling' ? 'sale' : 'purchase'} here. Call it off first if it isn't going ahead.`;
      throw new Refusal('sale_under_way', message);
    }
    await spend(work, MARKS, memberId);
    await markHome(work, isCurrentHomeOf(memberId), { [DONE_ELSEWHERE[half]]: isDone ? work.clock.now() : null });
    if (isDone && half === 'buying')
      await forEachFeature(work, ({ onBoughtElsewhere }) => onBoughtElsewhere?.(work, memberId));
  });
}

export function finishMove(ctx: AppContext, memberId: string): Promise<Move> {
  return changeMove(ctx, memberId, async (work, move) => {
    if (move.movedAt) return;
    if (!isHalfDone(move.selling) || !isHalfDone(move.buying)) {
      const message = 'Your sale and your purchase must each be settled, or marked as done elsewhere, first.';
      throw new Refusal('move_unfinished', message);
    }
    await markHome(work, isCurrentHomeOf(memberId), { movedOutAt: work.clock.now() });
    await forEachFeature(work, ({ onMoveEnded }) => onMoveEnded?.(work, memberId));
    await announceMemberChanged(work, memberId);
  });
}

/** A repeat finds no current home, and has nothing left to do. */
export function startNewMove(ctx: AppContext, memberId: string): Promise<void> {
  return transactAs(ctx, { id: memberId, access: 'member' }, async (work) => {
    const [home] = await work.db.select().from(homes).where(isCurrentHomeOf(memberId));
    if (!home) return;
    if (!home.movedOutAt) throw new Refusal('move_unfinished', 'Finish your current move before you start another.');
    await spend(work, NEW_MOVES, memberId);
    await forEachFeature(work, ({ onNewMove }) => onNewMove?.(work, memberId));
    refreshScreens(work, [memberId], 'sales', 'team');
  });
}
