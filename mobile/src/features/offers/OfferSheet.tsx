import {
  OFFER_ACTIONS,
  offerActionsFor,
  offerRoutes,
  offerStatusAt,
  todayIn,
  type Offer,
  type OfferAction,
} from '@movematch/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { orFindResult, refreshTopics, request, toProblem, useServerNow } from '@/api';
import { useUser } from '@/auth';
import { useProfile } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { formatInstant, haptics, useIsOnline } from '@/lib';
import { Button, Callout, ProblemBanner, Sheet, Text, toast } from '@/ui';
import { outlookFor } from './acceptance';
import { storeOffer } from './offerCache';
import { useMove } from './useMove';
import { offerSummary, offerTitle } from './wording';

type Answer = Exclude<OfferAction, 'counter'>;

const BUTTON_KINDS = { accept: 'primary', counter: 'secondary', decline: 'neutral', withdraw: 'danger' } as const;

async function sendAnswer(offerId: string, answer: Answer, replaceSaleId?: string): Promise<void> {
  const params = { id: offerId };
  const { leadsTo } = OFFER_ACTIONS[answer];
  const findAnswered = (): Promise<Offer | undefined> =>
    request(offerRoutes.read, { params }).then((offer) => (offer.status === leadsTo ? offer : undefined));
  try {
    const sending =
      answer === 'accept'
        ? request(offerRoutes.accept, { params, body: { replaceSaleId } })
        : request(offerRoutes[answer], { params });
    storeOffer(await orFindResult(sending, findAnswered));
  } catch (failure) {
    void refreshTopics('offers');
    // A retry after a lost reply finds its own work already done.
    if (toProblem(failure).details.status !== leadsTo) throw failure;
  } finally {
    void refreshTopics('sales');
  }
}

export function OfferSheet({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactNode {
  const t = useTranslate();
  const myId = useUser().id;
  const now = useServerNow();
  const isOnline = useIsOnline();
  const state = useProfile().data?.ownedProperty.state;
  const { canAccept, warning, replaceSaleId } = outlookFor(offer, myId, useMove().data, state && todayIn(state, now));
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (answer: Answer) => sendAnswer(offer.id, answer, replaceSaleId),
    onSuccess: (_, answer) => {
      if (answer === 'accept') haptics.agreed();
      toast(t(`offers.sheet.done.${answer}`));
      onClose();
    },
  });

  const act = (action: OfferAction): void => {
    if (isPending) return;
    if (action !== 'counter') return mutate(action);
    // The form needs it, and it may have been read only as one of several.
    storeOffer(offer);
    onClose();
    router.push(`/chat/${offer.conversationId}/offer?counter=${offer.id}`);
  };

  // The socket can report this member's own answer before its reply arrives.
  const shown = isPending ? { ...offer, status: 'open' as const } : offer;
  const status = offerStatusAt(shown, now);
  const actions = offerActionsFor(shown, myId, now).filter((action) => canAccept || action !== 'accept');
  const isMine = offer.fromUserId === myId;
  const explanation = isMine
    ? t('offers.sheet.withdrawing', { expiry: formatInstant(offer.expiresAt) })
    : t('offers.sheet.answering');

  return (
    <Sheet title={offerTitle(offer, myId)} onClose={onClose}>
      <Text size="heading">{offerSummary(offer)}</Text>
      {status === 'open' ? (
        <>
          {(isMine || canAccept) && <Text colour="second">{explanation}</Text>}
          {!isMine && warning && <Callout tone="caution" message={warning} />}
          {isOnline ? (
            <ProblemBanner problem={error} />
          ) : (
            <Callout isAlert tone="caution" title={t('common.offline.title')} message={t('offers.sheet.offline')} />
          )}
          <View className="gap-2">
            {actions.map((action) => (
              <Button
                key={action}
                kind={BUTTON_KINDS[action]}
                label={t(`offers.sheet.${action === 'accept' && replaceSaleId ? 'replace' : action}`)}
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
