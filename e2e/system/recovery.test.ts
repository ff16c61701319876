import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { matchRoutes, offerRoutes, type ErrorBody, type Offer, type Route } from '@movematch/domain';
import {
  addHomeowner,
  ApiClient,
  connectPair,
  offerInput,
  Random,
  type LooseInput,
  type TestMember,
} from '@movematch/server/testing';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startCluster, TEST_S3_URL, type Cluster } from './cluster';
import { expectAllDelivered, PATIENCE } from './support/delivery';
import { startFaultyDevice, type FaultyDevice } from './support/faultyDevice';

const CHATS = 3;
const TRADERS = 8;
const CRASHES = 3;
/** Typing waits for an outbox this long. */
const BACKLOG = 3;

type Side = 0 | 1;
const SIDES: Side[] = [0, 1];

/** Repeats a step until the function that it returns is called. */
function keepDoing(step: () => Promise<unknown>) {
  let isWanted = true;
  const done = (async () => {
    while (isWanted) await step();
  })();
  done.catch(() => {});
  const stop = () => ((isWanted = false), done);
  onTestFinished(() => void stop());
  return stop;
}

describe.runIf(TEST_S3_URL)('two servers recover by themselves', () => {
  let cluster: Cluster;
  const isUp = [true, true];
  beforeAll(async () => void (cluster = await startCluster()));
  afterAll(() => cluster.close());

  const clientOn = (side: Side, { token }: TestMember) => new ApiClient(cluster.servers[side].url, token);
  /** As a load balancer would choose. */
  const portFor = (side: Side) => Number(new URL(cluster.servers[isUp[side] ? side : 1 - side]!.url).port);

  /** The two members of each chat start on different servers, and keep typing. */
  async function startChatting() {
    const devices: FaultyDevice[] = [];
    onTestFinished(() => devices.forEach((device) => device.close()));
    for (let chat = 0; chat < CHATS; chat++) {
      const { a, b, conversationId } = await connectPair(cluster.host);
      for (const side of SIDES) {
        const setting = { conversationId, random: new Random(devices.length + 1), onFault: () => {} };
        devices.push(await startFaultyDevice({ ...setting, member: side ? b : a, serverPort: () => portFor(side) }));
      }
    }
    const stopTyping = keepDoing(async () => {
      for (const device of devices) if (device.unsent().length < BACKLOG) device.type(`Message ${device.typed.length}`);
      await sleep(30);
    });
    return {
      /** Waits until every device has had new messages acknowledged. */
      async flows() {
        const typed = devices.map((device) => device.typed.length);
        await vi.waitUntil(() => devices.every((device, at) => device.typed.length > typed[at]! + BACKLOG), PATIENCE);
      },
      finish: () => stopTyping().then(() => expectAllDelivered(cluster.servers[0].url, devices)),
    };
  }

  /** Makes and withdraws offers, and sends each request again until it is answered. */
  async function startTrading(side: Side, statuses: Set<number>) {
    const { a, conversationId } = await connectPair(cluster.host);
    const [client, params] = [clientOn(side, a), { id: conversationId }];
    const insist = async (route: Route, input: LooseInput) => {
      for (;;) {
        const response = await client.send(route, input);
        const answer = (await response.json()) as Offer & ErrorBody;
        statuses.add(response.status);
        if (response.status < 500) return answer;
        await sleep(20);
      }
    };
    const acknowledged: string[] = [];
    const stop = keepDoing(async () => {
      const { id } = await insist(offerRoutes.make, { params, body: offerInput({ clientId: randomUUID() }) });
      await insist(offerRoutes.withdraw, { params: { id } });
      acknowledged.push(id);
    });
    return async () => {
      await stop();
      const { rows } = (await cluster.host.ctx.db.execute(
        `select id, status from offers where conversation_id = '${conversationId}' order by id`,
      )) as { rows: unknown[] };
      expect(acknowledged).not.toEqual([]);
      expect(rows).toEqual(acknowledged.sort().map((id) => ({ id, status: 'withdrawn' })));
    };
  }

  test('when one is killed in mid-chat, its members carry on with the other', async () => {
    const chat = await startChatting();
    await chat.flows();
    isUp[1] = false;
    expect(await cluster.servers[1].stop('SIGKILL')).toBeNull();
    await chat.flows();
    await cluster.restart(1);
    isUp[1] = true;
    await chat.finish();
  });

  test('when PostgreSQL crashes under load, requests get 503 and nothing acknowledged is lost or doubled', async () => {
    const chat = await startChatting();
    const statuses = new Set<number>();
    const traders = await Promise.all(
      Array.from({ length: TRADERS }, (_, at) => startTrading(SIDES[at % 2]!, statuses)),
    );
    for (let crash = 0; crash < CRASHES; crash++) {
      await chat.flows();
      await cluster.postgres.crashAndRestart();
    }
    await chat.flows();
    await Promise.all([chat.finish(), ...traders.map((finish) => finish())]);
    // A withdrawal that was committed but never answered is refused when it is sent again.
    statuses.delete(409);
    expect([...statuses].sort()).toEqual([200, 503]);
  });

  test('the match index on both catches up with a change that was never announced', async () => {
    const [viewer, hidden] = [await addHomeowner(cluster.host), await addHomeowner(cluster.host)];
    const totals = () =>
      Promise.all(SIDES.map(async (side) => (await clientOn(side, viewer).call(matchRoutes.counts)).total));
    const everyoneElse = (await viewer.call(matchRoutes.counts)).total;
    await expect.poll(totals, PATIENCE).toEqual([everyoneElse, everyoneElse]);
    await hidden.update({ paused: true });
    await expect.poll(totals, PATIENCE).toEqual([everyoneElse - 1, everyoneElse - 1]);

    await cluster.host.ctx.db.execute(`update users set paused = false where id = '${hidden.id}'`);
    expect(await totals()).toEqual([everyoneElse - 1, everyoneElse - 1]);
    await cluster.postgres.crashAndRestart();
    await expect.poll(totals, PATIENCE).toEqual([everyoneElse, everyoneElse]);
  });

  test(
    'neither has died, or holds a lost connection that would keep it from stopping',
    { timeout: 30_000 },
    async () => {
      for (const server of cluster.servers) expect(server.output()).toContain('database connection lost');
      expect(await Promise.all(cluster.servers.map((server) => server.stop('SIGTERM')))).toEqual([0, 0]);
    },
  );
});
