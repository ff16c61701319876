import { errorBodySchema, type ErrorBody, type ErrorCode } from '@movematch/domain';
import { isAxiosError } from 'axios';
import { i18n } from '@/i18n';

type LocalCode = 'offline' | 'timeout' | 'unexpected';
type ProblemCode = ErrorCode | LocalCode;

const TEMPORARY: ProblemCode[] = ['offline', 'timeout', 'unexpected', 'server_error', 'unavailable'];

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

export function localProblem(code: LocalCode): Problem {
  return new Problem(code, i18n.t(`common.errors.${code}`));
}

export function sessionEnded(): Problem {
  return new Problem('session_ended', i18n.t('common.errors.sessionEnded'));
}

export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (!isAxiosError(error)) return localProblem('unexpected');
  if (!error.response) return localProblem(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');

  // A proxy's error page is not one of our errors.
  const body = errorBodySchema.safeParse(error.response.data).data;
  if (!body) return localProblem('unexpected');
  // The API's own summary names fields by their keys, which mean nothing to a member.
  const message = Object.values(body.fields ?? {})[0] ?? body.message;
  return new Problem(body.code as ErrorCode, message, body.fields, body.details);
}
