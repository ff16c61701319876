import type { MatchCard } from '@movematch/domain';
import { useEffect, useState } from 'react';

// Longer than a slow double tap.
const LINGER_MS = 1500;

/**
 * Holds a list still for a moment when a new connection leaves it. Otherwise the next member's Connect would slide
 * under the finger, and a connection cannot be undone.
 */
export function useLingeringAnswers(cards: MatchCard[]): MatchCard[] {
  const [shown, setShown] = useState(cards);
  const isListed = (id: string): boolean => cards.some((card) => !card.locked && card.id === id);
  const isHeld = shown.some((card) => !card.locked && card.iConnected && card.theyConnected && !isListed(card.id));
  if (!isHeld && shown !== cards) setShown(cards);
  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setTimeout(() => setShown([]), LINGER_MS);
    return () => clearTimeout(timer);
  }, [isHeld]);
  return isHeld ? shown : cards;
}
