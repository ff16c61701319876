import { formatQueueCount, staffRoutes, type QueueCounts } from '@movematch/domain';
import { useRead } from '@/api';
import { useTranslate } from '@/i18n';

/** "3 waiting", or nothing for a queue that is empty or not yet counted. */
export function useWaitingText(queue: keyof QueueCounts): string | undefined {
  const t = useTranslate();
  const count = useRead(staffRoutes.queueCounts).data?.[queue];
  return count ? t('admin.waiting', { total: formatQueueCount(count) }) : undefined;
}
