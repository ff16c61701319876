import type { Page } from '@playwright/test';

/** Keeps changes sent to matching addresses from reaching the server, until the returned function is called. */
export async function holdChanges(page: Page, address: string): Promise<() => void> {
  let release = (): void => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(address, async (route) => {
    if (route.request().method() !== 'GET') await held;
    await route.continue();
  });
  return release;
}
