import { circleRoutes, formatDate, matchRoutes, saleRoutes } from '@movematch/domain';
import { addCircle, addHomeowner, circlePlan, formCircle, ownPrice } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { auditScreen } from '../support/audit';
import { button, checkbox, expect, field, shown, test } from '../support/fixtures';
import { loseNextReply } from '../support/lostReply';

const confirm = (page: Page, label: string) => button(page.getByRole('dialog'), label).click();

test('three members, no two of them a swap, go from a circle to three accepted offers on one day', async ({
  server,
  openApp,
}) => {
  test.slow();
  const members = await addCircle(server);
  for (const member of members) expect(await member.call(matchRoutes.counts)).toMatchObject({ swaps: 0, circles: 1 });
  const ada = await openApp(members[0]!);
  await button(ada, /[Mm]ove circle/).click();
  await expect(
    shown(ada, "You would buy Ben's villa in Fremantle, and Cleo would buy your home. Ben would buy Cleo's, which"),
  ).toBeVisible();
  await auditScreen(ada, 'circles');
  await button(ada, 'See this circle').click();
  await expect(shown(ada, 'Each sale depends on the others')).toBeVisible();
  await auditScreen(ada, 'circle-suggested');
  await button(ada, 'About Cleo').click();
  await expect(ada.getByRole('heading', { name: 'Cleo may want to buy' })).toBeVisible();
  await button(ada, 'Back').click();
  await loseNextReply(ada, /join$/);
  await button(ada, "I'm interested").dblclick();
  await expect(shown(ada, 'Waiting: 1 of 3 have joined')).toBeVisible();
  await expect(button(ada, 'Try again')).toBeHidden();

  const pages = [ada];
  for (const member of members.slice(1)) {
    const page = await openApp(member);
    await button(page, /^An invitation to a move circle/).click();
    await expect(shown(page, `You are invited: ${pages.length} of 3 have joined`)).toBeVisible();
    await button(page, "I'm interested").click();
    await expect(button(page, 'Leave this circle')).toBeVisible();
    pages.push(page);
  }

  const { settlementDate } = (await members[0]!.call(circleRoutes.formedCircles)).items[0]!.progress!;
  const names = ['Ada', 'Ben', 'Cleo'];
  for (const [place, buyer] of pages.entries()) {
    const next = (place + 1) % 3;
    await button(buyer, `Chat with ${names[next]}`).click();
    await button(buyer, 'Make offer').click();
    await field(buyer, 'Amount (AUD)').fill('650k');
    await button(buyer, `Use the circle's date, ${formatDate(settlementDate)}`).click();
    await checkbox(buyer, /I understand this offer/).click();
    await button(buyer, 'Send offer').click();
    await expect(buyer.getByRole('group', { name: 'Your offer', exact: true })).toBeVisible();
    await button(buyer, 'Back').click();

    const seller = pages[next]!;
    await button(seller, `Chat with ${names[place]}`).click();
    await button(seller, 'Respond').click();
    await button(seller, 'Accept (non-binding)').click();
    await expect(button(seller, /My move$/)).toBeVisible();
    await button(seller, 'Back').click();
  }

  await ada.goto('/move');
  await button(ada, /^My circle for Ben's home.*3 of 3 offers accepted/).click();
  await expect(shown(ada, 'Accepted (non-binding)')).toHaveCount(3);
  await expect(shown(ada, 'The accepted offers name the same settlement day.')).toBeVisible();
  await auditScreen(ada, 'circle-formed');
  for (const member of members) expect((await member.call(saleRoutes.list)).items).toHaveLength(2);
});

test('a circle of four breaks, and is mended with a new member', async ({ server, openApp }) => {
  const price = ownPrice();
  const members = await addCircle(server, 4, price);
  const { id } = await formCircle(members);
  const eve = await addHomeowner(server, { firstName: 'Eve', ...circlePlan(2, 4, price) });
  const [ada, cleo] = [await openApp(members[0]!, `/circles/${id}`), await openApp(members[2]!, `/circles/${id}`)];
  await expect(shown(ada, "Ben would buy Cleo's villa in Midland")).toBeVisible();

  await button(cleo, 'Leave this circle').click();
  await confirm(cleo, 'Yes, leave');
  await expect(shown(ada, 'This circle is not going ahead')).toBeVisible();
  await button(ada, 'See other circles').click();
  await expect(shown(ada, 'Keeps 2 members of your last circle')).toBeVisible();
  await expect(shown(ada, 'Ben would buy from another verified member')).toBeVisible();
  await auditScreen(ada, 'circles-mending');
  await button(ada, 'See this circle').click();
  await button(ada, "I'm interested").click();
  await expect(shown(ada, 'Waiting: 1 of 4 have joined')).toBeVisible();

  const params = (await eve.call(circleRoutes.circles)).items[0]!;
  for (const member of [members[1]!, eve, members[3]!]) await member.call(circleRoutes.joinCircle, { params });
  await expect(shown(ada, "Ben would buy Eve's villa in Midland")).toBeVisible();

  await cleo.goto('/settings');
  await cleo.getByRole('switch', { name: 'Take part in move circles' }).click();
  await confirm(cleo, 'Yes, leave');
  await expect(cleo.getByRole('switch', { name: 'Take part in move circles' })).not.toBeChecked();
  expect((await members[2]!.call(circleRoutes.formedCircles)).joinsCircles).toBe(false);
});
