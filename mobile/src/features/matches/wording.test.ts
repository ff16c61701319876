import { datesAhead } from './wording';

const NOW = new Date('2027-03-10T04:00:00Z');

const sharing = (from: string, to: string) => datesAhead({ from, to }, 'WA', NOW);

test('shared dates leave out the days that have gone', () => {
  expect(sharing('2027-01-01', '2027-03-12')).toEqual({ from: '2027-03-10', to: '2027-03-12', days: 3 });
  expect(sharing('2027-04-01', '2027-04-02')).toEqual({ from: '2027-04-01', to: '2027-04-02', days: 2 });
  expect(sharing('2027-01-01', '2027-03-09')).toBeNull();
});
