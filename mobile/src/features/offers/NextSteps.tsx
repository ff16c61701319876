import { hasSpareSale, type Offer } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { Row, RowGroup } from '@/ui';
import { useMove } from './useMove';

/** Where an offer that holds the terms of an active sale leads. */
export function NextSteps({ offer }: { offer: Offer }): ReactNode {
  const t = useTranslate();
  const half = offer.seller?.id === useUser().id ? 'selling' : 'buying';
  const move = useMove().data;
  const hasSeveral = move !== undefined && hasSpareSale(move[half]);
  return (
    <RowGroup>
      <Row
        icon={hasSeveral ? 'warning-outline' : 'footsteps-outline'}
        label={t('move.title')}
        detail={hasSeveral ? t(`offers.next.several.${half}`) : undefined}
        onPress={() => router.push('/move')}
      />
      <Row icon="briefcase-outline" label={t('offers.next.agent')} onPress={() => router.dismissTo('/team')} />
      <Row
        icon="share-outline"
        label={t('offers.next.share')}
        onPress={() => router.push(`/chat/${offer.conversationId}/agent`)}
      />
    </RowGroup>
  );
}
