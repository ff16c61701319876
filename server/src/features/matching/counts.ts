import { setImmediate } from 'node:timers/promises';
import type { MatchCounts, MatchFilter, MatchView } from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Member } from '../accounts';
import { countCircles, inTurns } from '../market';
import { countFits, countMatches, NO_FILTER } from './search';
import { readViewer, seesMatches, type Viewer } from './viewer';

const NONE = { total: 0, inMyAreas: 0, incoming: 0, waiting: 0, hidden: 0, buyers: 0, fits: 0, swaps: 0, circles: 0 };

export async function countsFor(
  ctx: AppContext,
  viewer: Viewer | undefined,
  filter: MatchFilter,
): Promise<MatchCounts> {
  if (!viewer || !seesMatches(viewer)) return { standing: viewer?.standing ?? 'noProfile', ...NONE };
  const sizeOf = (view: MatchView): number => countMatches(viewer, { ...NO_FILTER, view }).total;
  // A query that has been asked for is sent only once this turn ends, and can then run during the count.
  await setImmediate();
  const fits = await inTurns(countFits(viewer));
  const [circles, size] = await Promise.all([
    countCircles(ctx, viewer),
    setImmediate().then(() => countMatches(viewer, filter)),
  ]);
  const views = { incoming: sizeOf('incoming'), waiting: sizeOf('waiting'), hidden: sizeOf('hidden') };
  return { standing: viewer.standing, ...size, ...fits, ...views, circles };
}

export async function readCounts(ctx: AppContext, member: Member, filter: MatchFilter): Promise<MatchCounts> {
  return countsFor(ctx, await readViewer(ctx, member), filter);
}
