import { MINUTE_MS } from '@movematch/domain';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { i18n } from '@/i18n';

/** "3 hours ago". Hermes has no RelativeTimeFormat. */
export function formatAge(instant: string, now: Date): string {
  if (now.getTime() - Date.parse(instant) < MINUTE_MS) return i18n.t('common.justNow');
  return formatDistanceStrict(instant, now, { addSuffix: true });
}

/** "6 Jan 2027, 3:05 pm", in this device's time zone. */
export function formatInstant(instant: string): string {
  return format(new Date(instant), 'd MMM yyyy, h:mm aaa');
}

/** "6 Jan 2027", in this device's time zone. */
export function formatDay(instant: string): string {
  return format(new Date(instant), 'd MMM yyyy');
}
