import { clientIdSchema, idSchema, type FrameRefusal } from '@movematch/domain';
import type { AppContext } from '../context';
import { requireRoom } from '../db/diskSpace';
import { invalid } from '../errors';
import { describeFailure } from '../failures';
import type { Feature } from '../feature';
import { spendLocally, type Limit } from '../security/limits';
import type { MemberSocket } from './connections';

/** For each member and kind of frame, so that read receipts never use up the room for messages. */
const FRAME_LIMIT: Limit = { what: 'messages', max: 300, minutes: 1 };

/** The reasons for a disconnection that the server chose. */
const CLOSED_BY_SERVER = ['server namespace disconnect', 'forced close', 'server shutting down'];

function refusalFor(ctx: AppContext, frame: unknown, error: unknown): FrameRefusal {
  const { clientId, conversationId } = Object(frame) as Record<string, unknown>;
  return {
    ...describeFailure(error, ctx.log),
    clientId: clientIdSchema.safeParse(clientId).data,
    conversationId: idSchema.safeParse(conversationId).data,
  };
}

/** Handles a socket's frames one at a time, in the order sent, starting once `ready` has resolved. */
type FrameReader = (socket: MemberSocket, ready: Promise<void>) => void;

export function createFrameReader(ctx: AppContext, features: Feature[]): FrameReader {
  const handlers = new Map(features.flatMap((feature) => Object.entries(feature.socketEvents ?? {})));
  const unknownEvent = invalid({ event: `Use one of: ${[...handlers.keys()].join(', ')}.` });

  return (socket, ready) => {
    let turn = ready;
    let isShutOut = false;
    socket.once('disconnect', (reason) => (isShutOut = CLOSED_BY_SERVER.includes(reason)));

    socket.onAny((event: string, frame: unknown) => {
      const refuse = (error: unknown): void => void socket.emit('message.error', refusalFor(ctx, frame, error));
      const handler = handlers.get(event);
      try {
        // Counting on arrival also bounds the queue.
        spendLocally(ctx, FRAME_LIMIT, `${socket.data.caller.id} ${handler ? event : ''}`);
        if (!handler) throw unknownEvent;
        requireRoom(ctx);
        turn = turn.then(() => (isShutOut ? undefined : handler(ctx, socket, frame))).catch(refuse);
      } catch (error) {
        refuse(error);
      }
    });
  };
}
