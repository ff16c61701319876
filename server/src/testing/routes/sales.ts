import { offerRoutes, saleRoutes, type MoveHalfName } from '@movematch/domain';
import type { TestMember } from '../members';
import { offerInput } from '../offers';
import { acceptOffer, finishMove } from '../sales';
import type { Scenes } from '../scenes';
import type { Prepare, RouteCase } from './examples';
import { IN_CHAT, MEMBERS, OUTSIDERS, VERIFIED, type Outcomes } from './outcomes';

const IN_SALE: Outcomes = { ...VERIFIED, ...OUTSIDERS };
/** A block calls the sale off. */
const IN_ACTIVE_SALE: Outcomes = { ...IN_SALE, blocked: 'sale_closed' };
const WHEN_MOVED: Outcomes = {
  ...MEMBERS,
  unverified: 'move_unfinished',
  stranger: 'move_unfinished',
  admin: 'move_unfinished',
};

/** The seller is a newcomer, because a home is sold only once. */
async function offerToNewcomer(scenes: Scenes): Promise<{ client: TestMember; params: { id: string } }> {
  const { member, other, id } = await scenes.conversation(await scenes.newcomer());
  const offer = await other.call(offerRoutes.make, { params: { id }, body: offerInput() });
  return { client: member, params: { id: offer.id } };
}

const asSeller =
  (input: (saleId: string) => object = () => ({})): Prepare =>
  async (scenes) => {
    const { client, params } = await offerToNewcomer(scenes);
    return { client, ...input(String((await acceptOffer(client, params)).sale?.id)) };
  };

const onSale = asSeller((id) => ({ params: { id } }));
const onStep = asSeller((id) => ({ params: { id, step: 'viewed' } }));

const onTickedStep: Prepare = async (scenes) => {
  const call = await onStep(scenes);
  await call.client?.send(saleRoutes.tickStep, call);
  return call;
};

const withHalvesDone =
  (...done: MoveHalfName[]): Prepare =>
  async (scenes) => {
    const client = await scenes.newcomer();
    for (const half of done) await client.call(saleRoutes.markDoneElsewhere, { params: { half } });
    return { client, params: { half: 'selling' } };
  };

const afterMoving: Prepare = async (scenes) => {
  const client = await scenes.newcomer();
  await finishMove(client);
  return { client };
};

export const salesCases: RouteCase[] = [
  [offerRoutes.accept, IN_CHAT, offerToNewcomer],
  [saleRoutes.list, MEMBERS, asSeller()],
  [saleRoutes.callOff, IN_SALE, asSeller((id) => ({ params: { id }, body: { reason: 'Finance fell through' } }))],
  [saleRoutes.choose, IN_ACTIVE_SALE, onSale],
  [saleRoutes.tickStep, IN_ACTIVE_SALE, onStep],
  [saleRoutes.untickStep, IN_ACTIVE_SALE, onTickedStep],
  [saleRoutes.offers, MEMBERS, asSeller(() => ({ params: { half: 'selling' } }))],
  [saleRoutes.move, MEMBERS, asSeller()],
  [saleRoutes.markDoneElsewhere, MEMBERS, withHalvesDone()],
  [saleRoutes.unmarkDoneElsewhere, MEMBERS, withHalvesDone('selling')],
  [saleRoutes.finishMove, WHEN_MOVED, withHalvesDone('selling', 'buying')],
  [saleRoutes.startNewMove, WHEN_MOVED, afterMoving],
];
