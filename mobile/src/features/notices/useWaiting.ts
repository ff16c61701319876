import { noticeRoutes, type Waiting } from '@movematch/domain';
import { useRead } from '@/api';
import { useUser } from '@/auth';

const NOTHING: Waiting = { items: [], unseen: [] };

export function useWaiting(): Waiting {
  const enabled = useUser().status !== 'suspended';
  return useRead(noticeRoutes.waiting, {}, { enabled }).data ?? NOTHING;
}
