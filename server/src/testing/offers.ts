import { fromLocalDate, plusDays, type offerRoutes, type RouteInput } from '@movematch/domain';

type OfferBody = RouteInput<typeof offerRoutes.counter>['body'];

/** A valid offer or counter, settling in about three months. */
export function offerInput(overrides: Partial<OfferBody> = {}): OfferBody {
  const settlementDate = plusDays(fromLocalDate(new Date()), 90);
  return { amountAud: 850_000, settlementDate, conditions: '', acknowledgedNonBinding: true, ...overrides };
}
