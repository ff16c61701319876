/* global jest */
// Stands in for the phone: its native modules, and the gaps in its JavaScript engine.
require('react-native-gesture-handler/jestSetup');

delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Segmenter;
const { NumberFormat } = Intl;
Intl.NumberFormat = function (locale, options) {
  if (options?.notation === 'compact') throw new RangeError('Hermes has no compact notation');
  return new NumberFormat(locale, options);
};
delete Array.prototype.toSorted;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// The router's testing library puts this mock in Reanimated's place, and it lacks a hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
// Nothing is laid out, so a list is told that it has a phone's screen and that four rows fill it.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const ofHeight = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: ofHeight(844),
    measureFirstChildLayout: ofHeight(844),
    measureItemLayout: ofHeight(211),
  };
});
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// Fonts count as loaded, as they are once the splash screen has gone.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
