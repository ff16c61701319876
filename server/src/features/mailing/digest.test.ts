import { plusDays, profileRoutes, safetyRoutes, todayIn } from '@movematch/domain';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { DATABASE_KINDS, profileInput, submitIdentity, type ProfileOverrides, MailedMarket } from '../../testing';

const NEW_HOME = 'There is a new home that fits your plans';
const NEW_BUYER = 'Someone new may want to buy your home';
const HOBART = [{ suburb: 'Battery Point', state: 'TAS', postcode: '7004' }];
/** Owns a home that the usual member wants, and wants none of theirs. */
const SELLER: ProfileOverrides = { wantedAreas: HOBART };
const BUYER: ProfileOverrides = { ownedProperty: HOBART[0] };

describe.each(DATABASE_KINDS)('on the %s database', (kind) => {
  let market: MailedMarket;
  beforeEach(async () => {
    market = await MailedMarket.start(kind);
    await untilPerth(1, '14:00');
  });
  afterEach(() => market.close());

  async function untilPerth(daysOn: number, time: string) {
    market.server.clock.set(`${plusDays(todayIn('WA', market.server.clock.now()), daysOn)}T${time}:00+08:00`);
    await market.pass(0);
  }

  test("new fits, buyers and circles come in one mail, in the member's morning, and only while they are new", async () => {
    const member = await market.homeowner();
    await untilPerth(1, '14:00');
    const seller = await market.homeowner(SELLER);
    await market.homeowner(BUYER);
    await untilPerth(0, '20:00');
    await untilPerth(1, '06:50');
    expect(market.subjectsFor(member)).toEqual([]);
    await untilPerth(0, '07:05');
    expect(market.subjectsFor(member)).toEqual([`${NEW_HOME} (and 2 other updates)`]);
    expect(market.smtp.mailsTo(member.email)[0].text).toContain(NEW_BUYER);
    // The buyer buys from the member, who buys from the seller, who buys from the buyer.
    expect(market.smtp.mailsTo(member.email)[0].text).toContain('There is a new move circle for you');

    await market.homeowner({ ...BUYER, ownedProperty: { ...HOBART[0], type: 'villa' } });
    const reworded = { ...SELLER, ownedProperty: { description: 'Freshly painted', estValueAud: 1_250_000 } };
    await seller.call(profileRoutes.save, { body: profileInput(reworded, market.server.clock.now()) });
    await untilPerth(0, '09:00');
    expect(market.subjectsFor(member)).toHaveLength(1);
    await untilPerth(1, '08:00');
    await untilPerth(1, '08:00');
    expect(market.subjectsFor(member).slice(1)).toEqual([NEW_BUYER]);
  });

  test('a home that was blocked or paused before the morning is no news', async () => {
    const [blocker, other] = [await market.homeowner(BUYER), await market.homeowner(BUYER)];
    await untilPerth(1, '14:00');
    const seller = await market.homeowner({ wantedHome: { types: ['villa'] } });
    await blocker.call(safetyRoutes.blockMember, { params: seller });
    await untilPerth(1, '08:00');
    expect([blocker, other].map((member) => market.subjectsFor(member))).toEqual([[], [NEW_HOME]]);

    const inPerth = await market.homeowner({ wantedHome: { types: ['unit'] } });
    await untilPerth(1, '08:00');
    const unit = await market.homeowner({ ...SELLER, ownedProperty: { type: 'unit' } });
    await untilPerth(1, '05:00');
    await unit.call(profileRoutes.setPaused, { body: { paused: true } });
    await untilPerth(0, '08:00');
    expect(market.subjectsFor(inPerth).filter((subject) => subject.includes(NEW_HOME))).toEqual([]);
  });

  test('staff hear what waits in each queue when something has arrived', async () => {
    const admin = await market.confirm(await market.server.addAdmin());
    await untilPerth(1, '06:00');
    await submitIdentity(await market.homeowner({ verified: false }));
    await untilPerth(1, '06:00');
    await untilPerth(1, '06:00');
    expect(market.smtp.mailsTo(admin.email).map(({ text }) => text)).toEqual([
      expect.stringContaining('Identity checks: 1. Requests: 0. Reports: 0. Deletions: 0.'),
    ]);
  });
});
