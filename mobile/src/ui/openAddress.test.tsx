import { act, render, screen } from '@testing-library/react-native';
import { openAddress } from './openAddress';
import { ToastHost } from './Toast';

jest.mock('expo-linking', () => ({ openURL: () => Promise.reject(new Error('No app can open this')) }));
jest.mock('expo-router', () => ({}));
jest.mock('expo-router/react-navigation', () => ({}));

test('with no mail app, the address is spelled out', async () => {
  render(<ToastHost />);
  await act(() => openAddress('mailto:help@example.com', 'help@example.com'));
  expect(screen.getByText(/Use help@example.com yourself/)).toBeOnTheScreen();
});
