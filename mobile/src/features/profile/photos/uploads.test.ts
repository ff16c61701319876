import type { User } from '@movematch/domain';
import { Problem, request } from '@/api';
import { currentUser } from '@/auth';
import { discardPhoto } from '@/photos';
import { retryUploads, startUploads, uploads } from './uploads';

jest.mock('@/api/request', () => ({ request: jest.fn(), signRequestsWith: jest.fn() }));
jest.mock('@/auth', () => ({ currentUser: jest.requireActual('@/lib/observable').observable(null) }));
jest.mock('@/photos', () => ({ discardPhoto: jest.fn() }));

const send = jest.mocked(request);
const sent = () => send.mock.calls.map(([, input]) => (input as { files: { photo: string } }).files.photo);

beforeEach(() => {
  currentUser.set(null);
  currentUser.set({ id: 'me' } as User);
  jest.resetAllMocks();
  send.mockResolvedValue({ id: 'photo' });
});

test('a failure holds up no other photo, and only one that may pass is sent again', async () => {
  send
    .mockRejectedValueOnce(new Problem('timeout', 'Too slow'))
    .mockRejectedValueOnce(new Problem('too_large', 'Too big'));
  await startUploads('me', ['slow', 'big', 'fine']);
  await retryUploads();

  expect(sent()).toEqual(['slow', 'big', 'fine', 'slow']);
  expect(uploads.get().map(({ uri }) => uri)).toEqual(['big']);
});

test('signing out part-way sends no more, and removes the copies on the device', async () => {
  const sending = startUploads('me', ['first', 'second']);
  currentUser.set(null);
  await sending;

  expect(sent()).toEqual(['first']);
  expect(jest.mocked(discardPhoto).mock.calls).toEqual([['first'], ['second']]);
});
