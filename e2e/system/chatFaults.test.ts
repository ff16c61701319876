import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  connectPair,
  createScratchDatabase,
  DATABASE_KINDS,
  Random,
  scratchFolder,
  startServerProcess,
  startTestServer,
} from '@movematch/server/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { expectAllDelivered, PATIENCE } from './support/delivery';
import { FAULTS, startFaultyDevice, type Fault, type FaultyDevice } from './support/faultyDevice';

const MESSAGES = Number(process.env.CHAT_FAULT_MESSAGES ?? 400);
const KILLS = Number(process.env.CHAT_FAULT_KILLS ?? 2);
const SEED = Number(process.env.CHAT_FAULT_SEED ?? 1);
const PAIRS = 4;
/** Typing waits for an outbox this long, so that each kill lands among messages in flight. */
const BACKLOG = 5;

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
    await expectAllDelivered(server.url, devices);

    console.info(JSON.stringify({ kind, seed: SEED, messages: MESSAGES, kills, ...Object.fromEntries(faults) }));
    expect(kills).toBe(KILLS);
    expect([...faults.keys()].sort()).toEqual([...FAULTS].sort());
  },
);
