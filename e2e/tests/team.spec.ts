import { matchRoutes, teamRoutes, teamStaffRoutes } from '@movematch/domain';
import { addHomeowner } from '@movematch/server/testing';
import type { Locator, Page } from '@playwright/test';
import { auditScreen } from '../support/audit';
import { button, expect, field, goOffline, goOnline, radio, shown, test } from '../support/fixtures';
import { loseNextReply } from '../support/lostReply';

const PAT = { name: 'Pat Lee', firm: 'Lee Settlements', licence: 'SA 1234', phone: '(08) 9123 4567' };
const SAM = { name: 'Sam Ng', firm: 'Ng Legal', licence: '77', email: 'sam@example.com' };
const LABELS = { name: 'Name', firm: 'Firm', licence: 'Licence number', phone: 'Phone', email: 'Email' };

async function fillContact(page: Page, contact: Partial<Record<keyof typeof LABELS, string>>) {
  for (const [name, value] of Object.entries(contact))
    await field(page, LABELS[name as keyof typeof LABELS]).fill(value);
}

/** Presses a button that leaves for another app, and stops the browser from going there. */
async function addressOpenedBy(control: Locator): Promise<string> {
  const leaving = await control.page().evaluateHandle(() => ({
    address: new Promise<string>((resolve) => {
      navigation.addEventListener(
        'navigate',
        (event) => {
          event.preventDefault();
          resolve(event.destination.url);
        },
        { once: true },
      );
    }),
  }));
  await control.click();
  return leaving.evaluate(({ address }) => address);
}

const step = (page: Page, text: string | RegExp) => page.getByRole('listitem').filter({ hasText: text });

test('acceptance check 9: "Find me one" makes a Submitted request that staff see in Requests', async ({
  server,
  openApp,
}) => {
  const wantedAreas = [{ suburb: 'Noosa Heads', state: 'QLD', postcode: '4567' }];
  const member = await addHomeowner(server, { firstName: 'Margaret', wantedAreas });
  const page = await openApp(member, '/team');
  await expect(shown(page, 'A settlement agent or lawyer does this')).toBeVisible();
  await expect(shown(page, /^Buying in QLD/)).toBeVisible();
  await expect(shown(page, /get your first name and initial, email/)).toBeVisible();
  await auditScreen(page, 'team');

  await button(page, 'Find me one').dblclick();
  await expect(shown(page, /^Submitted$/)).toBeVisible();
  expect((await member.call(teamRoutes.requests)).items).toMatchObject([{ status: 'submitted' }]);
  await auditScreen(page, 'team-submitted');

  const desk = await openApp(await server.addAdmin(), '/admin/requests');
  await expect(radio(desk, 'Submitted (1)')).toBeChecked();
  await expect(button(desk, /Margaret T\./)).toContainText('Selling in WA, buying in QLD');
  await auditScreen(desk, 'requests');
  await radio(desk, 'Partner broker').click();
  await expect(shown(desk, 'Nothing here')).toBeVisible();
});

test('the find journey: a note, a contact, someone else, then "Use this agent", all live', async ({
  server,
  openApp,
}) => {
  const [member, staff, colleague] = [await addHomeowner(server), await server.addAdmin(), await server.addAdmin()];
  const page = await openApp(member, '/team');
  await button(page, 'Find me one').click();
  await button(page, 'Add a note or phone number').click();
  await field(page, 'Note').fill('Mornings suit me');
  await field(page, 'Your phone number').fill('0412 345 678');
  await auditScreen(page, 'team-note');
  await button(page, 'Save').click();
  await expect(button(page, /Edit note/)).toContainText('Mornings suit me');

  const desk = await openApp(staff, '/admin/requests');
  await button(desk, /Alex T\./).click();
  await expect(shown(desk, 'Mornings suit me')).toBeVisible();
  await auditScreen(desk, 'request');
  await button(desk, 'Mark In progress').click();
  await expect(shown(page, /Our staff are finding the right person/)).toBeVisible();

  await test.step('a colleague gets there first, and staff are told', async () => {
    await expect(button(desk, 'Move back to Submitted')).toBeVisible();
    await button(desk, 'Assign a contact').click();
    await fillContact(desk, { ...PAT, phone: '' });
    await button(desk, 'Assign contact').click();
    await expect(shown(desk, 'Enter a phone number or an email address.')).toBeVisible();
    await fillContact(desk, PAT);

    const { id, version } = (await member.call(teamRoutes.requests)).items[0]!;
    const body = { version, status: 'contactAssigned', contact: SAM };
    await colleague.call(teamStaffRoutes.changeTeamRequest, { params: { id }, body });
    await expect(shown(desk, 'Changed by someone else: Sam Ng, Ng Legal is assigned.')).toBeVisible();
    await expect(button(desk, 'Fill in Sam Ng, Ng Legal')).toBeVisible();
    await button(desk, 'Assign contact').click();
    await expect(shown(desk, 'Not saved. Someone else got there first')).toBeVisible();
    await expect(field(desk, 'Name')).toHaveValue('Pat Lee');
    await auditScreen(desk, 'request-assign');
  });

  expect(await addressOpenedBy(button(page, 'Email Sam Ng'))).toBe('mailto:sam@example.com');
  await button(page, 'Ask for someone else').click();
  await field(page, 'What would suit you better?').fill('Someone nearer');
  await auditScreen(page, 'team-someone-else');
  await button(page, 'Send request').click();
  await expect(shown(page, /^Submitted$/)).toBeVisible();

  await button(desk, 'Back').click();
  await expect(step(desk, 'Someone nearer')).toBeVisible();
  await button(desk, 'Assign a contact').click();
  await fillContact(desk, PAT);
  await button(desk, 'Assign contact').click();

  expect(await addressOpenedBy(button(page, 'Call Pat Lee'))).toBe('tel:0891234567');
  await auditScreen(page, 'team-assigned');
  await loseNextReply(page, '**/use-agent');
  await button(page, 'Use this agent').click();
  await expect(shown(page, 'Pat Lee is now your settlement agent.')).toBeVisible();
  await expect(shown(page, 'Found for you')).toBeVisible();
  await expect(step(desk, 'Agent chosen')).toBeVisible();
  expect(await member.call(teamRoutes.agent)).toMatchObject(PAT);

  await button(page, 'All my requests').click();
  await expect(step(page, 'Agent chosen')).toContainText(/\d{4}, \d+:\d\d/);
  await expect(step(page, 'Asked for someone other than Sam Ng: Someone nearer')).toBeVisible();
  await auditScreen(page, 'team-requests');
});

