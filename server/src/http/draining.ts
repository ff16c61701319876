import type { Server } from 'node:http';
import type { Socket } from 'node:net';

/** Node's `close` waits for every connection, and stops timing them out. Call the result just before it. */
export function prepareToDrain(http: Server): () => void {
  const open = new Set<Socket>();
  http.on('connection', (socket) => {
    open.add(socket);
    socket.once('close', () => open.delete(socket));
  });

  return () => {
    // Browsers and proxies open spare connections, which Node counts as requests under way.
    for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
    // A connection with a request under way would otherwise be kept open for over a minute after its reply.
    http.keepAliveTimeout = 1;
    const deadline = setTimeout(() => open.forEach((socket) => socket.destroy()), http.requestTimeout).unref();
    http.once('close', () => clearTimeout(deadline));
  };
}
