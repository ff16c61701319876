import { z } from 'zod';
import { accountErrors } from '../accounts/errors';
import { chatErrors } from '../chat/errors';
import { circleErrors } from '../circles/errors';
import { matchingErrors } from '../matching/errors';
import { moderationErrors } from '../moderation/errors';
import { offerErrors } from '../offers/errors';
import { privacyErrors } from '../privacy/errors';
import { profileErrors } from '../profile/errors';
import { saleErrors } from '../sales/errors';
import { teamErrors } from '../team/errors';
import { verificationErrors } from '../verification/errors';
import { viewingErrors } from '../viewings/errors';

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  suspended: 403,
  verification_required: 403,
  not_found: 404,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
  busy: 503,
  ...accountErrors,
  ...profileErrors,
  ...matchingErrors,
  ...chatErrors,
  ...circleErrors,
  ...offerErrors,
  ...saleErrors,
  ...teamErrors,
  ...viewingErrors,
  ...verificationErrors,
  ...moderationErrors,
  ...privacyErrors,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The cause for each bad field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** Facts a client needs to recover, such as an offer's new status. */
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

export type ErrorBody = Omit<z.infer<typeof errorBodySchema>, 'code'> & { code: ErrorCode };

/** The first cause for each field. A problem with the input as a whole is keyed by `whole`. */
export function fieldErrors(error: z.ZodError, whole = 'body'): Record<string, string> {
  const causes = error.issues.flatMap((issue) =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => [[...issue.path, key].join('.'), 'This is not a name that we know.'])
      : [[issue.path.join('.') || whole, issue.message]],
  );
  return Object.fromEntries(causes.reverse());
}
