import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PHONE } from './browser';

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
  const capture = async (variant: string) => {
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}-${variant}.png`) });
  };
  const expectTidy = async (variant: string) => {
    const tidy = expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findLayoutFaults), { message: `${name}, ${variant}`, timeout: 5000 });
    await tidy.toEqual([]);
    await capture(variant);
  };
  const setTextSize = (size: string) =>
    page.evaluate((fontSize) => void (document.documentElement.style.fontSize = fontSize), size);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`),
        `${name}, ${colorScheme}`,
      )
      .toEqual([]);
    await capture(colorScheme);
  }

  await page.setViewportSize({ width: 320, height: 640 });
  await expectTidy('narrow');
  await page.setViewportSize(PHONE.viewport);
  await setTextSize('200%');
  await expectTidy('large');
  await setTextSize('');
}
