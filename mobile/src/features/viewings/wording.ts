import {
  formatTimeOfDay,
  formatViewingTime,
  formatWallTime,
  fromLocalDate,
  wallTimeIn,
  type Viewing,
  type WallTime,
} from '@movematch/domain';
import { format } from 'date-fns/format';
import { i18n } from '@/i18n';
import { memberName } from '@/lib';

type Timed = Pick<Viewing, 'startsAt' | 'timeZone'>;

const onThisDevice = (moment: Date): WallTime => ({ date: fromLocalDate(moment), time: format(moment, 'HH:mm') });

/** "1:30 pm your time", or null when this device's clock agrees with the home's at that moment. */
export function yourTimeText({ startsAt, timeZone }: Timed): string | null {
  const [home, mine] = [wallTimeIn(timeZone, new Date(startsAt)), onThisDevice(new Date(startsAt))];
  if (home.time === mine.time && home.date === mine.date) return null;
  const time = home.date === mine.date ? formatTimeOfDay(mine.time) : formatWallTime(mine);
  return i18n.t('viewings.yourTime', { time });
}

/** By the clock at the home, with its zone named only when this device's differs. */
export function whenText(viewing: Timed): string {
  if (yourTimeText(viewing)) return formatViewingTime(viewing);
  return formatWallTime(wallTimeIn(viewing.timeZone, new Date(viewing.startsAt)));
}

export const otherName = ({ other }: Pick<Viewing, 'other'>): string => other?.firstName ?? memberName(null);

export function whoViewsWhat(viewing: Viewing): string {
  if (viewing.role === 'owner') return i18n.t('viewings.ofMine', { name: otherName(viewing) });
  return viewing.other ? i18n.t('viewings.ofTheirs', { name: otherName(viewing) }) : i18n.t('viewings.ofFormer');
}
