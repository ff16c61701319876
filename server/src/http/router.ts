import { API_PREFIX, errorBodySchema, type AccessClaims, type Route } from '@movematch/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { AppContext } from '../context';
import { parseOrRefuse } from '../errors';
import { requireAccess, requireCaller, type Caller } from '../features/accounts';
import { networkOf } from '../security/limits';
import type { Endpoint } from './endpoint';
import { readUpload } from './uploads';
import { inUploadTurn } from './uploadTurns';

declare module 'fastify' {
  interface FastifyRequest {
    /** What a valid token says, which is known before the database is asked. */
    claims: Pick<AccessClaims, 'sub' | 'sid'> | null;
    caller: Caller | null;
  }
}

const IMAGE_TYPE = 'image/jpeg';
const IMAGE_RESPONSE = { description: 'The image', content: { [IMAGE_TYPE]: { schema: z.file() } } };

function schemaOf(route: Route): FastifySchema {
  return {
    summary: route.summary,
    description: `Access: ${route.access}.`,
    operationId: `${route.topic}.${route.name}`,
    tags: [route.topic],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.files && { consumes: ['multipart/form-data'], body: multipartSchema(route, route.files) }),
    response: { 200: route.response === 'image' ? IMAGE_RESPONSE : route.response, default: errorBodySchema },
  };
}

function multipartSchema(route: Route, files: readonly string[]): z.ZodType {
  const fields = route.body instanceof z.ZodObject ? route.body.shape : {};
  return z.object({ ...fields, ...Object.fromEntries(files.map((name) => [name, z.file()])) });
}

/** Forms and URL builders send `?cursor=` for a parameter that was left out. */
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/**
 * Whose limit a request counts towards: its session's, or else that of its address or IPv6 network.
 * Not its member's, which a signed-out session could use up for as long as its token lasts.
 */
export function senderOf(request: FastifyRequest): string {
  return request.claims?.sid ?? networkOf(request.ip);
}

/** Serves one endpoint: access first, so that a stranger's upload is never read, then input, then the handler. */
export function serveEndpoint(app: FastifyInstance, ctx: AppContext, { route, handler }: Endpoint): void {
  const parse = (schema: z.ZodType | undefined, value: unknown): unknown =>
    schema && parseOrRefuse(schema, value ?? {});

  async function respond(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
    const params = parse(route.params, request.params);
    const query = parse(route.query, withoutBlanks(request.query as object));
    const upload = route.files && (await readUpload(ctx, request, route.files));
    const body = parse(route.body, upload ? upload.fields : request.body);
    const input = { ctx, caller: request.caller, params, query, body, files: upload?.files, reply };
    const result = await handler(input as never);
    return route.response === 'image' ? reply.type(IMAGE_TYPE).send(result) : result;
  }

  app.route({
    method: route.method,
    url: API_PREFIX + route.path,
    schema: schemaOf(route),
    // Input is parsed in the handler below, where multipart fields are known too.
    validatorCompiler: () => () => true,
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if (route.access === 'public') return;
      request.claims = ctx.accessTokens.read(request.headers.authorization?.replace(/^Bearer +/i, '') ?? '');
    },
    // The request limit runs between these two hooks, so it also bounds the look-ups of those who are refused.
    async preParsing(request) {
      if (route.access === 'public') return;
      request.caller = await requireCaller(ctx, request.claims);
      requireAccess(request.caller, route.access);
    },
    handler: route.files
      ? (request, reply) => inUploadTurn(ctx, request.claims?.sub ?? senderOf(request), () => respond(request, reply))
      : respond,
  });
}
