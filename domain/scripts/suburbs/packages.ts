import { distanceKm } from '../../src/suburbs/distance';
import { nameKey } from '../../src/suburbs/names';
import type { DataCredit, Suburb } from '../../src/suburbs/suburb';
import type { Source } from './columns';
import { readPlaces, type Place } from './geonames';
import { readLocalities, type Locality } from './postal';

const CREDITS: DataCredit[] = [
  {
    name: 'Australian Postcodes',
    notice: "Suburb names, postcodes and positions come from Matthew Proctor's Australian Postcodes database.",
    url: 'https://www.matthewproctor.com/australian_postcodes',
  },
  {
    name: 'GeoNames',
    notice: 'Populations and some positions come from GeoNames, under CC BY 4.0. The data has been modified.',
    url: 'https://www.geonames.org/',
  },
];

/** Further apart than this, two places of one name are different places. */
const SAME_PLACE_KM = 30;
/** GeoNames gives a city's centre the population of the whole city. No suburb is much larger than this. */
const LARGEST_SUBURB = 70_000;

function withPlace({ postcodeCentre, ...suburb }: Locality, namesakes: Place[]): Suburb {
  const gap = (place: Place): number => Math.min(distanceKm(place, suburb), distanceKm(place, postcodeCentre));
  const [place] = namesakes.filter((namesake) => gap(namesake) <= SAME_PLACE_KM).sort((a, b) => gap(a) - gap(b));
  if (!place) return suburb;
  return { ...suburb, lat: place.lat, lng: place.lng, population: Math.min(place.population, LARGEST_SUBURB) };
}

export function fromPackages(): Source {
  const keyOf = ({ name, state }: Place): string => `${nameKey(name)} ${state}`;
  const places = new Map<string, Place[]>();
  for (const place of readPlaces()) places.set(keyOf(place), [...(places.get(keyOf(place)) ?? []), place]);
  const suburbs = readLocalities().map((locality) => withPlace(locality, places.get(keyOf(locality)) ?? []));
  return { suburbs, credits: CREDITS };
}
