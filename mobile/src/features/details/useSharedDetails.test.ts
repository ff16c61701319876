import { renderHook } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { announceReconnection } from '@/api';
import { useServerEvent } from '@/socket';
import { saveFile } from '@/storage';
import { useForgetOldDetails } from './useSharedDetails';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/socket', () => ({ useServerEvent: jest.fn() }));

const detailsChange = () => jest.mocked(useServerEvent<'changed'>).mock.lastCall![1]({ topics: ['details'] });

test.each([
  ['shared details change', detailsChange],
  ['the app connects, since it may have missed a block', announceReconnection],
])('a calendar file goes, and a data download stays, when %s', async (_, happen) => {
  await renderHook(useForgetOldDetails);
  await saveFile('viewing.ics', 'LOCATION:7 Invented Parade', 'calendar');
  await saveFile('data.json', '{}', 'json');
  const uris = jest
    .mocked(shareAsync)
    .mock.calls.slice(-2)
    .map(([uri]) => uri);
  const remaining = () => uris.map((uri) => new File(uri).exists);
  expect(remaining()).toEqual([true, true]);

  happen();
  expect(remaining()).toEqual([false, true]);
});
