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

/** Whether the recipient was turned away for good. Refusals of our sign-in, sender or policy are the operator's to mend. */
export function isAddressRefused(error: unknown): boolean {
  const { command, responseCode = 0, response = '' } = error as Partial<SmtpFailure>;
  const isAboutUs = responseCode === AUTHENTICATION_REQUIRED || /\b5\.7\.\d/.test(response);
  return (command === 'RCPT TO' || command === 'DATA') && responseCode >= 500 && !isAboutUs;
}
