import { act, render, screen } from '@testing-library/react-native';
import { TimelineRow } from './TimelineRow';

jest.mock('@/features/offers', () => ({}));
jest.mock('@/features/viewings', () => ({}));
jest.mock('./Bubble', () => ({ Bubble: () => null }));

afterEach(() => jest.useRealTimers());

test('"Today" becomes "Yesterday" in a chat that is open at midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 59) });
  const message = { id: 'a', kind: 'text', text: 'Hello', offerId: null, delivery: null, followsGap: false } as const;
  render(<TimelineRow {...message} sentAt={new Date().toISOString()} startsDay conversationId="b" theirName="Blair" />);
  expect(screen.getByRole('heading')).toHaveTextContent('Today');

  act(() => jest.advanceTimersByTime(2 * 60_000));
  expect(screen.getByRole('heading')).toHaveTextContent('Yesterday');
});
