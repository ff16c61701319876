export interface Point {
  lat: number;
  lng: number;
}

/** Of latitude. A little under the true 111.19, so that a band of latitude never cuts a circle short. */
export const MIN_KM_PER_DEGREE = 111;

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance, by the haversine formula. */
export function distanceKm(a: Point, b: Point): number {
  const northSouth = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const eastWest = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = northSouth * northSouth + narrowing * eastWest * eastWest;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
