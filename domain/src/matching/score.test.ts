import { describe, expect, test } from 'vitest';
import { distanceKm } from '../suburbs/distance';
import { plusDays } from '../values/dates';
import { fitForThem, scoreParts, totalOf } from './explanation';
import { matchIdOf, matchIdSchema, otherMemberOf } from './matchId';
import type { MovePlan } from './plan';
import { isWithinArea, timePoints, timeToSpare } from './score';

const HERE = { lat: -32, lng: 115.8 };
const kmNorth = (km: number) => ({ ...HERE, lat: HERE.lat + ((km / 6371.0088) * 180) / Math.PI });

type Changes = { [Part in Exclude<keyof MovePlan, 'wantedAreas'>]?: Partial<MovePlan[Part]> };

const plan = (changes: Changes = {}): MovePlan => ({
  ownedProperty: { type: 'unit', beds: 2, estValueAud: 800_000, ...HERE, ...changes.ownedProperty },
  wantedHome: {
    types: ['unit', 'land'],
    bedsMin: 2,
    bedsMax: 3,
    priceMinAud: 700_000,
    priceMaxAud: 900_000,
    ...changes.wantedHome,
  },
  wantedAreas: [
    { suburb: 'Far', ...kmNorth(-90) },
    { suburb: 'Here', ...HERE },
  ],
  timeframe: { earliest: '2027-03-01', latest: '2027-09-30', ...changes.timeframe },
  finance: { mode: 'cash', ...changes.finance },
});

const partsFor = (theirs: Changes, mine: Changes = {}) => scoreParts(plan(mine), plan(theirs));

test('a perfect fit scores 100, and finance needs both to have decided', () => {
  expect(totalOf(partsFor({}))).toBe(100);
  expect(totalOf(partsFor({ finance: { mode: 'undecided' } }))).toBe(90);
  expect(totalOf(partsFor({}, { finance: { mode: 'undecided' } }))).toBe(90);
});

test.each<[Changes['ownedProperty'], object]>([
  [{ estValueAud: 630_000 }, { points: 40, price: 'within' }],
  [{ estValueAud: 629_999 }, { points: 20, price: 'under' }],
  [{ estValueAud: 990_000 }, { points: 40, price: 'within' }],
  [{ estValueAud: 990_001 }, { points: 20, price: 'over' }],
  [{ beds: 1 }, { points: 20, bedsOutside: -1 }],
  [{ beds: 5 }, { points: 20, bedsOutside: 2 }],
  [
    { type: 'land', beds: 0 },
    { points: 40, bedsOutside: 0 },
  ],
  [{ type: 'house' }, { points: 0, isTypeWanted: false }],
])('a home with %o scores %o', (ownedProperty, expected) => {
  expect(partsFor({ ownedProperty }).home).toMatchObject(expected);
});

test('exactly 10 km is inside an area, and a millimetre more never reads as 10 km', () => {
  expect(distanceKm(HERE, kmNorth(10))).toBeCloseTo(10, 9);
  expect(isWithinArea(10)).toBe(true);
  expect(partsFor({ ownedProperty: kmNorth(9.999999) }).area).toEqual({ points: 30, suburb: 'Here', distanceKm: 10 });
  expect(partsFor({ ownedProperty: kmNorth(10.000001) }).area).toEqual({ points: 0, suburb: 'Here', distanceKm: 10.1 });
});

describe('time', () => {
  test('one shared day counts, and the day after does not', () => {
    expect(partsFor({ timeframe: { earliest: '2027-09-30', latest: '2027-10-14' } }).time).toEqual({
      points: 1,
      measuredAgainst: 'theirs',
      shared: { from: '2027-09-30', to: '2027-09-30', days: 1 },
    });
    const later = { timeframe: { earliest: '2027-10-01', latest: '2027-10-15' } };
    expect(partsFor(later).time).toMatchObject({ points: 0, shared: null });
  });

  test('the test without division agrees with the points, on every small pair of timeframes', () => {
    const disagreements = [];
    for (let first = -30; first <= 45; first++) {
      for (let last = first + 14; last <= 70; last++) {
        const points = timePoints(0, 39, first, last);
        const [reached, missed] = [points, points + 1].map((needed) => timeToSpare(0, 39, first, last, needed));
        if (reached! < 0 || missed! >= 0) disagreements.push([first, last]);
      }
    }
    expect(disagreements).toEqual([]);
  });

  test('49.5 rounds up to the threshold, and anything less stays under it', () => {
    const sharing = (days: number, length: number) => {
      const earliest = plusDays('2027-09-30', 1 - days);
      const timeframe = { earliest, latest: plusDays(earliest, length - 1) };
      return totalOf(partsFor({ timeframe, ownedProperty: kmNorth(500), finance: { mode: 'undecided' } }));
    };
    expect(sharing(19, 40)).toBe(50);
    expect(sharing(37, 78)).toBe(49);
  });

  test.each([
    ['2027-03-28', '2027-04-11'],
    ['2027-09-26', '2027-10-10'],
  ])('the fortnight from %s, across a change of the clocks, is whole days', (earliest, latest) => {
    const fortnight = { timeframe: { earliest, latest } };
    expect(partsFor(fortnight, fortnight).time).toEqual({
      points: 20,
      measuredAgainst: 'mine',
      shared: { from: earliest, to: latest, days: 15 },
    });
  });
});

test.each<[Changes, string, string[]]>([
  [{ finance: { mode: 'undecided' }, timeframe: { earliest: '2027-09-30', latest: '2028-06-01' } }, 'strong', []],
  [{ ownedProperty: { estValueAud: 2_000_000 } }, 'fair', ['price']],
  [{ ownedProperty: kmNorth(50) }, 'fair', ['area']],
  [{ timeframe: { earliest: '2028-01-01', latest: '2028-06-01' } }, 'fair', ['dates']],
  [{ ownedProperty: { type: 'house', beds: 5 } }, 'weak', ['type', 'beds']],
])('how a home with %j suits them follows from what misses', (changes, level, misses) => {
  expect(fitForThem(partsFor(changes))).toMatchObject({ level, misses });
});

test('someone who wants only land is told nothing about bedrooms', () => {
  const parts = scoreParts(plan({ wantedHome: { types: ['land'], bedsMin: 0, bedsMax: 0 } }), plan());
  expect(fitForThem(parts)).toMatchObject({ misses: ['type'], bedsOutside: 0 });
});

test('the leeway is mentioned by the band alone, so that it gives away no exact value', () => {
  const mentions = (priceMaxAud: number, estValueAud: number) =>
    scoreParts(plan({ wantedHome: { priceMaxAud } }), plan({ ownedProperty: { estValueAud } })).home.mayBeAboveTopPrice;
  expect([899_999, 900_001, 990_000, 990_001].map((value) => mentions(900_000, value))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect([849_000, 851_000].map((value) => mentions(850_000, value))).toEqual([true, true]);
});

test('a match id is the same from both sides, and names the other member only to one of the pair', () => {
  const [a, b, c] = ['1', '2', '3'].map((digit) => `${digit.repeat(8)}-0000-4000-a000-000000000000`) as [
    string,
    string,
    string,
  ];
  const id = matchIdOf(b, a);
  expect([matchIdOf(a, b), encodeURIComponent(id), matchIdSchema.parse(id)]).toEqual([id, id, id]);
  expect([a, b, c].map((member) => otherMemberOf(id, member))).toEqual([b, a, undefined]);
  expect(otherMemberOf(matchIdOf(a, a), a)).toBeUndefined();
});
