import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { API_PREFIX, APP_NAME } from '@movematch/domain';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { AppContext } from '../context';
import { spendLocally, type Limit } from '../security/limits';
import type { Endpoint } from './endpoint';
import { MAX_JSON_KILOBYTES, replyWithError } from './errorReplies';
import { refuseWritesOnFullDisk } from './fullDisk';
import { shedBackgroundReads } from './overload';
import { senderOf, serveEndpoint } from './router';
import { serveWebApp } from './webApp';

const REQUESTS: Limit = { what: 'requests', max: 1200, minutes: 1 };
const SLOWEST_UPLOAD_MS = 120_000;

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Routes share their schemas, so that this saves five of every six compilations at start-up. */
function compileOnce(schema: z.ZodType): z.ZodType {
  const compiled = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiled);
  return compiled;
}

export async function buildApp(ctx: AppContext, endpoints: Endpoint[]): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_KILOBYTES * 1024,
    requestTimeout: SLOWEST_UPLOAD_MS,
    trustProxy: ctx.config.TRUST_PROXY ?? false,
    frameworkErrors: replyWithError,
  });
  app.decorateRequest('claims', null);
  app.decorateRequest('caller', null);
  app.setErrorHandler(replyWithError);
  // Parsing drops every field that the contract does not name, so a private column cannot leak by accident.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = compileOnce(schema);
    return (data) => JSON.stringify(compiled.parse(data));
  });
  acceptEmptyJson(app);
  logRequests(app);
  refuseWritesOnFullDisk(app, ctx);

  await app.register(helmet, {
    contentSecurityPolicy: {
      // Picked photos are blobs until they upload. The operator's proxy, not the page, insists on TLS.
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(cors, {
    origin: ctx.config.CORS_ORIGINS?.split(/\s*,\s*/) ?? false,
    methods: 'GET,POST,PUT,DELETE',
  });
  shedBackgroundReads(app);
  await app.register(cookie);
  await app.register(multipart);
  app.addHook('preParsing', async (request) => spendLocally(ctx, REQUESTS, senderOf(request)));
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${APP_NAME} API`, version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  for (const endpoint of endpoints) serveEndpoint(app, ctx, endpoint);
  app.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => app.swagger());
  await serveWebApp(app);
  return app;
}

/** Many clients label a POST as JSON even when it has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}

/** Logs the route's pattern, never the address itself, which can hold a search or a signature. */
function logRequests(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => void reply.header('x-request-id', request.id));
  app.addHook('onResponse', async (request, reply) => {
    const route = `${request.method} ${request.routeOptions.url ?? 'unrouted'}`;
    request.log.info({ route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'request');
  });
}
