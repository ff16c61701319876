import { DAY_MS, matchRoutes, privacyRoutes, profileRoutes as routes, saleRoutes } from '@movematch/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  addHomeowner,
  finishMove,
  profileInput,
  reloadMarket,
  startTestServer,
  tables,
  type ProfileOverrides,
  type TestMember,
  type TestServer,
} from '../../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { RATE_LIMIT_SCALE: '1' } })));
afterAll(() => server.close());
// A market of two, where every change in a count is about the one other member.
beforeEach(async () => {
  await server.ctx.db.delete(tables.profiles);
  await reloadMarket(server.ctx);
});

const input = (overrides: ProfileOverrides) => ({ body: profileInput(overrides, server.clock.now()) });
const estimating = (estValueAud: number) => input({ ownedProperty: { estValueAud } });

/** Finds where `isAbove` turns true, as a prying member would. Gives the range left when they can learn no more. */
async function bisect(low: number, high: number, isAbove: (guess: number) => Promise<boolean | undefined>) {
  while (high - low > 1) {
    const guess = Math.floor((low + high) / 2);
    const answer = await isAbove(guess);
    if (answer === undefined) break;
    [low, high] = answer ? [low, guess] : [guess, high];
  }
  return { low, high };
}

const counts = (member: TestMember) => member.call(matchRoutes.counts);

/** What the member concludes of the other's estimate, from the top price at which their home starts to fit. */
async function guessEstimate(member: TestMember) {
  const { high } = await bisect(1_000_003, 1_400_001, async (priceMaxAud) => {
    await member.call(routes.save, input({ wantedHome: { priceMaxAud } }));
    return (await counts(member)).fits > 0;
  });
  return high;
}

test.each([true, false])('bisecting a price cannot tell close estimates apart (verified: %s)', async (verified) => {
  const other = await addHomeowner(server);
  const member = await addHomeowner(server, { verified });
  const guesses = [];
  for (const estValueAud of [1_287_654, 1_266_001, 1_319_999, 1_400_000]) {
    await other.call(routes.save, estimating(estValueAud));
    guesses.push(await guessEstimate(member));
  }
  expect(guesses.slice(1, 3)).toEqual([guesses[1], guesses[1]]);
  expect(Math.abs(guesses[0]! * 1.1 - 1_287_654)).toBeGreaterThan(1000);
  // The probe does work: a home in another step gives another answer.
  expect(guesses[3]).toBeGreaterThan(guesses[1]!);
});

test.each([true, false])("bisecting an estimate cannot find the other's budget (verified: %s)", async (verified) => {
  await addHomeowner(server, { wantedHome: { priceMaxAud: 1_398_765 } });
  const member = await addHomeowner(server, { verified });
  const { low, high } = await bisect(1_000_003, 2_000_001, async (guess) => {
    const { status } = await member.send(routes.save, estimating(guess));
    return status === 429 ? undefined : (await counts(member)).buyers === 0;
  });
  const guess = (low + high) / 2 / 1.1;
  expect(Math.abs(guess - 1_398_765)).toBeGreaterThan(5000);
  expect(Math.abs(guess - 1_398_765)).toBeLessThan(50_000);
});

test("an unverified member's cards are the same whatever they edit, and their first counts are exact", async () => {
  await addHomeowner(server, { ownedProperty: { estValueAud: 1_287_654 } });
  const member = await addHomeowner(server, { verified: false });
  const seen = [];
  for (const priceMaxAud of [1_170_594, 1_170_595]) {
    const { wantedHome } = await member.call(routes.save, input({ wantedHome: { priceMaxAud } }));
    const { items } = await member.call(matchRoutes.list);
    seen.push([wantedHome.priceMaxAud, (await counts(member)).fits, items]);
  }
  expect(seen).toEqual([
    [1_170_594, 0, [{ locked: true }]],
    [1_170_595, 1, [{ locked: true }]],
  ]);
});

test('once verified, only a changed end of the price range is rounded, and outwards', async () => {
  const member = await addHomeowner(server);
  const save = async (wantedHome: ProfileOverrides['wantedHome']) => {
    const saved = (await member.call(routes.save, input({ wantedHome }))).wantedHome;
    return [saved.priceMinAud, saved.priceMaxAud];
  };
  expect(await save({ bedsMax: 5 })).toEqual([876_000, 1_456_000]);
  expect(await save({ priceMaxAud: 1_400_001 })).toEqual([876_000, 1_450_000]);
  expect(await save({ priceMinAud: 849_999, priceMaxAud: 1_450_000 })).toEqual([800_000, 1_450_000]);
});

test('an estimate takes four new values in any 30 days, and going back is free', async () => {
  const member = await addHomeowner(server);
  const passDays = (days: number) => (server.clock.advance(days * DAY_MS), member.signInAgain());
  await member.call(routes.save, estimating(900_001));
  await passDays(10);
  for (const estimate of [900_002, 900_003, 900_004]) await member.call(routes.save, estimating(estimate));

  const refusal = await member.refusal(routes.save, estimating(900_005));
  expect(refusal).toMatchObject({
    status: 429,
    fields: { 'ownedProperty.estValueAud': expect.stringMatching(/20 days/) },
  });
  expect((await member.call(routes.read)).ownedProperty.estValueAud).toBe(900_004);
  for (const earlier of [1_234_000, 900_002, 900_001]) await member.call(routes.save, estimating(earlier));

  await passDays(20);
  await member.call(routes.save, estimating(900_005));
  expect((await member.refusal(routes.save, estimating(900_006))).status).toBe(429);
});

test("the home's suburb has its own four, which a new move does not renew, and the export lists them", async () => {
  const member = await addHomeowner(server);
  const living = (suburb: string, postcode: string) => input({ ownedProperty: { suburb, postcode } });
  await member.call(routes.save, estimating(900_001));
  for (const suburb of ['Claremont', 'Swanbourne', 'Mount Claremont'])
    await member.call(routes.save, living(suburb, '6010'));
  await member.call(routes.save, living('Subiaco', '6008'));
  await finishMove(member);
  await member.call(saleRoutes.startNewMove);

  expect((await member.refusal(routes.save, living('Floreat', '6014'))).fields).toHaveProperty([
    'ownedProperty.suburb',
  ]);
  expect((await member.call(routes.save, living('Cottesloe', '6011'))).wantedHome.priceMinAud).toBe(850_000);
  const { heldFigures } = await member.call(privacyRoutes.exportData);
  expect(heldFigures.map(({ value }) => value)).toEqual(expect.arrayContaining([900_001, 'Subiaco WA 6008']));
});
