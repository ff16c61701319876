import { errorBodySchema, type ErrorBody, type ErrorCode } from '@movematch/domain';
import { isAxiosError, type AxiosError } from 'axios';
import { i18n } from '@/i18n';

type LocalCode = 'offline' | 'timeout' | 'unexpected';
type ProblemCode = ErrorCode | LocalCode;

const TEMPORARY: ProblemCode[] = ['offline', 'timeout', 'unexpected', 'server_error', 'unavailable', 'busy'];

/** Every failure becomes one of these, and its message is fit to show. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
    readonly fields: Record<string, string> = {},
    readonly details: NonNullable<ErrorBody['details']> = {},
  ) {
    super(message);
  }

  /** Whether the same request could work if it were simply tried again. */
  get isTemporary(): boolean {
    return TEMPORARY.includes(this.code);
  }
}

/** The request left and no answer of our server's came back, so it may or may not have been carried out. */
export class NoReply extends Problem {
  constructor(code: LocalCode, message: string = i18n.t(`common.errors.${code}`)) {
    super(code, message);
  }
}

export function localProblem(code: LocalCode): Problem {
  return new Problem(code, i18n.t(`common.errors.${code}`));
}

export function sessionEnded(): Problem {
  return new Problem('session_ended', i18n.t('common.errors.sessionEnded'));
}

/** Android reports its timeout as any other network error, so only the time that has passed tells them apart. */
function hasTimedOut({ code, config }: AxiosError): boolean {
  return code === 'ETIMEDOUT' || Date.now() >= (config?.timesOutAt ?? Infinity);
}

/** A change that got no answer says so, since "You're offline" would claim that it was not carried out. */
export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (!isAxiosError(error)) return localProblem('unexpected');
  const doubt = error.config?.tokens && error.config.method !== 'get' ? i18n.t('forms.noReply') : undefined;
  if (!error.response) return new NoReply(hasTimedOut(error) ? 'timeout' : 'offline', doubt);

  // A proxy's error page is not one of our errors.
  const body = errorBodySchema.safeParse(error.response.data).data;
  if (!body) return new NoReply('unexpected', doubt);
  // The API's own summary names fields by their keys, which mean nothing to a member.
  const message = Object.values(body.fields ?? {})[0] ?? body.message;
  return new Problem(body.code as ErrorCode, message, body.fields, body.details);
}
