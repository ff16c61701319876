import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Callout, ProblemBanner, Skeleton, SkeletonBlock } from '@/ui';
import { OfferPanel } from './OfferPanel';
import { useOffer, type OfferRead } from './useOffers';

/** An offer in its place in a chat. It keeps itself up to date. */
export function OfferCard({ conversationId, offerId }: { conversationId: string; offerId: string }): ReactNode {
  const read = useOffer(conversationId, offerId);
  return (
    <View className="w-full max-w-[420px] self-center">
      {read.data ? <OfferPanel offer={read.data} /> : <MissingOffer read={read} />}
    </View>
  );
}

function MissingOffer({ read }: { read: OfferRead }): ReactNode {
  const t = useTranslate();
  if (read.isPaused) return <Callout tone="neutral" icon="cloud-offline-outline" message={t('offers.card.notSaved')} />;
  if (read.error) return <ProblemBanner problem={read.error} onRetry={() => read.refetch()} />;
  return (
    <Skeleton>
      <SkeletonBlock className="h-72 rounded-lg" />
    </Skeleton>
  );
}
