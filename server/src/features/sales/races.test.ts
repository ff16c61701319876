import { offerRoutes, privacyRoutes, saleRoutes, type ErrorBody } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  acceptOffer,
  connectMembers,
  DATABASE_KINDS,
  HEAD_STARTS,
  inventedHomeowners,
  offerInput,
  race,
  tables,
  type TestMember,
  type TestServer,
} from '../../testing';
import { serveSuite } from '../../testing/suite';

const errorOf = async (response: Response) => (await response.json()) as ErrorBody;

describe.each(DATABASE_KINDS)('races for a home on the %s database', (database) => {
  let server: TestServer;
  serveSuite(database, (started) => (server = started));
  let invent: Awaited<ReturnType<typeof inventedHomeowners>> | undefined;
  const homeowner = async () => (invent ??= await inventedHomeowners(server))({ paused: false });

  async function offerTo(seller: TestMember, from?: TestMember) {
    const buyer = from ?? (await homeowner());
    const id = await connectMembers(server, buyer.id, seller.id);
    return { buyer, params: { id: (await buyer.call(offerRoutes.make, { params: { id }, body: offerInput() })).id } };
  }
  async function sale(seller: TestMember, from?: TestMember) {
    const { buyer, params } = await offerTo(seller, from);
    return { buyer, id: (await acceptOffer(seller, params)).sale!.id };
  }
  const statuses = async (member: TestMember) =>
    (await member.call(saleRoutes.list)).items.map(({ status }) => status).sort();
  const profileOf = async ({ id }: TestMember) =>
    (await server.ctx.db.select().from(tables.profiles).where(eq(tables.profiles.userId, id)))[0];

  test('of acceptances at once, by the seller or by buyers, one wins and the rest are told why', async () => {
    const seller = await homeowner();
    const made = [await offerTo(seller), await offerTo(seller), await offerTo(seller), await offerTo(seller)];
    const accepts = made.slice(0, 2).map(({ params }) => ({ member: seller, params }));
    for (const { buyer, params } of made.slice(2)) {
      const { id } = await seller.call(offerRoutes.counter, { params, body: offerInput() });
      accepts.push({ member: buyer, params: { id } });
    }
    const replies = await Promise.all(accepts.map(({ member, params }) => member.send(offerRoutes.accept, { params })));
    const outcomes = await Promise.all(replies.map(async (reply) => (reply.ok ? 'ok' : (await errorOf(reply)).code)));
    expect(outcomes.sort()).toEqual(['home_under_offer', 'home_under_offer', 'home_under_offer', 'ok']);
    expect(await statuses(seller)).toEqual(['active']);
  });

  test('two replacements of one sale: the second does not undo the first', async () => {
    const seller = await homeowner();
    const body = { replaceSaleId: (await sale(seller)).id };
    const made = [await offerTo(seller), await offerTo(seller)];
    const replies = await Promise.all(made.map(({ params }) => seller.send(offerRoutes.accept, { params, body })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await statuses(seller)).toEqual(['active', 'calledOff']);
  });

  test('settling against calling off: the loser is told which came first', async () => {
    for (const headStart of HEAD_STARTS) {
      const seller = await homeowner();
      const { buyer, id } = await sale(seller);
      const [settle, callOff] = await race(
        headStart,
        () => seller.send(saleRoutes.tickStep, { params: { id, step: 'settled' } }),
        () => buyer.send(saleRoutes.callOff, { params: { id } }),
      );
      const status = settle.ok ? 'settled' : 'calledOff';
      expect(await errorOf(settle.ok ? callOff : settle)).toMatchObject({ code: 'sale_closed', details: { status } });
      expect((await profileOf(seller))?.homeState).toBe(settle.ok ? 'sold' : 'forSale');
    }
  });

  test("replacing a sale against its buyer's deletion: the home ends up under offer to the back-up", async () => {
    for (const headStart of HEAD_STARTS) {
      const seller = await homeowner();
      const [first, backUp] = [await sale(seller), await offerTo(seller)];
      await race(
        headStart,
        () => acceptOffer(seller, backUp.params, first.id),
        () => first.buyer.call(privacyRoutes.requestDeletion),
      );
      expect(await statuses(seller)).toEqual(['active', 'calledOff']);
      expect((await profileOf(seller))?.homeState).toBe('underOffer');
    }
  });

  test('a buyer whose two sellers leave at once is looking again', async () => {
    for (let round = 0; round < 4; round++) {
      const [buyer, ...sellers] = [await homeowner(), await homeowner(), await homeowner()];
      for (const seller of sellers) await sale(seller, buyer);
      await Promise.all(sellers.map((seller) => seller.call(privacyRoutes.requestDeletion)));
      expect((await profileOf(buyer))?.isLooking).toBe(true);
    }
  });

  test('the database itself refuses a second sale of a home', async () => {
    const { id } = await sale(await homeowner());
    const [row] = await server.ctx.db.select().from(tables.sales).where(eq(tables.sales.id, id));
    await expect(server.ctx.db.insert(tables.sales).values({ ...row!, id: undefined })).rejects.toMatchObject({
      cause: { constraint: 'sales_one_per_home' },
    });
  });
});
