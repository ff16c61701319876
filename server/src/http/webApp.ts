import { existsSync } from 'node:fs';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { API_PREFIX, UNSUBSCRIBE_PATH } from '@movematch/domain';
import { errorCodes, type FastifyInstance } from 'fastify';
import { notFound } from '../errors';
import { WEB_BUILD_DIR } from '../paths';

const HASHED_FILE = /^\/(_expo|assets)\//;

/** A mail program posts a form to the link, and a member who opens it is asked first, by the app. */
function acceptUnsubscribeLinks(app: FastifyInstance): void {
  const url = API_PREFIX + UNSUBSCRIBE_PATH;
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (request, _form, done) =>
    done(request.routeOptions.url === url ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );
  app.get(url, { schema: { hide: true } }, (request, reply) => reply.redirect(request.url.slice(API_PREFIX.length)));
}

/** Serves the app's web build. Any address that is not a file or the API opens the app, which routes it. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const isBuilt = existsSync(join(WEB_BUILD_DIR, 'index.html'));
  if (isBuilt) {
    await app.register(serveStatic, { root: WEB_BUILD_DIR, preCompressed: true, wildcard: false, cacheControl: false });
    app.addHook('onSend', async (request, reply) => {
      const isImmutable = reply.statusCode === 200 && HASHED_FILE.test(request.url);
      if (!reply.hasHeader('cache-control'))
        reply.header('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
    });
  }
  // Signing out in a browser calls this, to drop the photos that it has cached.
  app.post('/clear-cache', { schema: { hide: true } }, (_request, reply) =>
    reply.header('clear-site-data', '"cache"').send(),
  );
  acceptUnsubscribeLinks(app);
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' && !request.url.startsWith(`${API_PREFIX}/`) && !HASHED_FILE.test(request.url);
    if (!isBuilt || !isPage) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
