import { describe, expect, it } from 'vitest';
import type { z } from 'zod';
import { fieldErrors } from '../api/errors';
import { homeSchemasAfter } from './bedrooms';
import { ownedPropertySchema, wantedHomeSchema } from './homes';
import { wantedAreasSchema } from './places';
import { profileInputSchema } from './profile';

const place = { suburb: 'Darwin City', state: 'NT', postcode: '0800' };
const house = { type: 'house', ...place, beds: 4, baths: 2, cars: 2, estValueAud: 850_000 };
const wanted = { types: ['unit'], bedsMin: 2, bedsMax: 3, priceMinAud: 500_000, priceMaxAud: 700_000 };

const badFields = (schema: z.ZodType, value: unknown) =>
  Object.keys(fieldErrors(schema.safeParse(value).error!)).sort();

describe('the home I own', () => {
  it('needs no description or land size', () => {
    const bare = { ...house, landSqm: null, description: '' };
    expect(ownedPropertySchema.parse(house)).toEqual(bare);
    expect(ownedPropertySchema.parse({ ...house, landSqm: ' ', description: null })).toEqual(bare);
    expect(ownedPropertySchema.parse({ ...house, landSqm: 0 })).toEqual(bare);
  });

  it('is the same as typed as when clean', () => {
    const typed = {
      type: 'House ',
      suburb: ' Darwin  City',
      state: 'nt',
      postcode: 800,
      beds: '4',
      estValueAud: '$850k',
    };
    expect(ownedPropertySchema.parse({ ...house, ...typed, landSqm: '1,012 m2' })).toEqual(
      ownedPropertySchema.parse({ ...house, landSqm: 1012 }),
    );
  });

  it('has no rooms if it is land, and then needs a size', () => {
    const land = { type: 'land', ...place, estValueAud: 300_000 };
    expect(ownedPropertySchema.parse({ ...land, beds: 3, landSqm: 600 })).toMatchObject({ beds: 0, baths: 0, cars: 0 });
    expect(badFields(ownedPropertySchema, { ...land, estValueAud: '' })).toEqual(['estValueAud', 'landSqm']);
  });

  it.each([2.5, '2.5', '2½', '2 1/2'])('can have %j bathrooms', (baths) => {
    expect(ownedPropertySchema.parse({ ...house, baths }).baths).toBe(2.5);
  });

  it.each([
    ['$1,234.56', 1235],
    ['1,500 a quarter', 1500],
    ['$950 p/q', 950],
    ['1.2k', 1200],
    [812.4, 812],
    ['0', 0],
    [' ', null],
  ])('reads a strata fee of %j as %j', (strataQuarterlyAud, fee) => {
    expect(ownedPropertySchema.parse({ ...house, strataQuarterlyAud }).strataQuarterlyAud).toBe(fee);
  });

  it("takes no year's strata fee for a quarter's, and no feature that is not listed", () => {
    const bad = { ...house, strataQuarterlyAud: '$4,000 a year', features: { moat: true } };
    expect(badFields(ownedPropertySchema, bad).map((path) => path.split('.')[0])).toEqual([
      'features',
      'strataQuarterlyAud',
    ]);
  });

  it('has a bedroom unless it is a studio, or was saved without one', () => {
    const none = { ...house, beds: 0 };
    const { ownedProperty, wantedHome } = homeSchemasAfter();
    expect(badFields(ownedProperty, { ...none, estValueAud: '' })).toEqual(['beds', 'estValueAud']);
    expect(ownedProperty.safeParse({ ...none, type: 'apartment' }).success).toBe(true);
    const noBedrooms = { ...wanted, bedsMin: 0, bedsMax: 0 };
    expect(badFields(wantedHome, { ...noBedrooms, types: ['house', 'villa'] })).toEqual(['bedsMax']);
    expect(wantedHome.safeParse(noBedrooms).success).toBe(true);

    const after = homeSchemasAfter({ ownedProperty: none, wantedHome: wanted } as never).ownedProperty;
    expect(after.safeParse({ ...none, cars: 1 }).success).toBe(true);
    expect(badFields(after, { ...none, type: 'villa' })).toEqual(['beds']);
  });

  it('names every bad field at once', () => {
    const bad = {
      type: 'castle',
      postcode: '601',
      beds: -1,
      baths: 1.25,
      estValueAud: 5,
      description: 'x'.repeat(1001),
    };
    expect(badFields(ownedPropertySchema, { ...house, ...bad })).toEqual(Object.keys(bad).sort());
  });
});

describe('the home I want', () => {
  it('asks for no bedrooms when it is only land', () => {
    const { bedsMin, bedsMax, ...unsized } = wanted;
    expect(wantedHomeSchema.parse({ ...unsized, types: ['Land'] })).toMatchObject({ bedsMin: 0, bedsMax: 0 });
    expect(badFields(wantedHomeSchema, { ...unsized, types: ['land', 'villa'] })).toEqual(['bedsMax', 'bedsMin']);
  });

  it('refuses ranges that run backwards, even while another field is bad', () => {
    const backwards = { ...wanted, types: [], bedsMin: 4, priceMaxAud: 499_999 };
    expect(badFields(wantedHomeSchema, backwards)).toEqual(['bedsMax', 'priceMaxAud', 'types']);
  });

  it('drops repeated types, and blank or repeated must-haves', () => {
    const repeated = { ...wanted, types: ['unit', 'Unit'], mustHaves: [' Level  entry', '', 'level entry', 'Lift'] };
    expect(wantedHomeSchema.parse(repeated)).toMatchObject({ types: ['unit'], mustHaves: ['Level entry', 'Lift'] });
  });
});

describe('a profile', () => {
  it('wants one to five areas', () => {
    const accepts = (count: number) => wantedAreasSchema.safeParse(Array(count).fill(place)).success;
    expect([0, 1, 5, 6].map(accepts)).toEqual([false, true, true, false]);
  });

  it.each([[undefined], [null], [7], ['text'], [[]], [true]])('names each part when it is %j', (part) => {
    const parts = ['ownedProperty', 'timeframe', 'wantedAreas', 'wantedHome'];
    const named = badFields(profileInputSchema, Object.fromEntries(parts.map((name) => [name, part])));
    expect([...new Set(named.map((path) => path.split('.')[0]))]).toEqual(parts);
  });
});
