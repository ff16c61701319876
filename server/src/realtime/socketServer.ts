import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { AppContext } from '../context';
import type { Feature } from '../feature';
import { authenticate } from '../features/accounts';
import { describeFailure } from '../failures';
import type { MemberSocket } from './connections';

const MAX_FRAME_BYTES = 64 * 1024;
const MAX_SOCKETS_PER_MEMBER = 20;

export function serveSockets(ctx: AppContext, http: HttpServer, features: Feature[]): Server {
  const io = new Server(http, { transports: ['websocket'], serveClient: false, maxHttpBufferSize: MAX_FRAME_BYTES });
  const handlers = new Map(features.flatMap((feature) => Object.entries(feature.socketEvents ?? {})));

  // The token is checked once. After that the socket lives as long as its session, so renewal never drops a chat.
  io.use((socket, next) => {
    authenticate(ctx, String(socket.handshake.auth.token)).then(
      (caller) => {
        socket.data = { caller };
        next();
      },
      (error: unknown) => {
        const data = describeFailure(error, ctx.log);
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });

  io.on('connection', (connected) => {
    const socket = connected as unknown as MemberSocket;
    ctx.connections.add(socket);
    for (const oldest of ctx.connections.of(socket.data.caller.id).slice(0, -MAX_SOCKETS_PER_MEMBER))
      oldest.disconnect(true);
    socket.onAny((event: string, frame: unknown) => {
      handlers
        .get(event)?.(ctx, socket, frame)
        .catch((error: unknown) => describeFailure(error, ctx.log));
    });
  });

  ctx.bus.subscribe('emit', ({ to, event, payload }) => ctx.connections.emit(to, event, payload as never));
  ctx.bus.subscribe('sessionsEnded', ({ memberId, onlyId, exceptId }) => {
    for (const socket of ctx.connections.of(memberId)) {
      const { sessionId } = socket.data.caller;
      if (sessionId === exceptId || (onlyId && sessionId !== onlyId)) continue;
      socket.emit('session.ended');
      socket.disconnect(true);
    }
  });
  // Closing the transport, unlike a disconnect, makes clients reconnect by themselves and catch up.
  ctx.bus.subscribe('gap', () => io.sockets.sockets.forEach((socket) => socket.conn.close()));

  return io;
}
