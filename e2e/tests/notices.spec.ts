import { accountRoutes, matchIdOf, matchRoutes, noticeRoutes, offerRoutes } from '@movematch/domain';
import {
  addHomeowner,
  askToView,
  connectMembers,
  connectPair,
  MailedMarket,
  offerInput,
  PUBLIC_URL,
} from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { button, expect, field, shown, test } from '../support/fixtures';

test('with no mail server, what waits heads the first screen and Updates says what happened', async ({
  server,
  openApp,
}) => {
  const { a: buyer, b: seller, conversationId: id } = await connectPair(server);
  const admirer = await addHomeowner(server, { firstName: 'Casey' });
  await admirer.call(matchRoutes.connect, { params: { id: matchIdOf(admirer.id, seller.id) } });
  const offer = await buyer.call(offerRoutes.make, { params: { id }, body: offerInput() });

  const page = await openApp(seller);
  await expect(button(page, /^An offer from Alex T\./)).toBeVisible();
  await expect(button(page, 'Casey T. wants to connect')).toBeVisible();
  await auditScreen(page, 'needs-answer');

  await askToView(buyer, id);
  await button(page, 'Show 2 more').click();
  await buyer.call(offerRoutes.withdraw, { params: offer });
  await expect(button(page, /^An offer from/)).toBeHidden();
  await expect(button(page, /^A viewing time from Alex T\./)).toBeVisible();

  await button(page, 'Updates (4)').click();
  await expect(button(page, /^Alex T\. has withdrawn an offer.*New$/)).toBeVisible();
  await expect.poll(async () => (await seller.call(noticeRoutes.waiting)).unseen).toEqual([]);
  await auditScreen(page, 'updates');
  await button(page, /^Alex T\. has proposed a viewing time/).click();
  await expect(page).toHaveURL(`/chat/${id}`);

  await test.step('what arrives while Updates lies under the chat is still new on Matches', async () => {
    await askToView(admirer, await connectMembers(server, admirer.id, seller.id));
    await expect(page.getByText('Casey T. has proposed a viewing time')).toBeAttached();
    await page.goto('/matches');
    await expect(button(page, 'Updates (1)')).toBeVisible();
  });

  await page.goto('/settings');
  await expect(shown(page, 'These appear while the app is open. Unread counts always show.')).toBeVisible();
  await expect(button(page, 'Other emails')).toBeHidden();
});

test("a mail's link opens its chat after signing in, and the member can stop and restart mail", async ({
  newDevice,
}) => {
  const market = await MailedMarket.start();
  const { server, smtp } = market;
  try {
    const { buyer, seller, id } = await market.pair();
    await buyer.call(offerRoutes.make, { params: { id }, body: offerInput() });
    await market.pass(4);
    const html = String((await smtp.nextMail(seller.email)).parsed.html).replaceAll(PUBLIC_URL, server.url);

    const page = await newDevice({ baseURL: server.url });
    await page.setContent(html);
    await page.getByRole('link', { name: 'See the offer' }).click();
    await button(page, 'Sign in').click();
    await field(page, 'Email').fill(seller.email);
    await field(page, 'Password').fill(seller.password);
    await button(page, 'Sign in').click();
    await expect(page).toHaveURL(`/chat/${id}`);
    await button(page, 'Back').click();
    await expect(page).not.toHaveURL(`/chat/${id}`);

    const elsewhere = await newDevice({});
    await elsewhere.setContent(html);
    await elsewhere.getByRole('link', { name: 'Stop emails about offers' }).click();
    await expect(button(elsewhere, 'Stop them')).toBeVisible();
    await auditScreen(elsewhere, 'unsubscribe');
    expect((await seller.call(accountRoutes.me)).notifications.offer).toBe(true);
    await button(elsewhere, 'Stop them').click();
    await expect(shown(elsewhere, 'They are switched off.')).toBeVisible();

    await page.goto('/settings');
    await expect(page.getByRole('switch', { name: 'Offers' })).not.toBeChecked();
    smtp.behaviour = 'refuseForGood';
    await askToView(buyer, id);
    await market.pass(4);
    await expect(shown(page, 'were turned away, so we have stopped')).toBeVisible();
    await auditScreen(page, 'mail-refused');
    await button(page, 'Try this address again').click();
    await expect(shown(page, "We email you about any that you haven't seen")).toBeVisible();

    await button(page, 'Other emails').click();
    await page.getByRole('switch', { name: 'New homes and buyers, each morning' }).click();
    await expect.poll(async () => (await seller.call(accountRoutes.me)).notifications.digest).toBe(false);
    await auditScreen(page, 'other-emails');
  } finally {
    await market.close();
  }
});
