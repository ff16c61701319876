import { formatAud, formatDate, offerActionsFor, offerStatusAt, termsOf, type Offer } from '@movematch/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useServerNow } from '@/api';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { Button, Card, homeTitle, Tag, Text } from '@/ui';
import { OfferSheet } from './OfferSheet';
import { lookOf, otherPartyName, timeLeft } from './wording';

/** Two fit across a phone, and one with large text. */
const LEAST_WIDTH = 160;

/** One of several offers that stand side by side, each with its facts in the same order. */
export function OfferColumn({ offer }: { offer: Offer }): ReactNode {
  const t = useTranslate();
  const myId = useUser().id;
  const now = useServerNow();
  const { fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const terms = termsOf(offer);
  const status = offerStatusAt(offer, now);
  const { tone, icon, label } = lookOf(offer, status);
  const title = otherPartyName(offer, myId);

  return (
    <View
      role="group"
      aria-label={title}
      className="min-w-[10rem] shrink grow"
      style={{ flexBasis: LEAST_WIDTH * fontScale }}
    >
      <Card className="grow">
        <View>
          <Text weight="semibold">{title}</Text>
          {offer.home && offer.buyer?.id === myId && (
            <Text size="note" colour="second">
              {homeTitle(offer.home)}
            </Text>
          )}
          {terms && <Text size="title">{formatAud(terms.amountAud)}</Text>}
        </View>
        {terms && <Fact label={t('offers.card.settlement')} value={formatDate(terms.settlementDate)} />}
        <Fact label={t('offers.card.conditions')} value={offer.conditions || t('offers.compare.noConditions')} />
        {offer.swapNote && <Fact label={t('offers.card.swapNote')} value={offer.swapNote} />}
        <View className="grow justify-end gap-2">
          <Tag tone={tone} icon={icon} label={offer.isBackUp ? t('offers.compare.backUp') : label} />
          {status === 'open' && (
            <Text size="detail" colour="second">
              {t(offer.fromUserId === myId ? 'offers.compare.theirTurn' : 'offers.compare.myTurn', {
                left: timeLeft(offer, now),
              })}
            </Text>
          )}
          {offerActionsFor(offer, myId, now).includes('accept') ? (
            <Button kind="secondary" label={t('offers.card.respond')} onPress={() => setIsSheetOpen(true)} />
          ) : (
            <Button
              kind="neutral"
              label={t('move.sale.chat')}
              onPress={() => router.push(`/chat/${offer.conversationId}`)}
            />
          )}
        </View>
      </Card>
      {isSheetOpen && <OfferSheet offer={offer} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View>
      <Text size="note" colour="second">
        {label}
      </Text>
      <Text size="label" weight="regular">
        {value}
      </Text>
    </View>
  );
}
