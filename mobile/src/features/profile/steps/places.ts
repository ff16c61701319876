import type { Place } from '@movematch/domain';
import { nearestSuburbs, searchSuburbs, distanceKm, type Point, type Suburb } from '@movematch/domain/suburbs';
import * as Location from 'expo-location';

const SUGGESTIONS = 6;
// The nearest centre is often a neighbouring suburb's, so the member confirms one of a few.
const NEARBY = 3;
const FURTHEST_FROM_A_SUBURB_KM = 300;
const RECENT_FIX = { maxAge: 5 * 60_000, requiredAccuracy: 3000 };
const LOCATION_TIMEOUT_MS = 15_000;

const toPlace = ({ name, state, postcode }: Suburb): Place => ({ suburb: name, state, postcode });

export function searchPlaces(text: string): Place[] {
  return searchSuburbs(text, SUGGESTIONS).map(toPlace);
}

/** Indoors, a phone can wait for a fix for ever. */
function locate(): Promise<Point> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No fix in time')), LOCATION_TIMEOUT_MS);
    Location.getLastKnownPositionAsync(RECENT_FIX)
      .then((recent) => recent ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }))
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}

export type NearbyOutcome = Place[] | 'denied' | 'unavailable' | 'abroad';

/** The position is compared with the bundled file here, and is neither stored nor sent. */
export async function findNearbyPlaces(): Promise<NearbyOutcome> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    const point = await locate();
    const nearby = nearestSuburbs(point, NEARBY).filter(
      (suburb) => distanceKm(point, suburb) <= FURTHEST_FROM_A_SUBURB_KM,
    );
    return nearby.length > 0 ? nearby.map(toPlace) : 'abroad';
  } catch {
    return 'unavailable';
  }
}
