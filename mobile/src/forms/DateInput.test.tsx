import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '@/i18n';
import { DateInput } from './DateInput';

test('a date picked just after midnight is that day, not the one before', () => {
  const onChange = jest.fn();
  render(<DateInput label="Earliest" value="" onChange={onChange} onBlur={() => {}} hasError={false} />);
  fireEvent.press(screen.getByLabelText('Earliest'));
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2027, 2, 14, 0, 5));

  expect(onChange).toHaveBeenCalledWith('2027-03-14');
  // Android's dialog has closed itself, while the wheels on iOS stay until Done.
  expect(screen.queryByTestId('date-picker') !== null).toBe(Platform.OS === 'ios');
});
