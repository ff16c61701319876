import {
  matchIdOf,
  matchRoutes,
  offerRoutes,
  safetyRoutes,
  saleRoutes,
  staffRoutes,
  teamRoutes,
  viewingRoutes,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  acceptOffer,
  addHomeowner,
  arrangeViewing,
  connectPair,
  offerInput,
  startTestServer,
  tables,
  type TestMember,
  type TestServer,
} from '../testing';
import { copyTable, listTables, withoutForeignKeys } from './copyRows';
import { carryOver } from './newerData';

const quiet = () => {};
let newer: TestServer;
let restored: TestServer;
beforeAll(async () => void ([newer, restored] = [await startTestServer(), await startTestServer()]));
afterAll(() => newer.close().then(restored.close));

/** Copies the data as a backup would, lets `happen` change the original, and restores. */
async function restoreAfter(happen: () => Promise<unknown>) {
  const names = await listTables(newer.ctx.db);
  await restored.ctx.db.transaction((db) =>
    withoutForeignKeys(db, names, async () => {
      await db.execute(`truncate ${names.join()}`);
      for (const name of names) await copyTable(newer.ctx.db, db, name, quiet);
    }),
  );
  await happen();
  await carryOver(restored.ctx, { name: 'the original', database: newer.ctx.database }, quiet);
}

async function statusesIn(table: 'offers' | 'viewings' | 'teamRequests' | 'users', records: { id: string }[]) {
  const { id, status } = tables[table];
  const rows = await restored.ctx.db.select({ id, status }).from(tables[table]);
  return records.map((record) => rows.find((row) => row.id === record.id)?.status);
}

test('an offer that has ended does not open again, unless its sale still stands', async () => {
  const open = async () => {
    const { a: buyer, b: seller, conversationId } = await connectPair(newer);
    const { id } = await buyer.call(offerRoutes.make, { params: { id: conversationId }, body: offerInput() });
    return { id, buyer, seller, params: { id } };
  };
  const all = [await open(), await open(), await open(), await open(), await open()] as const;
  const [withdrawn, declined, countered, calledOff, accepted] = all;
  await restoreAfter(async () => {
    await withdrawn.buyer.call(offerRoutes.withdraw, { params: withdrawn.params });
    await declined.seller.call(offerRoutes.decline, { params: declined.params });
    await countered.seller.call(offerRoutes.counter, { params: countered.params, body: offerInput() });
    const { sale } = await acceptOffer(calledOff.seller, calledOff);
    await calledOff.buyer.call(saleRoutes.callOff, { params: { id: sale!.id } });
    await acceptOffer(accepted.seller, accepted);
  });
  expect(await statusesIn('offers', [...all])).toEqual(['withdrawn', 'declined', 'withdrawn', 'withdrawn', 'open']);
});

test('a Hide stays, and a withdrawn Connect stays withdrawn', async () => {
  const add = () => addHomeowner(newer);
  const [me, hidden, dropped, asked] = [await add(), await add(), await add(), await add()];
  const act = (action: 'hide' | 'withdraw', other: TestMember) =>
    me.call(matchRoutes[action], { params: { id: matchIdOf(me.id, other.id) } });
  for (const other of [dropped, asked])
    await me.call(matchRoutes.connect, { params: { id: matchIdOf(me.id, other.id) } });
  await restoreAfter(async () => {
    await act('hide', hidden);
    await act('hide', await add());
    await act('withdraw', dropped);
  });
  const rows = await restored.ctx.db.select().from(tables.matchChoices).where(eq(tables.matchChoices.userId, me.id));
  const choices = rows.map(({ otherId, connectedAt, hiddenAt }) => [otherId, [!!connectedAt, !!hiddenAt]]);
  expect(Object.fromEntries(choices)).toEqual({ [hidden.id]: [false, true], [asked.id]: [true, false] });
});

test('a cancelled viewing or request stays cancelled', async () => {
  const { a, b, conversationId } = await connectPair(newer);
  const cancelled = await arrangeViewing({ visitor: a, owner: b, conversationId });
  const kept = await arrangeViewing({ visitor: b, owner: a, conversationId });
  const ask = (member: TestMember) => member.call(teamRoutes.submitRequest, { body: { kind: 'settlementFind' } });
  const requests = [await ask(a), await ask(b)];
  await restoreAfter(async () => {
    await b.call(viewingRoutes.cancel, { params: { id: cancelled.id } });
    await a.call(teamRoutes.cancelRequest, { params: { id: requests[0]!.id } });
  });
  expect(await statusesIn('viewings', [cancelled, kept])).toEqual(['cancelled', 'confirmed']);
  expect(await statusesIn('teamRequests', requests)).toEqual(['closed', 'submitted']);
});

test('a closed report stays closed, and a lifted suspension stays lifted unless another followed', async () => {
  const admin = await newer.addAdmin();
  const report = async () => {
    const { a, b: member } = await connectPair(newer);
    const file = async () => ({
      params: { id: (await a.call(safetyRoutes.report, { body: { reportedId: member.id, reason: 'Fraud' } })).id },
    });
    return { id: member.id, file, first: await file() };
  };
  const [cleared, reinstated, again] = [await report(), await report(), await report()];
  for (const { first } of [reinstated, again]) await admin.call(staffRoutes.suspendReported, first);
  await restoreAfter(async () => {
    await admin.call(staffRoutes.dismissReport, cleared.first);
    for (const { id } of [reinstated, again]) await admin.call(staffRoutes.reinstateMember, { params: { id } });
    await admin.call(staffRoutes.suspendReported, await again.file());
  });
  expect(await statusesIn('users', [cleared, reinstated, again])).toEqual(['active', 'active', 'suspended']);
  const staff = await restored.addAdmin();
  for (const { first } of [cleared, reinstated, again])
    expect((await staff.refusal(staffRoutes.reportEvidence, first)).message).toContain('private again');
});
