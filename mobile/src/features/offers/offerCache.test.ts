import { offerRoutes, type Offer } from '@movematch/domain';
import type { InfiniteData } from '@tanstack/react-query';
import { keys, queryClient } from '@/api';
import { listInput, storeOffer, type OfferPage } from './offerCache';

const LIST = keys.pages(offerRoutes.list, listInput('chat'));
const single = (id: string) => keys.single(offerRoutes.read, { params: { id } });

const madeOn = (day: number, status: Offer['status'] = 'open') =>
  ({ id: `day ${day}`, conversationId: 'chat', createdAt: `2027-01-0${day}T00:00:00.000Z`, status }) as Offer;
const pages = () => queryClient.getQueryData<InfiniteData<OfferPage>>(LIST)!.pages;

beforeEach(() => {
  queryClient.clear();
  const first = { items: [madeOn(5, 'declined'), madeOn(4, 'declined')], standing: [madeOn(1)], nextCursor: 'more' };
  queryClient.setQueryData(LIST, { pages: [first], pageParams: [undefined] });
});

test('new offers join the first page once and in order, however they arrive', () => {
  for (const day of [7, 6, 7]) storeOffer(madeOn(day));
  expect(pages()[0]!.items.map((offer) => offer.id)).toEqual(['day 7', 'day 6', 'day 5', 'day 4']);
});

test('an offer beyond the loaded pages changes where it is held, without jumping into the first page', () => {
  queryClient.setQueryData(single('day 1'), madeOn(1));
  storeOffer(madeOn(1, 'accepted'));
  expect(pages()[0]).toMatchObject({ items: { length: 2 }, standing: [{ id: 'day 1', status: 'accepted' }] });
  expect(queryClient.getQueryData(single('day 1'))).toMatchObject({ status: 'accepted' });
});

test('a reply that arrives after the answer does not reopen the offer', () => {
  storeOffer(madeOn(6, 'accepted'));
  storeOffer(madeOn(6));
  expect([pages()[0]!.items[0]!.status, pages()[0]!.standing[0]!.status]).toEqual(['accepted', 'accepted']);
});

test('an offer in a chat that was never opened is kept for its card', () => {
  storeOffer({ ...madeOn(6), conversationId: 'another' });
  expect(queryClient.getQueryData(single('day 6'))).toMatchObject({ status: 'open' });
});
