import { profileRoutes } from '@movematch/domain';
import { findSuburb } from '@movematch/domain/suburbs';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { queryClient, storeRead } from '@/api';
import { DialogHost } from '@/ui';
import { PhotoEditor } from './photos/PhotoEditor';
import { NearbyFinder } from './steps/NearbyFinder';
import { eventually, see, tap } from '../../../test/user';

jest.mock('expo-router', () => ({}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('@/auth', () => ({ ...jest.requireActual('@/auth'), useUser: () => ({ id: 'me', hasProfile: false }) }));

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('using my location', () => {
  const onChoose = jest.fn();
  const fixAt = (latitude: number, longitude: number) => Promise.resolve({ coords: { latitude, longitude } });

  function locate(granted: boolean, fix?: Promise<unknown>) {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted } as never);
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(fix as never);
    render(<NearbyFinder isChosen={() => false} onChoose={onChoose} />);
    fireEvent.press(screen.getByText('Use my location'));
  }

  test('offers three suburbs, and passes on only the name of the one confirmed', async () => {
    const place = { suburb: 'Fremantle', state: 'WA', postcode: '6160' };
    const { lat, lng } = findSuburb(place)!;
    locate(true, fixAt(lat, lng));
    expect(await see(/ WA \d{4}$/)).toHaveLength(3);
    expect(onChoose).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText('Fremantle WA 6160'));
    expect(onChoose).toHaveBeenCalledWith(place);
  });

  test('when denied, reads no position, says to type, and links to Settings', async () => {
    locate(false);
    await see(/don't have permission.*Type a suburb/);
    fireEvent.press(screen.getByText('Open Settings'));
    expect(openSettings).toHaveBeenCalled();
    expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
  });

  test('offers nothing to someone overseas', async () => {
    locate(true, fixAt(-36.85, 174.76));
    await see(/don't seem to be near an Australian suburb/);
  });

  test('gives up when no fix comes', async () => {
    jest.useFakeTimers();
    locate(true, new Promise(() => {}));
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(screen.getByText(/couldn't find your location/)).toBeTruthy();
  });
});

describe('adding photos', () => {
  function add(granted: boolean, photosSoFar: number) {
    const items = Array.from({ length: photosSoFar }, (_, index) => ({ id: `${index}`, url: '/a', thumbUrl: '/a' }));
    storeRead(profileRoutes.photos, {}, { items, nextCursor: null });
    jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as never);
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    render(
      <QueryClientProvider client={queryClient}>
        <PhotoEditor />
        <DialogHost />
      </QueryClientProvider>,
    );
    fireEvent.press(screen.getByText('Add photos'));
  }

  test('when denied, shows a prompt that links to Settings and opens no picker', async () => {
    add(false, 0);
    await tap('Open Settings');
    await eventually(() => expect(openSettings).toHaveBeenCalled());
    expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('when allowed, lets the picker choose only as many as there is room for', async () => {
    add(true, 7);
    await eventually(() =>
      expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 3 })),
    );
  });
});
