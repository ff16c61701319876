import { privacyRoutes, safetyRoutes, type ErrorBody, type Route } from '@movematch/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  connectMembers,
  inventedHomeowners,
  plainJpeg,
  prepareCall,
  prepareFrame,
  RecordingSocket,
  ROUTE_CASES,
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
import { CALLERS, IN_CHAT, type KindOfCaller } from '../testing/routes/outcomes';
import { hashPassword } from './accounts';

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
const CAST: Record<KindOfCaller, (rightful: ApiClient) => Promise<ApiClient>> = {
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
  expect(ROUTE_CASES.map(([route]) => nameOf(route)).sort()).toEqual(SERVED_ROUTES.map(nameOf).sort());
  expect(EVENTS.map(({ event }) => event).sort()).toEqual(SERVED_EVENTS.toSorted());
});

test.each(ROUTE_CASES.map(([route, outcomes]) => [nameOf(route), route, outcomes] as const))(
  '%s',
  async (_, route, expected) => {
    const outcomes = await tryAsEveryone(
      () => prepareCall(route, scenes),
      async (client, call) => {
        const response = await client.send(route, call);
        const body = await response.text();
        return response.ok ? 'ok' : (JSON.parse(body) as ErrorBody).code;
      },
    );
    expect(outcomes).toEqual(expected);
  },
);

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
