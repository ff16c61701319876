import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

test.each([
  ['the same spot, soon', { pageX: 110, timestamp: 200 }, false, 0],
  ['the same spot, later', { pageX: 100, timestamp: 600 }, false, 1],
  ['another spot, soon', { pageX: 150, timestamp: 50 }, false, 1],
  ['a stepper, soon', { pageX: 100, timestamp: 50 }, true, 1],
])('a second tap on %s', (_, { pageX, timestamp }, repeats, times) => {
  const [first, second] = [jest.fn(), jest.fn()];
  render(
    <>
      <Touchable aria-label="First" onPress={first} repeats={repeats} />
      <Touchable aria-label="Arrived since" onPress={second} />
    </>,
  );
  // Each case has a row of the screen to itself.
  const pageY = 100 + pageX + timestamp + Number(repeats) * 1000;
  fireEvent.press(screen.getByLabelText('First'), { nativeEvent: { pageX: 100, pageY, timestamp: 0 } });
  fireEvent.press(screen.getByLabelText('Arrived since'), { nativeEvent: { pageX, pageY, timestamp } });

  expect(first).toHaveBeenCalledTimes(1);
  expect(second).toHaveBeenCalledTimes(times);
});
