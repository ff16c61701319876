import { audAmount, homeFactsSchema, idSchema, type OfferHome } from '@movematch/domain';
import { router } from 'expo-router';
import { z } from 'zod';

export type HomeToBuy = Pick<OfferHome, 'id' | 'type' | 'suburb' | 'state' | 'valueBand'>;

/** What the sums are about. An amount may be as it was typed in the offer form. */
export interface Subject<Amount = number> {
  home?: HomeToBuy;
  buyForAud?: Amount;
  sellForAud?: Amount;
}

export function openWorksheet({ home, buyForAud, sellForAud }: Subject<number | string>): void {
  const about = home && { id: home.id, type: home.type, suburb: home.suburb, state: home.state, ...home.valueBand };
  const amounts = { ...(buyForAud && { buyForAud }), ...(sellForAud && { sellForAud }) };
  router.push({ pathname: '/worksheet', params: { ...about, ...amounts } });
}

const homeParams = homeFactsSchema
  .pick({ type: true, suburb: true, state: true })
  .extend({ id: idSchema, minAud: z.coerce.number(), maxAud: z.coerce.number() })
  .transform(({ minAud, maxAud, ...home }) => ({ ...home, valueBand: { minAud, maxAud } }));

/** Whatever is missing or half typed is left out. */
export function subjectFrom(params: Record<string, unknown>): Subject {
  return {
    home: homeParams.safeParse(params).data,
    buyForAud: audAmount().safeParse(params.buyForAud).data,
    sellForAud: audAmount().safeParse(params.sellForAud).data,
  };
}
