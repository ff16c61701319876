import type { Match } from './match';

/** What the app remembers of a member's last look at Matches. */
export interface Visit {
  /** The overview's `asOf`, so that the device's own clock plays no part. */
  at: string;
  /** Cards that were shown then or earlier. An edit does not make one of these new again. */
  seenIds: readonly string[];
}

/** On a first visit nothing is marked, since everything would be. */
export function isNewSince(visit: Visit | undefined, card: Pick<Match, 'id' | 'listedAt'>): boolean {
  return visit !== undefined && card.listedAt > visit.at && !visit.seenIds.includes(card.id);
}
