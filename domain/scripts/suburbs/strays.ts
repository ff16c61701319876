import { distanceKm, type Point } from '../../src/suburbs/distance';

export interface Unchecked extends Point {
  postcode: string;
  /** A second opinion on where it is. */
  otherPoint?: Point;
  /** Its statistical area, which gives neighbours to a suburb that has a postcode to itself. */
  district: string;
  /** In the outback a real place can be hours from the rest of its postcode. */
  isRemote: boolean;
}

/** A stray is further than this from every neighbour, and several times further than they are from each other. */
const MIN_STRAY_KM = 6;
const STRAY_SPACINGS = 4;
/** A second opinion wins when it is this near to a neighbour and the first is over twice as far. */
const NEXT_DOOR_KM = 10;
/** Failing that, a stray moves to the middle of a postcode this compact, if it is many times its width away. */
const COMPACT_KM = 25;
const STRAY_SPREADS = 10;
/** No postcode's own places are this far apart. */
const HOPELESS_KM = 500;

const median = (values: number[]): number => values.toSorted((a, b) => a - b)[values.length >> 1] ?? NaN;

const nearestKm = (point: Point, others: Point[]): number =>
  Math.min(...others.filter((other) => other !== point).map((other) => distanceKm(point, other)));

/** Where a suburb belongs, given the others in its postcode and its neighbours. Undefined if nothing places it. */
function mendedPoint(suburb: Unchecked, sharing: Point[], neighbours: Point[]): Point | undefined {
  const gapKm = nearestKm(suburb, neighbours);
  if (neighbours.length < 2 || gapKm <= MIN_STRAY_KM) return suburb;
  const spacingKm = median(neighbours.map((neighbour) => nearestKm(neighbour, neighbours)));
  const reachKm = Math.max(MIN_STRAY_KM, STRAY_SPACINGS * spacingKm);
  if (gapKm <= reachKm) return suburb;

  const { otherPoint, isRemote } = suburb;
  const isOtherNextDoor = otherPoint && nearestKm(otherPoint, neighbours) <= Math.min(reachKm, NEXT_DOOR_KM);
  if (!isRemote && isOtherNextDoor && gapKm > 2 * NEXT_DOOR_KM) return otherPoint;
  // Alone in its postcode, it may be an island.
  if (sharing.length === 0) return suburb;

  const centre = { lat: median(sharing.map(({ lat }) => lat)), lng: median(sharing.map(({ lng }) => lng)) };
  const spreadKm = median(neighbours.map((neighbour) => distanceKm(neighbour, centre)));
  if (!isRemote && spreadKm <= COMPACT_KM && gapKm > STRAY_SPREADS * spreadKm) return centre;
  return gapKm > HOPELESS_KM ? undefined : suburb;
}

function groupBy(suburbs: Unchecked[], keyOf: (suburb: Unchecked) => unknown): (key: unknown) => Unchecked[] {
  const groups = new Map<unknown, Unchecked[]>();
  for (const suburb of suburbs) if (!groups.get(keyOf(suburb))?.push(suburb)) groups.set(keyOf(suburb), [suburb]);
  return (key) => (key ? (groups.get(key) ?? []) : []);
}

/** Checks every point against its postcode's and its neighbours'. A stray is moved, or dropped if nothing places it. */
export function mendStrays<Row extends Unchecked>(suburbs: Row[]): Row[] {
  const inPostcode = groupBy(suburbs, ({ postcode }) => Number(postcode));
  const inDistrict = groupBy(suburbs, ({ district }) => district);
  return suburbs.flatMap((suburb) => {
    const others = (group: Unchecked[]): Unchecked[] => [...new Set(group)].filter((other) => other !== suburb);
    const postcode = Number(suburb.postcode);
    const sharing = others(inPostcode(postcode));
    const adjacent = [-2, -1, 1, 2].flatMap((step) => inPostcode(postcode + step));
    const neighbours =
      sharing.length >= 2 ? sharing : others([...sharing, ...inDistrict(suburb.district), ...adjacent]);
    const point = mendedPoint(suburb, sharing, neighbours);
    return point ? { ...suburb, lat: point.lat, lng: point.lng } : [];
  });
}
