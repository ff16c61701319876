import { highestValueFor, lowestValueFor, PROPERTY_TYPES } from '@movematch/domain';
import type { Entry } from './entry';

// A home's type, bedrooms and step of value are a bit each, and a buyer has a bit for each that they would refuse.
// One AND then rules out most homes that cannot fit, and never one that does.

const FIRST_BEDS_BIT = PROPERTY_TYPES.length;
const BEDS_BITS = 7;
const FIRST_VALUE_BIT = FIRST_BEDS_BIT + BEDS_BITS;
const VALUE_BITS = 18;
const LOWEST_STEP_AUD = 200_000;
const VALUE_STEP = Math.log(1.2);

const bedsBit = (beds: number): number => FIRST_BEDS_BIT + Math.min(beds, BEDS_BITS - 1);

function valueBit(valueAud: number): number {
  const step = Math.floor(Math.log(valueAud / LOWEST_STEP_AUD) / VALUE_STEP);
  return FIRST_VALUE_BIT + Math.max(0, Math.min(step, VALUE_BITS - 1));
}

const bitsBetween = (first: number, last: number): number => (2 << last) - (1 << first);

export function traitsOf(home: Entry): number {
  return home.typeBit | (home.type === 'land' ? 0 : 1 << bedsBit(home.beds)) | (1 << valueBit(home.value));
}

export function traitsRefusedBy(buyer: Entry): number {
  const beds = bitsBetween(bedsBit(buyer.bedsMin), bedsBit(buyer.bedsMax));
  const values = bitsBetween(valueBit(lowestValueFor(buyer.priceMin)), valueBit(highestValueFor(buyer.priceMax)));
  return ~(buyer.wantedTypes | beds | values);
}
