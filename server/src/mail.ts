import { isIPv4 } from 'node:net';
import { createTransport } from 'nodemailer';
import type { Config } from './config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<unknown>;
  /** Connects and signs in without sending, and fails as a mail would. */
  check(): Promise<unknown>;
}

// A member waits for these steps, and the app gives up on a request after 15 seconds.
const STEP_MS = 5_000;
const TIMEOUTS = { dnsTimeout: STEP_MS, connectionTimeout: STEP_MS, greetingTimeout: STEP_MS, socketTimeout: 10_000 };

function isLoopback(host: string): boolean {
  return host === 'localhost' || host === '[::1]' || (isIPv4(host) && host.startsWith('127.'));
}

/** Null when the operator has named no SMTP server. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer | null {
  if (!SMTP_URL) return null;
  // Nobody can listen in on loopback, and no authority certifies its names.
  const security = isLoopback(new URL(SMTP_URL).hostname)
    ? { tls: { rejectUnauthorized: false } }
    : { requireTLS: true };
  const transport = createTransport({ url: SMTP_URL, ...security, ...TIMEOUTS }, { from: MAIL_FROM });
  return { send: (mail) => transport.sendMail(mail), check: () => transport.verify() };
}
