import type { ErrorBody } from '@movematch/domain';
import { failureCode } from './db/database';
import { Refusal } from './errors';
import type { Logger } from './log';

// SQLSTATE classes 08 and 57P are lost connections and shutdowns; E... codes come from sockets and the photo store.
const OUTAGE = /^(08|57P|53|E[A-Z]+$|E_CANNOT_)/;
// The driver gives no code when a connection drops without a word, or when none comes free in time.
const LOST_CONNECTION =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;

function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return OUTAGE.test(failureCode(error) ?? '') || LOST_CONNECTION.test(error.message) || isOutage(error.cause);
}

/** What to tell the client about a failure. Anything but a refusal is logged and kept vague. */
export function describeFailure(error: unknown, log: Pick<Logger, 'error'>): ErrorBody {
  if (error instanceof Refusal) return error.body;
  log.error({ err: error }, 'request failed');
  return isOutage(error)
    ? { code: 'unavailable', message: 'The service is unavailable just now. Please try again shortly.' }
    : { code: 'server_error', message: 'Something went wrong on our side. Please try again.' };
}
