import { plainJpeg } from '@movematch/server/testing';
import type { Locator, Page } from '@playwright/test';
import { button, expect, field, shown } from './fixtures';

export const LEGAL_NAME = 'Margaret Anne Thompson';

/** In a browser, the camera is a file chooser. */
export async function takeIdentityPhotos(page: Page): Promise<void> {
  const shots = { 'Photograph your ID': plainJpeg('tan'), 'Take a selfie': plainJpeg('steelblue', 600, 800) };
  for (const [label, photo] of Object.entries(shots)) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
    await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await photo });
    await expect(button(page, label)).toBeHidden();
  }
}

/** From the Verify identity form to its Pending state, where "Go to Matches" leads on. */
export async function submitVerification(page: Page, legalName = LEGAL_NAME): Promise<void> {
  await field(page, 'Legal name').fill(legalName);
  await field(page, 'Date of birth').fill('1953-04-18');
  await takeIdentityPhotos(page);
  await button(page, 'Submit for review').click();
  await expect(shown(page, "We're checking your details")).toBeVisible();
}

/** The queue lists account names, such as "Margaret T.", and no legal ones. */
export function queuedCheck(adminPage: Page, legalName = LEGAL_NAME): Locator {
  return adminPage.getByRole('button', { name: legalName.replace(/ (?:.* )?(.)\S*$/, ' $1.') });
}

/** From the Admin tab or the queue itself. */
export async function openVerification(adminPage: Page, legalName = LEGAL_NAME): Promise<void> {
  if (!adminPage.url().endsWith('/admin/verifications')) await button(adminPage, /^Verification queue/).click();
  await queuedCheck(adminPage, legalName).click();
  await expect(button(adminPage, 'Enlarge Selfie')).toBeVisible();
}

/** Ends back on the queue, ready for the next. */
export async function approveVerification(adminPage: Page, legalName = LEGAL_NAME): Promise<void> {
  await openVerification(adminPage, legalName);
  await button(adminPage, 'Approve').click();
  await button(adminPage.getByRole('dialog'), 'Approve').click();
  await expect(adminPage).toHaveURL(/\/admin\/verifications$/);
  await expect(queuedCheck(adminPage, legalName)).toBeHidden();
}
