import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  accountRoutes,
  chatRoutes,
  matchRoutes,
  offerRoutes,
  privacyRoutes,
  privacyStaffRoutes,
  profileRoutes,
  staffRoutes,
  teamRoutes,
  teamStaffRoutes,
  verificationRoutes,
  verificationStaffRoutes,
} from '@movematch/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MIGRATIONS_DIR } from './paths';
import {
  addHomeowner,
  DATABASE_KINDS,
  RecordingSocket,
  runCommand,
  scratchFolder,
  sendText,
  type ApiClient,
} from './testing';
import * as old from './testing/firstRelease';

const { idOf, daysAgo } = old;
const about = (name: string) => ({ params: { id: idOf(name) } });

const root = scratchFolder();
afterAll(() => rmSync(root, { recursive: true }));

async function serveRestoredBackup() {
  await old.writeData(join(root, 'original'));
  // Another major version of PostgreSQL could not open that release's folders.
  expect(readFileSync(join(root, 'original/database/PG_VERSION'), 'utf8').trim()).toBe('19');
  const backup = await old.writeBackup(join(root, 'original'), join(root, 'backups'));
  const env = { DATA_DIR: join(root, 'restored') };
  const { exitCode, output } = await runCommand(['restore', backup], env);
  expect(exitCode, output).toBe(0);
  return old.serveData(env);
}

