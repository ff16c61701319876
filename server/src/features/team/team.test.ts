import {
  offerRoutes,
  plusDays,
  privacyRoutes,
  profileRoutes,
  QUEUE_COUNT_CAP,
  safetyRoutes,
  teamRoutes as routes,
  teamStaffRoutes as staffRoutes,
  todayIn,
  type RequestKind,
  type RequestStatus,
  type TeamRequest,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { addHomeowner, connectPair, DATABASE_KINDS, tables, type TestMember, type TestServer } from '../../testing';
import { serveSuite } from '../../testing/suite';

const OWN = { name: 'Olive Own', firm: 'Own Conveyancing', licence: 'Lic. 0042L' };
const PAT = { name: 'Pat Lee', firm: 'Lee Settlements', licence: 'SA 1234', phone: '08 9123 4567', email: null };
const SAM = { name: 'Sam Ng', firm: 'Ng Legal', licence: '77', phone: null, email: 'sam@example.com' };

describe.each(DATABASE_KINDS)('the move team on %s', (database) => {
  let server: TestServer;
  let staff: TestMember;
  let member: TestMember;
  serveSuite(database, (...started) => ([server, staff] = started));
  beforeEach(async () => {
    await server.ctx.db.delete(tables.teamRequests);
    await server.ctx.db.delete(tables.teamContacts);
    member = await addHomeowner(server, { finance: { mode: 'undecided' } });
  });

  const ask = (kind: RequestKind = 'settlementFind', who = member) =>
    who.call(routes.submitRequest, { body: { kind } });
  const on = ({ id, version }: TeamRequest, body = {}) => ({ params: { id }, body: { version, ...body } });
  const change = (request: TeamRequest, status: RequestStatus, contact?: typeof PAT | typeof SAM) =>
    staff.call(staffRoutes.changeTeamRequest, {
      params: { id: request.id },
      body: { version: request.version, status, contact },
    });
  const assigned = async (contact: typeof PAT | typeof SAM = PAT) => change(await ask(), 'contactAssigned', contact);
  const myTeam = () => member.call(routes.overview);
  const myRequests = async () => (await member.call(routes.requests)).items;
  const causes = (request: TeamRequest | null) => request?.timeline.map((step) => step.cause);
  const statusesOf = async (responses: Promise<Response>[]) =>
    (await Promise.all(responses)).map((response) => response.status).sort();

  describe('finding an agent', () => {
    test('goes from Submitted to an agent, with a dated timeline, live and audited', async () => {
      const socket = await member.openSocket();
      const request = await ask();
      expect(request).toMatchObject({ userId: member.id, status: 'submitted', contactName: null, topics: [] });
      await socket.next('changed', ({ topics }) => topics.includes('team'));

      const offered = await change(await change(request, 'inProgress'), 'contactAssigned', PAT);
      await socket.next('changed', ({ topics }) => topics.includes('team'));
      expect((await myRequests())[0]).toMatchObject({ status: 'contactAssigned', contactName: 'Pat Lee' });

      await member.call(routes.chooseAgent, on(offered));
      expect(await member.call(routes.chooseAgent, on(offered))).toMatchObject({ ...PAT, source: 'found' });
      const { agent, latest } = await myTeam();
      expect(agent?.name).toBe('Pat Lee');
      expect(latest.settlementFind?.timeline).toMatchObject([
        { status: 'submitted', at: request.createdAt },
        { status: 'inProgress' },
        { status: 'contactAssigned', contact: { name: 'Pat Lee' } },
        { status: 'closed', cause: 'agentChosen' },
      ]);
      const audit = await server.ctx.db.select().from(tables.auditLog).where(eq(tables.auditLog.memberId, member.id));
      expect(audit.map((entry) => entry.action).sort()).toEqual([
        'teamRequest.contactAssigned',
        'teamRequest.inProgress',
      ]);
      socket.io.close();
    });

    test('asking for someone else keeps the place in the queue, and the contact is not suggested again', async () => {
      const first = await assigned();
      const again = on(first, { reason: 'Too far away' });
      await member.call(routes.askForSomeoneElse, again);
      const back = await member.call(routes.askForSomeoneElse, again);
      expect(back).toMatchObject({ status: 'submitted', contact: null, createdAt: first.createdAt });
      expect(causes(back)).toEqual(['requested', 'staff', 'someoneElse']);
      expect((await member.refusal(routes.chooseAgent, on(back))).code).toBe('no_contact_assigned');

      const file = await change(back, 'contactAssigned', SAM);
      expect(file.timeline[2]?.reason).toBe('Too far away');
      expect(file.suggestions).toMatchObject([SAM]);
    });

    test('a member never gets a contact whom they have not seen', async () => {
      const seen = await assigned();
      await change(seen, 'contactAssigned', SAM);
      expect((await member.refusal(routes.chooseAgent, on(seen))).code).toBe('request_changed');
      expect(await member.call(routes.agent)).toBeNull();
    });

    test('a contact can be used after staff close the request, but not after a cancellation or a new search', async () => {
      const cancelled = await member.call(routes.cancelRequest, { params: { id: (await assigned()).id } });
      expect((await member.refusal(routes.chooseAgent, on(cancelled))).code).toBe('request_closed');

      const closed = await change(await assigned(), 'closed');
      const newer = await ask();
      expect((await member.refusal(routes.chooseAgent, on(closed))).code).toBe('request_closed');
      await member.call(routes.cancelRequest, { params: { id: newer.id } });
      expect((await member.call(routes.chooseAgent, on(closed))).name).toBe('Pat Lee');
    });

    test('a repeat may add a note but never overwrites one', async () => {
      const { id } = await ask();
      const noted = await member.call(routes.submitRequest, { body: { kind: 'settlementFind', note: 'Mornings' } });
      expect(noted).toMatchObject({ id, note: 'Mornings' });
      const refusal = await member.refusal(routes.submitRequest, { body: { kind: 'settlementFind', note: 'Nights' } });
      expect(refusal).toMatchObject({ code: 'request_already_open', details: { requestId: id } });
      await member.call(routes.editRequest, { params: { id }, body: { note: 'Nights', phone: '0412 345 678' } });
      expect(await ask()).toMatchObject({ id, note: 'Nights', phone: '0412 345 678' });
    });
  });

  describe('switching', () => {
    test('the plain calls replace one choice with the other', async () => {
      await ask();
      await member.call(routes.saveAgent, { body: OWN });
      expect(await member.call(routes.agent)).toMatchObject({ ...OWN, source: 'own' });
      expect(causes((await myTeam()).latest.settlementFind)).toEqual(['requested', 'ownAgent']);

      await ask();
      expect(await myTeam()).toMatchObject({ agent: null, latest: { settlementFind: { status: 'submitted' } } });
    });

    test('a switch that the member has not confirmed changes nothing', async () => {
      const unconfirmed = { switchConfirmed: false };
      await member.call(routes.saveAgent, { body: { ...OWN, ...unconfirmed } });
      const find = { body: { kind: 'settlementFind', ...unconfirmed } };
      expect((await member.refusal(routes.submitRequest, find)).code).toBe('switch_unconfirmed');
      expect((await myTeam()).agent).toMatchObject(OWN);

      await member.call(routes.removeAgent);
      await member.call(routes.submitRequest, find);
      const own = { body: { ...OWN, ...unconfirmed } };
      expect((await member.refusal(routes.saveAgent, own)).code).toBe('switch_unconfirmed');
      expect(await myTeam()).toMatchObject({ agent: null, latest: { settlementFind: { status: 'submitted' } } });
    });
  });

  describe('races', () => {
    test('ten taps at once make one request', async () => {
      const requests = await Promise.all(Array.from({ length: 10 }, () => ask()));
      expect(new Set(requests.map((request) => request.id)).size).toBe(1);
      expect(await myRequests()).toHaveLength(1);
    });

    test('own and find at once leave exactly one of them', async () => {
      for (let round = 0; round < 10; round++) {
        await Promise.all([ask(), member.call(routes.saveAgent, { body: OWN })]);
        const open = (await myRequests()).filter((request) => request.status !== 'closed');
        expect(open.length + Number((await member.call(routes.agent)) !== null)).toBe(1);
        await member.call(routes.removeAgent);
      }
    });

    test('the second of two staff is told, and overwrites nothing', async () => {
      const [request, colleague] = await Promise.all([ask(), server.addAdmin()]);
      const assign = (who: TestMember, contact: object) =>
        who.send(staffRoutes.changeTeamRequest, on(request, { status: 'contactAssigned', contact }));
      const [first, second] = [assign(staff, PAT), assign(colleague, SAM)];
      expect(await statusesOf([first, second])).toEqual([200, 409]);
      const winner = (await first).ok ? PAT : SAM;
      expect((await myRequests())[0]).toMatchObject({ contact: winner, version: 2 });
    });

    test('an assignment cannot reopen a request that the member is cancelling', async () => {
      for (let round = 0; round < 5; round++) {
        const request = await ask();
        await Promise.all([
          member.call(routes.cancelRequest, { params: { id: request.id } }),
          staff.send(staffRoutes.changeTeamRequest, on(request, { status: 'contactAssigned', contact: PAT })),
        ]);
        expect((await myTeam()).latest.settlementFind?.status).toBe('closed');
      }
    });
  });

  test('finance: the broker has one request, and cash closes it', async () => {
    const choose = (mode: string) => member.call(routes.setFinance, { body: { mode } });
    await choose('broker');
    expect(await choose('broker')).toMatchObject({
      financeMode: 'broker',
      latest: { broker: { status: 'submitted' } },
    });
    expect(causes((await choose('cash')).latest.broker)).toEqual(['requested', 'financeChanged']);
    expect(await myRequests()).toHaveLength(1);

    await member.call(routes.submitRequest, { body: { kind: 'broker', note: 'Bridging loan' } });
    expect((await member.call(profileRoutes.read)).finance.mode).toBe('broker');
    expect(await myRequests()).toMatchObject([{ note: 'Bridging loan', status: 'submitted' }, { status: 'closed' }]);
  });

  test('a member with no profile yet can ask for anything', async () => {
    const newcomer = await server.addMember({ verified: false });
    await ask('broker', newcomer);
    await newcomer.call(routes.submitRequest, { body: { kind: 'agentAssist', topics: ['contracts'] } });
    expect((await staff.call(staffRoutes.teamRequests)).items).toMatchObject([{ move: null }, { move: null }]);
  });

  test.each([
    ['topics', routes.submitRequest, { kind: 'agentAssist', topics: [] }],
    ['topics.0', routes.submitRequest, { kind: 'agentAssist', topics: ['gardening'] }],
    ['kind', routes.submitRequest, { kind: 'plumber' }],
    ['note', routes.submitRequest, { kind: 'broker', note: 'x'.repeat(1001) }],
    ['note', routes.submitRequest, { kind: 'broker', note: 'a\u0000b' }],
    ['name', routes.saveAgent, { ...OWN, name: '   ' }],
    ['licence', routes.saveAgent, { ...OWN, licence: '9'.repeat(61) }],
    ['email', routes.saveAgent, { ...OWN, email: 'olive@' }],
  ])('a bad %s is refused by name', async (field, route, body) => {
    const refusal = await member.refusal(route, { body });
    expect([refusal.status, Object.keys(refusal.fields ?? {})]).toEqual([400, [field]]);
  });

  describe('privacy', () => {
    test("another member's request is as good as missing, and the staff routes are closed", async () => {
      const request = await assigned();
      const other = await server.addMember();
      expect((await other.call(routes.requests)).items).toEqual([]);
      for (const route of [routes.editRequest, routes.cancelRequest, routes.askForSomeoneElse, routes.chooseAgent])
        expect((await other.refusal(route, on(request))).status).toBe(404);
      for (const route of Object.values(staffRoutes)) {
        const input = route.method === 'PUT' ? on(request, { status: 'closed' }) : { params: { id: request.id } };
        expect((await member.refusal(route, input)).status).toBe(403);
        expect((await server.anonymous.refusal(route, input)).status).toBe(401);
      }
      expect((await myRequests())[0]?.version).toBe(request.version);
    });

    test('only contacts that staff typed are suggested, once each, until they are forgotten', async () => {
      await member.call(routes.chooseAgent, on(await assigned()));
      await member.call(routes.saveAgent, { body: { ...PAT, phone: '0400 000 001' } });
      await member.call(routes.saveAgent, { body: OWN });
      await change(await ask('broker'), 'contactAssigned', SAM);
      const read = { params: { id: (await ask('settlementFind', await server.addMember())).id } };
      const { suggestions } = await staff.call(staffRoutes.teamRequest, read);
      expect(suggestions).toMatchObject([PAT]);

      await staff.call(staffRoutes.forgetTeamContact, { params: { id: suggestions[0]!.id } });
      expect((await staff.call(staffRoutes.teamRequest, read)).suggestions).toEqual([]);
    });

    test('deletion closes requests, and the purge removes every trace and count', async () => {
      await member.call(routes.saveAgent, { body: OWN });
      await member.call(routes.submitRequest, { body: { kind: 'agentAssist', topics: ['contracts'], note: 'Hello' } });
      await member.call(privacyRoutes.requestDeletion);
      expect(await staff.call(staffRoutes.teamRequests)).toMatchObject({ items: [], counts: { closed: 1 } });

      await server.ctx.db.delete(tables.users).where(eq(tables.users.id, member.id));
      expect((await staff.call(staffRoutes.teamRequests)).counts.closed).toBe(0);
      const { settlementAgents } = tables;
      expect(await server.ctx.db.$count(settlementAgents, eq(settlementAgents.userId, member.id))).toBe(0);
    });
  });

  describe('the queue', () => {
    test('Contact assigned needs a contact who can be reached, and Closed is final', async () => {
      const request = await ask();
      const refuse = (seen: TeamRequest, body: object) => staff.refusal(staffRoutes.changeTeamRequest, on(seen, body));
      expect((await refuse(request, { status: 'contactAssigned' })).fields).toHaveProperty('contact');
      expect((await refuse(request, { status: 'contactAssigned', contact: OWN })).fields).toHaveProperty([
        'contact.phone',
      ]);
      const stepBack = await change(await change(request, 'contactAssigned', PAT), 'inProgress');
      expect(stepBack.contact).toBeNull();
      expect((await refuse(await change(stepBack, 'closed'), { status: 'submitted' })).code).toBe('request_closed');
    });

    test('pages oldest first, filters by status and kind, and counts up to the cap', async () => {
      const start = Date.now() - 1_000_000;
      const closed = Array.from({ length: QUEUE_COUNT_CAP + 5 }, (_, n) => ({
        id: crypto.randomUUID(),
        userId: member.id,
        kind: 'broker' as const,
        status: 'closed' as const,
        topics: [],
        timeline: [],
        createdAt: new Date(start + n),
      }));
      await server.ctx.db.insert(tables.teamRequests).values(closed.toReversed());
      const [find, broker] = [await change(await ask(), 'inProgress'), await ask('broker')];

      const all = await staff.call(staffRoutes.teamRequests);
      expect(all.items.map((item) => item.id)).toEqual([find.id, broker.id]);
      expect(all.counts).toEqual({ submitted: 1, inProgress: 1, contactAssigned: 0, closed: QUEUE_COUNT_CAP });
      expect(await staff.call(staffRoutes.teamRequests, { query: { kind: 'settlementFind' } })).toMatchObject({
        items: [{ id: find.id }],
        counts: { submitted: 0, inProgress: 1, closed: 0 },
      });

      const query = { status: 'closed', limit: 60 };
      const first = await staff.call(staffRoutes.teamRequests, { query });
      const second = await staff.call(staffRoutes.teamRequests, { query: { ...query, cursor: first.nextCursor! } });
      expect([...first.items, ...second.items].map((item) => item.id)).toEqual(closed.map((row) => row.id));
      expect(second.nextCursor).toBeNull();
    });

    test("shows the member's move and newest accepted offer, and nothing of the other party", async () => {
      const { a, b, conversationId } = await connectPair(server);
      const settlementDate = plusDays(todayIn('WA', server.clock.now()), 60);
      for (const amountAud of [800_000, 820_000]) {
        const body = { amountAud, settlementDate, acknowledgedNonBinding: true };
        const { id } = await a.call(offerRoutes.make, { params: { id: conversationId }, body });
        await b.call(offerRoutes.accept, { params: { id } });
      }
      await ask('settlementFind', a);
      const { ownedProperty, wantedAreas, timeframe } = await a.call(profileRoutes.read);

      const [item] = (await staff.call(staffRoutes.teamRequests)).items;
      expect(item).toMatchObject({
        member: { firstName: 'Alex', email: a.email },
        move: {
          sellingState: ownedProperty.state,
          buyingStates: [wantedAreas[0]?.state],
          timeframe: { earliest: timeframe.earliest, latest: timeframe.latest },
        },
        acceptedOffers: [{ side: 'buying', amountAud: 820_000, settlementDate }],
      });
      expect(JSON.stringify(item)).not.toMatch(new RegExp(`Blair|${b.id}`));
      expect((await b.call(routes.overview)).acceptedOffers).toMatchObject([{ side: 'selling' }]);

      await a.call(safetyRoutes.blockMember, { params: { id: b.id } });
      expect((await b.call(routes.overview)).acceptedOffers).toEqual([]);
    });
  });
});
