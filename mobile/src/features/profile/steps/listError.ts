import type { FieldError } from 'react-hook-form';

/** A list's own error, or the first one on anything inside it. */
export function listError(error: FieldError | undefined): string | undefined {
  if (!error || error.message) return error?.message;
  return Object.values(error)
    .map((inner) => (inner instanceof Object ? listError(inner as FieldError) : undefined))
    .find(Boolean);
}
