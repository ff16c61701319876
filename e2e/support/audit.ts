import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';
import { PHONE } from './browser';

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
/** Dark differs from light in its colours alone. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** The page's global, once the source has run there. */
declare const axe: typeof Axe;

async function findSeriousViolations(options: Axe.RunOptions): Promise<string[]> {
  const { violations } = await axe.run({ ...options, resultTypes: ['violations'], selectors: false });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

/** The page hears of a new size or colour scheme in one frame, and the app has redrawn by the next. */
function nextPaint(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Controls under 44 points, and text that is cut off by the screen's edge or by its own box. */
function findLayoutFaults(): string[] {
  const faults: string[] = [];
  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  const name = (element: Element) => (element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 40);

  const controls =
    'button, input:not([type=file]), textarea, a, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  for (const control of [...document.querySelectorAll<HTMLElement>(controls)].filter(isShown)) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 44) faults.push(`small target: ${name(control)}`);
  }
  for (const text of [...document.querySelectorAll('[dir=auto]:not(input, textarea)')].filter(isShown)) {
    const { left, right } = text.getBoundingClientRect();
    const isEllipsised = getComputedStyle(text).textOverflow === 'ellipsis';
    const isOffScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text.parentElement);
    if (isOffScreen || (!isEllipsised && text.scrollWidth > text.clientWidth + 1))
      faults.push(`clipped: ${name(text)}`);
  }
  return faults;
}

/**
 * Checks the screen in front with axe in light and dark, then its layout at 320 wide and at 200% text.
 * With `SCREENSHOTS` set to a folder, it also saves a picture of each.
 */
export async function auditScreen(page: Page, name: string): Promise<void> {
  // Polled, because a sheet may still be sliding or fading in.
  const expectNone = async (findFaults: () => Promise<string[]>, variant: string) => {
    await expect
      .configure({ soft: true })
      .poll(findFaults, { message: `${name}, ${variant}` })
      .toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}-${variant}.png`) });
  };
  const expectTidy = async (variant: string) => {
    await page.evaluate(nextPaint);
    await expectNone(() => page.evaluate(findLayoutFaults), variant);
  };
  const setTextSize = (size: string) =>
    page.evaluate((fontSize) => void (document.documentElement.style.fontSize = fontSize), size);

  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(AXE_SOURCE);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(nextPaint);
    const options = colorScheme === 'dark' ? { runOnly: COLOUR_RULES } : {};
    await expectNone(() => page.evaluate(findSeriousViolations, options), colorScheme);
  }

  await page.setViewportSize({ width: 320, height: 640 });
  await expectTidy('narrow');
  await page.setViewportSize(PHONE.viewport);
  await setTextSize('200%');
  await expectTidy('large');
  await setTextSize('');
}
