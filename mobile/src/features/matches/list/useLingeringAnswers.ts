import type { MatchCard } from '@movematch/domain';
import { useEffect, useState } from 'react';

// Longer than a slow double tap.
const LINGER_MS = 1500;

/** The cards in sight, brought up to date, for as long as one of them is a connection that the list has dropped. */
function keepingAnswered(shown: MatchCard[], cards: MatchCard[]): MatchCard[] {
  const listed = new Map(cards.flatMap((card) => (card.locked ? [] : [[card.id, card]])));
  const isHeld = shown.some((card) => !card.locked && card.iConnected && card.theyConnected && !listed.has(card.id));
  return isHeld ? shown.map((card) => (card.locked ? card : (listed.get(card.id) ?? card))) : cards;
}

/**
 * Holds a list still for a moment when a new connection leaves it. Otherwise the next member's Connect would slide
 * under the finger, and a connection cannot be undone.
 */
export function useLingeringAnswers(cards: MatchCard[]): MatchCard[] {
  const [{ latest, shown }, setList] = useState({ latest: cards, shown: cards });
  if (latest !== cards) setList({ latest: cards, shown: keepingAnswered(shown, cards) });
  useEffect(() => {
    if (shown === latest) return undefined;
    const timer = setTimeout(() => setList({ latest, shown: latest }), LINGER_MS);
    return () => clearTimeout(timer);
  }, [latest, shown]);
  return shown;
}
