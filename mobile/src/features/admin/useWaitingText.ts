import { formatQueueCount, staffRoutes, type QueueCounts } from '@movematch/domain';
import { useRead } from '@/api';
import { useTranslate } from '@/i18n';

// Holds the line's place, so that rows do not move under a thumb when the counts arrive.
const BLANK_LINE = '\u00a0';

/** "3 waiting", once the counts have loaded. */
export function useWaitingText(queue: keyof QueueCounts): { count: number; text: string } {
  const t = useTranslate();
  const count = useRead(staffRoutes.queueCounts).data?.[queue];
  if (count === undefined) return { count: 0, text: BLANK_LINE };
  return {
    count,
    text: count > 0 ? t('admin.waiting', { total: formatQueueCount(count) }) : t('admin.nothingWaiting'),
  };
}
