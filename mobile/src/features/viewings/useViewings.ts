import { viewingRoutes, wallTimeIn, type Viewing, type WallTime } from '@movematch/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { orFindResult, refreshTopics, request, storeRead, useRead, type Problem } from '@/api';
import { useUser } from '@/auth';

export function useUpcomingViewings(): Viewing[] {
  const enabled = useUser().verificationStatus === 'verified';
  return useRead(viewingRoutes.upcoming, undefined, { enabled }).data?.items ?? [];
}

type ViewingRead = Pick<UseQueryResult<Viewing, Problem>, 'data' | 'error' | 'isPaused' | 'refetch'>;

/** Until it has been read by itself, the copy among my upcoming viewings is shown. */
export function useViewing(id: string): ViewingRead {
  const listed = useUpcomingViewings().find((viewing) => viewing.id === id);
  const { data, error, isPaused, refetch } = useRead(viewingRoutes.read, { params: { id } });
  return { data: data ?? listed, error, isPaused, refetch };
}

const storeViewing = (viewing: Viewing): void => storeRead(viewingRoutes.read, { params: { id: viewing.id } }, viewing);

/**
 * Shows the outcome at once. Reads again also after a failure, which often means that the screen was out of date.
 * `find` looks for the outcome when the reply is lost.
 */
export function changeViewing(sent: Promise<Viewing>, find?: () => Promise<Viewing | undefined>): Promise<void> {
  return (find ? orFindResult(sent, find) : sent)
    .then(storeViewing)
    .finally(() => void refreshTopics('viewings', 'details'));
}

export async function findViewing(id: string, status: Viewing['status']): Promise<Viewing | undefined> {
  const viewing = await request(viewingRoutes.read, { params: { id } });
  return viewing.status === status ? viewing : undefined;
}

export async function findProposal(
  conversationId: string,
  { homeId, date, time }: WallTime & { homeId: string },
): Promise<Viewing | undefined> {
  const { items } = await request(viewingRoutes.upcoming);
  return items.find(
    (viewing) =>
      viewing.conversationId === conversationId &&
      viewing.homeId === homeId &&
      dequal(wallTimeIn(viewing.timeZone, new Date(viewing.startsAt)), { date, time }),
  );
}
