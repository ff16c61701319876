import { whenText, yourTimeText } from './wording';

const startsAt = '2027-01-15T23:30:00.000Z';
const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

test("a zone is named only when this device's clock differs from the home's", () => {
  const atHome = { startsAt, timeZone: deviceZone };
  expect([whenText(atHome).endsWith('time'), yourTimeText(atHome)]).toEqual([false, null]);

  const away = { startsAt, timeZone: 'Australia/Eucla' };
  expect(whenText(away)).toBe('Sat 16 Jan, 8:15 am Eucla time');
  expect(yourTimeText(away)).toMatch(/:(30|00) [ap]m your time$/);
});
