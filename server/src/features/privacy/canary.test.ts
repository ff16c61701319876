import { rmSync } from 'node:fs';
import { accountRoutes, DAY_MS, privacyRoutes, profileRoutes } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import {
  foundIn,
  liveFullLife,
  MovableClock,
  profileInput,
  scratchFolder,
  startTestServer,
  tables,
} from '../../testing';

const DATA_DIR = scratchFolder();
afterAll(() => rmSync(DATA_DIR, { recursive: true, force: true }));

const search = (needles: Record<string, string | Buffer>, logs: string[]) => foundIn(DATA_DIR, needles, logs);

test('no byte of what a member wrote survives the purge, in the data folder or the logs', async () => {
  const options = { env: { DATA_DIR }, clock: new MovableClock() };
  const first = await startTestServer(options);
  const { db, media } = first.ctx;
  const { member, canaries } = await liveFullLife(first, await first.addAdmin());
  await first.anonymous.refusal(accountRoutes.signIn, { body: { email: member.email, password: canaries.message } });
  // In whole steps, since a verified member's range is rounded outwards.
  const budget = { priceMinAud: 650_000, priceMaxAud: 7_350_000 };
  await member.call(profileRoutes.save, { body: profileInput({ wantedHome: budget }) });

  // What is stored hashed, encrypted or in binary is looked for as it is stored.
  const [user] = await db.select().from(tables.users).where(eq(tables.users.id, member.id));
  const checks = await db.select().from(tables.verifications).where(eq(tables.verifications.userId, member.id));
  const [photo] = await db.select().from(tables.photos);
  const [shared] = await db.select().from(tables.sharedDetails).where(eq(tables.sharedDetails.userId, member.id));
  const [worksheet] = await db.select().from(tables.worksheets);
  const readable = Object.fromEntries(Object.entries(canaries).filter(([field]) => !/legalName|^sealed/.test(field)));
  const needles = {
    ...readable,
    ...Object.fromEntries(checks.map((check) => [`${check.status} identity`, check.sealedDetails])),
    sharedDetails: shared!.sealedDetails,
    worksheet: worksheet!.sealedFigures,
    passwordHash: user!.passwordHash,
    budget: Buffer.from(Int32Array.from(Object.values(budget)).buffer),
    photo: Buffer.from(await media.getBytes(`photos/${member.id}/${photo!.id}-full.jpg`)),
  };
  // Puts the canaries in the planner's samples and in the tables' own files, as time would.
  await db.execute('analyze');
  await db.execute('checkpoint');
  expect(search({ ...needles, ...canaries }, [])).toEqual(Object.keys(needles));

  await member.call(privacyRoutes.requestDeletion);
  await first.close();
  options.clock.advance(9 * DAY_MS);
  const second = await startTestServer(options);
  const logs = [...first.logs, ...second.logs];
  expect(logs.length).toBeGreaterThan(20);
  const everything = { ...needles, ...canaries, kept: "Partner's message" };
  const whileRunning = search(everything, logs);
  await second.close();

  expect(whileRunning).toEqual(['kept']);
  expect(search(everything, logs)).toEqual(['kept']);
});
