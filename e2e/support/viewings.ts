import { viewingTime } from '@movematch/server/testing';
import { expect, type Locator, type Page } from '@playwright/test';
import { openChatMenu } from './chat';
import { button, field } from './fixtures';

/** The card of a viewing on the screen in front. */
export function viewingCard(page: Page): Locator {
  return page.getByRole('group', { name: /^Viewing: / });
}

export async function chooseTime(page: Page, { date, time } = viewingTime()): Promise<void> {
  await field(page, 'Day').fill(date);
  await page.getByLabel(/^Time/).filter({ visible: true }).fill(time);
}

/** Both have their chat open, with the owner's home pinned. The visitor proposes a time and the owner confirms it. */
export async function arrangeViewingInApp(visitor: Page, owner: Page, address = '12 Invented Street'): Promise<void> {
  await button(await openChatMenu(visitor), /Arrange a viewing$/).click();
  await chooseTime(visitor);
  await button(visitor, 'Propose this time').click();

  await button(viewingCard(owner), 'Accept this time').click();
  await field(owner, 'Your street address').fill(address);
  await button(owner, 'Confirm and share address').click();
  await expect(viewingCard(visitor)).toContainText(address);
  await expect(viewingCard(owner)).toContainText('Viewing confirmed');
}
