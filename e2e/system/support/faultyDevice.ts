import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { accountRoutes, type MessageAck, type Route } from '@movematch/domain';
import { ApiClient, type Random, type TestMember } from '@movematch/server/testing';
import { ChatEngine, type ChatPorts } from '../../../mobile/src/features/chat/engine';
import { LiveConnection } from '../../../mobile/src/socket/liveConnection';
import { memoryStores } from '../../../mobile/test/chat/memoryStore';
import { layCable } from './cable';

/** The chance of each fault, for each frame or call that it could strike. */
const CHANCES = {
  lostFrame: 0.02,
  lostAck: 0.02,
  repeatedFrame: 0.05,
  repeatedEvent: 0.05,
  overtakenEvent: 0.05,
  disconnect: 0.005,
  failedFetch: 0.2,
  appRestart: 0.02,
};
export type Fault = keyof typeof CHANCES;
export const FAULTS = Object.keys(CHANCES) as Fault[];

/** The engine's waits are shortened, so that a lost acknowledgement costs one second and not ten. */
const SPEED_UP = 10;

interface Setting {
  member: TestMember;
  conversationId: string;
  serverPort: () => number | null;
  random: Random;
  onFault: (fault: Fault) => void;
}

/** The app's own engine and connection, with the chat open, behind a network that misbehaves. */
export async function startFaultyDevice({ member, conversationId, serverPort, random, onFault }: Setting) {
  const cable = await layCable(serverPort);
  const api = new ApiClient(cable.url, member.token);
  const stores = memoryStores();
  const acks: MessageAck[] = [];
  const strikes = (fault: Fault) => random.chance(CHANCES[fault]) && (onFault(fault), true);

  async function accessToken(refused?: string) {
    const body = { email: member.email, password: member.password };
    if (api.token === refused) api.token = (await api.call(accountRoutes.signIn, { body })).accessToken;
    return api.token!;
  }

  async function call(route: Route, input: object) {
    const token = api.token;
    const response = await api.send(route, input);
    const body = await response.json();
    if (response.status === 401) await accessToken(token);
    if (strikes('failedFetch')) throw { code: 'timeout' };
    if (!response.ok) throw body;
    return body;
  }

  const live = new LiveConnection(cable.url, accessToken);
  const heard = new EventEmitter();
  let silencedId: string | undefined;
  live.socket.on('connect', () => heard.emit('connect')).on('disconnect', () => heard.emit('disconnect'));
  live.socket.onAny((event: string, payload: { clientId?: string }) => {
    // The echo would do as an acknowledgement, so it is lost too.
    if (silencedId && payload?.clientId === silencedId) return;
    if (strikes('disconnect')) return live.socket.io.engine.close();
    if (event === 'message.ack') acks.push(payload as MessageAck);
    if (event === 'message.new' && strikes('overtakenEvent')) return setTimeout(() => heard.emit(event, payload), 30);
    heard.emit(event, payload);
    if (strikes('repeatedEvent')) heard.emit(event, payload);
  });

  const socket = {
    get connected() {
      return live.socket.connected;
    },
    on: heard.on.bind(heard),
    off: heard.off.bind(heard),
    emit(event: 'message.send', frame: { clientId: string; conversationId: string; text: string }) {
      if (event === 'message.send') {
        if (strikes('lostFrame')) return;
        silencedId = strikes('lostAck') ? frame.clientId : undefined;
        if (strikes('repeatedFrame')) live.socket.emit(event, frame);
      }
      live.socket.emit(event, frame);
      if (strikes('disconnect')) setImmediate(cable.cut);
    },
  };

  const after = (ms: number, task: () => void) => {
    const timer = setTimeout(task, ms / SPEED_UP);
    return () => clearTimeout(timer);
  };
  const connection = { socket, reconnect: () => live.reconnect() };
  const ports = { memberId: member.id, connection, call, stores, timers: { now: Date.now, after }, newId: randomUUID };

  function launch() {
    const launched = new ChatEngine(ports as unknown as ChatPorts);
    launched.start();
    launched.thread(conversationId).open();
    launched.thread(conversationId).watch();
    live.reconnect();
    return launched;
  }
  let engine = launch();

  const typed: string[] = [];
  return {
    member,
    conversationId,
    typed,
    acks,
    thread: () => engine.thread(conversationId),
    unsent: () => engine.outbox.unsent.get(),
    type(text: string) {
      engine.outbox.add(conversationId, text);
      typed.push(text);
      if (!strikes('appRestart')) return;
      engine.stop();
      live.close();
      engine = launch();
    },
    close() {
      engine.stop();
      live.close();
      cable.close();
    },
  };
}

export type FaultyDevice = Awaited<ReturnType<typeof startFaultyDevice>>;
