import { randomUUID } from 'node:crypto';
import { accountRoutes as routes, DAY_MS, staffRoutes } from '@movematch/domain';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import {
  DATABASE_KINDS,
  startSmtpServer,
  startTestServer,
  submitIdentity,
  TEST_PASSWORD as password,
  TestMember,
  type TestServer,
  type TestSmtpServer,
} from '../../testing';

const DOB = '4 March 1950';
const newEmail = () => `${randomUUID()}@example.com`;

describe.each(DATABASE_KINDS)('email addresses on %s', (database) => {
  let smtp: TestSmtpServer;
  let server: TestServer;
  beforeAll(async () => {
    smtp = await startSmtpServer();
    server = await startTestServer({ database, env: { ...smtp.env, RATE_LIMIT_SCALE: '1' } });
  });
  afterEach(() => void (smtp.behaviour = 'accept'));
  afterAll(async () => {
    await server.close();
    await smtp.close();
  });

  async function join() {
    const body = { email: newEmail(), password, firstName: 'Margaret', acceptedTerms: true };
    const { user } = await server.anonymous.call(routes.signUp, { body });
    return new TestMember(server, user.id, user.email).signInAgain();
  }

  async function resetByMail(email: string) {
    await server.anonymous.call(routes.forgotPassword, { body: { email } });
    return { email, code: await smtp.nextCode(email), password: 'a new password' };
  }

  const refusedReset = (body: object) => server.anonymous.refusal(routes.resetPassword, { body });

  test('the code mailed at sign-up confirms that address alone, and the mail names nobody', async () => {
    const [member, other] = [await join(), await join()];
    const code = await smtp.nextCode(member.email);
    expect(smtp.mailsTo(member.email)[0]!.text).not.toContain('Margaret');
    expect((await member.call(routes.me)).emailConfirmed).toBe(false);
    expect((await other.refusal(routes.confirmEmail, { body: { code } })).fields).toHaveProperty('code');

    const body = { code: ` ${code.slice(0, 4)} ${code.slice(4)}` };
    for (let tap = 0; tap < 2; tap++)
      expect((await member.call(routes.confirmEmail, { body })).emailConfirmed).toBe(true);
    await member.call(routes.resendEmailCode);
    expect(smtp.mailsTo(member.email)).toHaveLength(1);
  });

  test.each(['hang', 'refuseForGood'] as const)('sign-up does not wait on a mail server set to %s', async (how) => {
    smtp.behaviour = how;
    const member = await join();
    smtp.behaviour = 'refuseForGood';
    expect(await member.refusal(routes.resendEmailCode)).toMatchObject({ status: 503, code: 'mail_unavailable' });

    smtp.behaviour = 'accept';
    await member.call(routes.resendEmailCode);
    await member.call(routes.confirmEmail, { body: { code: await smtp.nextCode(member.email) } });
  });

  test('guesses at a confirmation code are limited', async () => {
    const member = await join();
    const guess = () => member.refusal(routes.confirmEmail, { body: { code: '00000000' } });
    for (let turn = 0; turn < 10; turn++) expect((await guess()).status).toBe(400);
    expect((await guess()).status).toBe(429);
  });

  test('a change takes the password, starts unconfirmed, and voids the codes that the old address holds', async () => {
    const [member, other] = [await join(), await join()];
    const oldCode = await smtp.nextCode(member.email);
    await member.call(routes.confirmEmail, { body: { code: oldCode } });
    const oldReset = await resetByMail(member.email);

    const email = newEmail();
    const refused = (body: object) => member.refusal(routes.changeEmail, { body });
    expect((await refused({ email, password: 'wrong' })).fields).toHaveProperty('password');
    expect(await refused({ email: other.email, password })).toMatchObject({ code: 'email_taken' });
    for (let tap = 0; tap < 2; tap++) {
      const user = await member.call(routes.changeEmail, { body: { email: email.toUpperCase(), password } });
      expect(user).toMatchObject({ email, emailConfirmed: false });
    }

    expect((await refusedReset({ ...oldReset, email })).fields).toHaveProperty('code');
    expect((await member.refusal(routes.confirmEmail, { body: { code: oldCode } })).status).toBe(400);
    await member.call(routes.confirmEmail, { body: { code: await smtp.nextCode(email) } });
    expect((await server.anonymous.call(routes.signIn, { body: { email, password } })).user.emailConfirmed).toBe(true);
    expect((await server.anonymous.refusal(routes.signIn, { body: { ...oldReset, password } })).status).toBe(401);
  });

  test('after an identity check, a code mailed to an unconfirmed address also takes the birth date', async () => {
    const member = await join();
    await smtp.nextCode(member.email);
    await submitIdentity(member);
    const reset = await resetByMail(member.email);

    expect(Object.keys((await refusedReset({ ...reset, code: '00000000' })).fields!)).toEqual(['code']);
    for (const dob of [undefined, ' ', '1950-04-03'])
      expect(Object.keys((await refusedReset({ ...reset, dob })).fields!)).toEqual(['dob']);
    expect((await member.call(routes.me)).id).toBe(member.id);
    await server.anonymous.call(routes.resetPassword, { body: { ...reset, dob: DOB } });
    expect((await member.refusal(routes.me)).status).toBe(401);
  });

  test('no birth date is needed before a check, or once the address is confirmed', async () => {
    const member = await join();
    const code = await smtp.nextCode(member.email);
    await server.anonymous.call(routes.resetPassword, { body: await resetByMail(member.email) });

    await submitIdentity(await member.signInAgain());
    await member.call(routes.confirmEmail, { body: { code } });
    const { user } = await server.anonymous.call(routes.resetPassword, { body: await resetByMail(member.email) });
    expect(user.id).toBe(member.id);
  });

  test('a verified member with no birth date on record is not handed to an unconfirmed address', async () => {
    const { email } = await server.addMember();
    expect((await refusedReset(await resetByMail(email))).fields?.code).toContain('Contact support');
  });

  test("the mailbox's owner has five guesses at the birth date, and staff can still let the member in", async () => {
    const member = await join();
    await smtp.nextCode(member.email);
    await submitIdentity(member);
    const reset = await resetByMail(member.email);
    for (const year of [1951, 1952, 1953, 1954, 1955])
      expect((await refusedReset({ ...reset, dob: `${year}-03-04` })).status).toBe(400);

    server.clock.advance(7 * DAY_MS);
    expect((await refusedReset({ ...(await resetByMail(member.email)), dob: DOB })).status).toBe(429);
    const { code } = await (await server.addAdmin()).call(staffRoutes.issueResetCode, { params: member });
    expect((await server.anonymous.call(routes.resetPassword, { body: { ...reset, code } })).user.id).toBe(member.id);
  });

  test('a confirmation code lasts one day at least, and two at most', async () => {
    const [prompt, late] = [await join(), await join()];
    const [first, second] = [await smtp.nextCode(prompt.email), await smtp.nextCode(late.email)];
    server.clock.advance(DAY_MS - 60_000);
    await (await prompt.signInAgain()).call(routes.confirmEmail, { body: { code: first } });
    server.clock.advance(DAY_MS + 60_000);
    expect((await (await late.signInAgain()).refusal(routes.confirmEmail, { body: { code: second } })).status).toBe(
      400,
    );
  });
});
