import { editsTo, mergeEdits, withEdits } from './edits';

const opened = { home: { beds: 3, cars: 1, note: 'Sunny' }, areas: [{ name: 'A' }, { name: 'B' }] };

test("two devices' edits are both kept, and this one's wins where they meet", () => {
  const typed = { home: { beds: 4, cars: 1, note: '' }, areas: [{ name: 'B' }, { name: 'C' }] };
  const newest = { home: { beds: 5, cars: 2, note: 'Sunny', pool: true }, areas: [...opened.areas, { name: 'D' }] };
  expect(mergeEdits(opened, typed, newest)).toEqual({
    home: { beds: 4, cars: 2, note: '', pool: true },
    areas: [{ name: 'B' }, { name: 'D' }, { name: 'C' }],
  });
});

test('a draft holds only what was edited, so it reopens over newer values', () => {
  const draft = editsTo(opened, { ...opened, home: { ...opened.home, note: '' } });
  expect(withEdits({ home: { beds: 5, note: 'Shady' }, areas: [] }, draft)).toEqual({
    home: { beds: 5, note: '' },
    areas: [],
  });
  expect(editsTo(opened, JSON.parse(JSON.stringify(opened)))).toBeUndefined();
});
