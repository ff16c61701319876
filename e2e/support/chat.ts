import { expect, type Locator, type Page } from '@playwright/test';
import { button, field } from './fixtures';

/** A message in the chat in front, with its time and tick. */
export function messageRow(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ has: page.getByText(text, { exact: true }) });
}

/** Types and sends, and waits only until the message is in the chat. */
export async function sendMessage(page: Page, text: string): Promise<void> {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
  await expect(messageRow(page, text).first()).toBeVisible();
}

export async function openChatMenu(page: Page): Promise<Locator> {
  await button(page, 'More options').click();
  return page.getByRole('dialog');
}
