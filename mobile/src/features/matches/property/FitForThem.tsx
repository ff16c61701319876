import { wantsOnlyLand, type Match, type PropertyType } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Card, IconLine, Section, Tag, Text, type IconName } from '@/ui';
import { bedroomsText, eitherOf } from '../wording';

const LEVEL_TONES = { strong: 'good', fair: 'info', weak: 'neutral' } as const;

const markOf = (isMet: boolean): IconName => (isMet ? 'checkmark-circle-outline' : 'close-circle-outline');

/** Speaks only of type and bedrooms: their budget and areas are theirs alone. */
export function FitForThem({ match, myType }: { match: Match; myType: PropertyType | undefined }): ReactNode {
  const t = useTranslate();
  const { theyWant, fitForThem: fit } = match;
  const wantsRooms = !wantsOnlyLand(theyWant.types);
  const types = eitherOf(theyWant.types.map((type) => t(`matches.widen.types.${type}`)));
  const count = Math.abs(fit.bedsOutside);
  const bedsKey = count === 0 ? 'bedsFit' : fit.bedsOutside > 0 ? 'moreBeds' : 'fewerBeds';

  return (
    <Section title={t('matches.fit.title', { name: match.owner.firstName })}>
      <Card>
        <Tag tone={LEVEL_TONES[fit.level]} label={t(`matches.fit.level.${fit.level}`)} />
        <Text>
          {t(wantsRooms ? 'matches.fit.wantsRooms' : 'matches.fit.wants', { types, beds: bedroomsText(theyWant) })}
        </Text>
        <IconLine
          icon={markOf(fit.isTypeWanted)}
          text={t(fit.isTypeWanted ? 'matches.fit.typeWanted' : 'matches.fit.typeNotWanted')}
        />
        {wantsRooms && myType !== 'land' && (
          <IconLine icon={markOf(count === 0)} text={t(`matches.fit.${bedsKey}`, { count })} />
        )}
        {fit.level === 'weak' && !match.iConnected && (
          <IconLine icon="information-circle-outline" text={t('matches.fit.stillAsk')} />
        )}
      </Card>
    </Section>
  );
}
