import { accountRoutes, DAY_MS, staffRoutes, verificationRoutes, type Role } from '@movematch/domain';
import { onlineManager } from '@tanstack/react-query';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { camera } from './device/camera';
import { network, type Sent } from './device/network';
import { onServer, startServer, stopServer } from './server';

jest.mock('expo-router', () => ({}));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

let api: typeof import('@/api');
let auth: typeof import('@/auth');
let storage: typeof import('@/storage');

beforeAll(async () => {
  await startServer();
  [api, auth, storage] = [require('@/api'), require('@/auth'), require('@/storage')];
});
afterAll(stopServer);
afterEach(async () => {
  jest.useRealTimers();
  await auth.wipeSession();
});

const isRefresh = ({ url }: Sent) => url.endsWith(accountRoutes.refresh.path);
const readMe = () => api.request(accountRoutes.me);
const expireAccessToken = () => onServer('advanceClock', DAY_MS);
const savedCache = () => storage.cacheStore.readText('queries') ?? '';
const waitUntil = async (isDone: () => boolean) => {
  while (!isDone()) await new Promise((resolve) => setTimeout(resolve, 20));
};

async function signIn(role: Role = 'member') {
  network.reset();
  const signedIn = await api.request(accountRoutes.signIn, { body: await onServer('addAccount', role) });
  await auth.beginSession(signedIn);
  network.reset();
  return signedIn;
}

describe('renewing', () => {
  test('parallel 401s share one refresh', async () => {
    const { user } = await signIn();
    await expireAccessToken();
    const replies = await Promise.all([readMe(), readMe(), readMe()]);
    expect(replies.map(({ id }) => id)).toEqual([user.id, user.id, user.id]);
    expect(network.sent.filter(isRefresh)).toHaveLength(1);
  });

  test('a second 401 is not retried, and does not sign out', async () => {
    await signIn();
    const body = JSON.stringify({ code: 'unauthenticated', message: 'Sign in.' });
    network.intercept = (sent, forward) => (isRefresh(sent) ? forward() : { status: 401, body });
    await expect(readMe()).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(network.sent.map(isRefresh)).toEqual([false, true, false]);
    expect(auth.currentUser.get()).not.toBeNull();
  });

  test.each([
    ['timeout', 'timeout'],
    ['offline', 'lost'],
    ['unexpected', { status: 502, body: '<h1>Bad gateway</h1>' }],
    ['server_error', { status: 500, body: JSON.stringify({ code: 'server_error', message: 'Try again.' }) }],
  ] as const)('a refresh whose reply is %s keeps the session, and the next one works', async (code, reply) => {
    const { user } = await signIn();
    await expireAccessToken();
    // The server has already swapped the token when the reply goes astray.
    network.intercept = (sent, forward) => forward().then((real) => (isRefresh(sent) ? reply : real));
    await expect(readMe()).rejects.toMatchObject({ code, isTemporary: true });
    network.reset();
    expect(await readMe()).toMatchObject({ id: user.id });
  });

  test('a locked keychain keeps the session', async () => {
    const { user } = await signIn();
    await expireAccessToken();
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));
    await expect(readMe()).rejects.toMatchObject({ isTemporary: true });
    expect(await readMe()).toMatchObject({ id: user.id });
  });

  test('a refused refresh signs out and wipes the device', async () => {
    const { user, refreshToken } = await signIn();
    storage.draftStore.write('note', 'private');
    await api.request(accountRoutes.signOut, { body: { refreshToken } });
    await expect(readMe()).rejects.toMatchObject({ code: 'session_ended' });

    expect(auth.currentUser.get()).toBeNull();
    expect(await storage.refreshTokenStore.read()).toBeNull();
    storage.openStoresFor(user.id);
    expect(storage.draftStore.keys()).toEqual([]);
  });
});

