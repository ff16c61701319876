import {
  formatAud,
  formatDate,
  ownDirection,
  wantsOnlyLand,
  type HomeSize,
  type Profile,
  type WantedHome,
  type WantedSize,
} from '@movematch/domain';
import { i18n } from '@/i18n';

function bedsRange({ bedsMin, bedsMax }: WantedSize): string {
  return bedsMin === bedsMax ? String(bedsMin) : `${bedsMin}-${bedsMax}`;
}

/** "Downsizing from 4 bedrooms to 2-3" */
export function describeDirection(home: HomeSize, wanted: WantedSize): string {
  const direction = ownDirection(home, wanted);
  if (direction === 'similar' && home.type === 'land') return i18n.t('profile.direction.landToLand');
  const bedrooms = i18n.t('profile.direction.bedrooms', { count: home.beds });
  return i18n.t(`profile.direction.${direction}`, { bedrooms, range: bedsRange(wanted) });
}

export function describeWanted(wanted: WantedHome): string {
  const lines = [
    wanted.types.map((type) => i18n.t(`common.home.type.${type}`)).join(', '),
    !wantsOnlyLand(wanted.types) && i18n.t('profile.summary.bedrooms', { range: bedsRange(wanted) }),
    i18n.t('profile.summary.range', {
      from: formatAud(wanted.priceMinAud),
      to: formatAud(wanted.priceMaxAud),
    }),
    wanted.mustHaves.length > 0 && i18n.t('profile.summary.mustHaves', { list: wanted.mustHaves.join(', ') }),
  ];
  return lines.filter(Boolean).join('\n');
}

export function describeTiming({ timeframe, finance }: Profile): string {
  const dates = i18n.t('profile.summary.range', {
    from: formatDate(timeframe.earliest),
    to: formatDate(timeframe.latest),
  });
  return `${dates}\n${i18n.t(`profile.timeframe.modes.${finance.mode}`)}`;
}
