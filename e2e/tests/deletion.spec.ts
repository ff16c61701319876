import { readFileSync } from 'node:fs';
import { accountRoutes, DAY_MS, offerRoutes, privacyRoutes, safetyRoutes } from '@movematch/domain';
import { addHomeowner, connectPair, offerInput, sendText, type TestServer } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { auditScreen } from '../support/audit';
import { button, expect, field, goOffline, goOnline, shown, test } from '../support/fixtures';
import { savedOnDevice } from '../support/storage';

async function confirmDeletion(page: Page) {
  await button(page, 'Delete my account and data').click();
  await button(page, 'Yes, delete it').click();
}

/** Blair has written to Alex and made an offer. */
async function chatWithOffer(server: TestServer) {
  const { a: alex, b: blair, conversationId } = await connectPair(server);
  for (const [member, text] of [
    [blair, 'The key is under the gnome'],
    [alex, 'See you on Sunday'],
  ] as const) {
    const socket = await member.openSocket();
    await sendText(socket, conversationId, text);
    socket.io.close();
  }
  await blair.call(offerRoutes.make, {
    params: { id: conversationId },
    body: offerInput({ conditions: 'The piano stays' }),
  });
  return { alex, blair, conversationId };
}

test("acceptance check 11: requesting deletion signs the member out and takes them off the other party's matches", async ({
  server,
  openApp,
}) => {
  const leaver = await addHomeowner(server, {
    firstName: 'Margaret',
    ownedProperty: { suburb: 'Claremont', postcode: '6010' },
  });
  const other = await openApp(await addHomeowner(server), '/matches');
  const [page, secondDevice] = [await openApp(leaver, '/settings'), await openApp(leaver, '/matches')];
  await expect(shown(other, /Claremont/).first()).toBeVisible();
  for (const device of [page, secondDevice]) await expect.poll(() => savedOnDevice(device)).toContain('queries');

  await button(page, 'Request data deletion').click();
  await expect(shown(page, 'After 7 days')).toBeVisible();
  await auditScreen(page, 'deletion');
  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8'))).toMatchObject({
    account: { email: leaver.email },
    profile: { ownedProperty: { suburb: 'Claremont' } },
  });

  await button(page, 'Delete my account and data').click();
  await auditScreen(page, 'deletion-confirm');
  await button(page, 'Keep my account').click();
  await goOffline(page);
  await confirmDeletion(page);
  await expect(shown(page, "You're offline. Check your connection")).toBeVisible();
  await goOnline(page);
  await expect(shown(page, "You're offline. Showing")).toBeHidden();
  expect((await leaver.call(accountRoutes.me)).status).toBe('active');

  await confirmDeletion(page);
  await expect(shown(page, /due to be erased on \d+ \w+ \d{4}/)).toBeVisible();
  await auditScreen(page, 'deletion-done');
  await button(page, 'Done').click();
  for (const device of [page, secondDevice]) {
    await expect(button(device, 'Create an account')).toBeVisible();
    expect(await savedOnDevice(device)).toBe('{}');
  }
  await expect(shown(page, 'You have been signed out')).toBeHidden();
  await expect(shown(other, 'No matches yet')).toBeVisible();
  await expect.poll(() => savedOnDevice(other)).not.toContain('Margaret');
});

test('the other party sees "Former member" and loses the erased words, even on a device that was offline', async ({
  server,
  openApp,
}) => {
  const { alex, blair, conversationId } = await chatWithOffer(server);
  const [watching, away] = [
    await openApp(alex, `/chat/${conversationId}`),
    await openApp(alex, `/chat/${conversationId}`),
  ];
  for (const device of [watching, away])
    for (const words of ['Blair', 'gnome', 'piano']) await expect.poll(() => savedOnDevice(device)).toContain(words);
  await goOffline(away);
  await away.goto('/settings');

  await blair.call(privacyRoutes.requestDeletion);
  await expect(watching.getByRole('heading', { name: 'Former member' })).toBeVisible();
  await expect(shown(watching, 'This member has left')).toBeVisible();
  await expect(shown(watching, 'The key is under the gnome')).toBeVisible();
  await expect.poll(() => savedOnDevice(watching)).not.toContain('Blair');
  // A chat that is read and then closed leaves its offers saved, with no screen to read them again.
  const closed = await openApp(alex, `/chat/${conversationId}`);
  await expect.poll(() => savedOnDevice(closed)).toContain('piano');
  await closed.goto('/settings');
  await expect(button(closed, 'Sign out')).toBeVisible();

  server.clock.advance(7 * DAY_MS);
  await server.runJobs();
  await expect(shown(watching, 'Message removed').first()).toBeVisible();
  await expect(shown(watching, 'See you on Sunday')).toBeVisible();
  await goOnline(away);
  for (const device of [watching, away, closed]) {
    await expect.poll(async () => (await savedOnDevice(device)).match(/Blair|gnome|piano/g)).toBeNull();
    expect(await savedOnDevice(device)).toContain('See you on Sunday');
  }
});

test('someone without the app deletes their account from the public page', async ({ server, openApp }) => {
  const member = await server.addMember({ verified: false });
  await member.update({ suspendedAt: new Date() });
  const page = await openApp(null, '/delete-account');
  const signIn = async () => {
    await field(page, 'Email').fill(member.email);
    await field(page, 'Password').fill(member.password);
    await button(page, 'Sign in').click();
  };
  await button(page, 'Sign in').scrollIntoViewIfNeeded();
  await auditScreen(page, 'deletion-public');
  await signIn();
  await confirmDeletion(page);
  await expect(shown(page, 'Your account is closed')).toBeVisible();
  expect(await savedOnDevice(page)).toBe('{}');

  await page.reload();
  await signIn();
  await expect(page.getByRole('alert')).toContainText(/\d+ \w+ \d{4}/);
  await expect(button(page, 'Delete my account and data')).toBeHidden();
});

test('staff see due dates and holds, and purge early', async ({ server, openApp }) => {
  const [plain, held] = [
    await server.addMember({ firstName: 'Margaret' }),
    await server.addMember({ firstName: 'Wei' }),
  ];
  await plain.call(safetyRoutes.report, { body: { reportedId: held.id, reason: 'Asked for money' } });
  for (const member of [plain, held]) await member.call(privacyRoutes.requestDeletion);
  const page = await openApp(await server.addAdmin(), '/admin/deletions');
  await expect(shown(page, 'Held by a report')).toBeVisible();
  await expect(button(page, /^Purge now/)).toHaveCount(1);
  await auditScreen(page, 'admin-deletions');

  await button(page, 'Purge now: Margaret T.').click();
  await button(page, 'Yes, purge').click();
  await expect(shown(page, 'Margaret T.')).toBeHidden();
  await page.getByRole('radio', { name: 'Purged' }).click();
  await expect(shown(page, 'Former member')).toBeVisible();
});
