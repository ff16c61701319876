import type { Listing } from '@movematch/domain';
import type { AppContext } from '../../context';
import { listPhotos, loadPublicHomes } from '../profile';

/** Staff get what other members are shown, and no more. Photos come apart, since they are uploaded before a profile. */
export async function readListing(ctx: AppContext, staffId: string, memberId: string): Promise<Listing> {
  const homes = await loadPublicHomes(ctx, [memberId]);
  return { home: homes.get(memberId) ?? null, photos: (await listPhotos(ctx, memberId, staffId)).items };
}
