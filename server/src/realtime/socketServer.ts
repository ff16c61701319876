import type { Server as HttpServer } from 'node:http';
import { eq } from 'drizzle-orm';
import { Server } from 'socket.io';
import type { AppContext } from '../context';
import { describeFailure } from '../failures';
import type { Feature } from '../feature';
import { requireCaller, type Caller } from '../features/accounts';
import { sessions } from '../features/accounts/tables';
import { spendLocally, type Limit } from '../security/limits';
import type { MemberSocket } from './connections';
import { createFrameReader } from './frames';

// Far above the longest message, so that a huge paste gets an error and not a closed socket.
const MAX_FRAME_BYTES = 256 * 1024;
const MAX_SOCKETS_PER_MEMBER = 20;
const HANDSHAKE_LIMIT: Limit = { what: 'connections', max: 300, minutes: 1 };

function closeEndedSession(socket: MemberSocket): void {
  socket.emit('session.ended');
  socket.disconnect(true);
}

/** Closing the transport, unlike a disconnect, makes the client reconnect by itself and catch up. */
function forceReconnect(socket: Pick<MemberSocket, 'conn'>): void {
  socket.conn.close();
}

/** A session that ended during the handshake was announced before its socket was there to be closed. */
async function recheckSession(ctx: AppContext, socket: MemberSocket): Promise<void> {
  try {
    if ((await ctx.db.$count(sessions, eq(sessions.id, socket.data.caller.sessionId))) === 0) closeEndedSession(socket);
  } catch (err) {
    ctx.log.warn({ err }, "a socket's session could not be checked");
    forceReconnect(socket);
  }
}

export function serveSockets(ctx: AppContext, http: HttpServer, features: Feature[]): Server {
  const io = new Server(http, { transports: ['websocket'], serveClient: false, maxHttpBufferSize: MAX_FRAME_BYTES });
  const readFrames = createFrameReader(ctx, features);

  // Any JSON can arrive as the token. One that we did not sign is refused without a query, so it needs no count.
  const admit = async (token: unknown): Promise<Caller> => {
    const claims = typeof token === 'string' ? ctx.accessTokens.read(token) : null;
    if (claims) spendLocally(ctx, HANDSHAKE_LIMIT, claims.sid);
    return requireCaller(ctx, claims);
  };

  // The token is checked once. After that the socket lives as long as its session, so renewal never drops a chat.
  io.use((socket, next) => {
    admit(socket.handshake.auth.token).then(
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
    readFrames(socket, recheckSession(ctx, socket));
  });

  ctx.bus.subscribe('emit', ({ to, event, payload }) => ctx.connections.emit(to, event, payload as never));
  ctx.bus.subscribe('sessionsEnded', ({ memberId, onlyId, exceptId }) => {
    for (const socket of ctx.connections.of(memberId)) {
      const { sessionId } = socket.data.caller;
      if (sessionId !== exceptId && (!onlyId || sessionId === onlyId)) closeEndedSession(socket);
    }
  });
  ctx.bus.subscribe('gap', () => io.sockets.sockets.forEach(forceReconnect));

  return io;
}
