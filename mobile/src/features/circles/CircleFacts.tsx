import type { Circle } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useServerNow } from '@/api';
import { moneyGapText } from '@/features/matches';
import { useTranslate } from '@/i18n';
import { IconLine, Tag } from '@/ui';
import { sharedDatesText, statusTag } from './wording';

export function CircleTag({ circle }: { circle: Circle }): ReactNode {
  const tag = statusTag(circle);
  return tag && <Tag {...tag} />;
}

export function CircleFacts({ circle }: { circle: Circle }): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const { moneyGap } = circle;
  return (
    <>
      <IconLine icon="calendar-outline" text={sharedDatesText(circle, now)} />
      {moneyGap && <IconLine icon="cash-outline" text={`${moneyGapText(moneyGap)}. ${t('circles.gapCaveat')}`} />}
    </>
  );
}
