import { laterOfferCopy, offerRoutes, saleRoutes, type Offer, type RouteOutput } from '@movematch/domain';
import type { InfiniteData } from '@tanstack/react-query';
import { isReading, keys, queryClient, refreshTopics, wasErased, type RequestInput } from '@/api';

export type OfferPage = RouteOutput<typeof offerRoutes.list>;
type ComparisonPage = RouteOutput<typeof saleRoutes.offers>;

export function listInput(conversationId: string): RequestInput<typeof offerRoutes.list> {
  return { params: { id: conversationId }, query: { limit: 50 } };
}

function replaced(offers: Offer[], arrived: Offer): Offer[] {
  return offers.map((held) => (held.id === arrived.id ? laterOfferCopy(held, arrived) : held));
}

function including(offers: Offer[], arrived: Offer): Offer[] {
  if (offers.some((held) => held.id === arrived.id)) return replaced(offers, arrived);
  return [arrived, ...offers].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** An offer older than the first page's last belongs to a later page, whether or not that one is loaded. */
function withOffer(pages: OfferPage[], arrived: Offer): OfferPage[] {
  return pages.map((page, index) => {
    if (index > 0) return { ...page, items: replaced(page.items, arrived) };
    const belongsHere = page.nextCursor === null || arrived.createdAt >= (page.items.at(-1)?.createdAt ?? '');
    return {
      ...page,
      items: belongsHere ? including(page.items, arrived) : page.items,
      standing: including(page.standing, arrived),
    };
  });
}

/** Puts a new or changed offer everywhere that it is cached, so that no screen has to ask for it. */
export function storeOffer(offer: Offer): void {
  // A block withdraws open offers, and that news follows the news of the block.
  if (wasErased(offer.conversationId)) return;
  const listKey = keys.pages(offerRoutes.list, listInput(offer.conversationId));
  const list = queryClient.setQueryData<InfiniteData<OfferPage>>(
    listKey,
    (held) => held && { ...held, pages: withOffer(held.pages, offer) },
  );
  queryClient.setQueryData<Offer>(keys.single(offerRoutes.read, { params: { id: offer.id } }), (held) =>
    held || !list ? laterOfferCopy(held, offer) : undefined,
  );
  queryClient.setQueriesData<InfiniteData<ComparisonPage>>(
    { queryKey: keys.route(saleRoutes.offers), type: 'active' },
    (held) =>
      held && { ...held, pages: held.pages.map((page) => ({ ...page, current: replaced(page.current, offer) })) },
  );
  if (isReading('offers')) void refreshTopics('offers');
}
