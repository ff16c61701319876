import {
  AREA_RADIUS_KM,
  formatAudShort,
  MAX_POINTS,
  type Match,
  type MoneyGap,
  type ScoreParts,
} from '@movematch/domain';
import { i18n } from '@/i18n';
import { datesAhead, datesText, distanceText, sharedDatesText } from '../wording';

const present = (lines: (string | false)[]): string[] => lines.filter((line) => line !== false);

function homeReasons({ why: { home }, property }: Match): string[] {
  const leeway = home.mayBeAboveTopPrice && i18n.t('matches.card.leeway');
  const isLand = property.type === 'land';
  const typeWanted = i18n.t(isLand ? 'matches.why.landWanted' : 'matches.why.typeWanted');
  if (home.points === MAX_POINTS.home) {
    if (leeway) return [isLand ? typeWanted : i18n.t('matches.why.sizeFits'), leeway];
    return [i18n.t(isLand ? 'matches.why.landFits' : 'matches.why.homeFits')];
  }
  const count = Math.abs(home.bedsOutside);
  return present([
    home.isTypeWanted ? typeWanted : i18n.t('matches.why.typeNotWanted'),
    count > 0 && i18n.t(home.bedsOutside > 0 ? 'matches.why.moreBeds' : 'matches.why.fewerBeds', { count }),
    home.price !== 'within' && i18n.t(`matches.why.price.${home.price}`),
    leeway,
  ]);
}

function timeReasons(match: Match, now: Date): string[] {
  const shared = datesAhead(match.why.time.shared, match.property.state, now);
  if (!shared) return [sharedDatesText(match, now)];
  return [
    i18n.t('matches.why.sharedDays', { count: shared.days, dates: datesText(shared.from, shared.to) }),
    i18n.t(`matches.why.measuredAgainst.${match.why.time.measuredAgainst}`, { name: match.owner.firstName }),
  ];
}

/** Each part of my score in plain words, with what missed. */
export function reasonsFor(match: Match, now: Date): Record<keyof ScoreParts, string[]> {
  const { iHaveDecided, theyHaveDecided } = match.why.finance;
  return {
    home: homeReasons(match),
    area: present([distanceText(match), !match.inMyAreas && i18n.t('matches.why.areaRule', { km: AREA_RADIUS_KM })]),
    time: timeReasons(match, now),
    finance: present([
      iHaveDecided && theyHaveDecided && i18n.t('matches.why.financeBoth'),
      !iHaveDecided && i18n.t('matches.why.financeMine'),
      !theyHaveDecided && i18n.t('matches.why.financeTheirs', { name: match.owner.firstName }),
    ]),
  };
}

export function moneyGapText(gap: MoneyGap): string {
  if (gap.kind === 'eitherWay')
    return i18n.t('matches.move.gap.eitherWay', {
      frees: formatAudShort(gap.freesUpToAud),
      costs: formatAudShort(gap.costsUpToAud),
    });
  const amounts = { from: formatAudShort(gap.fromAud), to: formatAudShort(gap.toAud) };
  return i18n.t(`matches.move.gap.${gap.kind}${gap.fromAud === 0 ? 'To' : ''}`, amounts);
}
