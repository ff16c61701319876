import { accountRoutes, API_PREFIX } from '@movematch/domain';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { requireRoom, ROOM_NEEDED } from '../db/diskSpace';

const { health, signIn, refresh, signOut } = accountRoutes;
const SESSION_PATHS = [signIn, refresh, signOut].map(({ path }) => API_PREFIX + path);
const READING_METHODS = ['GET', 'HEAD', 'OPTIONS'];

/** Health fails along with the writes. */
export function refuseWritesOnFullDisk(app: FastifyInstance, ctx: AppContext): void {
  app.addHook('preParsing', async ({ method, routeOptions: { url = '' } }) => {
    if (SESSION_PATHS.includes(url)) requireRoom(ctx, ROOM_NEEDED.sessions);
    else if (!READING_METHODS.includes(method) || url === API_PREFIX + health.path) requireRoom(ctx);
  });
}
