import { distanceKm, MIN_KM_PER_DEGREE, type Point } from './distance';
import type { Suburb } from './suburb';
import { lats, lngs, populations, suburbAt } from './table';

/** A place with no known population is seldom where someone lives, so it counts as this much further away. */
const UNINHABITED_PENALTY = 2;

/** The suburbs that someone standing at `point` most likely means, best first. */
export function nearestSuburbs(point: Point, count: number): Suburb[] {
  const [lngCells, populationCells] = [lngs(), populations()];
  let best: { row: number; km: number }[] = [];
  let cutOffKm = Infinity;
  lats().forEach((cell, row) => {
    const lat = Number(cell);
    if (Math.abs(lat - point.lat) * MIN_KM_PER_DEGREE >= cutOffKm) return;
    const penalty = populationCells[row] === '0' ? UNINHABITED_PENALTY : 1;
    const km = penalty * distanceKm(point, { lat, lng: Number(lngCells[row]) });
    if (!(km < cutOffKm)) return;
    best = [...best, { row, km }].sort((a, b) => a.km - b.km).slice(0, count);
    cutOffKm = best[count - 1]?.km ?? Infinity;
  });
  return best.map(({ row }) => suburbAt(row));
}
