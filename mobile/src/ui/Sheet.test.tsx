import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Button, Sheet, SheetHost } from '@/ui';

function Offer() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Respond" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Their offer" onClose={() => setIsOpen(false)}>
          <Button label="Accept" onPress={() => {}} />
        </Sheet>
      )}
    </>
  );
}

function openSheet() {
  const layout = () => (
    <SheetHost>
      <Stack />
    </SheetHost>
  );
  renderRouter({ _layout: layout, index: Offer, elsewhere: () => null });
  fireEvent.press(screen.getByText('Respond'));
}

test('a sheet puts the keyboard away, says its title and hides the screen behind from a screen reader', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  openSheet();

  expect(dismiss).toHaveBeenCalled();
  expect(announce).toHaveBeenCalledWith('Their offer');
  expect(screen.queryByText('Respond')).toBeNull();
});

test('it closes when another screen opens, and gives the screen reader its own screen back', () => {
  const accept = () => screen.queryByText('Accept', { includeHiddenElements: true });
  openSheet();
  expect(accept()).not.toBeNull();
  act(() => router.push('/elsewhere'));
  expect(accept()).toBeNull();

  act(() => router.back());
  expect(screen.getByText('Respond')).toBeOnTheScreen();
});
