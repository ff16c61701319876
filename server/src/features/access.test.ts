import { randomUUID } from 'node:crypto';
import {
  accountRoutes as account,
  chatRoutes as chat,
  matchIdOf,
  matchRoutes as match,
  offerRoutes as offer,
  privacyRoutes as privacy,
  privacyStaffRoutes,
  profileRoutes as profile,
  safetyRoutes as safety,
  staffRoutes,
  teamRoutes as team,
  teamStaffRoutes,
  verificationRoutes as verification,
  verificationStaffRoutes,
  type ErrorBody,
  type ErrorCode,
  type Route,
} from '@movematch/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FEATURES } from '.';
import {
  addHomeowner,
  ASSIGNED_CONTACT,
  assignContact,
  connectPair,
  offerInput,
  plainJpeg,
  profileInput,
  RecordingSocket,
  startTestServer,
  submitIdentity,
  TEST_PASSWORD as password,
  type ApiClient,
  type LooseInput,
  type TestMember,
  type TestServer,
} from '../testing';
import { issueResetCode } from './accounts';

// Expectations are written from the product's rules, never read from a route's own `access`.
const EVERYONE = {
  anonymous: 'ok',
  unverified: 'ok',
  stranger: 'ok',
  party: 'ok',
  blocked: 'ok',
  suspended: 'ok',
  deleted: 'ok',
  admin: 'ok',
} as const;
type Caller = keyof typeof EVERYONE;
type Outcomes = Record<Caller, 'ok' | ErrorCode>;
const CALLERS = Object.keys(EVERYONE) as Caller[];

const OUTSIDERS = { stranger: 'not_found', admin: 'not_found' } as const;
const SIGNED_IN: Outcomes = { ...EVERYONE, anonymous: 'unauthenticated', deleted: 'unauthenticated' };
const MEMBERS: Outcomes = { ...SIGNED_IN, suspended: 'suspended' };
const VERIFIED: Outcomes = { ...MEMBERS, unverified: 'verification_required' };
const OWNER: Outcomes = { ...MEMBERS, ...OUTSIDERS, unverified: 'not_found' };
const IN_MATCH: Outcomes = { ...VERIFIED, ...OUTSIDERS, blocked: 'not_found' };
const IN_CHAT: Outcomes = { ...VERIFIED, ...OUTSIDERS, blocked: 'conversation_blocked' };
const STAFF: Outcomes = {
  ...MEMBERS,
  unverified: 'forbidden',
  stranger: 'forbidden',
  party: 'forbidden',
  blocked: 'forbidden',
};

let server: TestServer;
let staff: TestMember;
let photo: Buffer;

/** A member with one of everything, and a partner. There is an open offer each way. */
async function makeLife() {
  const { a: member, b: partner, conversationId } = await connectPair(server);
  const offering = { params: { id: conversationId }, body: offerInput() };
  return {
    member,
    partner,
    conversation: { id: conversationId },
    match: { id: matchIdOf(member.id, partner.id) },
    sent: await member.call(offer.make, offering),
    received: await partner.call(offer.make, offering),
    photo: await member.call(profile.addPhoto, { files: { photo } }),
    request: await assignContact(staff, await member.call(team.submitRequest, { body: { kind: 'settlementFind' } })),
  };
}
type Life = Awaited<ReturnType<typeof makeLife>>;

async function lifeThen(change: (life: Life) => Promise<unknown>) {
  const life = await makeLife();
  await change(life);
  return { client: life.member, life };
}

