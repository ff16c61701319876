import { startTestServer, type TestMember, type TestServer } from '@movematch/server/testing';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';
import { PHONE } from './browser';
import { signedInDevice } from './session';

type OpenApp = (member: TestMember | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<{
  server: TestServer;
  newDevice: (options: BrowserContextOptions) => Promise<Page>;
  openApp: OpenApp;
}>({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },

  /** A phone-sized browser with its own storage. An uncaught error in the app fails the test. */
  newDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      // NetInfo listens only to this where it exists, and the headless shell's never reports going offline.
      await context.addInitScript('delete Navigator.prototype.connection');
      context.on('weberror', (failure) => crashes.push(String(failure.error().stack)));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },

  /** Opens the real app on a new device, signed in as the member or as nobody. */
  openApp: async ({ server, newDevice }, provide) => {
    await provide(async (member, path = '/', options = {}) => {
      const storageState = member ? await signedInDevice(server.url, member) : undefined;
      const page = await newDevice({ baseURL: server.url, storageState, ...options });
      await page.goto(path);
      return page;
    });
  },
});

export { expect };

/** Text on the screen in front. Screens further back in the stack stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

function named(role: Parameters<Page['getByRole']>[0]) {
  return (within: Page | Locator, name: string | RegExp): Locator => within.getByRole(role, { name, exact: true });
}

export const button = named('button');
export const checkbox = named('checkbox');
export const radio = named('radio');
export const tab = named('tab');

export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

const APP_FILES = (url: URL): boolean => !/^\/(api|socket\.io)\//.test(url.pathname);
const API_CALLS = (url: URL): boolean => url.pathname.startsWith('/api/');

const offline = new WeakSet<BrowserContext>();

/**
 * For a test that reloads while offline with messages waiting. Chromium tells a page that it is online again as it
 * unloads, and lets its socket through. This starts the app afresh.
 */
export async function refuseSocketsWhileOffline(page: Page): Promise<void> {
  await page.routeWebSocket(/socket\.io/, (socket) =>
    offline.has(page.context()) ? socket.close() : socket.connectToServer(),
  );
  await page.reload();
}

/** Airplane mode. The app's own files still load, as they do from a phone's storage, so a reload is a cold start. */
export async function goOffline(page: Page): Promise<void> {
  // Chromium takes a page that was served this way for a public site, which must ask to open a socket to loopback.
  await page.context().grantPermissions(['local-network-access'], { origin: new URL(page.url()).origin });
  await page.context().route(APP_FILES, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  // Chromium's offline mode alone has let messages out around a reload. With no API, a fresh page gets no socket token.
  await page.context().route(API_CALLS, (route) => route.abort('internetdisconnected'));
  offline.add(page.context());
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  offline.delete(page.context());
  await page.context().unroute(API_CALLS);
  await page.context().setOffline(false);
  await page.context().unroute(APP_FILES);
}
