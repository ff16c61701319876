import { formatAud, formatDate, offerStatusAt, termsOf, type Conversation, type Offer } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useServerNow } from '@/api';
import { useUser } from '@/auth';
import { WorksheetButton } from '@/features/worksheet';
import { DraftNotice, SubmitButton } from '@/forms';
import { useTranslate } from '@/i18n';
import { bandText, Callout, Card, HomeFactsRow, homeTitle, Screen, Text } from '@/ui';
import { ConfirmationCard } from './ConfirmationCard';
import { OpenOfferNotice } from './OpenOfferNotice';
import { TermsCard } from './TermsCard';
import { useOfferForm } from './useOfferForm';
import { useIsAgreedHere } from './useOffers';
import { nameOf, senderOf } from './wording';

export function OfferForm({ conversation, parent }: { conversation: Conversation; parent?: Offer }): ReactNode {
  const t = useTranslate();
  const myId = useUser().id;
  const now = useServerNow();
  const { form, submission, isLeaving, myOpenOffer, timeframe } = useOfferForm(conversation.id, parent);
  const { control } = form;
  const isTicked = useWatch({ control, name: 'acknowledgedNonBinding' });
  const amountAud = useWatch({ control, name: 'amountAud' });

  const theirHome = [conversation.pinnedProperty, conversation.otherProperty].find(
    (each) => each && each.ownerId !== myId,
  );
  const home = (parent ? parent.home : theirHome) ?? undefined;
  const isOursAlready = useIsAgreedHere(conversation.id, home?.id);
  const isBackUp = !parent && theirHome?.homeState === 'underOffer' && !isOursAlready;
  const parentTerms = parent && termsOf(parent);

  const whyNotYet = (): string | undefined => {
    if (isLeaving) return undefined;
    if (conversation.readOnlyReason) return t(`offers.form.readOnly.${conversation.readOnlyReason}`);
    if (!parent && theirHome?.homeState === 'sold') return t('offers.form.sold');
    const parentStatus = parent ? offerStatusAt(parent, now) : 'open';
    if (parentStatus !== 'open') return t('offers.form.cannotCounter', { status: t(`offers.status.${parentStatus}`) });
    if (myOpenOffer && !parent) return t('offers.form.mineOpen.blocker');
    return isTicked ? undefined : t('offers.form.tickFirst');
  };
  const blocker = whyNotYet();
  const isReplacingMine = myOpenOffer && myOpenOffer.parentOfferId !== parent?.id;
  const sendLabel = !parent ? 'send' : isReplacingMine ? 'withdrawAndCounter' : 'sendCounter';

  const footer = (
    <>
      {blocker && (
        <Text size="detail" colour="second" role="status" className="text-center">
          {blocker}
        </Text>
      )}
      <SubmitButton submission={submission} label={t(`offers.form.${sendLabel}`)} disabled={blocker !== undefined} />
    </>
  );

  return (
    <Screen
      title={t(parent ? 'offers.form.counterTitle' : 'offers.form.title')}
      subtitle={t('offers.form.to', { name: nameOf(conversation.other) })}
      back={`/chat/${conversation.id}`}
      footer={footer}
    >
      {(parent || !myOpenOffer) && <DraftNotice form={form} />}
      {isReplacingMine && !isLeaving && <OpenOfferNotice offer={myOpenOffer} isCountering={parent !== undefined} />}
      {isBackUp && <Callout tone="caution" message={t('offers.form.underOffer')} />}
      {home && (
        <Card>
          <Text size="heading">{homeTitle(home)}</Text>
          <HomeFactsRow home={home} />
          <Text colour="second">{t('offers.form.band', { band: bandText(home.valueBand) })}</Text>
          {parentTerms && (
            <Text weight="medium">
              {t('offers.form.countering', {
                name: nameOf(senderOf(parent), myId),
                amount: formatAud(parentTerms.amountAud),
                date: formatDate(parentTerms.settlementDate),
              })}
            </Text>
          )}
        </Card>
      )}
      <TermsCard control={control} conversationId={conversation.id} timeframe={timeframe} />
      <WorksheetButton
        {...(parent?.seller?.id === myId ? { sellForAud: amountAud } : { home, buyForAud: amountAud })}
      />
      <ConfirmationCard control={control} home={home} isSelling={parent?.seller?.id === myId} />
    </Screen>
  );
}
