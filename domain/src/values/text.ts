import { z } from 'zod';

/** Pasted text brings these along unseen. The joiners that some scripts and emoji need are not among them. */
const STRAY_MARKS = /[\u00ad\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** One line, without stray spaces or invisible marks. */
export function tidyLine(text: string): string {
  return text.replace(STRAY_MARKS, '').replace(/\s+/g, ' ').trim();
}

/** For a value that a program reads: undoes smart punctuation and full-width keyboards too. */
export function plainText(text: string): string {
  return tidyLine(text.replace(/[\u200c\u200d\ufe0f]/g, ''))
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[‘’ʼ′]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** A schema that also takes its value as people type it. `read` is given `plainText`, and returns the text itself when it can't. */
export function lenient<Output>(
  schema: z.ZodType<Output>,
  read: (text: string, refuse: (message: string) => never) => unknown,
): z.ZodType<Output, Output | string> {
  const tidy = (value: unknown, context: z.RefinementCtx): unknown => {
    if (typeof value !== 'string') return value;
    return read(plainText(value), (message) => {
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
  return exactText(max, missing).overwrite(tidyLine).min(1, missing);
}

/** A field that may be left out, null or blank. All three are stored as null. */
export function blankable<Output>(schema: z.ZodType<Output>): z.ZodDefault<z.ZodType<Output | null, string | null>> {
  const blankToNull = (value: unknown): unknown => (typeof value === 'string' && !plainText(value) ? null : value);
  return (z.preprocess(blankToNull, schema.nullable()) as z.ZodType<Output | null, string | null>).default(null);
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
  // Mail programs copy an address as "Pat <pat@example.com>", or as a link.
  (text) => text.replace(/^[^<>@]*<([^<>]+)>$|^mailto:/i, '$1').toLowerCase(),
);
