import { plainJpeg } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { button, checkbox, expect, field, radio, shown } from './fixtures';

/** What a member enters, in the words on the screen. Any two members who give these match two-way at 100. */
export const USUAL_ANSWERS = {
  type: 'House',
  suburb: 'Cottesloe WA 6011',
  beds: 4,
  value: '1200000',
  photos: 1,
  wantedTypes: ['House', 'Unit'],
  bedsMin: 2,
  bedsMax: 4,
  priceMin: '800000',
  priceMax: '1400000',
  areas: ['Cottesloe WA 6011'],
  timeframe: 'In 3 to 6 months',
  finance: 'Cash buyer',
};

type OnboardingAnswers = typeof USUAL_ANSWERS;

const COLOURS = ['steelblue', 'tan', 'seagreen'];

export async function chooseSuburb(page: Page, label: string, typed: string, suburb = typed): Promise<void> {
  await field(page, label).fill(typed);
  await button(page.getByRole('group', { name: 'Matching suburbs' }), suburb).click();
}

export function drawnPhotos(count: number) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await plainJpeg(COLOURS[index % COLOURS.length]),
    })),
  );
}

export async function pickPhotos(
  page: Page,
  files: { name: string; mimeType: string; buffer: Buffer }[],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(files);
}

async function fillHome(page: Page, answers = USUAL_ANSWERS): Promise<void> {
  await radio(page, answers.type).click();
  await chooseSuburb(page, 'Suburb', answers.suburb);
  await field(page, 'Bedrooms').fill(String(answers.beds));
  await field(page, 'Bathrooms').fill('2');
  await field(page, 'Car spaces').fill('1');
  await field(page, 'Estimated value').fill(answers.value);
  await field(page, 'Description').fill('Sunny, and a short walk from the shops.');
  if (answers.photos === 0) return;
  await pickPhotos(page, await drawnPhotos(answers.photos));
  await expect(button(page, `Photo ${answers.photos} of ${answers.photos}`)).toBeVisible();
}

export async function fillWanted(page: Page, answers = USUAL_ANSWERS): Promise<void> {
  for (const type of answers.wantedTypes) await checkbox(page, type).click();
  await field(page, 'Fewest bedrooms').fill(String(answers.bedsMin));
  await field(page, 'Most bedrooms').fill(String(answers.bedsMax));
  await field(page, 'Lowest price').fill(answers.priceMin);
  await field(page, 'Highest price').fill(answers.priceMax);
}

export async function nextStep(page: Page, number: number): Promise<void> {
  await button(page, 'Next').click();
  await expect(shown(page, `Step ${number} of 4`)).toBeVisible();
}

export async function reachTimeframeStep(page: Page, answers = USUAL_ANSWERS): Promise<void> {
  await fillHome(page, answers);
  await nextStep(page, 2);
  await fillWanted(page, answers);
  await nextStep(page, 3);
  for (const area of answers.areas) await chooseSuburb(page, 'Suburb or postcode', area);
  await nextStep(page, 4);
}

/** From the first step of onboarding to the Verify screen. */
export async function completeOnboarding(page: Page, changes: Partial<OnboardingAnswers> = {}): Promise<void> {
  const answers = { ...USUAL_ANSWERS, ...changes };
  await reachTimeframeStep(page, answers);
  await radio(page, answers.timeframe).click();
  await radio(page, answers.finance).click();
  await button(page, 'Save my profile').click();
  await expect(page).toHaveURL(/\/verify$/);
}
