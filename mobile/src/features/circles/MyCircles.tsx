import { circleRoutes } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { Row, RowGroup } from '@/ui';

/** The circles that have formed, for My move. */
export function MyCircles(): ReactNode {
  const t = useTranslate();
  const circles = useRead(circleRoutes.formedCircles, {}, { staleTime: 0 }).data?.items ?? [];
  if (circles.length === 0) return null;
  return (
    <RowGroup>
      {circles.map(({ id, members, progress }) => {
        const count = progress?.links.filter(({ stage }) => stage === 'accepted').length ?? 0;
        return (
          <Row
            key={id}
            icon="sync-outline"
            label={t('circles.onMyMove.title', { name: members[1]?.firstName })}
            detail={t('circles.onMyMove.accepted', { count, size: members.length })}
            onPress={() => router.push(`/circles/${id}`)}
          />
        );
      })}
    </RowGroup>
  );
}
