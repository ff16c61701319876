import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

// Generous, because a wait ends as soon as the screen is right.
const LONG_WAIT = { timeout: 60_000 };

export const see = (text: string | RegExp) => screen.findAllByText(text, {}, LONG_WAIT);
export const eventually = (check: () => unknown) => waitFor(check, LONG_WAIT);
export const control = (name: string | RegExp, role = 'button') => screen.findByRole(role, { name }, LONG_WAIT);

export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  const target = await screen.findByRole(role, { name, disabled: false }, LONG_WAIT);
  await act(async () => fireEvent.press(target));
}

export async function fill(answers: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(answers)) {
    const input = await screen.findByLabelText(label, {}, LONG_WAIT);
    await act(async () => fireEvent.changeText(input, text));
  }
}

export async function pickDate(label: string, date: Date): Promise<void> {
  await tap(label);
  await act(async () => fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date));
  if (screen.queryByTestId('date-picker')) await tap('Done');
}