describe('a request that outlives its member', () => {
  test.each(['answered', 'refused'])('reaches neither the next member nor their token when %s', async (outcome) => {
    await signIn();
    let deliver: (() => void) | undefined;
    if (outcome === 'refused') await expireAccessToken();
    network.intercept = (_, forward) => forward().then((reply) => new Promise((give) => (deliver = () => give(reply))));
    const slow = readMe();
    await waitUntil(() => deliver !== undefined);
    await auth.wipeSession();
    await signIn();

    deliver!();
    await expect(slow).rejects.toMatchObject({ code: 'session_ended' });
    expect(network.sent).toEqual([]);
    expect(auth.currentUser.get()).not.toBeNull();
  });

  test('leaves nothing for the next member if it is stored between the two sessions', async () => {
    const { queryKey } = api.routeQuery(verificationRoutes.mine);
    api.queryClient.setQueryData(queryKey, { legalName: 'Margaret Thompson' });
    await signIn();
    expect(api.queryClient.getQueryData(queryKey)).toBeUndefined();
  });
});

test('offline, an action fails at once and is not sent later', async () => {
  await signIn();
  onlineManager.setOnline(false);
  const attempt = readMe();
  onlineManager.setOnline(true);
  await expect(attempt).rejects.toMatchObject({ code: 'offline' });
  expect(network.sent).toEqual([]);
});

test('a reinstall clears the token that the keychain kept', async () => {
  await storage.refreshTokenStore.write('left by the last install');
  await auth.resumeSession();
  expect(auth.currentUser.get()).toBeNull();
  expect(await storage.refreshTokenStore.read()).toBeNull();
});

test('signing out removes ID photos that a form left behind, and photos that wait to be sent', async () => {
  await signIn();
  const { launchCameraAsync } = require('expo-image-picker');
  await launchCameraAsync();
  await storage.waitingPhotos.keep('kitchen', (await launchCameraAsync()).assets[0].uri);
  const waiting = await storage.waitingPhotos.uriOf('kitchen');
  expect([camera.filesLeft().length, new File(waiting).exists]).toEqual([1, true]);
  await auth.signOut();
  expect([camera.filesLeft().length, new File(waiting).exists]).toEqual([0, false]);
});

describe('the saved cache', () => {
  const service = () => ({ ...api.routeQuery(accountRoutes.service), retry: false, staleTime: 0 });

  test("a write that falls due after sign-out does not land in the next member's store", async () => {
    const next = await api.request(accountRoutes.signIn, { body: await onServer('addAccount', 'member') });
    await signIn();
    jest.useFakeTimers();
    api.queryClient.setQueryData(['matches', 'list'], { owner: 'Blair' });
    await auth.wipeSession();
    await auth.beginSession(next);
    jest.runOnlyPendingTimers();
    expect(savedCache()).not.toContain('Blair');
  });

  test('a failed refetch keeps the saved copy for the next start', async () => {
    await signIn();
    const copy = await api.queryClient.fetchQuery(service());
    network.intercept = () => 'timeout';
    await expect(api.queryClient.fetchQuery(service())).rejects.toMatchObject({ code: 'timeout' });
    await waitUntil(() => savedCache().includes('"errorUpdateCount":1'));

    api.queryClient.clear();
    const stop = await api.restoreSavedCache();
    stop();
    expect(api.queryClient.getQueryState(service().queryKey)).toMatchObject({ status: 'success', data: copy });
  });

  test('staff reads and identity details are never saved', async () => {
    await signIn('admin');
    const secret = [api.routeQuery(staffRoutes.queueCounts), api.routeQuery(verificationRoutes.mine)];
    for (const query of [...secret, service()]) await api.queryClient.fetchQuery({ ...query, gcTime: Infinity });
    await waitUntil(() => savedCache().includes('canSendMail'));

    for (const { queryKey } of secret) expect(api.queryClient.getQueryData(queryKey)).toBeDefined();
    expect(JSON.parse(savedCache()).clientState.queries).toMatchObject([{ queryKey: service().queryKey }]);
  });
});
