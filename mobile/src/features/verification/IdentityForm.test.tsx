import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { queryClient } from '@/api';
import { discardPhoto } from '@/photos';
import { DialogHost } from '@/ui';
import { IdentityForm } from './IdentityForm';

jest.mock('expo-router', () => ({}));
jest.mock('expo-router/react-navigation', () => ({
  useFocusEffect: jest.fn(),
  useNavigation: jest.fn(),
  usePreventRemove: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front', back: 'back' },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('@/photos/forUpload', () => ({
  copyForUpload: async () => 'file:///selfie.jpg',
  discardPhoto: jest.fn(),
}));

const permission = ImagePicker.requestCameraPermissionsAsync as jest.Mock;
const camera = ImagePicker.launchCameraAsync as jest.Mock;

const press = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <QueryClientProvider client={queryClient}>
      <IdentityForm />
      <DialogHost />
    </QueryClientProvider>,
  );
});

test('a denied camera leads to Settings, and what was typed stays', async () => {
  permission.mockResolvedValue({ granted: false });
  fireEvent.changeText(screen.getByLabelText('Legal name'), 'Margaret Thompson');
  await press('Photograph your ID');
  await press('Open Settings');

  expect(openSettings).toHaveBeenCalled();
  expect(camera).not.toHaveBeenCalled();
  expect(screen.getByDisplayValue('Margaret Thompson')).toBeTruthy();
});

test('a selfie uses the front camera, is not cached, and leaves the device with the form', async () => {
  permission.mockResolvedValue({ granted: true });
  camera.mockResolvedValue({ assets: [{ uri: 'file:///selfie.heic' }] });
  await press('Take a selfie');

  expect(screen.getByLabelText('Selfie').props.cachePolicy).toBe('none');
  expect(camera).toHaveBeenCalledWith(expect.objectContaining({ cameraType: 'front' }));
  const discarded = () => jest.mocked(discardPhoto).mock.calls.map(([uri]) => uri);
  expect(discarded()).toEqual(['file:///selfie.heic']);
  screen.unmount();
  expect(discarded()).toEqual(['file:///selfie.heic', 'file:///selfie.jpg']);
});
