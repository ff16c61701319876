import { pino, type DestinationStream, type Logger } from 'pino';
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

export function createLog(config: Config, destination?: DestinationStream): Logger {
  return pino({ level: config.LOG_LEVEL, base: null, serializers: { err: describeError } }, destination);
}
