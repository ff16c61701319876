import { offerActionsFor, offerStatusAt, type Offer } from '@movematch/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServerNow } from '@/api';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { Button, Callout, Icon, Text, TONES } from '@/ui';
import { NextSteps } from './NextSteps';
import { OfferDetails } from './OfferDetails';
import { OfferSheet } from './OfferSheet';
import { useMove } from './useMove';
import { lookOf, offerTitle, timeLeft } from './wording';

/** A whole offer, tinted by its status, with whatever this member can do next. */
export function OfferPanel({ offer, showsWhenMade }: { offer: Offer; showsWhenMade?: boolean }): ReactNode {
  const t = useTranslate();
  const myId = useUser().id;
  const now = useServerNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const status = offerStatusAt(offer, now);
  const actions = offerActionsFor(offer, myId, now);
  // Read ahead, so that the sheet opens with its warnings already in it.
  useMove(actions.includes('accept'));
  const { tone, icon, label } = lookOf(offer, status);
  const { fill, colour } = TONES[tone];
  const title = offerTitle(offer, myId);
  const isMine = offer.fromUserId === myId;
  const isGoingAhead = offer.sale?.status === 'active';
  const areBothMembers = offer.buyer !== null && offer.seller !== null;

  return (
    <View role="group" aria-label={title} className={`gap-3 rounded-lg p-4 ${tone === 'neutral' ? 'bg-card' : fill}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-1.5">
          <Icon name={icon} size={18} colour={colour} />
          <Text size="label" weight="semibold" colour={colour} className="shrink">
            {label}
          </Text>
        </View>
        {status === 'open' && (
          <Text size="detail" colour="second">
            {timeLeft(offer, now)}
          </Text>
        )}
      </View>

      <OfferDetails offer={offer} myId={myId} title={title} showsWhenMade={showsWhenMade} />
      {offer.isBackUp && status === 'open' && (
        <Callout
          tone="caution"
          message={t(offer.seller?.id === myId ? 'offers.backUp.seller' : 'offers.backUp.buyer')}
        />
      )}
      <Text size="detail" weight="medium">
        {t(isGoingAhead ? 'offers.card.noContract' : 'offers.card.nonBinding')}
      </Text>

      {actions.length > 0 && (
        <Button
          kind={isMine ? 'neutral' : 'primary'}
          label={t(isMine ? 'offers.card.manage' : 'offers.card.respond')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isGoingAhead && <NextSteps offer={offer} />}
      {status === 'expired' && areBothMembers && offer.buyer?.id === myId && (
        <Button
          kind="secondary"
          label={t('offers.card.offerAgain')}
          onPress={() => router.push(`/chat/${offer.conversationId}/offer`)}
        />
      )}
      {isSheetOpen && <OfferSheet offer={offer} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
