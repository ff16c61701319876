import type { MoveAction, MoveTeam, Sale, SaleRole, SaleStep } from '@movematch/domain';
import { i18n } from '@/i18n';
import { memberName } from '@/lib';

export function partyName(sale: Sale, role: SaleRole): string {
  return role === sale.role ? i18n.t('offers.you') : memberName(sale.other);
}

export function firstNameOf({ other }: Sale): string {
  return other?.firstName ?? memberName(null);
}

export type StepAction = Extract<MoveAction, { kind: 'takeStep' }>;

/** A step, or the part of appointing agents that is left once the member has their own. */
export type Stage = SaleStep | 'theirAgent';

export function stageOf({ step, half, sale }: StepAction, team: MoveTeam | undefined): Stage {
  const isInterstate = half === 'buying' && sale.home?.state !== team?.move?.sellingState;
  const agent = isInterstate ? team?.buyingAgent : team?.agent;
  return step === 'agentsAppointed' && agent ? 'theirAgent' : step;
}

export function actionWording(action: MoveAction, team: MoveTeam | undefined): { title: string; help: string } {
  if (action.kind === 'takeStep') {
    const key = `move.next.step.${stageOf(action, team)}` as const;
    const name = firstNameOf(action.sale);
    return {
      title: i18n.t(`${key}.title.${action.half}`, { name }),
      help: i18n.t(`${key}.help`, { name }),
    };
  }
  const key =
    action.kind === 'findMatch' || action.kind === 'seeOffers' || action.kind === 'chooseSale'
      ? (`move.next.${action.kind}.${action.half}` as const)
      : (`move.next.${action.kind}` as const);
  return { title: i18n.t(`${key}.title`), help: i18n.t(`${key}.help`) };
}
