import { distanceKm, type Point } from '../../src/suburbs/distance';
import { nameKey } from '../../src/suburbs/names';
import type { DataCredit, Suburb } from '../../src/suburbs/suburb';
import { identityOf, type Source } from './columns';
import { readPlaces, type Place } from './geonames';
import { readLocalities, type Locality } from './postal';
import { mendStrays } from './strays';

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
/** Points this close are two estimates of one centre. Beyond it, the postal list's point is the likelier mistake. */
const AGREEMENT_KM = 4;
const POST_OFFICE_KM = 1;
/** GeoNames gives a city's centre the population of the whole city. No suburb is much larger than this. */
const LARGEST_SUBURB = 70_000;

/** GeoNames calls Darwin City "Darwin". */
const placeKey = ({ name, state }: Place): string => `${nameKey(name.replace(/[ -]City$/, ''))} ${state}`;

const midpoint = (a: Point, b: Point): Point => ({ lat: (a.lat + b.lat) / 2, lng: (a.lng + b.lng) / 2 });

function withPlace(suburb: Locality, namesakes: Place[]): Locality {
  const gap = (place: Place): number => Math.min(distanceKm(place, suburb), distanceKm(place, suburb.postcodeCentre));
  const [place] = namesakes.filter((namesake) => gap(namesake) <= SAME_PLACE_KM).sort((a, b) => gap(a) - gap(b));
  if (!place) return suburb;
  const { lat, lng } = distanceKm(place, suburb) <= AGREEMENT_KM ? midpoint(place, suburb) : place;
  return { ...suburb, lat, lng, hasOwnPoint: true, population: Math.min(place.population, LARGEST_SUBURB) };
}

/** "Richmond East" is a post office in Richmond: it has no people of its own, and shares a postcode and a place. */
function withoutPostOffices(suburbs: Locality[]): Locality[] {
  const byIdentity = new Map(suburbs.map((suburb) => [identityOf(suburb), suburb]));
  return suburbs.filter((suburb) => {
    const name = suburb.name.replace(/ (North|South|East|West|Central|Centre|Square|Village|\w+ Street)$/, '');
    const parent = byIdentity.get(identityOf({ ...suburb, name }));
    return suburb.population > 0 || !parent?.population || distanceKm(parent, suburb) > POST_OFFICE_KM;
  });
}

/** With no point of its own, "Sapphire Central" is better placed at Sapphire than in the middle of its postcode. */
function besideNamesakes(suburbs: Locality[]): Suburb[] {
  const placed = new Map(
    suburbs.filter(({ hasOwnPoint }) => hasOwnPoint).map((suburb) => [identityOf(suburb), suburb]),
  );
  return suburbs.map((suburb) => {
    const parent = placed.get(identityOf({ ...suburb, name: suburb.name.replace(/ \w+$/, '') }));
    return parent && !suburb.hasOwnPoint ? { ...suburb, lat: parent.lat, lng: parent.lng } : suburb;
  });
}

export function fromPackages(): Source {
  const places = new Map<string, Place[]>();
  for (const place of readPlaces()) places.set(placeKey(place), [...(places.get(placeKey(place)) ?? []), place]);
  const suburbs = mendStrays(readLocalities()).map((locality) =>
    withPlace(locality, places.get(placeKey(locality)) ?? []),
  );
  return { suburbs: besideNamesakes(withoutPostOffices(suburbs)), credits: CREDITS };
}
