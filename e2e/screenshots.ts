// Retakes the pictures in docs/screenshots from a new demo: `npm run screenshots`.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { accountRoutes, matchIdOf, matchRoutes, offerRoutes } from '@movematch/domain';
import { ApiClient, offerInput, scratchFolder, startServerProcess } from '@movematch/server/testing';
import { chromium, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { findBrowser, PHONE } from './support/browser';
import { messageRow, sendMessage } from './support/chat';
import { button, shown } from './support/fixtures';
import { signedInDevice } from './support/session';

const OUTPUT = process.env.SCREENSHOTS ?? join(import.meta.dirname, '../docs/screenshots');
// For pictures to arrive and fade in.
const SETTLE_MS = 1500;

const folder = scratchFolder();
const demo = await startServerProcess({}, ['demo', '--folder', join(folder, 'demo')]);
const browser = await chromium.launch({ executablePath: findBrowser() });

async function openApp(credentials?: { email: string; password: string }): Promise<Page> {
  const storageState = credentials && (await signedInDevice(demo.url, credentials));
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2, baseURL: demo.url, storageState });
  await page.goto('/');
  return page;
}

/** With the password that the demo printed. */
async function signIn(email: string) {
  const credentials = { email, password: new RegExp(`${email} +(\\S+)`).exec(demo.output())![1]! };
  const { user, accessToken } = await new ApiClient(demo.url).call(accountRoutes.signIn, { body: credentials });
  return { id: user.id, api: new ApiClient(demo.url, accessToken), page: await openApp(credentials) };
}

async function capture(name: string, subject: Locator): Promise<void> {
  await subject.first().waitFor();
  await subject.page().waitForTimeout(SETTLE_MS);
  const picture = await subject.page().screenshot();
  await sharp(picture)
    .png({ palette: true })
    .toFile(join(OUTPUT, `${name}.png`));
}

try {
  await capture('welcome', button(await openApp(), 'Sign in'));
  const [margaret, daniel] = [await signIn('margaret@example.com'), await signIn('daniel@example.com')];
  const { page } = margaret;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await capture(colorScheme === 'dark' ? 'matches-dark' : 'matches', page.getByTestId('match-card'));
  }
  await page.goto('/circles');
  await capture('circle', button(page, 'See this circle'));
  const helen = await signIn('helen@example.com');
  await helen.page.goto('/move');
  await capture('my-move', shown(helen.page, 'Selling my home'));

  const match = { params: { id: matchIdOf(margaret.id, daniel.id) } };
  await page.goto(`/property/${match.params.id}`);
  await capture('property', button(page, 'Connect'));

  await margaret.api.call(matchRoutes.connect, match);
  const id = (await daniel.api.call(matchRoutes.connect, match)).conversationId!;
  for (const [member, text] of [
    [margaret, 'Your villa looks just right. Could I see it on Saturday?'],
    [daniel, 'Of course. We would love to see your house too.'],
  ] as const) {
    await member.page.goto(`/chat/${id}`);
    await sendMessage(member.page, text);
    await messageRow(member.page, text)
      .getByText(/Sent|Read/)
      .waitFor();
  }
  const body = offerInput({ amountAud: 1_640_000, conditions: 'Subject to finance and a building inspection.' });
  await daniel.api.call(offerRoutes.make, { params: { id }, body });
  await capture('chat-offer', shown(page, '$1,640,000'));
} finally {
  await browser.close();
  await demo.stop();
  rmSync(folder, { recursive: true, force: true });
}
