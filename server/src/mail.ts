import { isIPv4 } from 'node:net';
import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Config } from './config';

export type Mail = { to: string; subject: string; text: string } & Pick<SendMailOptions, 'html' | 'headers'>;

export interface Mailer {
  send(mail: Mail): Promise<unknown>;
  /** Connects and signs in without sending, and fails as a mail would. */
  check(): Promise<unknown>;
}

interface SmtpFailure {
  command: string;
  responseCode: number;
  response: string;
}

const AUTHENTICATION_REQUIRED = 530;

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

/** No such mailbox or domain, or one that is closed or full (RFC 3463). */
const RECIPIENT_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.4', '5.1.6', '5.1.10', '5.2.1', '5.2.2'];

/**
 * Whether the recipient was turned away for good. A refusal of our sign-in, sender, quota or relaying is a 5xx too, and
 * often comes only after the recipient is named. It is the operator's to mend, and must not stop every member's mail.
 */
export function isAddressRefused(error: unknown): boolean {
  const { command, responseCode = 0, response = '' } = error as Partial<SmtpFailure>;
  if (responseCode < 500 || (command !== 'RCPT TO' && command !== 'DATA')) return false;
  const status = /^\d{3}[ -](5\.\d+\.\d+)/.exec(response)?.[1];
  if (status) return RECIPIENT_STATUSES.includes(status);
  return command === 'RCPT TO' && responseCode !== AUTHENTICATION_REQUIRED && !/\b(sender|relay)/i.test(response);
}
