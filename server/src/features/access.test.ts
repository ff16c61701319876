import {
  accountRoutes,
  chatRoutes,
  matchRoutes,
  offerRoutes,
  privacyRoutes,
  privacyStaffRoutes,
  profileRoutes,
  safetyRoutes,
  staffRoutes,
  teamRoutes,
  teamStaffRoutes,
  verificationRoutes,
  verificationStaffRoutes,
  type ErrorBody,
  type ErrorCode,
  type Route,
} from '@movematch/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  connectMembers,
  inventedHomeowners,
  plainJpeg,
  prepareCall,
  prepareFrame,
  RecordingSocket,
  Scenes,
  SERVED_EVENTS,
  SERVED_ROUTES,
  startTestServer,
  TEST_PASSWORD,
  TestMember,
  type AccountChange,
  type ApiClient,
  type Stage,
  type TestServer,
} from '../testing';
import { hashPassword } from './accounts';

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

const ROUTES: [Route, Outcomes][] = [
  [accountRoutes.health, EVERYONE],
  [accountRoutes.service, EVERYONE],
  [accountRoutes.signUp, EVERYONE],
  [accountRoutes.signIn, EVERYONE],
  [accountRoutes.refresh, EVERYONE],
  [accountRoutes.signOut, EVERYONE],
  [accountRoutes.forgotPassword, EVERYONE],
  [accountRoutes.resetPassword, EVERYONE],
  [accountRoutes.me, SIGNED_IN],
  [accountRoutes.changePassword, SIGNED_IN],
  [accountRoutes.saveNotifications, MEMBERS],
  [accountRoutes.savePushToken, MEMBERS],

  [profileRoutes.read, SIGNED_IN],
  [profileRoutes.save, MEMBERS],
  [profileRoutes.setPaused, MEMBERS],
  [profileRoutes.photos, SIGNED_IN],
  [profileRoutes.addPhoto, MEMBERS],
  // Any member may order photos, but only their own.
  [
    profileRoutes.orderPhotos,
    { ...MEMBERS, unverified: 'invalid_input', stranger: 'invalid_input', admin: 'invalid_input' },
  ],
  [profileRoutes.removePhoto, { ...OWNER, suspended: 'ok' }],
  // The signed address is the permission, and it dies with its owner's accountRoutes.
  [profileRoutes.photoFile, { ...EVERYONE, deleted: 'not_found' }],

  [verificationRoutes.mine, MEMBERS],
  [verificationRoutes.submit, { ...MEMBERS, stranger: 'already_verified', admin: 'already_verified' }],

  [matchRoutes.list, MEMBERS],
  [matchRoutes.counts, MEMBERS],
  [matchRoutes.suggestions, MEMBERS],
  [matchRoutes.detail, IN_MATCH],
  [matchRoutes.connect, IN_MATCH],
  [matchRoutes.withdraw, IN_MATCH],
  [matchRoutes.hide, IN_MATCH],
  [matchRoutes.unhide, IN_MATCH],

  [chatRoutes.list, VERIFIED],
  [chatRoutes.unread, VERIFIED],
  [chatRoutes.conversation, IN_CHAT],
  [chatRoutes.messages, IN_CHAT],

  [offerRoutes.list, IN_CHAT],
  [offerRoutes.read, IN_CHAT],
  [offerRoutes.make, IN_CHAT],
  [offerRoutes.counter, IN_CHAT],
  [offerRoutes.accept, IN_CHAT],
  [offerRoutes.decline, IN_CHAT],
  [offerRoutes.withdraw, IN_CHAT],

  [teamRoutes.overview, MEMBERS],
  [teamRoutes.setFinance, MEMBERS],
  [teamRoutes.requests, MEMBERS],
  [teamRoutes.submitRequest, MEMBERS],
  [teamRoutes.editRequest, OWNER],
  [teamRoutes.cancelRequest, OWNER],
  [teamRoutes.askForSomeoneElse, OWNER],
  [teamRoutes.chooseAgent, OWNER],
  [teamRoutes.saveAgent, MEMBERS],
  [teamRoutes.agent, MEMBERS],
  [teamRoutes.removeAgent, MEMBERS],

  // Being blocked stops neither a block nor a report.
  [safetyRoutes.blockConversation, { ...IN_CHAT, blocked: 'ok' }],
  [safetyRoutes.blockMember, VERIFIED],
  [safetyRoutes.report, { ...IN_CHAT, blocked: 'ok' }],
  [safetyRoutes.pastConnections, MEMBERS],

  [privacyRoutes.exportData, SIGNED_IN],
  [privacyRoutes.requestDeletion, SIGNED_IN],

  [verificationStaffRoutes.verifications, STAFF],
  [verificationStaffRoutes.verification, STAFF],
  [verificationStaffRoutes.identityImage, STAFF],
  [verificationStaffRoutes.approveVerification, STAFF],
  [verificationStaffRoutes.rejectVerification, STAFF],
  [verificationStaffRoutes.unlockVerification, STAFF],
  [teamStaffRoutes.teamRequests, STAFF],
  [teamStaffRoutes.teamRequest, STAFF],
  [teamStaffRoutes.changeTeamRequest, STAFF],
  [teamStaffRoutes.forgetTeamContact, STAFF],
  [staffRoutes.queueCounts, STAFF],
  [staffRoutes.reports, STAFF],
  [staffRoutes.report, STAFF],
  [staffRoutes.reportEvidence, STAFF],
  [staffRoutes.dismissReport, STAFF],
  [staffRoutes.suspendReported, STAFF],
  [staffRoutes.members, STAFF],
  [staffRoutes.member, STAFF],
  [staffRoutes.reinstateMember, STAFF],
  [staffRoutes.issueResetCode, STAFF],
  [staffRoutes.auditLog, STAFF],
  [privacyStaffRoutes.deletions, STAFF],
  [privacyStaffRoutes.purgeNow, STAFF],
];

