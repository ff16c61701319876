import type { User } from '@movematch/domain';
import { renderHook } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { NoReply, Problem, request } from '@/api';
import { announceReconnection } from '@/api/reconnection';
import { currentUser } from '@/auth';
import { photoQueue, queueAdditions } from '@/features/profile/photos/queue';
import { recoveredPhotos } from '@/features/verification/recoveredPhotos';
import { choosePhotos, isPicking, takePhoto } from '@/photos';
import { openStoresFor, waitingPhotos, wipeStores } from '@/storage';
import { usePhotoWork } from '@/shell/usePhotoWork';
import { eventually } from './user';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/api/request', () => ({ request: jest.fn() }));
jest.mock('@/features/profile', () => jest.requireActual('@/features/profile/photos/queue'));
jest.mock('@/features/verification', () => jest.requireActual('@/features/verification/recoveredPhotos'));
jest.mock('expo-image-picker', () => ({
  CameraType: {},
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
// The "converted copy" is named by the file's content, which shows that the file was still there to read.
jest.mock('@/photos/forUpload', () => ({
  copyForUpload: ({ uri }: { uri: string }) => new (require('expo-file-system').File)(uri).text(),
  discardPhoto: jest.fn(),
}));

const send = jest.mocked(request);
const uploads = () => send.mock.calls.map(([, input]) => input as { query: { id: string }; files: { photo: string } });
const never = new Promise<never>(() => {});

function picked(content: string) {
  const file = new File(Paths.cache, 'ImagePicker', content);
  file.create({ intermediates: true });
  file.write(content);
  return { uri: file.uri, width: 4032, height: 3024 };
}

beforeEach(async () => {
  wipeStores();
  await waitingPhotos.clear();
  openStoresFor('me');
  currentUser.set({ id: 'me' } as User);
  jest.resetAllMocks();
  send.mockResolvedValue({ id: 'photo' });
});

test('photos outlive a restart and its sweep, keep their ids and order, and a refused one holds up no other', async () => {
  const app = renderHook(usePhotoWork);
  send.mockRejectedValue(new NoReply('offline'));
  await queueAdditions(['first', 'too-big', 'last'].map(picked));
  app.unmount();
  const leftover = picked('an-id-photo');

  renderHook(usePhotoWork);
  await eventually(() => expect(uploads()).toHaveLength(2));
  send.mockResolvedValue({ id: 'last' }).mockResolvedValueOnce({ id: 'first' });
  send.mockRejectedValueOnce(new Problem('too_large', 'Too big'));
  await eventually(() => {
    announceReconnection();
    expect(photoQueue.get()).toMatchObject([{ refusal: 'Too big' }]);
  });

  expect(uploads().map(({ files }) => files.photo)).toEqual(['first', 'first', 'first', 'too-big', 'last']);
  expect(new Set(uploads().map(({ query }) => query.id)).size).toBe(3);
  expect(new File(leftover.uri).exists).toBe(false);
  expect(new Directory(Paths.document, 'WaitingPhotos').list()).toHaveLength(1);
});

test('a photo that is being converted at sign-out is not sent as the next member', async () => {
  renderHook(usePhotoWork);
  jest.spyOn(waitingPhotos, 'uriOf').mockImplementationOnce(async () => {
    currentUser.set({ id: 'next' } as User);
    return picked('mine-again').uri;
  });
  await queueAdditions([picked('mine')]);
  expect(send).not.toHaveBeenCalled();
  jest.restoreAllMocks();
});

describe('when Android destroys the app behind the picker', () => {
  async function restartWith(content: string) {
    await eventually(() => expect(isPicking()).toBe(true));
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [picked(content)] });
    renderHook(usePhotoWork);
  }

  test('a photo of the home is sent', async () => {
    jest.mocked(launchImageLibraryAsync).mockReturnValue(never);
    void choosePhotos(1);
    await restartWith('kitchen');
    await eventually(() => expect(uploads()).toMatchObject([{ files: { photo: 'kitchen' } }]));
  });

  test('a selfie returns to its form with the ID photo taken before it, and is not sent anywhere', async () => {
    const idImage = picked('licence').uri;
    jest.mocked(launchCameraAsync).mockReturnValue(never);
    void takePhoto('front', { for: 'selfie', taken: { idImage } });
    await restartWith('face');

    await eventually(() => expect(router.navigate).toHaveBeenCalledWith('/verify'));
    expect(recoveredPhotos.get()).toEqual({ idImage, selfie: 'face' });
    expect(new File(idImage).exists).toBe(true);
    expect(send).not.toHaveBeenCalled();
  });
});
