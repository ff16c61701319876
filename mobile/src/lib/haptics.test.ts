import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.reject(new Error('No haptic engine'))),
  performAndroidHapticsAsync: jest.fn(() => Promise.reject(new Error('Not on this version'))),
}));

test('Android never uses the vibrator, which the app has no permission for, and a refusal is no failure', () => {
  haptics.sent();
  const isAndroid = Platform.OS === 'android';
  expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(impactAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
