import { saleRoutes } from '@movematch/domain';
import { expect, onTestFinished, test } from 'vitest';
import { agreeSale, connectPair, finishMove, startTestServer, tables } from '../../testing';
import { copyTable } from '../../transfer/copyRows';
import { carryOverEndings } from './restoring';

const COPIED = ['users', 'suburbs', 'homes', 'profiles', 'conversations', 'offers', 'sales'];

test('a restore revives neither a sale that was called off nor the home of a member who has moved', async () => {
  const [newer, restored] = [await startTestServer(), await startTestServer()];
  onTestFinished(() => Promise.all([newer.close(), restored.close()]).then(() => undefined));
  const { a: buyer, b: seller, conversationId } = await connectPair(newer);
  const id = await agreeSale(buyer, seller, conversationId);
  for (const table of COPIED) await copyTable(newer.ctx.db, restored.ctx.db, table, () => undefined);
  await buyer.call(saleRoutes.callOff, { params: { id } });
  await finishMove(buyer);

  await carryOverEndings(restored.ctx, newer.ctx.db);
  const { db } = restored.ctx;
  expect(await db.select().from(tables.sales)).toMatchObject([{ status: 'calledOff', calledOffBy: 'buyer' }]);
  const states = (await db.select().from(tables.profiles)).map((row) => [row.userId, [row.homeState, row.isLooking]]);
  expect(Object.fromEntries(states)).toEqual({ [buyer.id]: ['sold', false], [seller.id]: ['forSale', true] });
});
