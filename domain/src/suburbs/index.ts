export { SUBURB_DATA_CREDITS } from './credits';
export { distanceKm, MIN_KM_PER_DEGREE, type Point } from './distance';
export { findSuburb } from './find';
export { nearestSuburbs } from './nearest';
export { searchSuburbs } from './search';
export type { Suburb } from './suburb';
export { allSuburbs } from './table';
