import {
  formatAud,
  formatDate,
  HOME_FEATURES,
  ownDirection,
  wantsOnlyLand,
  type HomeSize,
  type OwnedProperty,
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

export function describeFeatures({ features, strataQuarterlyAud: fee }: OwnedProperty): string {
  const present = HOME_FEATURES.filter((feature) => features[feature]);
  const lines = [
    present.map((feature) => i18n.t(`common.home.feature.${feature}`)).join(', '),
    fee !== null &&
      (fee === 0 ? i18n.t('common.home.noStrata') : i18n.t('common.home.strata', { amount: formatAud(fee) })),
  ];
  const hasAnswered = Object.keys(features).length > 0;
  return lines.filter(Boolean).join('\n') || i18n.t(`profile.features.${hasAnswered ? 'noneApply' : 'unanswered'}`);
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
