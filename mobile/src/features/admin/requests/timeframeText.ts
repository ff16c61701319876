import { formatDate, type MoveOutline } from '@movematch/domain';
import { i18n } from '@/i18n';

export function timeframeText({ timeframe: { earliest, latest } }: MoveOutline): string {
  return i18n.t('admin.requests.dates', { earliest: formatDate(earliest), latest: formatDate(latest) });
}
