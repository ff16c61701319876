import { matchIdOf, type Match, type Visit } from '@movematch/domain';
import { act, renderHook } from '@testing-library/react-native';
import { eraseReads } from '@/api';
import { cacheStore, openStoresFor, wipeStores } from '@/storage';
import { recordLook, useIsNew } from './visits';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

const at = (time: string) => `2027-03-10T${time}:00.000Z`;
const card = (id: string, time: string) => ({ id, listedAt: at(time) }) as Match;
const isNew = (match: Match) => renderHook(() => useIsNew(match)).result.current;
function look(memberId: string, time: string, cards: Match[], readAt = time) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(at(time)));
  act(() => recordLook(memberId, at(readAt), cards));
}

test('a card is new for the whole of the visit after it was listed, and only to the member who missed it', () => {
  const [old, joined] = [card('old', '00:00'), card('joined', '02:00')];
  openStoresFor('alex');
  look('alex', '01:00', [old]);
  expect(isNew(old)).toBe(false);

  look('alex', '03:00', [old, joined]);
  look('alex', '03:20', [old, joined]);
  expect([old, joined, card('old', '02:30')].map(isNew)).toEqual([false, true, false]);

  look('alex', '05:00', [old, joined]);
  expect(isNew(joined)).toBe(false);

  wipeStores();
  openStoresFor('blair');
  look('blair', '07:00', []);
  expect(isNew(card('later', '06:00'))).toBe(false);
});

test('a card that was saved to the device unseen stays new when the fresh list arrives', () => {
  const joined = card('joined', '02:00');
  openStoresFor('dev');
  look('dev', '01:00', []);
  look('dev', '09:00', [joined], '02:01');
  look('dev', '09:00', [joined]);
  expect(isNew(joined)).toBe(true);
});

test('a block takes the member out of the record of the last visit', () => {
  openStoresFor('cleo');
  const [blocked, kept] = [matchIdOf('cleo', 'dev'), matchIdOf('cleo', 'eve')];
  look('cleo', '01:00', [card(blocked, '00:00'), card(kept, '00:00')]);
  eraseReads('dev');
  expect(cacheStore.read<Visit>('matches.visit')!.seenIds).toEqual([kept]);
});
