import type { User } from '@movematch/domain';
import { Problem, request } from '@/api';
import { currentUser } from '@/auth';
import { copyForUpload, discardPhoto } from '@/photos';
import { retryUploads, startUploads, uploads } from './uploads';

jest.mock('@/api/request', () => ({ request: jest.fn(), signRequestsWith: jest.fn() }));
jest.mock('@/auth', () => ({ currentUser: jest.requireActual('@/lib/observable').observable(null) }));
jest.mock('@/photos', () => ({ copyForUpload: jest.fn(), discardPhoto: jest.fn() }));

const send = jest.mocked(request);
const sent = () => send.mock.calls.map(([, input]) => (input as { files: { photo: string } }).files.photo);
const start = (...uris: string[]) =>
  startUploads(
    'me',
    uris.map((uri) => ({ uri, width: 4032 })),
  );

beforeEach(() => {
  currentUser.set(null);
  currentUser.set({ id: 'me' } as User);
  jest.resetAllMocks();
  send.mockResolvedValue({ id: 'photo' });
  jest.mocked(copyForUpload).mockImplementation(async ({ uri }) => `${uri}.jpg`);
});

test('a failure holds up no other photo, and only one that may pass is sent again', async () => {
  send
    .mockRejectedValueOnce(new Problem('timeout', 'Too slow'))
    .mockRejectedValueOnce(new Problem('too_large', 'Too big'));
  await start('slow', 'big', 'fine');
  await retryUploads();

  expect(sent()).toEqual(['slow.jpg', 'big.jpg', 'fine.jpg', 'slow.jpg']);
  expect(uploads.get().map(({ uri }) => uri)).toEqual(['big']);
});

test('every photo waits in sight before any is converted, and an unreadable one drops no other', async () => {
  jest.mocked(copyForUpload).mockRejectedValueOnce(new Error('Could not decode'));
  const sending = start('broken', 'fine');
  expect(uploads.get()).toHaveLength(2);
  await sending;

  expect(sent()).toEqual(['fine.jpg']);
  expect(uploads.get()).toMatchObject([{ uri: 'broken', problem: { isTemporary: false } }]);
});

test('signing out part-way sends no more, and removes the copies on the device', async () => {
  const sending = start('first', 'second');
  currentUser.set(null);
  await sending;

  expect(sent()).toEqual([]);
  expect(jest.mocked(discardPhoto).mock.calls).toEqual([['first'], ['second'], ['first.jpg']]);
});
