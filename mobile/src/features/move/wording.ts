import {
  activeSalesOf,
  hasSpareSale,
  type MoveAction,
  type MoveHalf,
  type Sale,
  type SaleRole,
} from '@movematch/domain';
import { i18n } from '@/i18n';
import { memberName } from '@/lib';

export function partyName(sale: Sale, role: SaleRole): string {
  return role === sale.role ? i18n.t('offers.you') : memberName(sale.other);
}

export function firstNameOf({ other }: Sale): string {
  return other?.firstName ?? memberName(null);
}

export function halfStatus(half: MoveHalf): string {
  if (hasSpareSale(half)) return i18n.t('move.summary.several', { count: half.sales.length });
  if (activeSalesOf(half).length > 0) return i18n.t('move.summary.active');
  if (half.sales.length > 0) return i18n.t('move.summary.settled');
  return i18n.t(half.doneElsewhereAt ? 'move.summary.elsewhere' : 'move.summary.notBegun');
}

export function actionWording(action: MoveAction): { title: string; help: string } {
  if (action.kind === 'takeStep') {
    const key = `move.next.step.${action.step}` as const;
    return {
      title: i18n.t(`${key}.title.${action.half}`),
      help: i18n.t(`${key}.help`, { name: firstNameOf(action.sale) }),
    };
  }
  const key =
    action.kind === 'findMatch' || action.kind === 'seeOffers' || action.kind === 'chooseSale'
      ? (`move.next.${action.kind}.${action.half}` as const)
      : (`move.next.${action.kind}` as const);
  return { title: i18n.t(`${key}.title`), help: i18n.t(`${key}.help`) };
}
