import { findSwap, isAgreed, offerRoutes, type Offer, type Swap } from '@movematch/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { refreshTopics, usePages, useRead, type PagedRead, type Problem, useServerNow } from '@/api';
import { useUser } from '@/auth';
import { useServerEvent } from '@/socket';
import { listInput, storeOffer, type OfferPage } from './offerCache';

const NONE: Offer[] = [];

export function useOfferUpdates(): void {
  useServerEvent('offer.updated', storeOffer);
  useServerEvent('conversation.blocked', () => void refreshTopics('offers'));
}

/** `current` holds the open offers and the agreed one on each home, however old they are. */
export function useOffers(conversationId: string): PagedRead<Offer, OfferPage> & { current: Offer[] } {
  const list = usePages(offerRoutes.list, listInput(conversationId));
  return { ...list, current: list.query.data?.pages[0]?.standing ?? NONE };
}

export type OfferRead = Pick<UseQueryResult<Offer, Problem>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => unknown;
};

/** All the cards in a chat share its list. Only an offer beyond the loaded pages is read by itself. */
export function useOffer(conversationId: string, offerId: string): OfferRead {
  const { items, current, query } = useOffers(conversationId);
  const listed = [...current, ...items].find((offer) => offer.id === offerId);
  const enabled = !listed && !query.isLoading;
  const { data, error, isPaused, refetch } = useRead(offerRoutes.read, { params: { id: offerId } }, { enabled });
  return listed ? { data: listed, error: null, isPaused: false, refetch } : { data, error, isPaused, refetch };
}

/** Whether it is these two members who have a sale of this home. */
export function useIsAgreedHere(conversationId: string, homeId: string | undefined): boolean {
  return useOffers(conversationId).current.some((offer) => isAgreed(offer) && offer.propertyId === homeId);
}

export function useSwap(conversationId: string): Swap | null {
  return findSwap(useOffers(conversationId).current, useUser().id, useServerNow());
}
