import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

/** "3 hours ago". Hermes has no RelativeTimeFormat. */
export function formatAge(instant: string): string {
  return formatDistanceToNowStrict(Math.min(Date.parse(instant), Date.now() - 1), { addSuffix: true });
}

/** "6 Jan 2027, 3:05 pm", in this device's time zone. */
export function formatInstant(instant: string): string {
  return format(new Date(instant), 'd MMM yyyy, h:mm aaa');
}

/** "6 Jan 2027", in this device's time zone. */
export function formatDay(instant: string): string {
  return format(new Date(instant), 'd MMM yyyy');
}
