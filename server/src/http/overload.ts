import { BACKGROUND_HEADER } from '@movematch/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../errors';

/** Twice the database's connections: beyond this, reads only queue, and so do the writes behind them. */
export const MOST_READS_AT_ONCE = 40;
const RETRY_AFTER_SECONDS = 5;

/** While the server is behind, it turns away reads of what a screen already shows, before they cost a query. */
export function shedBackgroundReads(app: FastifyInstance): void {
  const underWay = new Set<FastifyRequest>();
  app.addHook('onRequest', async (request, reply) => {
    if (request.method !== 'GET') return;
    if (underWay.size >= MOST_READS_AT_ONCE && request.headers[BACKGROUND_HEADER]) {
      const details = { retryAfterSeconds: RETRY_AFTER_SECONDS };
      throw new Refusal('busy', 'We are very busy just now. Please try again shortly.', { details });
    }
    underWay.add(request);
    reply.raw.once('close', () => underWay.delete(request));
  });
  // A slow download is no load.
  app.addHook('onSend', async (request) => void underWay.delete(request));
}
