import { z } from 'zod';
import { instantSchema } from '../api/shapes';
import { dayNumber } from '../values/dates';
import { nextStepOf, SALE_STEPS, saleSchema, type Sale, type SaleStep } from './sale';

export const MOVE_HALVES = ['selling', 'buying'] as const;
export type MoveHalfName = (typeof MOVE_HALVES)[number];

const halfSchema = z.object({
  /** Those that are active or settled, oldest first. */
  sales: z.array(saleSchema),
  /** The sale that fell through last, while there is no other. */
  calledOff: saleSchema.nullable(),
  doneElsewhereAt: instantSchema.nullable(),
  /** Open offers, whichever party wrote them. */
  openOffers: z.number(),
});
export type MoveHalf = z.infer<typeof halfSchema>;

/** Selling the member's current home, and buying their next. Either half goes on without the other. */
export const moveSchema = z.object({ selling: halfSchema, buying: halfSchema, movedAt: instantSchema.nullable() });
export type Move = z.infer<typeof moveSchema>;

export const activeSalesOf = (half: MoveHalf): Sale[] => half.sales.filter((sale) => sale.status === 'active');

/** Also a purchase that is active beside one that has settled. */
export const hasSpareSale = (half: MoveHalf): boolean => half.sales.length > 1 && activeSalesOf(half).length > 0;

export function isHalfDone(half: MoveHalf): boolean {
  return activeSalesOf(half).length === 0 && (half.sales.length > 0 || half.doneElsewhereAt !== null);
}

export type MoveAction =
  | { kind: 'chooseSale' | 'seeOffers' | 'findMatch'; half: MoveHalfName }
  | { kind: 'takeStep'; half: MoveHalfName; sale: Sale; step: SaleStep }
  /** The seller of the home that this member is buying has a choice to make. */
  | { kind: 'awaitChoice'; half: 'buying' }
  | { kind: 'finish' | 'startAgain' };

/**
 * The one thing to do next: a choice, then open offers, since they expire, then the sale that is furthest behind, then
 * a half that has not begun.
 */
export function nextMoveAction(move: Move): MoveAction {
  if (move.movedAt) return { kind: 'startAgain' };
  const crowded = MOVE_HALVES.find((half) => hasSpareSale(move[half]));
  if (crowded) return { kind: 'chooseSale', half: crowded };

  const notBegun = MOVE_HALVES.filter((half) => move[half].sales.length === 0 && !move[half].doneElsewhereAt);
  const withOffers = notBegun.find((half) => move[half].openOffers > 0);
  if (withOffers) return { kind: 'seeOffers', half: withOffers };

  const [step] = MOVE_HALVES.flatMap((half) =>
    move[half].sales.flatMap((sale) => {
      const next = sale.isContested ? null : nextStepOf(sale);
      return next ? [{ kind: 'takeStep' as const, half, sale, step: next }] : [];
    }),
  ).sort((a, b) => SALE_STEPS.indexOf(a.step) - SALE_STEPS.indexOf(b.step));
  if (step) return step;

  if (notBegun[0]) return { kind: 'findMatch', half: notBegun[0] };
  return isHalfDone(move.buying) ? { kind: 'finish' } : { kind: 'awaitChoice', half: 'buying' };
}

export interface SettlementGap {
  kind: 'sameDay' | 'noHome' | 'twoHomes';
  days: number;
}

/** What the agreed dates leave between them. Null unless each half has one sale and one is still to settle. */
export function settlementGap({ selling, buying }: Move): SettlementGap | null {
  const [sale, purchase] = [selling, buying].map(({ sales }) => (sales.length === 1 ? sales[0] : undefined));
  if (!sale?.terms || !purchase?.terms || (sale.status === 'settled' && purchase.status === 'settled')) return null;
  const days = dayNumber(purchase.terms.settlementDate) - dayNumber(sale.terms.settlementDate);
  return { kind: days > 0 ? 'noHome' : days < 0 ? 'twoHomes' : 'sameDay', days: Math.abs(days) };
}