test('the data has rows in every table of the first migration', () => {
  const tables = readFileSync(join(MIGRATIONS_DIR, '0000_init.sql'), 'utf8').match(/(?<=CREATE TABLE ")\w+/g)!;
  expect(tables.filter((table) => !old.ROWS[table]?.length)).toEqual([]);
});

describe.each([...DATABASE_KINDS, 'backup'] as const)('what release 1.0.0 stored (%s)', (source) => {
  let server: old.UpgradedServer;
  let admin: ApiClient, margaret: ApiClient, tom: ApiClient, priya: ApiClient;
  beforeAll(async () => {
    server = await (source === 'backup' ? serveRestoredBackup() : old.serveFirstRelease(source));
    admin = await server.signIn('admin');
    margaret = await server.signIn('margaret');
    tom = await server.signIn('tom');
    priya = await server.signIn('priya');
  });
  afterAll(() => server.close());

  test('accounts keep their standing and settings', async () => {
    const records = await Promise.all(
      Object.keys(old.PEOPLE).map((name) => admin.call(staffRoutes.member, about(name))),
    );
    expect(records.map(({ firstName, status, verificationStatus }) => [firstName, status, verificationStatus])).toEqual(
      [
        ['Staff', 'active', 'none'],
        ['Margaret', 'active', 'verified'],
        ['Tom', 'active', 'verified'],
        ['Priya', 'active', 'verified'],
        ['Élodie', 'paused', 'verified'],
        ['Nina', 'active', 'pending'],
        ['Sam', 'suspended', 'verified'],
        ['Lee', 'deletionRequested', 'verified'],
      ],
    );
    expect(await margaret.call(accountRoutes.me)).toMatchObject({
      email: 'margaret@example.com',
      lastInitial: 'T',
      createdAt: daysAgo(60),
      notifications: { message: false, offer: true, connect: false },
    });
  });

  // A restore signs everyone out.
  test.skipIf(source === 'backup')('a session, a push token and a reset code still work', async () => {
    const session = `${idOf("margaret's session")}.3`;
    const refreshToken = `${session}.${old.signed('refresh', session)}`;
    const { user } = await server.anonymous.call(accountRoutes.refresh, { body: { refreshToken } });
    expect(user).toMatchObject({ id: idOf('margaret'), pushToken: 'margaret-phone' });

    const body = { email: old.emailOf('elodie'), code: old.RESET_CODE, password: old.PASSWORD, dob: '1950-03-04' };
    expect((await server.anonymous.call(accountRoutes.resetPassword, { body })).user.id).toBe(idOf('elodie'));
  });

  test('profiles and photos are as they were saved', async () => {
    const profile = await margaret.call(profileRoutes.read);
    expect(profile).toMatchObject({
      ownedProperty: {
        id: idOf("margaret's home"),
        type: 'house',
        suburb: 'Cottesloe',
        beds: 4,
        baths: 2,
        cars: 2,
        landSqm: 607,
        estValueAud: 1_654_000,
        description: 'Jarrah floors 🏡\n"Walk" to the beach.',
      },
      wantedHome: { types: ['unit', 'villa'], priceMinAud: 612_000, priceMaxAud: 933_000, mustHaves: old.MUST_HAVES },
      wantedAreas: [{ suburb: 'Claremont' }, { suburb: 'Old Cable Station', lat: -32.01 }, { suburb: 'Cottesloe' }],
      timeframe: { earliest: '2027-02-01', latest: '2027-08-01' },
      finance: { mode: 'broker' },
    });
    const { items } = await margaret.call(profileRoutes.photos);
    expect(items.map(({ id }) => id)).toEqual(old.MARGARETS_PHOTOS);
    for (const path of items.flatMap(({ url, thumbUrl }) => [url, thumbUrl])) {
      const photo = await fetch(new URL(path, server.url));
      expect(Buffer.from(await photo.arrayBuffer())).toEqual(await old.storedImage());
    }
  });

  test.each(['margaret', 'elodie', 'nina'] as const)('%s can save her profile again as it is', async (person) => {
    const member = await server.signIn(person);
    const profile = await member.call(profileRoutes.read);
    const { updatedAt: _, ...ownedProperty } = profile.ownedProperty;
    expect(await member.call(profileRoutes.save, { body: profile })).toMatchObject({ ...profile, ownedProperty });
  });

  test('sealed details and ID images can be read, and images that were due are destroyed', async () => {
    const nina = await server.signIn('nina');
    expect(await nina.call(verificationRoutes.mine)).toMatchObject({ ...old.IDENTITY, attemptsLeft: 2 });
    const params = { id: idOf("nina's check"), image: 'selfie' } as const;
    const selfie = await admin.call(verificationStaffRoutes.identityImage, { params });
    expect(Buffer.from(selfie)).toEqual(await old.storedImage());
    expect(await server.ctx.media.exists(`identity/${idOf('nina')}/${idOf("nina's first check")}/selfie`)).toBe(false);
  });

  test('chats keep their messages, ticks, pinned homes and blocks, and carry on', async () => {
    const chats = (await margaret.call(chatRoutes.list)).items;
    expect(chats.map(({ other }) => other?.firstName).sort()).toEqual(['Priya', 'Tom']);
    expect(await margaret.call(chatRoutes.conversation, about('margaret and tom'))).toMatchObject({
      pinnedPropertyId: idOf("margaret's home"),
      readSeq: 8,
      otherReadSeq: 9,
    });
    const { items } = await margaret.call(chatRoutes.messages, about('margaret and tom'));
    expect(items[0]).toMatchObject({ seq: 1, senderId: idOf('tom'), text: old.GREETING, readAt: daysAgo(30) });
    expect(items[8]).toMatchObject({ seq: 9, text: 'Any news?', readAt: null });
    expect((await margaret.refusal(chatRoutes.messages, about('margaret and sam'))).status).toBeLessThan(500);
    const former = (await priya.call(chatRoutes.list)).items.filter(({ other }) => !other);
    expect(former).toMatchObject([{ readOnlyReason: 'formerMember', lastSeq: 4 }]);

    const socket = await RecordingSocket.open(server.url, margaret.token);
    await sendText(socket, idOf('margaret and tom'), 'Yes');
    socket.io.close();
    const { lastMessage } = await tom.call(chatRoutes.conversation, about('margaret and tom'));
    expect(lastMessage).toMatchObject({ seq: items.length + 1, text: 'Yes' });
  });

  test('offers keep their terms and statuses', async () => {
    const amounts = async (chat: string) =>
      (await margaret.call(offerRoutes.list, about(chat))).items.map((offer) => `${offer.amountAud} ${offer.status}`);
    expect([...(await amounts('margaret and tom')), ...(await amounts('margaret and priya'))].sort()).toEqual([
      '1400000 expired',
      '1450000 declined',
      '1500000 countered',
      '1590000 accepted',
      '1600000 accepted',
      '1700000 accepted',
      '790000 open',
      '805000 accepted',
    ]);
    expect(await tom.call(offerRoutes.read, about('tom accepted first'))).toMatchObject({
      buyer: { firstName: 'Tom' },
      home: { id: idOf("margaret's home"), beds: 4, baths: 2, valueBand: { minAud: 1_600_000 } },
      settlementDate: '2027-04-15',
      conditions: 'Subject to inspection. tom accepted first.',
      swapNote: 'We could swap.',
      parentTerms: { amountAud: 1_500_000 },
    });
  });

  test('Connects and Hides stand, and a newcomer is matched with those who were there', async () => {
    const { matchChoices, connectsReceived } = await tom.call(privacyRoutes.exportData);
    expect(matchChoices).toContainEqual({
      otherId: idOf('elodie'),
      connectedAt: null,
      hiddenAt: daysAgo(12),
      isAboutOwnHome: false,
    });
    expect(connectsReceived).toContainEqual({ otherId: idOf('priya'), connectedAt: daysAgo(36) });

    const newcomer = await addHomeowner(server, { wantedAreas: [{ suburb: 'Perth', state: 'WA', postcode: '6000' }] });
    expect(JSON.stringify(await newcomer.call(matchRoutes.list))).toContain(idOf("priya's home"));
  });

  test('agents and team requests are kept', async () => {
    expect(await margaret.call(teamRoutes.agent)).toMatchObject({ ...old.OWN_AGENT, source: 'own' });
    expect(await tom.call(teamRoutes.agent)).toMatchObject({ ...old.FOUND_AGENT, source: 'found' });
    expect((await margaret.call(teamRoutes.overview)).latest).toMatchObject({
      broker: { status: 'submitted' },
      agentAssist: { topics: ['inspections', 'contracts'], note: 'Mornings suit me.', phone: '0412 345 678' },
    });
    expect(await admin.call(teamStaffRoutes.teamRequest, about("priya's settlementFind"))).toMatchObject({
      contact: old.FOUND_AGENT,
      timeline: [{ cause: 'requested' }, { cause: 'staff' }],
      suggestions: [old.FOUND_AGENT],
    });
  });

  test('staff find their reports, deletions and audit log', async () => {
    expect((await admin.call(staffRoutes.reports)).items).toMatchObject([{ reason: 'The open report' }]);
    expect(await admin.call(staffRoutes.report, about('upheld report'))).toMatchObject({ hasEvidence: true });
    const { items } = await admin.call(staffRoutes.reportEvidence, about('upheld report'));
    expect(items.map(({ text }) => text)).toContain('Pay the deposit to me.');
    expect((await admin.call(privacyStaffRoutes.deletions)).items).toMatchObject([{ purgeAt: daysAgo(-5) }]);
    const receipts = await admin.call(privacyStaffRoutes.deletions, { query: { status: 'purged' } });
    expect(receipts.items).toMatchObject([{ purgedAt: daysAgo(20) }]);
    expect((await admin.call(staffRoutes.auditLog)).items.slice(-3)).toMatchObject([
      { action: 'verification.reject', member: { id: idOf('nina') } },
      { action: 'verification.approve', member: null },
      { action: 'verification.approve', member: { id: idOf('margaret') }, staff: { id: idOf('admin') } },
    ]);
  });

  test('a deletion that was waiting is completed', async () => {
    await admin.call(privacyStaffRoutes.purgeNow, about("lee's deletion"));
    expect(await tom.call(offerRoutes.read, about('lee accepted'))).toMatchObject({ conditions: null, buyer: null });
  });
});
