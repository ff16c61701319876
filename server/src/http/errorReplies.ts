import { ERROR_STATUS, type ErrorBody } from '@movematch/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeFailure } from '../failures';

export const MAX_JSON_KILOBYTES = 64;

/** Fastify's own refusals, made before any handler runs. */
function describeMalformedRequest({ statusCode = 500, message }: FastifyError): ErrorBody | undefined {
  if (statusCode === 413) return { code: 'too_large', message: `A request can hold at most ${MAX_JSON_KILOBYTES} KB.` };
  if (statusCode === 415) return { code: 'unsupported_media', message: 'Send the body as application/json.' };
  return statusCode < 500 ? { code: 'invalid_input', message } : undefined;
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = describeMalformedRequest(error) ?? describeFailure(error, request.log);
  if (body.details?.retryAfterSeconds) reply.header('retry-after', body.details.retryAfterSeconds);
  reply.status(ERROR_STATUS[body.code]).send(body);
}
