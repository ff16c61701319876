import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type BrowserContextOptions } from '@playwright/test';

/** The same engine with no window, toolbar or tabs to draw for each device, which suits tests. */
export const HEADLESS_SHELL = 'chromium-headless-shell';
const NAMES = ['chromium', 'chromium-browser', 'google-chrome', HEADLESS_SHELL];

/** The browser named by `CHROMIUM`, one on the PATH, or Playwright's own if it has been downloaded. */
export function findBrowser(...preferred: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = [...preferred, ...NAMES].flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env.CHROMIUM ?? [...onPath, chromium.executablePath()].find((path) => existsSync(path));
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-AU',
  timezoneId: 'Australia/Perth',
} satisfies BrowserContextOptions;