const EVENTS = [
  { event: 'message.send', expected: IN_CHAT, answer: 'message.ack' },
  { event: 'message.read', expected: IN_CHAT, answer: 'message.read' },
] as const;

let server: TestServer;
let stage: Stage;
let scenes: Scenes;
/** The homeowners in the example that was prepared last. */
let involved: TestMember[] = [];

beforeAll(async () => {
  server = await startTestServer();
  const [invent, passwordHash] = [await inventedHomeowners(server), await hashPassword(TEST_PASSWORD)];
  const homeowner = async () => {
    const member = await invent({ passwordHash });
    involved.push(member);
    return member;
  };
  stage = { server, staff: await server.addAdmin(), photo: await plainJpeg('grey', 300, 200), homeowner };
  scenes = new Scenes(stage);
});
afterAll(() => server.close());

async function changed(member: TestMember, change: AccountChange) {
  await member.update(change);
  return member;
}

/** The member whose example it is. One that is public or the staff's has none, so any homeowner serves. */
const partyTo = async (client: ApiClient) =>
  client instanceof TestMember && client !== stage.staff ? client : stage.homeowner();

/** Outsiders reach for the party's things. The admin is verified, so only privacy stops them. */
const CAST: Record<Caller, (rightful: ApiClient) => Promise<ApiClient>> = {
  anonymous: async () => server.anonymous,
  unverified: async () => changed(await stage.homeowner(), { verificationStatus: 'none' }),
  stranger: () => stage.homeowner(),
  admin: async () => changed(await stage.homeowner(), { role: 'admin' }),
  party: partyTo,
  async blocked(rightful) {
    const party = await partyTo(rightful);
    await stage.homeowner();
    for (const other of involved.filter((member) => member !== party)) {
      await connectMembers(server, party.id, other.id);
      await other.call(safetyRoutes.blockMember, { params: party });
    }
    return party;
  },
  suspended: async (rightful) => changed(await partyTo(rightful), { suspendedAt: new Date() }),
  async deleted(rightful) {
    const party = await partyTo(rightful);
    await party.call(privacyRoutes.requestDeletion);
    return party;
  },
};

/** Each caller gets an example of their own, since a success may use one up. */
async function tryAsEveryone<Example extends { client: ApiClient }>(
  prepare: () => Promise<Example>,
  attempt: (client: ApiClient, example: Example) => Promise<string>,
) {
  const outcomes: Record<string, string> = {};
  for (const caller of CALLERS) {
    involved = [];
    const example = await prepare();
    outcomes[caller] = await attempt(await CAST[caller](example.client), example);
  }
  return outcomes;
}

const nameOf = ({ method, path }: Route) => `${method} ${path}`;

test('the tables name every route and socket event that the server has', () => {
  expect(ROUTES.map(([route]) => nameOf(route)).sort()).toEqual(SERVED_ROUTES.map(nameOf).sort());
  expect(EVENTS.map(({ event }) => event).sort()).toEqual(SERVED_EVENTS.toSorted());
});

test.each(ROUTES.map((row) => [nameOf(row[0]), ...row] as const))('%s', async (_, route, expected) => {
  const outcomes = await tryAsEveryone(
    () => prepareCall(route, scenes),
    async (client, call) => {
      const response = await client.send(route, call);
      const body = await response.text();
      return response.ok ? 'ok' : (JSON.parse(body) as ErrorBody).code;
    },
  );
  expect(outcomes).toEqual(expected);
});

test.each(EVENTS)('socket event $event', async ({ event, expected, answer }) => {
  const outcomes = await tryAsEveryone(
    () => prepareFrame(event, scenes),
    (client, { frame }) =>
      RecordingSocket.open(server.url, client.token).then(
        ({ io }) =>
          new Promise<string>((resolve) => {
            io.once(answer, () => resolve('ok')).once('message.error', ({ code }) => resolve(code));
            io.emit(event, frame as never);
          }).finally(() => io.close()),
        (refused: { data: ErrorBody }) => refused.data.code,
      ),
  );
  expect(outcomes).toEqual(expected);
});
