import { accountRoutes as routes } from '@movematch/domain';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { readConfig } from './config';
import { createMailer, isAddressRefused } from './mail';
import { startSmtpServer, startTestServer, type TestServer, type TestSmtpServer } from './testing';

let smtp: TestSmtpServer;
let server: TestServer;
beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ env: smtp.env });
});
afterEach(() => void (smtp.behaviour = 'accept'));
afterAll(async () => {
  await server.close();
  await smtp.close();
});

const askForCode = async (email: string) => {
  const answer = await server.anonymous.send(routes.forgotPassword, { body: { email } });
  return { status: answer.status, body: await answer.json() };
};

test('SMTP_URL needs a MAIL_FROM that holds an address', () => {
  for (const MAIL_FROM of [undefined, 'MoveMatch', 'a@example.com, b@example.com'])
    expect(() => readConfig({ ...smtp.env, MAIL_FROM })).toThrow('The setting MAIL_FROM is not valid.');
  expect(readConfig({ ...smtp.env, MAIL_FROM: 'hello@example.com' }).MAIL_FROM).toBe('hello@example.com');
});

test('a reset code is mailed from MAIL_FROM, works, and is not logged', async () => {
  const { email } = await server.addMember({ verified: false });
  expect(await askForCode('nobody@example.com')).toEqual(await askForCode(email));
  const code = await smtp.nextCode(email);
  expect(smtp.mails).toMatchObject([{ isEncrypted: true, parsed: { from: { address: 'no-reply@example.com' } } }]);
  const body = { email, code, password: 'a new password' };
  const { accessToken } = await server.anonymous.call(routes.resetPassword, { body });
  for (const secret of [email, code, accessToken]) expect(server.logs.join('')).not.toContain(secret);
});

test.each(['refuseConnections', 'hang'] as const)('nobody is promised a code by a server set to %s', async (how) => {
  const { email } = await server.addMember();
  smtp.behaviour = how;
  const [member, stranger] = await Promise.all([askForCode(email), askForCode('nobody@example.com')]);
  expect(member).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  expect(stranger).toEqual(member);
});

test('off loopback, no password is sent without TLS and a certificate that holds', async () => {
  const plain = await startSmtpServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });
  const selfSigned = await startSmtpServer();
  const check = ({ env }: TestSmtpServer, host: string, query = '') =>
    createMailer(readConfig({ ...env, SMTP_URL: env.SMTP_URL.replace('127.0.0.1', host) + query }))!.check();

  // 0.0.0.0 reaches the same listener, without being a loopback address.
  await expect(check(plain, '0.0.0.0')).rejects.toMatchObject({ code: 'ETLS' });
  await expect(check(plain, '0.0.0.0', '?requireTLS=false')).rejects.toMatchObject({ code: 'ETLS' });
  await expect(check(selfSigned, '0.0.0.0')).rejects.toThrow(/certificate/);
  expect([...plain.logins, ...selfSigned.logins]).toEqual([]);

  await check(plain, '127.0.0.1');
  expect(plain.logins).toEqual(['mailer']);
  await Promise.all([plain.close(), selfSigned.close()]);
});

test.each([
  [true, 'onRcptTo', 550, 'No such user here'],
  [true, 'onRcptTo', 550, '5.1.1 Recipient address rejected: User unknown in relay recipient table'],
  [true, 'onData', 550, '5.2.1 This mailbox is disabled'],
  [false, 'onRcptTo', 451, 'Try again later'],
  [false, 'onRcptTo', 530, 'Authentication required'],
  [false, 'onRcptTo', 554, '5.7.1 Access denied'],
  [false, 'onRcptTo', 550, '5.1.8 Sender address rejected: Domain not found'],
  [false, 'onRcptTo', 550, 'Relay not permitted'],
  [false, 'onData', 550, '5.4.5 Daily sending quota exceeded'],
  [false, 'onData', 554, 'Message rejected: Email address is not verified'],
])('an address is at fault (%s) when %s answers %i %s', async (isRefused, step, responseCode, text) => {
  const refusing = await startSmtpServer({
    [step]: (subject, _session, done) => {
      subject.resume?.();
      done(Object.assign(new Error(text), { responseCode }));
    },
  });
  const mail = { to: 'someone@example.com', subject: 'Hello', text: 'Hello' };
  const error = await createMailer(readConfig(refusing.env))!
    .send(mail)
    .catch((failure) => failure);
  await refusing.close();
  expect([error.responseCode, isAddressRefused(error)]).toEqual([responseCode, isRefused]);
});
