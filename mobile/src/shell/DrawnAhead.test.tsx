import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { Callout } from '@/ui';
import { drawnAhead } from './DrawnAhead';

test('a screen that is drawn ahead says nothing until it is opened', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  renderRouter({
    _layout: () => <Stack screenLayout={drawnAhead} />,
    index: () => null,
    later: () => <Callout isAlert message="Not sent" />,
  });

  act(() => router.prefetch('/later'));
  expect(await screen.findByText('Not sent', { includeHiddenElements: true })).toBeTruthy();
  expect(announce).not.toHaveBeenCalled();

  act(() => router.push('/later'));
  expect(announce.mock.calls).toEqual([['Not sent']]);
});
