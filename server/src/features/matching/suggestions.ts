import { setImmediate } from 'node:timers/promises';
import { MAX_SUGGESTIONS, widened, type Suggestion } from '@movematch/domain';
import type { AppContext } from '../../context';
import { spend } from '../../security/limits';
import type { Member } from '../accounts';
import { LIMITS } from './limits';
import { countMatches, NO_FILTER, type ListSize } from './search';
import { readViewer, seesMatches, type Viewer } from './viewer';
import { LADDERS, type Ladder } from './widenings';

const mostHelpfulFirst = (a: Suggestion, b: Suggestion): number =>
  b.moreInMyAreas - a.moreInMyAreas || b.moreMatches - a.moreMatches;

/** Longer dates can also cost matches, since the overlap is measured against the shorter timeframe. */
const helps = ({ moreMatches, moreInMyAreas }: Suggestion): boolean =>
  moreMatches >= 0 && moreInMyAreas >= 0 && moreMatches + moreInMyAreas > 0;

/** The best change on the mildest step that helps, counted by the same code as the list itself. */
async function climb(viewer: Viewer, now: ListSize, ladder: Ladder): Promise<Suggestion[]> {
  for (const step of ladder) {
    const outcomes: Suggestion[] = [];
    for (const change of step) {
      // Each count is a pass over the market, so other requests get a turn in between.
      await setImmediate();
      const then = countMatches({ ...viewer, plan: widened(viewer.plan, change) }, NO_FILTER);
      outcomes.push({ change, moreMatches: then.total - now.total, moreInMyAreas: then.inMyAreas - now.inMyAreas });
    }
    const [best] = outcomes.filter(helps).sort(mostHelpfulFirst);
    if (best) return [best];
  }
  return [];
}

export async function suggestChanges(ctx: AppContext, member: Member): Promise<Suggestion[]> {
  await spend(ctx, LIMITS.suggestions, member.id);
  const viewer = await readViewer(ctx, member);
  if (!viewer || !seesMatches(viewer)) return [];
  const now = countMatches(viewer, NO_FILTER);
  const suggestions: Suggestion[] = [];
  for (const ladderFor of LADDERS) suggestions.push(...(await climb(viewer, now, ladderFor(viewer))));
  return suggestions.sort(mostHelpfulFirst).slice(0, MAX_SUGGESTIONS);
}
