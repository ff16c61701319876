import type { MatchCard } from '@movematch/domain';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useUser } from '@/auth';
import { useIsAppInFront } from '@/lib';
import { useOverview } from '../overview/useOverview';
import { recordLook } from '../visits';

/** A component of its own, so that a change of focus or of the server's time draws nothing again. */
export function RecordLook({ cards }: { cards: MatchCard[] }): null {
  const { id } = useUser();
  const asOf = useOverview('asOf');
  const isFocused = useIsFocused();
  const isAppInFront = useIsAppInFront();
  useEffect(() => {
    if (asOf && isFocused && isAppInFront) recordLook(id, asOf, cards);
  }, [id, asOf, cards, isFocused, isAppInFront]);
  return null;
}