/** Those with no life of their own reach for the party's things. The admin is verified, so only privacy stops them. */
const CAST: Record<Caller, () => Promise<{ client: ApiClient; life?: Life }>> = {
  anonymous: async () => ({ client: server.anonymous }),
  unverified: async () => ({ client: await addHomeowner(server, { verified: false }) }),
  stranger: async () => ({ client: await addHomeowner(server) }),
  party: () => lifeThen(async () => {}),
  blocked: () =>
    lifeThen(({ partner, conversation }) => partner.call(safety.blockConversation, { params: conversation })),
  suspended: () => lifeThen(({ member }) => member.update({ suspendedAt: new Date() })),
  deleted: () => lifeThen(({ member }) => member.call(privacy.requestDeletion)),
  admin: async () => ({ client: await addHomeowner(server, { role: 'admin', verified: true }) }),
};
const onStage = new Map<Caller, Awaited<ReturnType<(typeof CAST)[Caller]>>>();

async function enter(caller: Caller): Promise<{ client: ApiClient; life: Life }> {
  const actor = onStage.get(caller) ?? (await CAST[caller]());
  onStage.set(caller, actor);
  return { client: actor.client, life: actor.life ?? (await enter('party')).life };
}

/** One item for each staff queue. */
async function makeDesk() {
  const [applicant, reporter, leaver] = [
    await server.addMember({ verified: false }),
    await server.addMember(),
    await server.addMember(),
  ];
  const { b: reported, a: witness } = await connectPair(server);
  const request = await assignContact(
    staff,
    await reporter.call(team.submitRequest, { body: { kind: 'settlementFind' } }),
  );
  return {
    member: { id: applicant.id },
    check: { id: await submitIdentity(applicant) },
    report: await witness.call(safety.report, { body: { reportedId: reported.id, reason: 'Rude' } }),
    request,
    contact: (await staff.call(teamStaffRoutes.teamRequest, { params: request })).suggestions[0],
    deletion: await leaver.call(privacy.requestDeletion),
  };
}
type Desk = Awaited<ReturnType<typeof makeDesk>>;
let desk: Desk;

type Input = (life: Life) => LooseInput | Promise<LooseInput>;
const of =
  (thing: keyof Life, body?: unknown): Input =>
  (life) => ({ params: life[thing], body });
const onDesk =
  (thing: keyof Desk, body?: unknown): Input =>
  () => ({ params: desk[thing], body });
const sending =
  (body: unknown): Input =>
  () => ({ body });
const answeringContact: Input = ({ request }) => ({ params: request, body: { version: request.version } });
const withRefreshToken: Input = async () => ({ body: { refreshToken: (await server.addMember()).refreshToken } });

/** Marks a call whose success uses up the caller's things or the staff's, so that new ones are made. */
const USES_UP = true;

