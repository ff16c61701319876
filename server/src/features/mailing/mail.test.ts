import {
  accountRoutes,
  mailRoutes,
  matchIdOf,
  matchRoutes,
  noticeRoutes,
  offerRoutes,
  privacyRoutes,
  profileRoutes,
  safetyRoutes,
  saleRoutes,
  teamRoutes,
  verificationStaffRoutes,
  viewingRoutes,
  plusDays,
  todayIn,
} from '@movematch/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  addHomeowner,
  agreeSale,
  askToView,
  assignContact,
  connectMembers,
  DATABASE_KINDS,
  offerInput,
  profileInput,
  sendText,
  submitIdentity,
  TEST_ADDRESS,
  TEST_PASSWORD,
  type TestMember,
  MailedMarket,
  PUBLIC_URL,
} from '../../testing';

const HOUR = 60;
const DAY = 24 * HOUR;

describe.each(DATABASE_KINDS)('on the %s database', (kind) => {
  let market: MailedMarket;
  beforeAll(async () => void (market = await MailedMarket.start(kind)));
  beforeEach(() => market.forgetMembers());
  afterAll(() => market.close());

  const today = () => todayIn('WA', market.server.clock.now());
  const offer = (from: TestMember, id: string, terms = {}) =>
    from.call(offerRoutes.make, {
      params: { id },
      body: offerInput({ settlementDate: plusDays(today(), 90), ...terms }),
    });
  const write = async (from: TestMember, id: string, text = 'Private words') => {
    const socket = await from.openSocket();
    await sendText(socket, id, text).finally(() => socket.io.close());
  };
  const read = async (reader: TestMember, conversationId: string) => {
    const socket = await reader.openSocket();
    socket.io.emit('message.read', { conversationId, upTo: 1000 });
    await socket.next('message.read').finally(() => socket.io.close());
  };
  /** Every test's homes fit each other, which is the digest's own subject. */
  const pair = async (name?: string) => {
    const made = await market.pair(name);
    for (const one of [made.buyer, made.seller])
      await one.call(accountRoutes.saveNotifications, { body: { digest: false } });
    return made;
  };

  test('an offer and its answer are mailed once within five minutes, with a link and nothing private', async () => {
    market.server.clock.set(`${plusDays(today(), 1)}T23:30:20+08:00`);
    const lastDay = Number(plusDays(today(), 7).slice(8));
    const { buyer, seller, id } = await pair();
    const made = await offer(buyer, id, { conditions: 'Private words' });
    await market.pass(2);
    expect(market.subjectsFor(seller)).toEqual([]);
    await market.pass(2);
    await market.pass(HOUR);
    expect(market.subjectsFor(seller)).toEqual(['Alex T. has made you an offer']);

    const [{ text, parsed, isEncrypted }] = market.smtp.mailsTo(seller.email);
    expect(isEncrypted).toBe(true);
    for (const part of [text, parsed.html]) {
      expect(part).toContain(`${PUBLIC_URL}/chat/${id}`);
      expect(part).toMatch(RegExp(`until \\w+,? ${lastDay} \\w+ at 11:3\\d\\spm`));
      expect(part).not.toMatch(/850,?000|Private words|Cottesloe/);
    }

    await seller.call(offerRoutes.accept, { params: made });
    await market.pass(4);
    expect(market.subjectsFor(buyer)).toEqual(['Blair T. has accepted your offer (non-binding)']);
  });

  test('what was read, seen, answered, blocked or deleted meanwhile is not sent', async () => {
    type Made = Awaited<ReturnType<typeof pair>> & { offerId: { id: string } };
    const meanwhile: ((made: Made) => Promise<unknown>)[] = [
      ({ seller, id }) => read(seller, id),
      async ({ seller }) => {
        const { unseen } = await seller.call(noticeRoutes.waiting);
        await seller.call(noticeRoutes.markSeen, { body: { ids: unseen.map(({ id }) => id) } });
      },
      ({ seller, offerId }) => seller.call(offerRoutes.decline, { params: offerId }),
      ({ buyer, offerId }) => buyer.call(offerRoutes.withdraw, { params: offerId }),
      ({ buyer, seller }) => buyer.call(safetyRoutes.blockMember, { params: seller }),
      ({ buyer }) => buyer.call(privacyRoutes.requestDeletion),
      ({ seller }) => seller.call(accountRoutes.saveNotifications, { body: { offer: false } }),
      ({ seller }) => seller.update({ emailConfirmedAt: null }),
      async () => 'nothing',
    ];
    const sellers = [];
    for (const happen of meanwhile) {
      const made = await pair();
      await happen({ ...made, offerId: await offer(made.buyer, made.id) });
      sellers.push(made.seller);
    }
    await market.pass(20);
    expect(sellers.map((seller) => market.subjectsFor(seller).length)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 1]);
  });

  test('messages are mailed after 15 minutes unread, and not again until the chat is read', async () => {
    const { buyer, seller, id } = await pair();
    await write(buyer, id);
    await market.pass(13);
    expect(market.subjectsFor(seller)).toEqual([]);
    await market.pass(3);
    await write(buyer, id);
    await market.pass(HOUR);
    expect(market.subjectsFor(seller)).toEqual(['Alex T. has sent you a message']);
    expect(market.smtp.mailsTo(seller.email)[0].text).not.toContain('Private words');

    await read(seller, id);
    await write(buyer, id);
    await market.pass(10);
    expect(market.subjectsFor(seller)).toHaveLength(1);
    await market.pass(6);
    expect(market.subjectsFor(seller)).toHaveLength(2);
    expect(market.subjectsFor(buyer)).toEqual([]);
  });

  test('a request to connect is mailed once, however often it is withdrawn and made again', async () => {
    const { seller } = await pair();
    const [keen, fickle] = [await market.homeowner({ firstName: 'Keen' }), await market.homeowner()];
    const to = (from: TestMember) => ({ params: { id: matchIdOf(from.id, seller.id) } });
    for (const from of [keen, fickle]) await from.call(matchRoutes.connect, to(from));
    await fickle.call(matchRoutes.withdraw, to(fickle));
    await market.pass(10);
    expect(market.subjectsFor(seller)).toEqual([]);
    await market.pass(6);
    await keen.call(matchRoutes.withdraw, to(keen));
    await keen.call(matchRoutes.connect, to(keen));
    await market.pass(20);
    expect(market.subjectsFor(seller)).toEqual(['Keen T. wants to connect']);
  });

  test('a viewing, an offer near its expiry and lapsing dates are each reminded of once', async () => {
    market.server.clock.set(`${plusDays(today(), 1)}T09:00:00+08:00`);
    const { buyer, seller, id } = await pair();
    const timeframe = { earliest: today(), latest: plusDays(today(), 14) };
    await buyer.call(profileRoutes.save, { body: profileInput({ timeframe }) });
    const { version, ...viewing } = await askToView(buyer, id, { date: plusDays(today(), 3), time: '10:30' });
    await market.pass(4);
    await seller.call(viewingRoutes.accept, { params: viewing, body: { version, address: TEST_ADDRESS } });
    await offer(buyer, id);
    for (let quarters = 0; quarters < 36; quarters++) await market.pass(DAY / 4);

    expect(market.subjectsFor(seller)).toEqual([
      'Alex T. has proposed a viewing time',
      'Alex T. has made you an offer',
      'Your viewing with Alex T. is tomorrow',
      'An offer from Alex T. expires within 48 hours',
    ]);
    expect(market.subjectsFor(buyer)).toEqual([
      'Blair T. has confirmed a viewing',
      'Your viewing with Blair T. is tomorrow',
      'Your moving dates run out within a week',
    ]);
    expect(JSON.stringify(market.smtp.mailsTo(buyer.email))).not.toContain(TEST_ADDRESS);
  });

  test('an identity decision, an assigned contact and a sale called off each say so in the subject', async () => {
    const admin = await market.server.addAdmin();
    const newcomer = await market.homeowner({ verified: false });
    await newcomer.call(accountRoutes.saveNotifications, { body: { digest: false } });
    const params = { id: await submitIdentity(newcomer) };
    await admin.call(verificationStaffRoutes.rejectVerification, { params, body: { reason: 'Blurred' } });
    const { buyer, seller, id } = await pair();
    await assignContact(admin, await seller.call(teamRoutes.submitRequest, { body: { kind: 'settlementFind' } }));
    const sale = { id: await agreeSale(buyer, seller, id, { settlementDate: plusDays(today(), 90) }) };
    await seller.call(saleRoutes.callOff, { params: sale, body: { reason: 'Private words' } });
    await market.pass(4);
    expect([newcomer, seller, buyer].map((member) => market.subjectsFor(member))).toEqual([
      ["We couldn't verify your identity"],
      ['We have found a contact for your move team'],
      ['A sale that you were part of has been called off'],
    ]);
  });

  test('changes to the account are always mailed, a new email to the old address, with no way to unsubscribe', async () => {
    const { buyer, seller } = await pair();
    const allOff = { message: false, offer: false, connect: false };
    await buyer.call(accountRoutes.saveNotifications, { body: allOff });
    await buyer.call(accountRoutes.changePassword, {
      body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
    });
    await market.pass(0);
    await buyer.call(accountRoutes.changeEmail, { body: { email: `new.${buyer.email}`, password: TEST_PASSWORD } });
    const { purgeAt } = await seller.call(privacyRoutes.requestDeletion);
    await market.pass(0);

    expect(market.subjectsFor(buyer)).toEqual(['Your password was changed', 'Your email address was changed']);
    const [{ text, parsed }] = market.smtp.mailsTo(seller.email);
    const day = new Date(purgeAt).toLocaleDateString('en-US', { timeZone: 'Australia/Perth', day: 'numeric' });
    expect(text).toMatch(RegExp(`erase the rest of your data on \\w+,? ${day} `));
    expect(parsed.headers.map(({ key }) => key)).not.toContain('list-unsubscribe');
  });

  test("a password changed just before the email is told to the address that was the member's", async () => {
    const { buyer } = await pair();
    await buyer.call(accountRoutes.changePassword, {
      body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
    });
    await buyer.call(accountRoutes.changeEmail, { body: { email: `new.${buyer.email}`, password: TEST_PASSWORD } });
    await market.pass(0);
    expect(market.subjectsFor(buyer)).toEqual(['Your password was changed (and 1 other update)']);
  });

  test("a day's outage ends in one mail, with the offer in its subject", async () => {
    const { buyer, seller, id } = await pair();
    const other = await addHomeowner(market.server, { firstName: 'Casey' });
    await write(other, await connectMembers(market.server, other.id, seller.id));
    market.smtp.behaviour = 'refuseForNow';
    await market.pass(16);
    const tries = () => market.smtp.attempts.filter((to) => to === seller.email).length;
    await market.pass(1);
    expect(tries()).toBe(1);
    await market.pass(1.5);
    expect(tries()).toBe(2);

    market.smtp.behaviour = 'refuseConnections';
    await offer(buyer, id);
    for (let hours = 0; hours < 24; hours += 4) await market.pass(4 * HOUR);
    market.smtp.behaviour = 'accept';
    await market.pass(31);
    await market.pass(31);
    expect(market.subjectsFor(seller)).toEqual(['Alex T. has made you an offer (and 1 other update)']);
    expect(market.smtp.mailsTo(seller.email)[0].text).toContain('Casey T. has sent you a message');
  });

  test('a permanent refusal stops mail to that address until the member tries it again', async () => {
    const { buyer, seller, id } = await pair();
    await offer(buyer, id);
    market.smtp.behaviour = 'refuseForGood';
    await market.pass(4);
    market.smtp.behaviour = 'accept';
    await write(buyer, id);
    await market.pass(HOUR);
    expect(market.smtp.attempts.filter((to) => to === seller.email)).toHaveLength(1);
    expect(await seller.call(mailRoutes.mailStatus)).toEqual({ status: 'refused' });
    expect(market.server.logs.join()).not.toContain(seller.email);

    expect(await seller.call(mailRoutes.resumeMail)).toEqual({ status: 'on' });
    await askToView(buyer, id, { date: plusDays(today(), 3), time: '10:30' });
    await market.pass(4);
    expect(market.subjectsFor(seller)).toEqual(['Alex T. has proposed a viewing time']);
  });

  test('one click unsubscribes from that kind alone, and fetching the link changes nothing', async () => {
    const { buyer, seller, id } = await pair();
    await write(buyer, id);
    await market.pass(16);
    const header = (name: string) =>
      market.smtp.mailsTo(seller.email)[0].parsed.headers.find(({ key }) => key === name)?.value;
    expect(header('list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');
    const link = header('list-unsubscribe')!.slice(1, -1).replace(PUBLIC_URL, market.server.url);
    const switches = async () => (await seller.call(accountRoutes.me)).notifications;

    const opened = await fetch(link, { redirect: 'manual' });
    expect(opened.headers.get('location')).toMatch(/^\/unsubscribe\//);
    const forged = await fetch(link.replace('/message/', '/offer/'), { method: 'POST' });
    expect(forged.status).toBe(404);
    expect(await switches()).toMatchObject({ message: true, offer: true });

    const multipart = new FormData();
    multipart.set('List-Unsubscribe', 'One-Click');
    for (const body of [new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }), multipart])
      expect((await fetch(link, { method: 'POST', body })).status).toBe(200);
    expect(await switches()).toMatchObject({ message: false, offer: true });
  });

  test('a name stays text in the header and the HTML', async () => {
    const name = '<b>Zoë</b> & "Co"\r\nBcc: x@example.com';
    const { buyer, seller, id } = await pair();
    await buyer.update({ firstName: name });
    await offer(buyer, id);
    await market.pass(4);
    const [{ subject, parsed }] = market.smtp.mailsTo(seller.email);
    expect(subject).toContain('<b>Zoë</b> & "Co"');
    expect(parsed.html).toContain('&lt;b&gt;Zoë&lt;/b&gt; &amp; &quot;Co&quot;');
    expect(parsed.headers.map(({ key }) => key)).not.toContain('bcc');
  });

  test('notices are listed as updates, and dropped after 90 days', async () => {
    const { buyer, seller, id } = await pair();
    await offer(buyer, id);
    const updates = async () => (await seller.call(noticeRoutes.updates)).items;
    expect(await updates()).toMatchObject([
      { headline: 'Alex T. has made you an offer', screen: `/chat/${id}`, isSeen: false },
    ]);
    await read(seller, id);
    await market.pass(89 * DAY);
    expect(await updates()).toMatchObject([{ kind: 'offerExpired' }, { kind: 'offerMade', isSeen: true }]);
    await market.pass(2 * DAY);
    expect(await updates()).toMatchObject([{ kind: 'offerExpired' }]);
  });
});
