import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { useOpenChat } from './useOpenChat';

test('a second chat takes the place of the first, so that copies never pile up', () => {
  const useOpen = jest.fn(useOpenChat);
  function Layout() {
    useOpen();
    return <Stack />;
  }
  const openChat = (id: string) => act(() => useOpen.mock.results[0]!.value(id));
  renderRouter({ _layout: Layout, index: () => null, 'chat/[id]/index': () => null, home: () => null });

  openChat('blair');
  expect(screen).toHavePathname('/chat/blair');

  act(() => router.push('/home'));
  openChat('casey');
  expect(screen).toHavePathname('/chat/casey');
  act(() => router.back());
  expect(screen).toHavePathname('/');
});
