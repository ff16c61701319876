import { accountRoutes } from '@movematch/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { network } from './device/network';
import { eventually } from './user';

jest.mock('expo-router', () => ({}));
jest.mock('@/config', () => ({ config: { serverUrl: 'http://localhost' } }));

// After the stand-in network, which axios looks for as it loads.
const api: typeof import('@/api') = require('@/api');

afterEach(() => {
  jest.restoreAllMocks();
  onlineManager.setOnline(true);
});

test.each([
  [100, 'offline'],
  [15_000, 'timeout'],
])('a plain network error after %i ms, which is all that Android reports, reads as %s', async (elapsedMs, code) => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  network.intercept = () => {
    now.mockReturnValue(elapsedMs);
    return 'lost';
  };
  await expect(api.request(accountRoutes.service)).rejects.toMatchObject({ code });
});

test('a phone that wakes believing it is offline goes by whether the server answers', async () => {
  api.followReconnections();
  const reconnected = jest.fn();
  api.onReconnect(reconnected);
  const wake = async () => {
    network.sent = [];
    for (const isInFront of [false, true]) focusManager.setFocused(isInFront);
    await eventually(() => expect(network.sent).toHaveLength(1));
    await new Promise((resolve) => setTimeout(resolve, 10));
  };
  onlineManager.setOnline(false);

  network.intercept = () => 'lost';
  await wake();
  expect(onlineManager.isOnline()).toBe(false);

  network.intercept = () => ({ status: 200, body: '{}' });
  await wake();
  await eventually(() => expect(onlineManager.isOnline()).toBe(true));
  expect(reconnected).toHaveBeenCalledTimes(1);
});
