import { viewingRoutes, type Viewing } from '@movematch/domain';
import { refreshTopics, storeRead, useRead } from '@/api';
import { useUser } from '@/auth';

export function useUpcomingViewings(): Viewing[] {
  const enabled = useUser().verificationStatus === 'verified';
  return useRead(viewingRoutes.upcoming, undefined, { enabled }).data?.items ?? [];
}

export const storeViewing = (viewing: Viewing): void =>
  storeRead(viewingRoutes.read, { params: { id: viewing.id } }, viewing);

/** Shows the outcome at once. Reads again also after a failure, which often means that the screen was out of date. */
export function changeViewing(sent: Promise<Viewing>): Promise<void> {
  return sent.then(storeViewing).finally(() => void refreshTopics('viewings', 'details'));
}
