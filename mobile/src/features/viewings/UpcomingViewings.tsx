import { isUpcoming } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerNow } from '@/api';
import { useTranslate } from '@/i18n';
import { Row, RowGroup } from '@/ui';
import { useUpcomingViewings } from './useViewings';
import { whenText, whoViewsWhat } from './wording';

/** Draws nothing when there are none. */
export function UpcomingViewings(): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const viewings = useUpcomingViewings().filter((viewing) => isUpcoming(viewing, now));
  if (viewings.length === 0) return null;
  return (
    <RowGroup title={t('viewings.upcoming')}>
      {viewings.map((viewing) => (
        <Row
          key={viewing.id}
          icon="calendar-outline"
          label={whenText(viewing)}
          detail={`${whoViewsWhat(viewing)}\n${t(`viewings.status.${viewing.status}`)}`}
          onPress={() => router.push(`/viewing/${viewing.id}`)}
        />
      ))}
    </RowGroup>
  );
}
