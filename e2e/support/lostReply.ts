import type { Page } from '@playwright/test';

/** The next change sent to this address is carried out, and the app never hears so. */
export async function loseNextReply(page: Page, address: string | RegExp): Promise<void> {
  let isLost = false;
  await page.route(address, async (route) => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    await route.fetch();
    return route.abort('connectionreset');
  });
}
