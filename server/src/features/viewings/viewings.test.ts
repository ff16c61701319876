import { setTimeout as sleep } from 'node:timers/promises';
import {
  BLANK_WORKSHEET,
  chatRoutes,
  DAY_MS,
  detailsRoutes,
  privacyRoutes,
  safetyRoutes,
  saleRoutes,
  staffRoutes,
  viewingRoutes as routes,
  worksheetRoutes,
  type ErrorBody,
  type Viewing,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import {
  addHomeowner,
  agreeSale,
  arrangeViewing,
  askToView,
  connectMembers,
  connectPair,
  DATABASE_KINDS,
  finishMove,
  tables,
  TEST_ADDRESS,
  theirHomeId,
  viewingTime,
  type TestMember,
  type TestServer,
} from '../../testing';
import { serveSuite } from '../../testing/suite';

let server: TestServer;
let admin: TestMember;
const keep = (started: TestServer, staff: TestMember) => ([server, admin] = [started, staff]);

async function meet() {
  const { a: visitor, b: owner, conversationId } = await connectPair(server);
  return { visitor, owner, conversationId, params: { id: conversationId } };
}
const on = <Body extends object>({ id, version }: Viewing, body = {} as Body) => ({
  params: { id },
  body: { version, ...body },
});
const addressSeenBy = async (member: TestMember, id: string) =>
  (await member.call(detailsRoutes.read, { params: { id } })).theirs.address;
const linesOf = async (member: TestMember, id: string) =>
  (await member.call(chatRoutes.messages, { params: { id } })).items.map(({ text }) => text?.split(':')[0]);

describe('arranging a viewing', () => {
  serveSuite('embedded', keep);
  afterEach(() => server.clock.set(new Date()));

  test("the time is the home's, and the owner's confirmation shares the address", async () => {
    server.clock.set('2030-03-30T00:00:00Z');
    const visitor = await addHomeowner(server, { firstName: 'Alex' });
    const ownedProperty = { suburb: 'Broken Hill', state: 'NSW', postcode: '2880' };
    const owner = await addHomeowner(server, { firstName: 'Blair', ownedProperty });
    const id = await connectMembers(server, visitor.id, owner.id);
    const socket = await owner.openSocket();

    const body = { homeId: await theirHomeId(visitor, id), date: '7 April 2030', time: '2.30am' };
    const repeated = await visitor.refusal(routes.propose, { params: { id }, body });
    expect(repeated.fields?.time).toMatch(/comes twice/);
    const asked = await askToView(visitor, id, { date: '7 April 2030', time: '2.30pm' });
    expect(asked).toMatchObject({ startsAt: '2030-04-07T05:00:00.000Z', role: 'visitor', status: 'proposed' });
    expect(await socket.next('message.new')).toMatchObject({
      kind: 'system',
      viewingId: asked.id,
      text: 'Viewing proposed: Sun 7 Apr, 2:30 pm Broken Hill time',
    });

    expect((await visitor.refusal(routes.accept, on(asked))).code).toBe('viewing_wrong_party');
    expect((await visitor.refusal(routes.calendar, { params: asked })).code).toBe('viewing_not_confirmed');
    expect((await owner.refusal(routes.accept, on(asked))).fields).toHaveProperty('address');
    await owner.call(routes.accept, on(asked, { address: '1; Oxide St\nEND:VEVENT' }));
    expect(await addressSeenBy(visitor, id)).toBe('1; Oxide St END:VEVENT, Broken Hill NSW 2880');
    expect(await addressSeenBy(owner, id)).toBeNull();

    const { fileName, text } = await visitor.call(routes.calendar, { params: asked });
    expect(fileName).toBe('viewing-2030-04-07.ics');
    expect(text.split('\r\n')).toEqual(
      expect.arrayContaining([
        `UID:${asked.id}`,
        'SEQUENCE:2',
        'DTSTART:20300407T050000Z',
        'DTEND:20300407T053000Z',
        'SUMMARY:Viewing with Blair T.',
        'LOCATION:1\\; Oxide St END:VEVENT\\, Broken Hill NSW 2880',
      ]),
    );
  });

  test('an address given with a suggested time is held until the visitor confirms, and can be taken back', async () => {
    const { visitor, owner, conversationId, params } = await meet();
    const asked = await askToView(visitor, conversationId);
    const suggested = await owner.call(routes.suggest, on(asked, { ...viewingTime(8), address: TEST_ADDRESS }));
    expect(await addressSeenBy(visitor, conversationId)).toBeNull();
    expect((await owner.call(detailsRoutes.read, { params })).mine.heldAddress).toContain(TEST_ADDRESS);

    await visitor.call(routes.accept, on(suggested));
    expect(await addressSeenBy(visitor, conversationId)).toContain(TEST_ADDRESS);
    await owner.call(detailsRoutes.change, { params, body: { address: null } });
    expect(await addressSeenBy(visitor, conversationId)).toBeNull();
    expect((await visitor.call(routes.calendar, { params: asked })).text).not.toContain('Invented');
  });

  test('each action can be repeated, and adds one line', async () => {
    const { visitor, owner, conversationId } = await meet();
    const twice = async <Result>(action: () => Promise<Result>) => {
      const first = await action();
      expect(await action()).toEqual(first);
      return first;
    };
    const asked = await twice(() => askToView(visitor, conversationId));
    const confirmed = await twice(() => owner.call(routes.accept, on(asked, { address: TEST_ADDRESS })));
    const moved = await twice(() => visitor.call(routes.suggest, on(confirmed, viewingTime(9))));
    expect(moved).toMatchObject({ id: asked.id, status: 'proposed', proposedBy: 'visitor' });
    expect((await owner.refusal(routes.accept, on(asked))).code).toBe('viewing_changed');
    expect(await twice(() => owner.call(routes.cancel, { params: asked }))).toMatchObject({ cancelledBy: 'owner' });

    expect(await linesOf(visitor, conversationId)).toEqual([
      'Viewing proposed',
      'Viewing confirmed',
      'New time suggested for the viewing',
      'Viewing cancelled',
    ]);
    expect((await owner.refusal(routes.accept, on(moved))).details).toEqual({ status: 'cancelled' });
  });

  test("each home has one viewing coming up, until the clock ends it, and nobody else's home has any", async () => {
    const { visitor, owner, conversationId, params } = await meet();
    const later = await askToView(visitor, conversationId, viewingTime(3));
    const sooner = await arrangeViewing({ visitor: owner, owner: visitor, conversationId }, { when: viewingTime(2) });
    const upcoming = async () => (await visitor.call(routes.upcoming)).items.map(({ id }) => id);
    expect(await upcoming()).toEqual([sooner.id, later.id]);

    const body = { ...viewingTime(4), homeId: later.homeId };
    expect((await visitor.refusal(routes.propose, { params, body })).details).toEqual({ viewingId: later.id });
    const elsewhere = await meet();
    expect((await elsewhere.visitor.refusal(routes.propose, { ...elsewhere, body })).code).toBe('not_found');

    server.clock.advance(5 * DAY_MS);
    await Promise.all([visitor.signInAgain(), owner.signInAgain()]);
    expect(await upcoming()).toEqual([]);
    expect((await owner.refusal(routes.accept, on(later))).details).toEqual({ status: 'lapsed' });
    expect((await owner.refusal(routes.cancel, on(sooner))).details).toEqual({ status: 'past' });
    expect((await askToView(visitor, conversationId, viewingTime(10))).id).not.toBe(later.id);
  });

  test('moving house ends its viewings, and a new move starts with nothing shared and a blank worksheet', async () => {
    const pair = await meet();
    const { visitor, owner, conversationId, params } = pair;
    const { id, homeId } = await arrangeViewing(pair);
    await owner.call(worksheetRoutes.save, { body: { loanOwingAud: '120k' } });
    await finishMove(owner);
    expect((await visitor.call(routes.read, { params: { id } })).status).toBe('cancelled');
    const again = await visitor.refusal(routes.propose, { params, body: { ...viewingTime(), homeId } });
    expect(again.code).toBe('move_ended');

    expect((await owner.call(worksheetRoutes.read)).sale.loanOwingAud).toBe(120_000);
    await owner.call(saleRoutes.startNewMove);
    expect(await addressSeenBy(visitor, conversationId)).toBeNull();
    expect(await owner.call(worksheetRoutes.read)).toEqual(BLANK_WORKSHEET);
  });

  test("a settled sale cancels other visitors' viewings of the home, and keeps its buyer's", async () => {
    const pair = await meet();
    const { visitor: buyer, owner, conversationId } = pair;
    const backUp = await addHomeowner(server);
    const backUpChat = await connectMembers(server, backUp.id, owner.id);
    const kept = [await arrangeViewing(pair), await askToView(owner, backUpChat)];
    const cancelled = await arrangeViewing({ visitor: backUp, owner, conversationId: backUpChat });
    const upcoming = async () => (await owner.call(routes.upcoming)).items.map(({ id }) => id).sort();

    const id = await agreeSale(buyer, owner, conversationId);
    expect(await upcoming()).toContain(cancelled.id);
    await buyer.call(saleRoutes.tickStep, { params: { id, step: 'settled' } });
    expect(await upcoming()).toEqual(kept.map(({ id }) => id).sort());
    expect((await linesOf(backUp, backUpChat)).at(-1)).toBe('Viewing cancelled');
  });

  test.each([
    ['selling', 'visitor'],
    ['buying', 'owner'],
  ] as const)('%s elsewhere leaves only the viewing in which the member is the %s', async (half, role) => {
    const pair = await meet();
    await arrangeViewing(pair);
    await askToView(pair.owner, pair.conversationId);
    await pair.owner.call(saleRoutes.markDoneElsewhere, { params: { half } });
    expect((await pair.owner.call(routes.upcoming)).items).toMatchObject([{ role }]);
  });

  test.each(['suspension', 'deletion'])("an owner's %s cancels it and tells the visitor", async (ending) => {
    const pair = await meet();
    const { visitor, owner, conversationId } = pair;
    const { id } = await arrangeViewing(pair);
    if (ending === 'deletion') await owner.call(privacyRoutes.requestDeletion);
    else {
      const report = await visitor.call(safetyRoutes.report, { body: { conversationId, reason: 'Rude' } });
      await admin.call(staffRoutes.suspendReported, { params: report });
    }
    const viewing = await visitor.call(routes.read, { params: { id } });
    expect(viewing).toMatchObject({ status: 'cancelled', cancelledBy: null });
    expect([viewing.other, viewing.home].map(Boolean)).toEqual(Array(2).fill(ending === 'suspension'));
    expect((await linesOf(visitor, conversationId)).at(-1)).toBe('Viewing cancelled');
  });
});

describe.each(DATABASE_KINDS)('races on the %s database', (database) => {
  serveSuite(database, keep);

  const HEAD_STARTS = [-15, -2, 0, 2, 15];
  const race = (headStart: number, first: () => Promise<Response>, second: () => Promise<Response>) =>
    Promise.all([sleep(Math.max(0, -headStart)).then(first), sleep(Math.max(0, headStart)).then(second)]);

  test('accept against a new time: only a time that both have seen is confirmed', async () => {
    for (const headStart of HEAD_STARTS) {
      const { visitor, owner, conversationId } = await meet();
      const asked = await askToView(visitor, conversationId);
      const [accept, suggest] = await race(
        headStart,
        () => owner.send(routes.accept, on(asked, { address: TEST_ADDRESS })),
        () => visitor.send(routes.suggest, on(asked, viewingTime(8))),
      );
      const lost = (await (accept.ok ? suggest : accept).json()) as ErrorBody;
      expect(lost).toMatchObject({
        code: 'viewing_changed',
        details: { status: accept.ok ? 'confirmed' : 'proposed' },
      });
      expect((await visitor.call(routes.read, { params: asked })).startsAt === asked.startsAt).toBe(accept.ok);
      expect(Boolean(await addressSeenBy(visitor, conversationId))).toBe(accept.ok);
    }
  });

  test('both propose at once, and one viewing is made', async () => {
    const { visitor, owner, conversationId, params } = await meet();
    const body = { homeId: await theirHomeId(visitor, conversationId), ...viewingTime() };
    const replies = await race(
      0,
      () => visitor.send(routes.propose, { params, body }),
      () => owner.send(routes.propose, { params, body: { ...body, address: TEST_ADDRESS } }),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('accept against a block: neither the viewing nor the address survives', async () => {
    const { viewings, sharedDetails } = tables;
    for (const headStart of HEAD_STARTS) {
      const { visitor, owner, conversationId, params } = await meet();
      const asked = await askToView(visitor, conversationId);
      await race(
        headStart,
        () => owner.send(routes.accept, on(asked, { address: TEST_ADDRESS })),
        () => visitor.send(safetyRoutes.blockConversation, { params }),
      );
      const [row] = await server.ctx.db.select().from(viewings).where(eq(viewings.id, asked.id));
      expect(row?.status).toBe('cancelled');
      expect(await server.ctx.db.$count(sharedDetails, eq(sharedDetails.userId, owner.id))).toBe(0);
    }
  });
});
