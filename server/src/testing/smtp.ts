import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** `refuseConnections` and `hang` replace the greeting. The other two answer the recipient, with 451 and 550. */
export type SmtpBehaviour = 'accept' | 'refuseConnections' | 'refuseForNow' | 'refuseForGood' | 'hang';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  isEncrypted: boolean;
  /** Every header and part. */
  parsed: Email;
}

export interface TestSmtpServer {
  port: number;
  /** The settings that point a server at it. */
  env: { SMTP_URL: string; MAIL_FROM: string };
  behaviour: SmtpBehaviour;
  connections: number;
  /** The user name of each sign-in. */
  logins: string[];
  /** The recipient of each try, refused or not. */
  attempts: string[];
  mails: ReceivedMail[];
  mailsTo(address: string): ReceivedMail[];
  /** Waits for the oldest mail to this address that it has not yet returned. */
  nextMail(address: string): Promise<ReceivedMail>;
  /** The 8 digits in `nextMail`. */
  nextCode(address: string): Promise<string>;
  close(): Promise<void>;
}

const LONGEST_WAIT_MS = 20_000;
const REFUSALS: Partial<Record<SmtpBehaviour, number>> = { refuseForNow: 451, refuseForGood: 550 };

const refusal = (responseCode: number): Error => Object.assign(new Error('Refused by the test'), { responseCode });

/** A real SMTP server on a free loopback port. It offers STARTTLS and takes any password. */
export async function startSmtpServer(options: SMTPServerOptions = {}): Promise<TestSmtpServer> {
  const server = new SMTPServer({
    logger: false,
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, done) {
      smtp.connections++;
      if (smtp.behaviour !== 'hang') done(smtp.behaviour === 'refuseConnections' ? refusal(421) : null);
    },
    onAuth({ username = '' }, _session, done) {
      smtp.logins.push(username);
      done(null, { user: username });
    },
    onRcptTo({ address }, _session, done) {
      smtp.attempts.push(address);
      const code = REFUSALS[smtp.behaviour];
      done(code ? refusal(code) : null);
    },
    onData(stream, { envelope, secure: isEncrypted }, done) {
      const receive = async (): Promise<void> => {
        const parsed = await PostalMime.parse(await buffer(stream));
        const { subject = '', text = '' } = parsed;
        for (const { address } of envelope.rcptTo) smtp.mails.push({ to: address, subject, text, isEncrypted, parsed });
      };
      receive().then(() => done(), done);
    },
    ...options,
  });
  // A client that hangs up is part of what is being tested.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  const returned = new Set<ReceivedMail>();
  const smtp: TestSmtpServer = {
    port,
    env: { SMTP_URL: `smtp://mailer:secret@127.0.0.1:${port}`, MAIL_FROM: 'MoveMatch <no-reply@example.com>' },
    behaviour: 'accept',
    connections: 0,
    logins: [],
    attempts: [],
    mails: [],
    mailsTo: (address) => smtp.mails.filter((mail) => mail.to === address),
    async nextMail(address) {
      for (let waitedMs = 0; waitedMs < LONGEST_WAIT_MS; waitedMs += await sleep(10, 10)) {
        const mail = smtp.mailsTo(address).find((candidate) => !returned.has(candidate));
        if (!mail) continue;
        returned.add(mail);
        return mail;
      }
      throw new Error(`No mail came for ${address}`);
    },
    async nextCode(address) {
      const { subject, text } = await smtp.nextMail(address);
      const code = /\b\d{8}\b/.exec(text)?.[0];
      if (!code) throw new Error(`"${subject}" holds no code`);
      return code;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return smtp;
}
