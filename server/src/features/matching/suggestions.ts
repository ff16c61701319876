import { MAX_SUGGESTIONS, widened, type Suggestion, type Widening } from '@movematch/domain';
import type { AppContext } from '../../context';
import { spend } from '../../security/limits';
import type { Member } from '../accounts';
import { inTurns, Outlook, type Steps } from '../market';
import { LIMITS } from './limits';
import { countFits, countMatches, NO_FILTER, type FitCounts } from './search';
import { readViewer, seesMatches, type Viewer } from './viewer';
import { LADDERS, type Ladder } from './widenings';

type Gain = Pick<Suggestion, 'change' | 'moreFits' | 'moreBuyers'>;

const mostHelpfulFirst = (a: Gain, b: Gain): number => b.moreFits - a.moreFits || b.moreBuyers - a.moreBuyers;

function afterChange(viewer: Viewer, change: Widening): Viewer {
  const { market, today } = viewer.outlook;
  const plan = widened(viewer.plan, change);
  return { ...viewer, plan, outlook: new Outlook(market, market.entryFor(plan), today) };
}

/** The best change on the mildest step that helps, counted by the same code as the counts on Matches. */
function* climb(viewer: Viewer, now: FitCounts, ladder: Ladder): Steps<Gain[]> {
  for (const step of ladder) {
    const gains: Gain[] = [];
    for (const change of step) {
      yield;
      const { fits, buyers } = yield* countFits(afterChange(viewer, change));
      if (fits + buyers > now.fits + now.buyers)
        gains.push({ change, moreFits: fits - now.fits, moreBuyers: buyers - now.buyers });
    }
    if (gains.length > 0) return gains.sort(mostHelpfulFirst).slice(0, 1);
  }
  return [];
}

function* suggest(viewer: Viewer): Steps<Suggestion[]> {
  const fitsNow = yield* countFits(viewer);
  const gains: Gain[] = [];
  for (const ladderFor of LADDERS) gains.push(...(yield* climb(viewer, fitsNow, ladderFor(viewer))));
  if (gains.length === 0) return [];

  yield;
  const now = countMatches(viewer, NO_FILTER);
  const suggestions: Suggestion[] = [];
  for (const gain of gains.sort(mostHelpfulFirst).slice(0, MAX_SUGGESTIONS)) {
    yield;
    const then = countMatches(afterChange(viewer, gain.change), NO_FILTER);
    suggestions.push({ ...gain, moreMatches: then.total - now.total, moreInMyAreas: then.inMyAreas - now.inMyAreas });
  }
  return suggestions;
}

export async function suggestChanges(ctx: AppContext, member: Member): Promise<Suggestion[]> {
  await spend(ctx, LIMITS.suggestions, member.id);
  const viewer = await readViewer(ctx, member);
  return viewer && seesMatches(viewer) ? inTurns(suggest(viewer)) : [];
}
