import { formatAud, isAgreed, offerStatusAt, saleRoutes, type MoveHalfName, type Offer } from '@movematch/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePages, useServerNow } from '@/api';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { formatDay } from '@/lib';
import { Button, CentredMessage, PagedList, Row, RowGroup, Screen, Text } from '@/ui';
import { OfferColumn } from './OfferColumn';
import { lookOf, otherPartyName } from './wording';

const agreedThenDearest = (a: Offer, b: Offer): number =>
  Number(isAgreed(b)) - Number(isAgreed(a)) || (b.amountAud ?? 0) - (a.amountAud ?? 0);

/** Every offer on my home, or every one of mine, across all my chats. */
export function OfferComparisonScreen(): ReactNode {
  const t = useTranslate();
  const half: MoveHalfName = useLocalSearchParams().half === 'buying' ? 'buying' : 'selling';
  const list = usePages(saleRoutes.offers, { params: { half } });
  const current = [...(list.query.data?.pages[0]?.current ?? [])].sort(agreedThenDearest);
  const earlier = list.items.filter((offer) => !current.some(({ id }) => id === offer.id));

  const header = (
    <View className="gap-6">
      {current.length > 0 && (
        <View className="flex-row flex-wrap gap-3">
          {current.map((offer) => (
            <OfferColumn key={offer.id} offer={offer} />
          ))}
        </View>
      )}
      {earlier.length > 0 && (
        <Text size="heading" role="heading" aria-level={2}>
          {t('offers.compare.earlier')}
        </Text>
      )}
    </View>
  );
  const empty = current.length === 0 && (
    <CentredMessage
      icon="pricetag-outline"
      title={t('offers.history.emptyTitle')}
      message={t(`offers.compare.empty.${half}`)}
    >
      <Button label={t('chat.empty.action')} onPress={() => router.dismissTo('/matches')} />
    </CentredMessage>
  );

  return (
    <Screen title={t(`move.offers.${half}`)} subtitle={t('offers.card.nonBinding')} back="/move" scrolls={false}>
      <PagedList
        list={{ ...list, items: earlier }}
        header={header}
        empty={empty}
        keyExtractor={(offer) => offer.id}
        renderItem={({ item }) => <EarlierOffer offer={item} />}
      />
    </Screen>
  );
}

function EarlierOffer({ offer }: { offer: Offer }): ReactNode {
  const { label } = lookOf(offer, offerStatusAt(offer, useServerNow()));
  const amount = offer.amountAud !== null && formatAud(offer.amountAud);
  return (
    <RowGroup>
      <Row
        label={[amount, otherPartyName(offer, useUser().id)].filter(Boolean).join(', ')}
        detail={[label, formatDay(offer.closedAt ?? offer.createdAt)].join(', ')}
        onPress={() => router.push(`/chat/${offer.conversationId}`)}
      />
    </RowGroup>
  );
}
