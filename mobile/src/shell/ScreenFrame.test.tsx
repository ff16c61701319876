import { router, Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { observable, useObserved } from '@/lib';
import { Callout } from '@/ui';
import { inScreenFrame } from './ScreenFrame';

test('a covered screen says nothing until it is in front again', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const hasFailed = observable(false);
  const Sending = () => useObserved(hasFailed) && <Callout isAlert message="Not sent" />;
  renderRouter({ _layout: () => <Stack screenLayout={inScreenFrame} />, index: Sending, later: () => null });

  act(() => router.push('/later'));
  act(() => hasFailed.set(true));
  expect(announce).not.toHaveBeenCalled();

  act(() => router.back());
  expect(announce.mock.calls).toEqual([['Not sent']]);
});
