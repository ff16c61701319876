import { join, resolve } from 'node:path';
import { fieldErrors, wholeNumber } from '@movematch/domain';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { OperatorError } from './errors';

export const SECRET_KEY_PATTERN = /^[0-9a-f]{64}$/i;

const POSITIVE = 'Use a number above 0.';

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const PUBLIC_ADDRESS = 'Use the address that members open, with no path, such as https://move.example.com.';

const SENDER = 'With SMTP_URL, give one address that it may send from, such as "MoveMatch <no-reply@example.com>".';

function isOneMailbox(text: string): boolean {
  const mailboxes = addressparser(text, { flatten: true });
  return mailboxes.length === 1 && /.@./.test(mailboxes[0]?.address ?? '');
}

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Use postgres://user:password@host/database.' }).optional(),
  SECRET_KEY: z
    .string()
    .regex(SECRET_KEY_PATTERN, 'Use 64 hex digits, such as the output of "openssl rand -hex 32".')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use smtp://host:port or smtps://user:password@host.' }).optional(),
  MAIL_FROM: z.string().optional(),
  MAIL_PER_MINUTE: wholeNumber(1, 100_000).default(600),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: PUBLIC_ADDRESS, abort: true })
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, PUBLIC_ADDRESS)
    .optional(),
  SUPPORT_CONTACT: z.string().optional(),
  RATE_LIMIT_SCALE: z.coerce.number(POSITIVE).positive(POSITIVE).default(1),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxySchema.safeParse(entry.trim()).success),
      'List addresses or ranges, such as 127.0.0.1,10.0.0.0/8.',
    )
    .optional(),
  CORS_ORIGINS: z.string().optional(),
  MEDIA_DIR: z.string().optional(),
  S3_URL: z
    .url({ protocol: /^https?$/, error: 'Use https://ACCESS_KEY:SECRET@host/bucket.', abort: true })
    .refine((url) => /^https?:\/\/[^:/]+:[^@]+@[^/]+\/[^/]+$/.test(url), 'Use https://ACCESS_KEY:SECRET@host/bucket.')
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  CLEAN_UP: z.enum(['auto', 'manual'], 'Use auto or manual.').default('auto'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info'], 'Use silent, error, warn or info.').default('info'),
});

export type Config = z.output<typeof settingsSchema> & { MEDIA_DIR: string };

/** The only place that reads the environment. A blank setting counts as unset. */
export function readConfig(env: Record<string, string | undefined> = process.env): Config {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema
    .refine(({ SMTP_URL, MAIL_FROM = '' }) => !SMTP_URL || isOneMailbox(MAIL_FROM), {
      path: ['MAIL_FROM'],
      error: SENDER,
    })
    .safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const causes = Object.entries(fieldErrors(parsed.error));
    throw new OperatorError(causes.map(([name, cause]) => `The setting ${name} is not valid. ${cause}`).join('\n'));
  }
  const DATA_DIR = resolve(parsed.data.DATA_DIR);
  return { ...parsed.data, DATA_DIR, MEDIA_DIR: resolve(parsed.data.MEDIA_DIR ?? join(DATA_DIR, 'media')) };
}

const SETTING_HELP: Record<keyof Config, string> = {
  PORT: 'the port to listen on (3000)',
  HOST: 'the address to listen on (127.0.0.1)',
  DATA_DIR: 'the folder for the embedded database, photos and generated key (data)',
  DATABASE_URL: 'a PostgreSQL database to use in place of the embedded one',
  SECRET_KEY: '64 hex digits (generated in DATA_DIR when unset)',
  SMTP_URL: 'the mail server for codes and notices',
  MAIL_FROM: 'the sender of that mail, required with SMTP_URL',
  MAIL_PER_MINUTE: 'the most notices mailed in a minute (600)',
  PUBLIC_URL: 'the address that links in mail point to',
  SUPPORT_CONTACT: 'the email or phone number that members are given for help',
  RATE_LIMIT_SCALE: 'multiplies every rate limit (1)',
  TRUST_PROXY: 'the proxies whose X-Forwarded-For is believed',
  CORS_ORIGINS: 'other web origins that may call the API',
  MEDIA_DIR: 'the folder for photos (DATA_DIR/media)',
  S3_URL: 'an S3-compatible bucket for photos: https://ACCESS_KEY:SECRET@host/bucket',
  S3_REGION: "that bucket's region (us-east-1)",
  CLEAN_UP: 'manual leaves the rewrite after a purge to the clean-up command (auto)',
  LOG_LEVEL: 'silent, error, warn or info (info)',
};

export function describeSettings(): string {
  return Object.entries(SETTING_HELP)
    .map(([name, help]) => `  ${name.padEnd(18)}${help}`)
    .join('\n');
}
