import { APP_NAME } from '@movematch/domain';
import { createTransport } from 'nodemailer';
import type { Config } from './config';

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

/** Null when the operator has named no SMTP server. */
export function createMailer(config: Config): SendMail | null {
  if (!config.SMTP_URL) return null;
  const from = config.MAIL_FROM ?? `${APP_NAME} <no-reply@${new URL(config.SMTP_URL).hostname}>`;
  const transport = createTransport(config.SMTP_URL, { from });
  return (mail) => transport.sendMail(mail);
}
