import { MAX_NEW_FIGURES, PRICE_STEP_AUD, roundedRange } from '../profile/figures';
import type { MovePlan } from './plan';

/**
 * What an unverified member's counts are worked out for. Their edits are neither rounded nor refused, so once they have
 * tried more figures than a verified member may, the counts follow round figures only.
 */
export function unverifiedPlan<Plan extends MovePlan>(plan: Plan, unverifiedEdits: number): Plan {
  if (unverifiedEdits <= MAX_NEW_FIGURES) return plan;
  const { ownedProperty, wantedHome } = plan;
  const estValueAud = Math.max(1, Math.round(ownedProperty.estValueAud / PRICE_STEP_AUD)) * PRICE_STEP_AUD;
  return {
    ...plan,
    ownedProperty: { ...ownedProperty, estValueAud },
    wantedHome: { ...wantedHome, ...roundedRange(wantedHome) },
  };
}