const ROUTES: [Route, Outcomes, Input?, usesUp?: boolean][] = [
  [account.health, EVERYONE],
  [account.service, EVERYONE],
  [
    account.signUp,
    EVERYONE,
    () => ({
      body: { email: `${randomUUID()}@example.com`, password, firstName: 'New', lastInitial: 'N', acceptedTerms: true },
    }),
  ],
  [account.signIn, EVERYONE, () => ({ body: { email: staff.email, password } })],
  [account.refresh, EVERYONE, withRefreshToken],
  [account.signOut, EVERYONE, withRefreshToken],
  [account.forgotPassword, EVERYONE, sending({ email: 'nobody@example.com' })],
  [
    account.resetPassword,
    EVERYONE,
    async () => {
      const { id, email } = await server.addMember();
      return { body: { email, password, code: (await issueResetCode(server.ctx, id)).code } };
    },
  ],
  [account.me, SIGNED_IN],
  [account.changePassword, SIGNED_IN, sending({ currentPassword: password, newPassword: password })],
  [account.saveNotifications, MEMBERS, sending({ offer: false })],
  [account.savePushToken, MEMBERS, sending({ pushToken: 'token' })],

  [profile.read, SIGNED_IN],
  [profile.save, MEMBERS, sending(profileInput())],
  [profile.setPaused, MEMBERS, sending({ paused: false })],
  [profile.photos, SIGNED_IN],
  [profile.addPhoto, MEMBERS, () => ({ files: { photo } })],
  [profile.orderPhotos, MEMBERS, sending({ ids: [] })],
  [profile.removePhoto, { ...OWNER, suspended: 'ok' }, of('photo'), USES_UP],
  // The signed address is the permission, and it dies with its owner's account.
  [
    profile.photoFile,
    { ...EVERYONE, deleted: 'not_found' },
    (life) => ({
      params: { id: life.photo.id, size: 'full' },
      query: Object.fromEntries(new URL(life.photo.url, server.url).searchParams),
    }),
  ],

  [verification.mine, MEMBERS],
  [
    verification.submit,
    {
      ...MEMBERS,
      stranger: 'already_verified',
      party: 'already_verified',
      blocked: 'already_verified',
      admin: 'already_verified',
    },
    () => ({ body: { legalName: 'A B', dob: '1950-01-01' }, files: { idImage: photo, selfie: photo } }),
  ],

  [match.list, MEMBERS],
  [match.counts, MEMBERS],
  [match.suggestions, MEMBERS],
  [match.detail, IN_MATCH, of('match')],
  [match.connect, IN_MATCH, of('match')],
  [match.withdraw, { ...IN_MATCH, party: 'already_connected' }, of('match')],
  [match.hide, IN_MATCH, of('match')],
  [match.unhide, IN_MATCH, of('match')],

  [chat.list, VERIFIED],
  [chat.unread, VERIFIED],
  [chat.conversation, IN_CHAT, of('conversation')],
  [chat.messages, IN_CHAT, of('conversation')],

  [offer.list, IN_CHAT, of('conversation')],
  [offer.read, IN_CHAT, of('received')],
  [offer.make, { ...IN_CHAT, party: 'offer_already_open' }, of('conversation', offerInput())],
  [
    offer.counter,
    IN_CHAT,
    ({ received, sent }) => ({ params: received, body: offerInput({ withdrawOfferId: sent.id }) }),
    USES_UP,
  ],
  [offer.accept, IN_CHAT, of('received'), USES_UP],
  [offer.decline, IN_CHAT, of('received'), USES_UP],
  [offer.withdraw, IN_CHAT, of('sent'), USES_UP],

  [team.overview, MEMBERS],
  [team.setFinance, MEMBERS, sending({ mode: 'cash' })],
  [team.requests, MEMBERS],
  [team.submitRequest, MEMBERS, sending({ kind: 'broker' })],
  [team.editRequest, OWNER, of('request', { note: 'Mornings' }), USES_UP],
  [team.cancelRequest, OWNER, of('request'), USES_UP],
  [team.askForSomeoneElse, OWNER, answeringContact, USES_UP],
  [team.chooseAgent, OWNER, answeringContact, USES_UP],
  [team.saveAgent, MEMBERS, sending(ASSIGNED_CONTACT), USES_UP],
  [team.agent, MEMBERS],
  [team.removeAgent, MEMBERS],

  // Being blocked stops neither a block nor a report.
  [safety.blockConversation, { ...IN_CHAT, blocked: 'ok' }, of('conversation'), USES_UP],
  [safety.blockMember, VERIFIED, () => ({ params: { id: desk.report.reportedId } })],
  [
    safety.report,
    { ...IN_CHAT, blocked: 'ok' },
    ({ conversation }) => ({ body: { conversationId: conversation.id, reason: 'Rude' } }),
  ],
  [safety.pastConnections, MEMBERS],

  [privacy.exportData, SIGNED_IN],
  [privacy.requestDeletion, SIGNED_IN, undefined, USES_UP],

  [verificationStaffRoutes.verifications, STAFF],
  [verificationStaffRoutes.verification, STAFF, onDesk('check')],
  [verificationStaffRoutes.identityImage, STAFF, () => ({ params: { ...desk.check, image: 'selfie' } })],
  [verificationStaffRoutes.approveVerification, STAFF, onDesk('check'), USES_UP],
  [verificationStaffRoutes.rejectVerification, STAFF, onDesk('check', { reason: 'Blurred' }), USES_UP],
  [verificationStaffRoutes.unlockVerification, STAFF, onDesk('member')],
  [teamStaffRoutes.teamRequests, STAFF],
  [teamStaffRoutes.teamRequest, STAFF, onDesk('request')],
  [
    teamStaffRoutes.changeTeamRequest,
    STAFF,
    () => ({ params: desk.request, body: { version: desk.request.version, status: 'closed' } }),
  ],
  [teamStaffRoutes.forgetTeamContact, STAFF, onDesk('contact')],
  [staffRoutes.queueCounts, STAFF],
  [staffRoutes.reports, STAFF],
  [staffRoutes.report, STAFF, onDesk('report')],
  [staffRoutes.reportEvidence, STAFF, onDesk('report')],
  [staffRoutes.dismissReport, STAFF, onDesk('report'), USES_UP],
  [staffRoutes.suspendReported, STAFF, onDesk('report'), USES_UP],
  [staffRoutes.members, STAFF],
  [staffRoutes.member, STAFF, onDesk('member')],
  [staffRoutes.reinstateMember, STAFF, onDesk('member')],
  [staffRoutes.issueResetCode, STAFF, onDesk('member')],
  [staffRoutes.auditLog, STAFF],
  [privacyStaffRoutes.deletions, STAFF],
  [privacyStaffRoutes.purgeNow, STAFF, onDesk('deletion')],
];

