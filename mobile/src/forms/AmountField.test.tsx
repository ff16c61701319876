import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFormControl } from 'react-hook-form';
import { Platform } from 'react-native';
import '@/i18n';
import { AmountField } from './TextField';

const box = () => screen.getByLabelText('Amount');
const select = (at: number) =>
  fireEvent(box(), 'selectionChange', { nativeEvent: { selection: { start: at, end: at } } });

/** Types as a phone does. iOS reports the new cursor before the new text, and Android after it. */
async function typeAt(start: number, keys: string[]): Promise<void> {
  let cursor = start;
  select(cursor);
  for (const key of keys) {
    const text: string = box().props.value;
    const before = key === 'Backspace' ? text.slice(0, cursor - 1) : text.slice(0, cursor) + key;
    const typed = before + text.slice(cursor);
    if (Platform.OS === 'ios') select(before.length);
    await act(async () => fireEvent.changeText(box(), typed));
    // Text that the app rewrites leaves the cursor at its end.
    cursor = box().props.value === typed ? before.length : box().props.value.length;
    select(cursor);
  }
}

test.each([
  ['a digit in the middle', 4, ['Backspace', '3'], '$1,350,000'],
  ['the first digit', 2, ['Backspace', '2'], '$2,250,000'],
  ['one of a run of zeros', 8, ['Backspace', '5'], '$1,250,500'],
  ['three digits', 6, ['Backspace', 'Backspace', 'Backspace', '0', '9', '5'], '$1,095,000'],
  ['the length', 2, ['0'], '$10,250,000'],
  ['the end', 10, ['Backspace', 'Backspace', '7'], '$125,007'],
])('changing %s of $1,250,000', async (_, cursor, keys, amount) => {
  const { control, getValues } = createFormControl({ defaultValues: { amount: 1_250_000 } });
  render(<AmountField control={control} name="amount" label="Amount" />);
  await typeAt(cursor, keys);

  // A phone's button takes no focus, so this is what would be sent.
  expect(getValues('amount')).toBe(amount);
  await act(async () => fireEvent(box(), 'blur'));
  expect(box().props.value).toBe(amount);
});
