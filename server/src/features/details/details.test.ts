import {
  chatRoutes,
  detailsRoutes as routes,
  offerRoutes,
  privacyRoutes,
  safetyRoutes,
  staffRoutes,
  teamRoutes,
  teamStaffRoutes,
  worksheetRoutes,
} from '@movematch/domain';
import { eq, or } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  addHomeowner,
  arrangeViewing,
  connectMembers,
  connectPair,
  offerInput,
  tables,
  type TestMember,
  type TestServer,
} from '../../testing';
import { serveSuite } from '../../testing/suite';

let server: TestServer;
let admin: TestMember;
serveSuite('embedded', (started, staff) => ([server, admin] = [started, staff]));

const DETAILS = { legalName: 'Blair Secretname', phone: '0491 570 006', address: '12 Secretstreet', agent: true };
const NOTHING = { legalName: null, phone: null, address: null, sellingAgent: null, buyingAgent: null };
const agent = (name: string) => ({ body: { name, firm: 'Example Settlements', licence: '1' } });
const share = (member: TestMember, id: string, body: object = DETAILS) =>
  member.call(routes.change, { params: { id }, body });
const seenBy = async (member: TestMember, id: string) => (await member.call(routes.read, { params: { id } })).theirs;

async function agree(buyer: TestMember, seller: TestMember, id: string, amountAud: number) {
  const offer = await buyer.call(offerRoutes.make, { params: { id }, body: offerInput({ amountAud }) });
  await seller.call(offerRoutes.accept, { params: offer });
}

test('details reach one member, one at a time, and can be taken back', async () => {
  const { a, b, conversationId: id } = await connectPair(server);
  const third = await addHomeowner(server);
  const otherChat = await connectMembers(server, third.id, b.id);

  await share(b, id, { phone: DETAILS.phone });
  await share(b, id, { phone: DETAILS.phone });
  await share(b, id, { legalName: DETAILS.legalName });
  expect(await seenBy(a, id)).toEqual({ ...NOTHING, phone: DETAILS.phone, legalName: DETAILS.legalName });
  expect([await seenBy(b, id), await seenBy(third, otherChat)]).toEqual([NOTHING, NOTHING]);
  expect((await b.call(routes.read, { params: { id: otherChat } })).remembered.phone).toBe(DETAILS.phone);

  const socket = await a.openSocket();
  await share(b, id, { phone: '' });
  await socket.next('changed', ({ topics }) => topics.includes('details'));
  expect(await seenBy(a, id)).toEqual({ ...NOTHING, legalName: DETAILS.legalName });
  const { items } = await a.call(chatRoutes.messages, { params: { id } });
  expect(items.map(({ text }) => text)).toEqual(['Details shared: phone', 'Details shared: legal name']);

  const refusal = await b.refusal(routes.change, { params: { id }, body: { phone: 'ring me', bsb: '062-000' } });
  expect(Object.keys(refusal.fields ?? {}).sort()).toEqual(['bsb', 'phone']);
});

test('the brief has the current terms of both sides of a swap, the right agent for each, and what is missing', async () => {
  const a = await addHomeowner(server, { ownedProperty: { suburb: 'Noosaville', state: 'QLD', postcode: '4566' } });
  const b = await addHomeowner(server);
  const id = await connectMembers(server, a.id, b.id);
  const brief = (member: TestMember) => member.call(routes.brief, { params: { id } });
  expect((await brief(a)).sales).toEqual([]);

  await agree(a, b, id, 800_000);
  await agree(a, b, id, 810_000);
  expect(await brief(a)).toMatchObject({
    sales: [{ role: 'buyer', amountAud: 810_000, address: null }],
    missing: { mine: ['legalName', 'phone', 'agent'], theirs: ['legalName', 'phone', 'address', 'agent'] },
  });

  await agree(b, a, id, 950_000);
  await share(b, id);
  expect((await brief(b)).missing.mine).toEqual(['agent']);
  const socket = await a.openSocket();
  await b.call(teamRoutes.saveAgent, agent('Home state'));
  await socket.next('changed', ({ topics }) => topics.includes('details'));
  expect((await brief(b)).missing.mine).toEqual(['agent']);
  await b.call(teamRoutes.saveBuyingAgent, agent('Interstate'));

  const party = { legalName: DETAILS.legalName, phone: DETAILS.phone };
  expect(await brief(a)).toMatchObject({
    sales: [
      { role: 'seller', amountAud: 950_000, address: null, buyer: { ...party, agent: { name: 'Interstate' } } },
      {
        role: 'buyer',
        amountAud: 810_000,
        address: expect.stringContaining(DETAILS.address),
        seller: { ...party, agent: { name: 'Home state' } },
      },
    ],
    missing: { mine: ['legalName', 'phone', 'address', 'agent'], theirs: [] },
  });

  const neighbour = await addHomeowner(server);
  const localChat = await connectMembers(server, b.id, neighbour.id);
  await share(b, localChat, { agent: true });
  expect((await seenBy(neighbour, localChat)).buyingAgent?.name).toBe('Home state');
});

test.each(['block', 'suspension', 'deletion'])('a %s destroys what was shared both ways', async (ending) => {
  const { a, b, conversationId: id } = await connectPair(server);
  for (const member of [a, b]) await share(member, id);
  const socket = await a.openSocket();

  if (ending === 'block') await b.call(safetyRoutes.blockMember, { params: { id: a.id } });
  if (ending === 'deletion') await b.call(privacyRoutes.requestDeletion);
  if (ending === 'suspension') {
    const report = await a.call(safetyRoutes.report, { body: { conversationId: id, reason: 'Rude' } });
    await admin.call(staffRoutes.suspendReported, { params: report });
  }
  await socket.next('changed', ({ topics }) => topics.includes('details'));
  const { userId, recipientId } = tables.sharedDetails;
  expect(await server.ctx.db.$count(tables.sharedDetails, or(eq(userId, b.id), eq(recipientId, b.id)))).toBe(0);
});

test("staff, the other's export and the logs get neither shared details nor the worksheet", async () => {
  const { a, b, conversationId: id } = await connectPair(server);
  await agree(a, b, id, 800_000);
  await arrangeViewing({ visitor: a, owner: b, conversationId: id }, { address: DETAILS.address });
  await share(b, id);
  await b.call(worksheetRoutes.save, { body: { loanOwingAud: 7_654_321 } });
  const request = await b.call(teamRoutes.submitRequest, { body: { kind: 'settlementFind' } });
  const report = await a.call(safetyRoutes.report, { body: { conversationId: id, reason: 'Rude' } });

  const secrets = /Secret|0491 570|7654321/g;
  const seen = [
    await admin.call(staffRoutes.reportEvidence, { params: report }),
    await admin.call(staffRoutes.member, { params: { id: b.id } }),
    await admin.call(teamStaffRoutes.teamRequest, { params: request }),
    await a.call(privacyRoutes.exportData),
    await a.call(worksheetRoutes.read),
    server.logs,
  ];
  expect(JSON.stringify(seen).match(secrets)).toBeNull();
  expect(JSON.stringify(await b.call(privacyRoutes.exportData)).match(secrets)).toHaveLength(4);
  expect(JSON.stringify(await server.ctx.db.select().from(tables.worksheets))).not.toMatch(secrets);
});
