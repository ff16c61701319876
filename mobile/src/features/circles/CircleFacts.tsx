import type { Circle } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useServerNow } from '@/api';
import { datesAhead, datesText, moneyGapText } from '@/features/matches';
import { useTranslate } from '@/i18n';
import { IconLine, Tag } from '@/ui';
import { statusTag } from './wording';

export function CircleTag({ circle }: { circle: Circle }): ReactNode {
  const tag = statusTag(circle);
  return tag && <Tag {...tag} />;
}

export function CircleFacts({ circle }: { circle: Circle }): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const { moneyGap, shared, members } = circle;
  const { from, to } = datesAhead(shared, members[0]?.home?.state ?? 'NSW', now) ?? shared;
  return (
    <>
      <IconLine icon="calendar-outline" text={t('circles.sharedDates', { dates: datesText(from, to) })} />
      {moneyGap && <IconLine icon="cash-outline" text={`${moneyGapText(moneyGap)}. ${t('circles.gapCaveat')}`} />}
    </>
  );
}
