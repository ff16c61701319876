import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Button, Card, CentredMessage, PagedList, Screen, Section } from '@/ui';
import { OfferPanel } from './OfferPanel';
import { SwapSummary } from './SwapSummary';
import { useOffers, useSwap } from './useOffers';

export function OfferHistoryScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useOffers(id);
  const swap = useSwap(id);

  const header = swap && (
    <Card>
      <Section title={t('offers.swap.title')}>
        <SwapSummary swap={swap} />
      </Section>
    </Card>
  );
  const empty = (
    <CentredMessage
      icon="pricetag-outline"
      title={t('offers.history.emptyTitle')}
      message={t('offers.history.emptyMessage')}
    >
      <Button label={t('offers.form.title')} onPress={() => router.push(`/chat/${id}/offer`)} />
    </CentredMessage>
  );

  return (
    <Screen
      title={t('offers.history.title')}
      subtitle={t('offers.history.subtitle')}
      back={`/chat/${id}`}
      scrolls={false}
    >
      {list.query.error?.code === 'conversation_blocked' ? (
        <CentredMessage icon="chatbubbles-outline" title={t('chat.gone.title')}>
          <Button label={t('chat.gone.back')} onPress={() => router.dismissTo('/chats')} />
        </CentredMessage>
      ) : (
        <PagedList
          list={list}
          header={header}
          empty={empty}
          keyExtractor={(offer) => offer.id}
          // The key stops a recycled row from keeping another offer's open sheet.
          renderItem={({ item }) => <OfferPanel key={item.id} offer={item} showsWhenMade />}
        />
      )}
    </Screen>
  );
}
