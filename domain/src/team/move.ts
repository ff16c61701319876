import { z } from 'zod';
import { homeFactsSchema } from '../profile/property';
import { STATES, type State } from '../values/states';

/** What a professional needs to know of a member's move. */
export const moveOutlineSchema = z.object({
  sellingSuburb: z.string(),
  sellingState: z.enum(STATES),
  buyingStates: z.array(z.enum(STATES)),
  timeframe: z.object({ earliest: z.string(), latest: z.string() }),
});
export type MoveOutline = z.infer<typeof moveOutlineSchema>;

/** An accepted offer from one member's side. It says nothing of who the other party is. */
export const offerOutlineSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  side: z.enum(['buying', 'selling']),
  home: homeFactsSchema.pick({ type: true, suburb: true, state: true }),
  amountAud: z.number(),
  settlementDate: z.string(),
});
export type OfferOutline = z.infer<typeof offerOutlineSchema>;

type SettlementRole = 'settlementAgent' | 'conveyancer' | 'conveyancingAgent' | 'solicitor';

/** Who settles a property depends on the state that it is in. */
const SETTLEMENT_ROLES: Record<State, SettlementRole> = {
  WA: 'settlementAgent',
  NSW: 'conveyancer',
  VIC: 'conveyancer',
  SA: 'conveyancer',
  TAS: 'conveyancer',
  NT: 'conveyancingAgent',
  QLD: 'solicitor',
  ACT: 'solicitor',
};

interface SettlementNeed {
  state: State;
  side: 'selling' | 'buying' | 'both';
  role: SettlementRole;
}

/** One entry for each state in a move, the selling state first. More than one means that it may cross a border. */
export function settlementNeeds(move: Pick<MoveOutline, 'sellingState' | 'buyingStates'>): SettlementNeed[] {
  const { sellingState, buyingStates } = move;
  const sideIn = (state: State): SettlementNeed['side'] => {
    if (state !== sellingState) return 'buying';
    return buyingStates.includes(state) ? 'both' : 'selling';
  };
  const states = new Set([sellingState, ...buyingStates]);
  return [...states].map((state) => ({ state, side: sideIn(state), role: SETTLEMENT_ROLES[state] }));
}
