import type { MatchCard } from '@movematch/domain';
import { act, renderHook } from '@testing-library/react-native';
import { useLingeringAnswers } from './useLingeringAnswers';

const request = (id: string, iConnected = false) => ({ id, iConnected, theyConnected: true }) as MatchCard;
const next = [request('casey')];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an answered request outstays a double tap, and then leaves', () => {
  const answered = [request('blair', true), ...next];
  const { result, rerender } = renderHook(useLingeringAnswers, { initialProps: answered });
  rerender(next);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toEqual(answered);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toEqual(next);
});

test('a second answer shows at once, and is held as long as the first', () => {
  const both = [request('blair', true), request('casey', true)];
  const { result, rerender } = renderHook(useLingeringAnswers, { initialProps: [both[0]!, ...next] });
  rerender(next);
  act(() => jest.advanceTimersByTime(1000));
  rerender(both.slice(1));
  expect(result.current).toEqual(both);

  rerender([]);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toEqual(both);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toEqual([]);
});

test('a request that is withdrawn or hidden leaves at once', () => {
  const { result, rerender } = renderHook(useLingeringAnswers, { initialProps: [request('blair'), ...next] });
  rerender(next);
  expect(result.current).toEqual(next);
});
