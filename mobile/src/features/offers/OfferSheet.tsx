import {
  OFFER_ACTIONS,
  offerActionsFor,
  offerRoutes,
  offerStatusAt,
  type Offer,
  type OfferAction,
} from '@movematch/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { refreshTopics, request, toProblem, useServerNow } from '@/api';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { formatInstant, haptics, useIsOnline } from '@/lib';
import { Button, Callout, ProblemBanner, Sheet, Text, toast } from '@/ui';
import { storeOffer } from './offerCache';
import { offerSummary, offerTitle } from './wording';

type Answer = Exclude<OfferAction, 'counter'>;

const BUTTON_KINDS = { accept: 'primary', counter: 'secondary', decline: 'neutral', withdraw: 'danger' } as const;

async function sendAnswer(offerId: string, answer: Answer): Promise<void> {
  try {
    storeOffer(await request(offerRoutes[answer], { params: { id: offerId } }));
  } catch (failure) {
    void refreshTopics('offers');
    // A retry after a lost reply finds its own work already done.
    if (toProblem(failure).details.status !== OFFER_ACTIONS[answer].leadsTo) throw failure;
  }
}

export function OfferSheet({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactNode {
  const t = useTranslate();
  const myId = useUser().id;
  const now = useServerNow();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (answer: Answer) => sendAnswer(offer.id, answer),
    onSuccess: (_, answer) => {
      if (answer === 'accept') haptics.agreed();
      toast(t(`offers.sheet.done.${answer}`));
      onClose();
    },
  });

  const act = (action: OfferAction): void => {
    if (isPending) return;
    if (action !== 'counter') return mutate(action);
    onClose();
    router.push(`/chat/${offer.conversationId}/offer?counter=${offer.id}`);
  };

  // The socket can report this member's own answer before its reply arrives.
  const shown = isPending ? { ...offer, status: 'open' as const } : offer;
  const status = offerStatusAt(shown, now);
  const explanation =
    offer.fromUserId === myId
      ? t('offers.sheet.withdrawing', { expiry: formatInstant(offer.expiresAt) })
      : t('offers.sheet.answering');

  return (
    <Sheet title={offerTitle(offer, myId)} onClose={onClose}>
      <Text size="heading">{offerSummary(offer)}</Text>
      {status === 'open' ? (
        <>
          <Text colour="second">{explanation}</Text>
          {isOnline ? (
            <ProblemBanner problem={error} />
          ) : (
            <Callout isAlert tone="caution" title={t('common.offline.title')} message={t('offers.sheet.offline')} />
          )}
          <View className="gap-2">
            {offerActionsFor(shown, myId, now).map((action) => (
              <Button
                key={action}
                kind={BUTTON_KINDS[action]}
                label={t(`offers.sheet.${action}`)}
                disabled={!isOnline && action !== 'counter'}
                busy={isPending && variables === action}
                onPress={() => act(action)}
              />
            ))}
          </View>
        </>
      ) : (
        <Callout isAlert tone="caution" title={t(`offers.status.${status}`)} message={t('offers.sheet.closed')} />
      )}
    </Sheet>
  );
}