test('an own agent: errors lose nothing, and both switches ask first', async ({ server, openApp }) => {
  const member = await addHomeowner(server);
  const choice = async () => {
    const { agent, latest } = await member.call(teamRoutes.overview);
    return [agent?.name, latest.settlementFind?.status];
  };
  const page = await openApp(member, '/team');
  await button(page, 'I have my own').click();
  await fillContact(page, { name: 'Pat Lee', firm: ' ', licence: '9'.repeat(61), phone: '0412', email: 'pat@' });
  await button(page, 'Save agent').click();
  for (const error of ['Enter the name of their firm.', 'Use 60 characters', 'like 0412 345 678', 'name@example.com'])
    await expect(shown(page, error)).toBeVisible();
  await auditScreen(page, 'team-agent-form');
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Pat Lee');
  await fillContact(page, { ...PAT, email: 'pat@example.com' });
  await button(page, 'Save agent').click();
  await expect(shown(page, /We haven't checked this licence/)).toBeVisible();
  await auditScreen(page, 'team-agent');

  await button(page, 'Find me one instead').click();
  await button(page, 'Keep my agent').click();
  expect(await choice()).toEqual(['Pat Lee', undefined]);
  await button(page, 'Find me one instead').click();
  await button(page, 'Remove and find me one').click();
  await expect(shown(page, /^Submitted$/)).toBeVisible();
  expect(await choice()).toEqual([undefined, 'submitted']);

  await button(page, 'I have my own instead').click();
  await fillContact(page, SAM);
  await button(page, 'Save agent').click();
  await button(page, 'Keep looking').click();
  expect(await choice()).toEqual([undefined, 'submitted']);
  await button(page, 'Save agent').click();
  await button(page, 'Close request and save').click();
  await expect(shown(page, 'Your own agent')).toBeVisible();
  expect(await choice()).toEqual(['Sam Ng', 'closed']);

  await button(page, 'Remove agent').click();
  await button(page.getByRole('dialog'), 'Remove agent').click();
  await expect(button(page, 'I have my own')).toBeVisible();
});

test('finance counts in scores at once, assistance needs a topic, and offline nothing is sent', async ({
  server,
  openApp,
}) => {
  const member = await addHomeowner(server, { finance: { mode: 'undecided' } });
  await addHomeowner(server);
  const score = async () => (await member.call(matchRoutes.list)).items.find((card) => !card.locked)?.score;
  const page = await openApp(member, '/team');
  expect(await score()).toBe(90);
  await radio(page, /Talk to partner broker/).click();
  await expect(shown(page, 'Your broker request')).toBeVisible();
  expect(await score()).toBe(100);
  await radio(page, /Cash buyer/).click();
  await button(page, 'Switch to cash buyer').click();
  await expect(radio(page, /Cash buyer/)).toBeChecked();
  await expect(button(page, /Last request/)).toContainText('Closed');

  await button(page, /Ask for help/).click();
  await field(page, 'Note').fill('Is the price fair?');
  await button(page, 'Send request').click();
  await expect(shown(page, 'Choose at least one topic.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Negotiation' }).click();
  await page.getByRole('checkbox', { name: 'Market advice' }).click();
  await auditScreen(page, 'team-assistance');
  await button(page, 'Send request').click();
  await expect(shown(page, 'Market advice, Negotiation')).toBeVisible();

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('marketAdvice');
  await goOffline(page);
  await page.reload();
  await expect(shown(page, 'Market advice, Negotiation')).toBeVisible();
  await button(page, 'Find me one').click();
  await expect(shown(page, "You're offline. Check your connection")).toBeVisible();
  await goOnline(page);

  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await expect(button(page, /Ask for help/)).toBeVisible();
  expect((await member.call(teamRoutes.requests)).items).toMatchObject([
    { kind: 'agentAssist', status: 'closed' },
    { kind: 'broker', status: 'closed' },
  ]);
});
