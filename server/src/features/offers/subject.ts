import type { HomeSummary } from '@movematch/domain';
import { notFound, Refusal } from '../../errors';
import { homeIdOf, type ChatWork } from '../chat';
import { loadHomeSummaries } from '../profile';

/** The seller's home in this conversation, provided that it can still be sold to the other member. */
export async function requireHomeOnOffer(work: ChatWork, sellerId: string): Promise<HomeSummary> {
  const buyerId = sellerId === work.me.id ? work.other.id : work.me.id;
  const homeIds = [sellerId, buyerId].map((memberId) => homeIdOf(work.conversation, memberId));
  const summaries = await loadHomeSummaries(work, homeIds);
  const [home, buyersHome] = homeIds.map((id) => summaries.get(id));
  if (!home) throw notFound('home');
  if (home.homeState === 'sold') throw new Refusal('home_sold', 'This home has been sold, so it takes no more offers.');
  if (buyersHome?.hasMovedOut) throw new Refusal('move_ended', 'This chat is from a move that has ended.');
  return home;
}
