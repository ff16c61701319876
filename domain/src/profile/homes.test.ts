import { describe, expect, it } from 'vitest';
import type { z } from 'zod';
import { fieldErrors } from '../api/errors';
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
