import { offerRoutes, privacyRoutes, privacyStaffRoutes } from '@movematch/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { connectPair, offerInput, startTestServer, type TestMember, type TestServer } from '../../testing';

let server: TestServer;
let admin: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.addAdmin();
});
afterAll(() => server.close());

const SALE = 'Subject to sale of 12 Smith St.';

/** The two take turns with these conditions. Gives the other member's, in order, once the first has been purged. */
async function afterPurgeOfFirst([opening, ...counters]: string[]) {
  const { a, b, conversationId } = await connectPair(server);
  const params = { id: conversationId };
  const ids = [
    (await a.call(offerRoutes.make, { params, body: offerInput({ conditions: opening, swapNote: opening }) })).id,
  ];
  for (const [turn, conditions] of counters.entries()) {
    const counter = { params: { id: ids.at(-1)! }, body: offerInput({ conditions, swapNote: conditions }) };
    ids.push((await (turn % 2 === 0 ? b : a).call(offerRoutes.counter, counter)).id);
  }
  await admin.call(privacyStaffRoutes.purgeNow, { params: await a.call(privacyRoutes.requestDeletion) });
  const { items } = await b.call(offerRoutes.list, { params });
  const theirs = ids.filter((_, turn) => turn % 2 === 1).map((id) => items.find((offer) => offer.id === id)!);
  expect(theirs.map((offer) => offer.swapNote)).toEqual(theirs.map((offer) => offer.conditions));
  return theirs.map((offer) => offer.conditions);
}

test.each([
  ['changed by one character', [SALE, 'Subject to sale of 12 Smith St!'], [null]],
  [
    'reworded among fresh sentences',
    [`${SALE} Bob is unwell.`, 'Shed stays. 14 Smith St must sell; Bob unwell.\nNo pets.'],
    ['Shed stays. … No pets.'],
  ],
  ['replaced with fresh ones', [SALE, 'Subject to finance.'], ['Subject to finance.']],
  [
    'edited again in a later round',
    [SALE, `${SALE} Shed stays.`, `${SALE} Shed stays.`, 'Shed stays. Sale of 12 Smith Street first.'],
    ['… Shed stays.', 'Shed stays. …'],
  ],
  [
    "added to the other's own sentence",
    ['', 'Shed stays.', 'Shed stays, for Bob.', 'Shed stays, for Bobby.', '', 'Shed stays.'],
    ['Shed stays.', null, 'Shed stays.'],
  ],
])("a purge takes the member's conditions out of counters, when they were %s", async (_, rounds, kept) => {
  expect(await afterPurgeOfFirst(rounds)).toEqual(kept);
});
