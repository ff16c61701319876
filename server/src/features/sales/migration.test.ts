import { chatRoutes, offerRoutes, saleRoutes } from '@movematch/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DATABASE_KINDS, tables } from '../../testing';
import { idOf, serveFirstRelease, type Person, type UpgradedServer } from '../../testing/firstRelease';

describe.each(DATABASE_KINDS)("the first release's acceptances, on %s", (kind) => {
  let server: UpgradedServer;
  beforeAll(async () => (server = await serveFirstRelease(kind)));
  afterAll(() => server.close());

  async function statesOf(...people: Person[]) {
    const rows = await server.ctx.db.select().from(tables.profiles);
    const rowOf = (person: Person) => rows.find((row) => row.userId === idOf(person))!;
    return people.map((person) => [rowOf(person).homeState, rowOf(person).isLooking]);
  }

  test('homes keep their ids, and chats and offers refer to them', async () => {
    const tom = await server.signIn('tom');
    const chat = await tom.call(chatRoutes.conversation, { params: { id: idOf('margaret and tom') } });
    expect([chat.pinnedProperty?.id, chat.otherProperty?.id].sort()).toEqual(
      [idOf("margaret's home"), idOf("tom's home")].sort(),
    );
    const { items } = await (await server.signIn('margaret')).call(saleRoutes.offers, { params: { half: 'selling' } });
    expect(items.map((offer) => offer.id)).toContain(idOf('priya declined'));
  });

  test('the newest for each pair and home is a sale, called off if the pair can no longer chat', async () => {
    const sales = await server.ctx.db.select().from(tables.sales);
    expect(Object.fromEntries(sales.map((sale) => [sale.offerId, [sale.status, sale.isContested]]))).toEqual({
      [idOf('tom accepted')]: ['active', true],
      [idOf('priya accepted')]: ['active', true],
      [idOf('margaret accepted')]: ['active', false],
      [idOf('sam accepted')]: ['calledOff', false],
      [idOf('lee accepted')]: ['calledOff', false],
      [idOf('purged accepted')]: ['calledOff', false],
    });
    expect(await statesOf('margaret', 'tom', 'priya', 'sam', 'elodie')).toEqual([
      ['underOffer', false],
      ['underOffer', false],
      ['forSale', false],
      ['forSale', true],
      ['forSale', true],
    ]);
    const replaced = { params: { id: idOf('tom accepted first') } };
    expect(await (await server.signIn('tom')).call(offerRoutes.read, replaced)).toMatchObject({
      status: 'accepted',
      sale: null,
    });
  });

  test('a home with several keeps them all until its seller chooses', async () => {
    const [margaret, tom] = [await server.signIn('margaret'), await server.signIn('tom')];
    const { sales } = (await margaret.call(saleRoutes.move)).selling;
    expect(sales.map((sale) => sale.other?.firstName)).toEqual(['Tom', 'Priya']);
    const params = { id: sales[0]!.id, step: 'settled' } as const;
    expect((await tom.refusal(saleRoutes.tickStep, { params })).code).toBe('sale_contested');
    expect((await tom.refusal(saleRoutes.choose, { params })).code).toBe('forbidden');

    for (let tap = 0; tap < 2; tap++)
      expect(await margaret.call(saleRoutes.choose, { params })).toMatchObject({
        status: 'active',
        isContested: false,
      });
    expect((await margaret.refusal(saleRoutes.choose, { params: { id: sales[1]!.id } })).code).toBe('sale_closed');
    expect(await statesOf('margaret', 'priya')).toEqual([
      ['underOffer', false],
      ['forSale', true],
    ]);
  });
});
