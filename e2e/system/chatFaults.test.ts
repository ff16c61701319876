import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountRoutes, chatRoutes, type Message } from '@movematch/domain';
import {
  ApiClient,
  connectPair,
  createScratchDatabase,
  DATABASE_KINDS,
  Random,
  scratchFolder,
  startServerProcess,
  startTestServer,
} from '@movematch/server/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { hasOlder } from '../../mobile/src/features/chat/engine';
import { FAULTS, startFaultyDevice, type Fault, type FaultyDevice } from './support/faultyDevice';

const MESSAGES = Number(process.env.CHAT_FAULT_MESSAGES ?? 400);
const KILLS = Number(process.env.CHAT_FAULT_KILLS ?? 2);
const SEED = Number(process.env.CHAT_FAULT_SEED ?? 1);
const PAIRS = 4;
/** Typing waits for an outbox this long, so that each kill lands among messages in flight. */
const BACKLOG = 5;
const PATIENCE = { timeout: 90_000, interval: 50 };

const essence = ({ seq, id, senderId, text }: Message) => ({ seq, id, senderId, text });

async function readAll(url: string, { member, conversationId }: FaultyDevice) {
  const api = new ApiClient(url);
  api.token = (await api.call(accountRoutes.signIn, { body: { email: member.email, password: member.password } })).accessToken;
  const messages: Message[] = [];
  for (;;) {
    const query = { after: messages.at(-1)?.seq ?? 0, limit: 100 };
    const page = await api.call(chatRoutes.messages, { params: { id: conversationId }, query });
    messages.push(...page.items);
    if (!page.nextCursor) return messages;
  }
}

test.each(DATABASE_KINDS)(
  `${MESSAGES} messages arrive once and in order through faults and ${KILLS} server kills (%s)`,
  { timeout: 180_000 + MESSAGES * 100 + KILLS * 20_000 },
  async (kind) => {
    const database = kind === 'postgres' ? await createScratchDatabase() : undefined;
    const env = { DATA_DIR: scratchFolder(), ...(database && { DATABASE_URL: database.url }) };
    const seeding = await startTestServer({ env });
    const pairs = [];
    while (pairs.length < PAIRS) pairs.push(await connectPair(seeding));
    await seeding.close();

    let server = await startServerProcess(env);
    let isUp = true;
    const devices: FaultyDevice[] = [];
    onTestFinished(async () => {
      for (const device of devices) device.close();
      await server.stop('SIGKILL');
      await database?.drop();
      rmSync(env.DATA_DIR, { recursive: true, force: true });
    });

    const faults = new Map<Fault, number>();
    for (const { a, b, conversationId } of pairs) {
      for (const member of [a, b]) {
        const device = await startFaultyDevice({
          member,
          conversationId,
          serverPort: () => (isUp ? Number(new URL(server.url).port) : null),
          random: new Random(SEED * 100 + devices.length),
          onFault: (fault) => faults.set(fault, (faults.get(fault) ?? 0) + 1),
        });
        devices.push(device);
      }
    }

    const random = new Random(SEED);
    let kills = 0;
    for (let count = 1; count <= MESSAGES; count++) {
      const findReady = () => devices.filter((device) => device.unsent().length < BACKLOG);
      await vi.waitUntil(() => findReady().length > 0, { ...PATIENCE, interval: 2 });
      random.pick(findReady()).type(`Message ${count} 🏡`);
      if (kills === KILLS || count < ((kills + 1) * MESSAGES) / (KILLS + 1)) continue;

      await sleep(random.between(0, 10));
      isUp = false;
      expect(await server.stop('SIGKILL')).toBeNull();
      kills += 1;
      server = await startServerProcess(env);
      isUp = true;
    }
    await vi.waitFor(() => expect(devices.flatMap((device) => device.unsent())).toEqual([]), PATIENCE);

    for (const device of devices) {
      const stored = await readAll(server.url, device);
      const own = stored.filter(({ senderId }) => senderId === device.member.id);
      expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_, index) => index + 1));
      expect(own.map(({ text }) => text)).toEqual(device.typed);
      for (const { id, seq, clientId } of device.acks) expect(stored[seq - 1]).toMatchObject({ id, clientId });

      const held = device.thread().state.get;
      await vi.waitFor(() => expect(held().history.marker).toBe(stored.length), PATIENCE);
      while (hasOlder(held().history)) await device.thread().loadOlder();
      expect(held().history.messages.map(essence)).toEqual(stored.map(essence));
      await vi.waitFor(() => expect(held().otherReadSeq).toBeGreaterThanOrEqual(own.at(-1)!.seq), PATIENCE);
    }

    console.info(JSON.stringify({ kind, seed: SEED, messages: MESSAGES, kills, ...Object.fromEntries(faults) }));
    expect(kills).toBe(KILLS);
    expect([...faults.keys()].sort()).toEqual([...FAULTS].sort());
  },
);
