import { accountRoutes, plusDays, profileRoutes as routes, todayIn } from '@movematch/domain';
import { findSuburb } from '@movematch/domain/suburbs';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  addHomeowner,
  DATABASE_KINDS,
  profileInput,
  startTestServer,
  tables,
  type ProfileOverrides,
  type TestServer,
} from '../../testing';
import { loadPublicHomes, memberToday } from '.';
import { followSuburbFile } from './suburbs';

const RICHMOND = { suburb: 'Richmond', state: 'VIC', postcode: '3121' };
const ST_KILDA = { suburb: 'St Kilda', state: 'VIC', postcode: '3182' };
const HOUR_MS = 3_600_000;

describe.each(DATABASE_KINDS)('profiles on %s', (database) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ database, env: { RATE_LIMIT_SCALE: '1' } });
  });
  afterAll(() => server.close());

  const input = (overrides?: ProfileOverrides) => ({ body: profileInput(overrides, server.clock.now()) });

  it('has none at first, then returns what was saved with ids and centres', async () => {
    const member = await server.addMember({ verified: false });
    expect((await member.refusal(routes.read)).status).toBe(404);

    const { body } = input({ wantedAreas: [ST_KILDA, RICHMOND] });
    const saved = await member.call(routes.save, { body });
    const { lat, lng } = findSuburb(ST_KILDA)!;
    expect(saved).toMatchObject(body);
    expect(saved.wantedAreas[0]).toEqual({ ...ST_KILDA, lat, lng, id: expect.any(String) });
    expect(await member.call(routes.read)).toEqual(saved);
    expect((await member.call(accountRoutes.me)).hasProfile).toBe(true);
  });

  it('takes its own answer back as input, and keeps the id of the home', async () => {
    const member = await addHomeowner(server);
    const again = await member.call(routes.save, { body: member.profile });
    expect(again).toEqual({
      ...member.profile,
      ownedProperty: { ...member.profile.ownedProperty, updatedAt: expect.any(String) },
    });
  });

  it('looks up centres itself, spells suburbs its own way and drops a repeated area', async () => {
    const member = await server.addMember();
    const typed = { suburb: ' saint  KILDA ', state: 'vic', postcode: 3182, lat: 0, lng: 0 };
    const saved = await member.call(
      routes.save,
      input({ ownedProperty: typed, wantedAreas: [typed, RICHMOND, ST_KILDA] }),
    );
    expect(saved.ownedProperty).toMatchObject({ ...ST_KILDA, lat: findSuburb(ST_KILDA)!.lat });
    expect(saved.wantedAreas).toMatchObject([ST_KILDA, RICHMOND]);
  });

  it('names every unknown suburb, and leaves the saved profile alone', async () => {
    const member = await addHomeowner(server);
    const refusal = await member.refusal(
      routes.save,
      input({ ownedProperty: { suburb: 'Atlantis' }, wantedAreas: [RICHMOND, { ...RICHMOND, state: 'WA' }] }),
    );
    expect(refusal.status).toBe(400);
    expect(refusal.fields).toEqual({
      'ownedProperty.suburb': expect.stringContaining('Atlantis WA 6011'),
      'wantedAreas.1.suburb': expect.stringContaining('Richmond WA 3121'),
    });
    expect(await member.call(routes.read)).toEqual(member.profile);
  });

  it('saves many members who choose the same new suburbs at once', async () => {
    const areas = [
      { suburb: 'Glenelg', state: 'SA', postcode: '5045' },
      { suburb: 'Norwood', state: 'SA', postcode: '5067' },
    ];
    const orders = [areas, areas.toReversed(), areas, areas.toReversed()];
    const members = await Promise.all(orders.map((wantedAreas) => addHomeowner(server, { wantedAreas })));
    expect(members.map((member) => member.profile.wantedAreas)).toMatchObject(orders);
  });

  it('makes one broker request however often the choice is saved, and keeps the choice when finance is left out', async () => {
    const member = await addHomeowner(server, { finance: { mode: 'broker' } });
    await member.call(routes.save, { body: member.profile });
    const saved = await member.call(routes.save, { body: { ...member.profile, finance: undefined } });
    const requests = await server.ctx.db
      .select()
      .from(tables.teamRequests)
      .where(eq(tables.teamRequests.userId, member.id));
    expect(saved.finance.mode).toBe('broker');
    expect(requests).toMatchObject([{ kind: 'broker', status: 'submitted' }]);
  });

  it('shows other members a value band and nothing of the plans', async () => {
    const member = await addHomeowner(server);
    const { userId, estValueAud, updatedAt, ...shown } = member.profile.ownedProperty;
    const homes = await loadPublicHomes(server.ctx, [member.id, (await server.addMember()).id]);
    expect([...homes]).toEqual([[member.id, { ...shown, valueBand: { minAud: 1_200_000, maxAud: 1_300_000 } }]]);
  });

  it('pauses and resumes, but never lifts a suspension', async () => {
    const member = await addHomeowner(server);
    expect((await member.call(routes.setPaused, { body: { paused: true } })).status).toBe('paused');
    await member.call(routes.save, { body: member.profile });
    expect((await member.call(accountRoutes.me)).status).toBe('paused');
    expect((await member.call(routes.setPaused, { body: { paused: false } })).status).toBe('active');

    await member.update({ suspendedAt: server.clock.now() });
    expect((await member.refusal(routes.setPaused, { body: { paused: false } })).code).toBe('suspended');
    expect((await member.call(accountRoutes.me)).status).toBe('suspended');
  });

  it('follows a replaced suburb file, and still opens and saves a suburb that has left it', async () => {
    const hobart = { suburb: 'Sandy Bay', state: 'TAS', postcode: '7005' };
    const darwin = { suburb: 'Fannie Bay', state: 'NT', postcode: '0820' };
    const member = await addHomeowner(server, { ownedProperty: hobart, wantedAreas: [darwin] });
    const { db } = server.ctx;
    await db.update(tables.suburbs).set({ lat: -40, lng: 140 }).where(eq(tables.suburbs.name, hobart.suburb));
    await db.update(tables.suburbs).set({ name: 'Old Fannie Bay' }).where(eq(tables.suburbs.name, darwin.suburb));

    await followSuburbFile(server.ctx);

    const profile = await member.call(routes.read);
    const { lat, lng } = findSuburb(hobart)!;
    expect(profile.ownedProperty).toMatchObject({ lat, lng });
    expect((await member.call(routes.save, { body: profile })).wantedAreas).toEqual([
      { ...member.profile.wantedAreas[0], suburb: 'Old Fannie Bay' },
    ]);
    expect((await (await server.addMember()).refusal(routes.save, { body: profile })).status).toBe(400);
  });

  it("keeps the owner's answers and strata fee through a save that leaves them out, and shows them to others", async () => {
    const stated = { baths: 2.5, features: { singleLevel: true, lift: false }, strataQuarterlyAud: 950 };
    const member = await addHomeowner(server, {
      ownedProperty: { ...stated, features: { ...stated.features, pool: null } },
    });
    await member.call(routes.save, input({ ownedProperty: { baths: 2.5, cars: 2 } }));
    const { baths, features, strataQuarterlyAud } = (await loadPublicHomes(server.ctx, [member.id])).get(member.id)!;
    expect({ baths, features, strataQuarterlyAud }).toEqual(stated);

    const cleared = await member.call(
      routes.save,
      input({ ownedProperty: { features: {}, strataQuarterlyAud: null } }),
    );
    expect([cleared.ownedProperty.features, cleared.ownedProperty.strataQuarterlyAud]).toEqual([{}, null]);
  });

  it('refuses a house with no bedrooms unless it was saved that way', async () => {
    const member = await addHomeowner(server);
    const none = input({ ownedProperty: { beds: 0, cars: 3 } });
    expect((await member.refusal(routes.save, none)).fields).toHaveProperty(['ownedProperty.beds']);
    await server.ctx.db.update(tables.profiles).set({ beds: 0 }).where(eq(tables.profiles.userId, member.id));
    expect((await member.call(routes.save, none)).ownedProperty).toMatchObject({ beds: 0, cars: 3 });
  });

  it("judges the past by the date in the home's state, and only for a date that changes", async () => {
    // 15:00 UTC is before midnight in Perth and after it in Victoria.
    server.clock.advance(39 * HOUR_MS - (server.clock.now().getTime() % (24 * HOUR_MS)));
    const perthToday = todayIn('WA', server.clock.now());
    const timeframe = { earliest: perthToday, latest: plusDays(perthToday, 20) };
    const member = await addHomeowner(server, { timeframe });
    const victorian = await server.addMember();
    expect(await memberToday(server.ctx, member.id)).toBe(perthToday);
    expect((await victorian.refusal(routes.save, input({ timeframe, ownedProperty: RICHMOND }))).fields).toEqual({
      'timeframe.earliest': expect.stringContaining('in the past'),
    });

    server.clock.advance(30 * 24 * HOUR_MS);
    await member.signInAgain();
    const edited = await member.call(routes.save, input({ timeframe, ownedProperty: { beds: 5 } }));
    expect(edited.ownedProperty.beds).toBe(5);
    const moved = await member.refusal(
      routes.save,
      input({ timeframe: { ...timeframe, earliest: plusDays(perthToday, 1) } }),
    );
    expect(Object.keys(moved.fields!)).toEqual(['timeframe.earliest']);
  });
});
