import { isNewSince, type Match, type MatchCard, type Visit } from '@movematch/domain';
import { onErase, wasErased } from '@/api';
import { observable, useObserved } from '@/lib';
import { cacheStore } from '@/storage';

const KEY = 'matches.visit';
/** A visit ends when the app closes, or after this long without a look. */
const VISIT_GAP_MS = 30 * 60_000;
const MOST_REMEMBERED = 500;

const previousVisit = observable<Visit | undefined>(undefined);
let lastLook: { memberId: string; at: number } | undefined;

onErase(() => {
  const last = cacheStore.read<Visit>(KEY);
  if (last) cacheStore.write(KEY, { ...last, seenIds: last.seenIds.filter((id) => !wasErased(id)) } satisfies Visit);
});

/** Notes what is on show for the next visit. Cards stay marked as new for the whole of this one. */
export function recordLook(memberId: string, asOf: string, cards: MatchCard[]): void {
  const last = cacheStore.read<Visit>(KEY);
  // By the device's clock: `asOf` also jumps when a saved copy gives way to a fresh one, within one visit.
  if (lastLook?.memberId !== memberId || Date.now() - lastLook.at > VISIT_GAP_MS) previousVisit.set(last);
  lastLook = { memberId, at: Date.now() };

  const ids = [...cards.flatMap((card) => (card.locked ? [] : card.id)), ...(last?.seenIds ?? [])];
  // A saved copy can be older than the last look.
  const at = last && last.at > asOf ? last.at : asOf;
  cacheStore.write(KEY, { at, seenIds: [...new Set(ids)].slice(0, MOST_REMEMBERED) } satisfies Visit);
}

export function useIsNew(card: Pick<Match, 'id' | 'listedAt'>): boolean {
  return useObserved({ get: () => isNewSince(previousVisit.get(), card), subscribe: previousVisit.subscribe });
}
