import { matchRoutes } from '@movematch/domain';
import { addHomeowner } from '@movematch/server/testing';
import { doubleTap } from '../support/doubleTap';
import { button, expect, field, shown, tab, test } from '../support/fixtures';
import { reachTimeframeStep, USUAL_ANSWERS } from '../support/onboarding';

test('a double tap connects once and hides one home, and each view shows the result at once', async ({
  server,
  openApp,
}) => {
  for (const firstName of ['Blair', 'Casey', 'Drew']) await addHomeowner(server, { firstName });
  const member = await addHomeowner(server);
  const page = await openApp(member, '/matches');
  const cards = page.getByTestId('match-card').filter({ visible: true });
  for (const view of ['Waiting', 'Hidden']) {
    await tab(page, view).click();
    await expect(button(page, 'See all matches')).toBeVisible();
  }
  await tab(page, 'All').click();
  // From here the lists cannot be read again, as on a poor signal.
  await page.route(/\/api\/matches(\?|$)/, (route) => route.abort());

  await doubleTap(button(page, 'Hide').first());
  await doubleTap(button(page, 'Connect').first());
  await expect.poll(() => member.call(matchRoutes.counts)).toMatchObject({ waiting: 1, hidden: 1 });
  for (const [view, summary] of [
    [/^Hidden/, '1 hidden home'],
    [/^Waiting/, '1 request waiting for an answer'],
  ] as const) {
    await tab(page, view).click();
    await expect(shown(page, summary)).toBeVisible();
    await expect(cards).toHaveCount(1);
  }
  expect(await member.call(matchRoutes.counts)).toMatchObject({ waiting: 1, hidden: 1 });

  await button(page, 'Hide').click();
  await expect(shown(page, /can still accept your request/)).toBeVisible();
});

test('Next twice moves one step, a stepper counts both taps, and a failed Next shows its first error', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.addMember({ verified: false }), '/onboarding');
  await doubleTap(button(page, 'Increase Bedrooms'));
  await expect(field(page, 'Bedrooms')).toHaveValue('2');
  await field(page, 'Description').fill('Typed at the foot of the form');
  await button(page, 'Next').click();
  await expect(shown(page, /^Choose a type of home/)).toBeInViewport();
  await expect(page.locator(':focus')).toContainText(/^Type of home/);

  await reachTimeframeStep(page, { ...USUAL_ANSWERS, photos: 0 });
  await doubleTap(button(page, 'Back'));
  await expect(shown(page, 'Step 3 of 4')).toBeVisible();
  await doubleTap(button(page, 'Next'));
  await expect(shown(page, 'Step 4 of 4')).toBeVisible();
  await expect(shown(page, 'Please check the highlighted details.')).toBeHidden();
});
