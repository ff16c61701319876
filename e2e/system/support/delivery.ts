import { accountRoutes, chatRoutes, type Message } from '@movematch/domain';
import { ApiClient } from '@movematch/server/testing';
import { expect, vi } from 'vitest';
import { hasOlder } from '../../../mobile/src/features/chat/engine';
import type { FaultyDevice } from './faultyDevice';

export const PATIENCE = { timeout: 90_000, interval: 50 };

const essence = ({ seq, id, senderId, text }: Message) => ({ seq, id, senderId, text });

async function readAll(url: string, { member, conversationId }: FaultyDevice) {
  const api = new ApiClient(url);
  api.token = (
    await api.call(accountRoutes.signIn, { body: { email: member.email, password: member.password } })
  ).accessToken;
  const messages: Message[] = [];
  for (;;) {
    const query = { after: messages.at(-1)?.seq ?? 0, limit: 100 };
    const page = await api.call(chatRoutes.messages, { params: { id: conversationId }, query });
    messages.push(...page.items);
    if (!page.nextCursor) return messages;
  }
}

/** All that was typed is stored once and in order, and each device ends up holding just what is stored. */
export async function expectAllDelivered(url: string, devices: FaultyDevice[]) {
  await vi.waitFor(() => expect(devices.flatMap((device) => device.unsent())).toEqual([]), PATIENCE);

  for (const device of devices) {
    const stored = await readAll(url, device);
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
}
