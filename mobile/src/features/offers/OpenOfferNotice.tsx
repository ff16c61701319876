import type { Offer } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Button, Callout } from '@/ui';
import { OfferSheet } from './OfferSheet';
import { offerSummary } from './wording';

/** Explains the rule of one open offer, and gives the way past it. */
export function OpenOfferNotice({ offer, isCountering }: { offer: Offer; isCountering: boolean }): ReactNode {
  const t = useTranslate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const message = t(`offers.form.mineOpen.${isCountering ? 'forCounter' : 'forOffer'}`, {
    summary: offerSummary(offer),
  });
  return (
    <Callout tone="caution" title={t('offers.form.mineOpen.title')} message={message}>
      {!isCountering && <Button kind="neutral" label={t('offers.card.manage')} onPress={() => setIsSheetOpen(true)} />}
      {isSheetOpen && <OfferSheet offer={offer} onClose={() => setIsSheetOpen(false)} />}
    </Callout>
  );
}
