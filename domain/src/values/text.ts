import { z } from 'zod';

/** A schema that also takes its value as people type it. `read` returns the text itself when it can't. */
export function lenient<Output>(
  schema: z.ZodType<Output>,
  read: (text: string, refuse: (message: string) => never) => unknown,
): z.ZodType<Output, Output | string> {
  const tidy = (value: unknown, context: z.RefinementCtx): unknown => {
    if (typeof value !== 'string') return value;
    return read(value, (message) => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
  };
  return z.preprocess(tidy, schema) as z.ZodType<Output, Output | string>;
}

// PostgreSQL can store neither NUL nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

/** Text kept exactly as typed. */
export function exactText(max: number, missing = 'Enter some text.'): z.ZodString {
  return z
    .string(missing)
    .max(max, { error: `Use ${max.toLocaleString('en-AU')} characters or fewer.`, abort: true })
    .refine((text) => !UNSTORABLE.test(text), 'This has a character that cannot be saved. Please retype it.');
}

/** Free text that may span lines or be empty. Only its ends are trimmed. */
export function paragraph(max: number): z.ZodString {
  return exactText(max).trim();
}

/** One required line, such as a name, with stray spaces removed. */
export function line(max: number, missing: string): z.ZodString {
  return exactText(max, missing)
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, missing);
}

const squash = (text: string): string => text.replace(/[\s_-]+/g, '').toLowerCase();

/** One of a fixed set, whatever its letter case and spacing. */
export function choice<const Option extends string>(
  options: readonly Option[],
  message = `Choose one of: ${options.join(', ')}.`,
): z.ZodType<Option, string> {
  const find = (text: string): string => options.find((option) => squash(option) === squash(text)) ?? text;
  return lenient(z.enum(options, message) as z.ZodType<Option>, find);
}

export const emailSchema = lenient(
  z.email('Enter an email address like name@example.com.').max(254, 'This email address is too long.'),
  (text) => text.trim().toLowerCase(),
);
