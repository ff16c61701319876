import { saleRoutes } from '@movematch/domain';
import { expect, onTestFinished, test } from 'vitest';
import { agreeSale, connectPair, finishMove, startTestServer, tables } from '../../testing';
import { copyTable } from '../../transfer/copyRows';
import { carryOverEndings } from './restoring';

const COPIED = ['users', 'suburbs', 'homes', 'profiles', 'conversations', 'offers', 'sales', 'sale_steps'];

test('a restore ends again each sale and move that has ended since', async () => {
  const [newer, restored] = [await startTestServer(), await startTestServer()];
  onTestFinished(() => Promise.all([newer.close(), restored.close()]).then(() => undefined));
  const startSale = async () => {
    const { a: buyer, b: seller, conversationId } = await connectPair(newer);
    const id = await agreeSale(buyer, seller, conversationId);
    return { buyer, seller, params: { id, step: 'settled' as const } };
  };
  const [calledOff, settled, unsettled] = [await startSale(), await startSale(), await startSale()];
  await unsettled.buyer.call(saleRoutes.tickStep, unsettled);
  for (const table of COPIED) await copyTable(newer.ctx.db, restored.ctx.db, table, () => undefined);

  await calledOff.buyer.call(saleRoutes.callOff, { params: calledOff.params });
  await finishMove(calledOff.buyer);
  await settled.seller.call(saleRoutes.tickStep, settled);
  await unsettled.seller.call(saleRoutes.untickStep, unsettled);
  await unsettled.seller.call(saleRoutes.callOff, { params: unsettled.params });

  const { sales, saleSteps, profiles } = tables;
  const stateOf = async ({ ctx: { db } }: typeof newer) => ({
    sales: await db.select({ status: sales.status, calledOffBy: sales.calledOffBy }).from(sales).orderBy(sales.id),
    steps: await db.select().from(saleSteps),
    profiles: await db.select().from(profiles).orderBy(profiles.userId),
  });
  for (let run = 0; run < 2; run++) {
    await carryOverEndings(restored.ctx, newer.ctx.db);
    expect(await stateOf(restored)).toEqual(await stateOf(newer));
  }
});
