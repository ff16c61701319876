import { randomUUID } from 'node:crypto';
import {
  chatRoutes,
  circleRoutes as routes,
  DAY_MS,
  matchIdOf,
  matchRoutes,
  MAX_OPEN_INVITATIONS,
  noticeRoutes,
  offerRoutes,
  plusDays,
  privacyRoutes,
  privacyStaffRoutes,
  profileRoutes,
  safetyRoutes,
  saleRoutes,
  todayIn,
} from '@movematch/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addCircle,
  addHomeowner,
  agreeSale,
  circlePlan,
  connectMembers,
  DATABASE_KINDS,
  finishMove,
  firstCircleOf,
  formCircle,
  MailedMarket,
  offerInput,
  ownPrice,
  profileInput,
  reloadMarket,
  type TestMember,
  type TestServer,
} from '../../testing';

describe.each(DATABASE_KINDS)('on the %s database', (kind) => {
  let market: MailedMarket;
  let server: TestServer;
  beforeAll(async () => void ({ server } = market = await MailedMarket.start(kind)));
  afterAll(() => market.close());

  const list = async (member: TestMember) => (await member.call(routes.circles)).items;
  const read = (member: TestMember, params: { id: string }) => member.call(routes.circle, { params });
  const join = (member: TestMember, params: { id: string }) => member.call(routes.joinCircle, { params });
  const leave = (member: TestMember, params: { id: string }) => member.call(routes.leaveCircle, { params });
  const chats = async (member: TestMember) => (await member.call(chatRoutes.list)).items;
  const waiting = async (member: TestMember) => (await member.call(noticeRoutes.waiting)).items.map(({ kind }) => kind);
  const updates = async (member: TestMember) => (await member.call(noticeRoutes.updates)).items.map(({ kind }) => kind);

  test('a circle has one id, names only neighbours, and opens its chats when the last member joins', async () => {
    const members = await addCircle(server, 4);
    const [ada, ben, cleo, dev] = members;
    await market.confirm(ben);
    const circle = await firstCircleOf(ada);
    expect(circle.members.map(({ id }) => id)).toEqual([ada.id, ben.id, undefined, dev.id]);
    expect(JSON.stringify(circle)).not.toMatch(RegExp(`${cleo.id}|Cleo|Midland|estValue|priceM`));
    expect(await firstCircleOf(cleo)).toMatchObject({ id: circle.id, status: 'suggested', joinedCount: 0 });

    for (const member of [ada, ada, cleo, dev]) await join(member, circle);
    expect(await read(ben, circle)).toMatchObject({ status: 'forming', joinedCount: 3, iJoined: false });
    expect([await waiting(ben), await waiting(ada), await chats(ada)]).toEqual([['circleInvited'], [], []]);
    expect((await ben.call(matchRoutes.counts)).incoming).toBe(0);
    await market.pass(4);
    expect(market.subjectsFor(ben)).toContain('You are invited to a move circle');

    const formed = await join(ben, circle);
    expect(formed.members.map(({ id }) => id)).toEqual([ben.id, cleo.id, dev.id, ada.id]);
    expect(formed.progress?.links.map(({ conversationId }) => Boolean(conversationId))).toEqual([
      true,
      false,
      false,
      true,
    ]);
    const pinned = (await chats(ben)).map((chat) => [chat.other?.id, chat.pinnedProperty?.ownerId]);
    expect(pinned.sort()).toEqual(
      [
        [ada.id, ben.id],
        [cleo.id, cleo.id],
      ].sort(),
    );
    expect(await updates(ada)).toEqual(['circleFormed']);
  });

  test("a made-up id and someone else's are refused alike", async () => {
    const [[ada], [stranger]] = [await addCircle(server), await addCircle(server)];
    const { id } = await firstCircleOf(ada);
    const refusals = async () => {
      for (const route of [routes.circle, routes.joinCircle, routes.leaveCircle])
        expect(await stranger.refusal(route, { params: { id } })).toEqual({
          ...(await stranger.refusal(route, { params: { id: randomUUID() } })),
          status: 404,
        });
    };
    await refusals();
    await join(ada, { id });
    await refusals();
  });

  test('a formed circle follows its links through edits and its own sales, and shows no terms', async () => {
    const members = await addCircle(server);
    const [ada, ben, cleo] = members;
    const earlierChat = await connectMembers(server, ben.id, ada.id);
    const circle = await formCircle(members);
    const { settlementDate, links } = circle.progress!;
    expect(links[0].conversationId).toBe(earlierChat);
    const purchaseOf = async (member: TestMember) => (await read(member, circle)).progress!.links[0].conversationId!;

    await ben.call(profileRoutes.save, { body: profileInput({}, server.clock.now()) });
    const sale = { id: await agreeSale(ada, ben, earlierChat, { settlementDate }) };
    await ben.call(saleRoutes.callOff, { params: sale, body: {} });
    await agreeSale(ada, ben, earlierChat, { settlementDate });
    const terms = { amountAud: 777_777, settlementDate: plusDays(settlementDate, 1) };
    const offer = await ben.call(offerRoutes.make, { params: { id: await purchaseOf(ben) }, body: offerInput(terms) });
    expect((await read(ada, circle)).progress).toMatchObject({
      links: [{ stage: 'accepted' }, { stage: 'offerMade' }, { stage: 'talking' }],
      datesAgree: null,
    });

    await cleo.call(offerRoutes.accept, { params: offer });
    const seen = await read(ada, circle);
    expect(seen).toMatchObject({ status: 'formed', progress: { datesAgree: false } });
    expect(JSON.stringify(seen)).not.toMatch(RegExp(`777777|${terms.settlementDate}|${offer.conversationId}`));
    await agreeSale(ben, cleo, offer.conversationId, { settlementDate });
    expect((await ada.call(routes.formedCircles)).items).toMatchObject([{ progress: { datesAgree: true } }]);
  });

  test('leaving, a block, a Hide, a sale outside, opting out or a deletion breaks it, and all look alike', async () => {
    const ways: ((ben: TestMember, cleo: TestMember, circle: { id: string }) => Promise<unknown>)[] = [
      (ben, _, circle) => leave(ben, circle).then(() => leave(ben, circle)),
      (ben, cleo) => ben.call(safetyRoutes.blockMember, { params: cleo }),
      (ben, cleo) => ben.call(matchRoutes.hide, { params: { id: matchIdOf(ben.id, cleo.id) } }),
      async (ben) => {
        const outsider = await addHomeowner(server);
        await agreeSale(outsider, ben, await connectMembers(server, outsider.id, ben.id));
      },
      (ben) => ben.call(saleRoutes.markDoneElsewhere, { params: { half: 'buying' } }),
      (ben) => ben.call(routes.chooseCircles, { body: { joinsCircles: false } }),
      (ben) => ben.call(privacyRoutes.requestDeletion),
    ];
    for (const happen of ways) {
      const members = await addCircle(server);
      const [ada, ben, cleo] = members;
      const circle = await formCircle(members);
      await happen(ben, cleo, circle);
      expect(await list(ada)).toMatchObject([{ id: circle.id, status: 'broken', joinedCount: 0, progress: null }]);
      expect((await read(ada, circle)).members).toEqual([{}, {}, {}]);
      expect((await updates(ada))[0]).toBe('circleBroken');
      expect(await chats(ada)).toHaveLength(2);
      expect((await join(ada, circle)).status).toBe('broken');
    }
  });

  test('a member who has left circles stays out of them through a new move', async () => {
    const member = await addHomeowner(server);
    await member.call(routes.chooseCircles, { body: { joinsCircles: false } });
    await finishMove(member);
    await member.call(saleRoutes.startNewMove);
    expect((await member.call(routes.formedCircles)).joinsCircles).toBe(false);
    await member.call(profileRoutes.save, { body: profileInput({}, server.clock.now()) });
    expect((await member.call(routes.formedCircles)).joinsCircles).toBe(false);
  });

  test('a block between members who are not neighbours removes the circle, and an edit breaks a forming one', async () => {
    const [ada, ben, cleo] = await addCircle(server, 4);
    await ada.call(safetyRoutes.blockMember, { params: cleo });
    expect([await list(ada), await list(ben)]).toEqual([[], []]);

    const [first, second, third] = await addCircle(server);
    const circle = await join(first, await firstCircleOf(first));
    await second.call(profileRoutes.save, { body: profileInput({}, server.clock.now()) });
    expect([(await read(first, circle)).status, await waiting(third)]).toEqual(['broken', []]);
  });

  test('a block in a formed circle is told to both as it is to the rest', async () => {
    const members = await addCircle(server, 4);
    const [ada, , cleo] = members;
    const circle = await formCircle(members);
    await ada.call(safetyRoutes.blockMember, { params: cleo });
    for (const member of members) expect((await updates(member))[0]).toBe('circleBroken');
    const seen = await Promise.all(members.map((member) => read(member, circle)));
    expect(seen).toEqual(Array(4).fill({ ...seen[0], status: 'broken' }));
  });

  test("a mended four's count of kept members does not give away the unnamed one", async () => {
    const price = ownPrice();
    const members = await addCircle(server, 4, price);
    const [ada, ben, , dev] = members;
    const circle = await formCircle(members);
    const [seller] = [
      await addHomeowner(server, circlePlan(1, 4, price)),
      await addHomeowner(server, circlePlan(2, 4, price)),
    ];
    await reloadMarket(server.ctx);
    await leave(ben, circle);
    const alike = (await list(ada)).filter(({ members }) => members[1].id === seller.id);
    const expected = { keptCount: 1, members: [{ id: ada.id }, { id: seller.id }, {}, { id: dev.id }] };
    expect(alike).toMatchObject([expected, expected]);
  });

  test('a note on a waiting Connect opens the chat that the circle makes', async () => {
    const members = await addCircle(server);
    const [ada, ben] = members;
    await ada.call(matchRoutes.connect, { params: { id: matchIdOf(ada.id, ben.id) }, body: { note: 'Lovely garden' } });
    await formCircle(members);
    const withNote = (await chats(ben)).filter((chat) => JSON.stringify(chat).includes('Lovely garden'));
    expect(withNote).toMatchObject([{ other: { id: ada.id } }]);
  });

  test('timeframes that overlap only between neighbours make no circle', async () => {
    // Intervals that overlap in pairs always share a day, so it takes four, of whom only neighbours overlap.
    const [price, today] = [ownPrice(), todayIn('WA', server.clock.now())];
    const spans = [
      [10, 100],
      [20, 40],
      [10, 100],
      [60, 90],
    ];
    const members = [];
    for (const [place, [from, to]] of spans.entries()) {
      const timeframe = { earliest: plusDays(today, from), latest: plusDays(today, to) };
      members.push(await addHomeowner(server, { ...circlePlan(place, 4, price), timeframe }));
    }
    await reloadMarket(server.ctx);
    expect(await members[0].call(matchRoutes.counts)).toMatchObject({ fits: 1, buyers: 1 });
    expect(await list(members[0])).toEqual([]);
  });

  test('after a break, the circles that keep most of the rest come first, up to a limit of open ones', async () => {
    const price = ownPrice();
    const members = await addCircle(server, 3, price);
    const [ada, ben, cleo] = members;
    await cleo.call(profileRoutes.save, {
      body: profileInput({ ...circlePlan(2, 3, price), finance: { mode: 'undecided' } }, server.clock.now()),
    });
    const circle = await formCircle(members);
    for (const place of [1, 1, 2, 2]) await addHomeowner(server, circlePlan(place, 3, price));
    await reloadMarket(server.ctx);
    await leave(ben, circle);

    const [broken, ...others] = await list(ada);
    expect(broken).toMatchObject({ id: circle.id, status: 'broken' });
    expect(others.map(({ keptCount }) => keptCount)).toEqual([1, 1, 0, 0, 0, 0, 0, 0]);
    expect(others[0].members[2].id).toBe(cleo.id);
    for (const other of others.slice(0, MAX_OPEN_INVITATIONS)) await join(ada, other);
    expect(await ada.refusal(routes.joinCircle, { params: others.at(-1) })).toMatchObject({
      code: 'too_many_invitations',
    });
  });

  test('joins at once form it once, and a leave among them never leaves it half formed', async () => {
    for (let round = 0; round < 6; round++) {
      const members = await addCircle(server);
      const [ada, ben, cleo] = members;
      const circle = await firstCircleOf(ada);
      const isLeft = round % 2 === 1;
      if (isLeft) await join(ada, circle);
      await Promise.all([
        isLeft ? leave(ada, circle) : join(ada, circle),
        join(ben, circle),
        join(cleo, circle),
        join(cleo, circle),
      ]);
      expect((await read(ben, circle)).status).toBe(isLeft ? 'broken' : 'formed');
      const chatCounts = await Promise.all(members.map(async (member) => (await chats(member)).length));
      expect(
        isLeft
          ? [
              [0, 0, 0],
              [2, 2, 2],
            ]
          : [[2, 2, 2]],
      ).toContainEqual(chatCounts);
    }
  });

  test("an invitation stops waiting once another member's dates have passed", async () => {
    const [price, today] = [ownPrice(), todayIn('WA', server.clock.now())];
    const timeframe = { earliest: today, latest: plusDays(today, 15) };
    const ada = await addHomeowner(server, { ...circlePlan(0, 3, price), timeframe });
    const longer = { ...timeframe, latest: plusDays(today, 90) };
    const ben = await addHomeowner(server, { ...circlePlan(1, 3, price), timeframe: longer });
    await addHomeowner(server, { ...circlePlan(2, 3, price), timeframe: longer });
    server.clock.advance(10 * DAY_MS);
    await join(await ada.signInAgain(), await firstCircleOf(ada));
    expect(await waiting(await ben.signInAgain())).toEqual(['circleInvited']);
    server.clock.advance(7 * DAY_MS);
    expect(await waiting(await ben.signInAgain())).toEqual([]);
  });

  test('a purge takes the circle, and an invitation lapses after 14 days', async () => {
    const leavers = await addCircle(server);
    const gone = await formCircle(leavers);
    expect((await leavers[0].call(privacyRoutes.exportData)).circles.memberships).toMatchObject([
      { circleId: gone.id },
    ]);
    const params = await leavers[0].call(privacyRoutes.requestDeletion);
    expect((await read(leavers[1], gone)).members[2]).toEqual({});
    await (await server.addAdmin()).call(privacyStaffRoutes.purgeNow, { params });
    expect(await list(leavers[1])).toEqual([]);

    const [ada, ben] = await addCircle(server);
    const circle = await join(ada, await firstCircleOf(ada));
    server.clock.advance(14 * DAY_MS + 1000);
    for (const member of [ada, ben]) await member.signInAgain();
    expect([await waiting(ben), (await read(ben, circle)).status]).toEqual([[], 'suggested']);
    await server.runJobs();
    expect(await updates(ada)).toEqual(['circleLapsed']);
    expect(await join(ben, circle)).toMatchObject({ status: 'forming', joinedCount: 1 });
  });
});
