import { randomBytes } from 'node:crypto';
import { accountRoutes, MINUTE_MS, offerRoutes } from '@movematch/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { transact } from '../../db/transaction';
import {
  createScratchDatabase,
  MovableClock,
  offerInput,
  scratchFolder,
  startServerProcess,
  startSmtpServer,
  startTestServer,
  TEST_PASSWORD,
  TEST_POSTGRES_URL,
  MailedMarket,
} from '../../testing';
import { recordNotice } from '../notices';

async function sharedDatabase() {
  const [postgres, smtp] = [await createScratchDatabase(), await startSmtpServer()];
  onTestFinished(() => Promise.all([postgres.drop(), smtp.close()]).then(() => undefined));
  return { smtp, env: { ...smtp.env, DATABASE_URL: postgres.url, SECRET_KEY: randomBytes(32).toString('hex') } };
}

test.runIf(TEST_POSTGRES_URL)('two servers send each mail once', async () => {
  const { smtp, env } = await sharedDatabase();
  const clock = new MovableClock();
  const servers = [await startTestServer({ env, clock }), await startTestServer({ env, clock })];
  const market = new MailedMarket(servers[0], smtp);
  const sellers = [];
  for (let count = 0; count < 8; count++) {
    const { buyer, seller, id } = await market.pair();
    await buyer.call(offerRoutes.make, { params: { id }, body: offerInput() });
    sellers.push(seller);
  }
  clock.advance(4 * MINUTE_MS);
  await Promise.all([...servers, ...servers].map((server) => server.runJobs()));
  await Promise.all(servers.map((server) => server.close()));
  expect(sellers.map((seller) => market.subjectsFor(seller).length)).toEqual(Array(8).fill(1));
});

test.runIf(TEST_POSTGRES_URL)(
  'a hanging mail server holds up no start, and a kill meanwhile loses nothing',
  async () => {
    const { smtp, env } = await sharedDatabase();
    smtp.behaviour = 'hang';
    const first = await startTestServer({ env });
    const member = await first.addMember();
    await member.update({ emailConfirmedAt: new Date() });
    await member.call(accountRoutes.changePassword, {
      body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
    });
    await first.close();

    const killed = await startServerProcess({ ...env, DATA_DIR: scratchFolder() });
    expect((await fetch(`${killed.url}/api/health`)).status).toBe(200);
    await vi.waitFor(() => expect(smtp.connections).toBeGreaterThan(0), 30_000);
    await killed.stop('SIGKILL');

    smtp.behaviour = 'accept';
    const clock = new MovableClock();
    for (const restart of [1, 2]) {
      clock.advance(restart * 31 * MINUTE_MS);
      const server = await startTestServer({ env, clock });
      await vi.waitFor(() => expect(smtp.mailsTo(member.email)).toHaveLength(1), 30_000);
      await server.runJobs();
      await server.close();
    }
    expect(smtp.mailsTo(member.email).map(({ subject }) => subject)).toEqual(['Your password was changed']);
  },
);

test('a mail that meets a hang is given up on, and sent at the next try', async () => {
  const market = await MailedMarket.start();
  onTestFinished(() => market.close());
  const { buyer, seller, id } = await market.pair();
  await buyer.call(offerRoutes.make, { params: { id }, body: offerInput() });
  market.smtp.behaviour = 'hang';
  await market.pass(4);
  market.smtp.behaviour = 'accept';
  expect(market.subjectsFor(seller)).toEqual([]);
  await market.pass(5);
  expect(market.subjectsFor(seller)).toEqual(['Alex T. has made you an offer']);
});

test('a stop does not wait for the turns of a slow rate', async () => {
  const market = await MailedMarket.start(undefined, { MAIL_PER_MINUTE: '1', RATE_LIMIT_SCALE: '1' });
  for (let count = 0; count < 5; count++) {
    const member = await market.homeowner();
    await transact(market.server.ctx, (work) => recordNotice(work, member.id, 'passwordChanged'));
  }
  const running = market.server.runJobs();
  await vi.waitFor(() => expect(market.smtp.mails).not.toEqual([]), 30_000);
  expect(market.smtp.mails).toHaveLength(1);
  await Promise.all([market.close(), running]);
  expect(market.smtp.mails).toHaveLength(5);
});
