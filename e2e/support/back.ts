import type { Page } from '@playwright/test';
import { button, expect } from './fixtures';

/** Taps Back and waits for the address, which follows the screen. A reload before then reopens the screen that was left. */
export async function goBack(page: Page): Promise<void> {
  const left = page.url();
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(left);
}
