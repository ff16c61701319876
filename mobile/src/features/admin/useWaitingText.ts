import { formatQueueCount, staffRoutes, type QueueCounts } from '@movematch/domain';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api';

/** "3 waiting", once the counts have loaded. */
export function useWaitingText(queue: keyof QueueCounts): { count: number; text: string | undefined } {
  const { t } = useTranslation();
  const count = useRead(staffRoutes.queueCounts).data?.[queue];
  if (count === undefined) return { count: 0, text: undefined };
  return {
    count,
    text: count > 0 ? t('admin.waiting', { total: formatQueueCount(count) }) : t('admin.nothingWaiting'),
  };
}