const EVENTS = [
  { event: 'message.send', outcomes: IN_CHAT, answer: 'message.ack', frame: { clientId: 'one', text: 'Hello' } },
  { event: 'message.read', outcomes: IN_CHAT, answer: 'message.read', frame: { upTo: 2 } },
] as const;

const nameOf = ({ method, path }: Route) => `${method} ${path}`;

beforeAll(async () => {
  server = await startTestServer();
  staff = await server.addAdmin();
  photo = await plainJpeg('grey', 300, 200);
  desk = await makeDesk();
});
afterAll(() => server.close());

test('the tables name every route and socket event that the server has', () => {
  const served = FEATURES.flatMap(({ endpoints }) => endpoints.map(({ route }) => nameOf(route)));
  expect(ROUTES.map(([route]) => nameOf(route)).sort()).toEqual(served.sort());
  const heard = FEATURES.flatMap(({ socketEvents = {} }) => Object.keys(socketEvents));
  expect(EVENTS.map(({ event }) => event).sort()).toEqual(heard.sort());
});

test.each(ROUTES.map((row) => [nameOf(row[0]), row] as const))('%s', async (_, [route, expected, input, usesUp]) => {
  const outcomes: Record<string, string> = {};
  for (const caller of CALLERS) {
    const { client, life } = await enter(caller);
    const response = await client.send(route, await input?.(life));
    const body = await response.text();
    outcomes[caller] = response.ok ? 'ok' : (JSON.parse(body) as ErrorBody).code;
    if (!response.ok || !usesUp) continue;
    if (expected === STAFF) desk = await makeDesk();
    else onStage.delete(caller);
  }
  expect(outcomes).toEqual(expected);
});

test.each(EVENTS)('socket event $event', async ({ event, outcomes: expected, answer, frame }) => {
  const outcomes: Record<string, string> = {};
  for (const caller of CALLERS) {
    const { client, life } = await enter(caller);
    outcomes[caller] = await RecordingSocket.open(server.url, client.token).then(
      ({ io }) =>
        new Promise<string>((resolve) => {
          io.once(answer, () => resolve('ok')).once('message.error', ({ code }) => resolve(code));
          io.emit(event, { ...frame, conversationId: life.conversation.id } as never);
        }).finally(() => io.close()),
      (refused: { data: ErrorBody }) => refused.data.code,
    );
  }
  expect(outcomes).toEqual(expected);
});
