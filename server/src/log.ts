import { pino, type DestinationStream, type LogFn, type Logger } from 'pino';
import type { Config } from './config';

export type { Logger };

/** An error's message can quote what a member typed (a failed query lists its values), so it is left out. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  const stack = error.stack ?? '';
  const frames = stack.slice(stack.indexOf(error.message) + error.message.length).trim();
  return { type: error.constructor.name, code, constraint, frames, cause: error.cause && describeError(error.cause) };
}

/** pino and Fastify both use an error's message as the line's own, unless they are given another. */
function logWithoutErrorMessage(this: Logger, [first, message]: Parameters<LogFn>, write: LogFn): void {
  const error = first instanceof Error ? first : (first as { err?: Error } | null)?.err;
  const isErrorMessage = error && (message === undefined || message === error.message);
  write.call(this, first, isErrorMessage ? 'failure' : message);
}

export function createLog(config: Config, destination?: DestinationStream): Logger {
  const hooks = { logMethod: logWithoutErrorMessage };
  return pino({ level: config.LOG_LEVEL, base: null, serializers: { err: describeError }, hooks }, destination);
}
