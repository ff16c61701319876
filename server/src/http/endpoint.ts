import type { Readable } from 'node:stream';
import type { FileField, ParsedInput, Route, RouteOutput } from '@movematch/domain';
import type { FastifyReply } from 'fastify';
import type { AppContext } from '../context';
import type { Caller } from '../features/accounts';

type HandlerInput<R extends Route> = ParsedInput<R> & {
  ctx: AppContext;
  caller: R['access'] extends 'public' ? null : Caller;
  files: Record<FileField<R>, Buffer>;
  /** For headers only. Responses are `no-store` unless a handler says otherwise. */
  reply: FastifyReply;
};

export interface Endpoint {
  route: Route;
  handler: (input: never) => unknown;
}

/**
 * Pairs a route from the shared contract with its handler. Access and input are checked before it runs.
 * A handler that streams must filter what it sends through the route's schema itself.
 */
export function handle<R extends Route>(
  route: R,
  handler: (input: HandlerInput<R>) => Promise<RouteOutput<R> | Readable> | RouteOutput<R>,
): Endpoint {
  return { route, handler };
}
