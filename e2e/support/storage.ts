import type { Page } from '@playwright/test';

/** Everything that the app has saved on this device, as text to search. */
export function savedOnDevice(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
}
