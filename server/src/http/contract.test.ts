import { matchRoutes, offerRoutes, profileRoutes, teamRoutes, teamStaffRoutes } from '@movematch/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addHomeowner, connectPair, offerInput, startTestServer, type TestServer } from '../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('an offer can be sent back as it was read, to counter it', async () => {
  const { a, b, conversationId: id } = await connectPair(server);
  const offer = await a.call(offerRoutes.make, { params: { id }, body: offerInput() });
  const body = { ...offer, amountAud: 999_000, withdrawOfferId: null, acknowledgedNonBinding: true };
  const response = await b.send(offerRoutes.counter, { params: { id: offer.id }, body });
  expect(await response.json()).toMatchObject({ status: 'open', parentOfferId: offer.id, amountAud: 999_000 });
});

test('a null finance mode keeps the saved one', async () => {
  const member = await addHomeowner(server);
  const saved = await member.call(profileRoutes.save, { body: { ...member.profile, finance: { mode: null } } });
  expect(saved.finance.mode).toBe('cash');
});

test('a licence may arrive as a number', async () => {
  const member = await server.addMember();
  const body = { name: 'Sam Lee', firm: 'Lee Settlements', licence: 12_345 };
  expect(await member.call(teamRoutes.saveAgent, { body })).toMatchObject({ licence: '12345' });
});

test('a blank parameter counts as left out, and an unknown one is named', async () => {
  const member = await addHomeowner(server);
  const blank = await member.send(matchRoutes.list, { query: { type: '', minScore: '', cursor: '' } });
  expect(await blank.json()).toEqual(await member.call(matchRoutes.list));
  const { fields } = await member.refusal(matchRoutes.list, { query: { minscore: 90 } });
  expect(Object.keys(fields!)).toEqual(['minscore']);
});

test('a queue of a few dozen shows its newest request with no query', async () => {
  let newest;
  for (let count = 0; count < 24; count++) {
    const member = await server.addMember();
    newest = await member.call(teamRoutes.submitRequest, { body: { kind: 'settlementFind' } });
  }
  const { items } = await (await server.addAdmin()).call(teamStaffRoutes.teamRequests);
  expect(items.at(-1)?.id).toBe(newest?.id);
});
