import { formatAud, formatDate, termsOf, type Offer } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { formatInstant } from '@/lib';
import { Detail, HomeFactsRow, homeTitle, IconLine, Text } from '@/ui';
import { changeLines, nameOf } from './wording';

interface OfferDetailsProps {
  offer: Offer;
  myId: string;
  title: string;
  showsWhenMade?: boolean;
}

export function OfferDetails({ offer, myId, title, showsWhenMade }: OfferDetailsProps): ReactNode {
  const t = useTranslate();
  const terms = termsOf(offer);
  return (
    <>
      <View className="gap-0.5">
        <Text size="label" colour="second">
          {title}
        </Text>
        {terms ? <Text size="display">{formatAud(terms.amountAud)}</Text> : <Text>{t('offers.card.termsGone')}</Text>}
        {changeLines(offer).map((line) => (
          <IconLine key={line.icon} {...line} />
        ))}
      </View>

      <View className="gap-0.5">
        <Text weight="semibold">{offer.home ? homeTitle(offer.home) : t('offers.card.homeGone')}</Text>
        {offer.home && <HomeFactsRow home={offer.home} />}
      </View>

      <View className="gap-0.5">
        <Detail label={t('offers.card.buyer')} value={nameOf(offer.buyer, myId)} />
        <Detail label={t('offers.card.seller')} value={nameOf(offer.seller, myId)} />
        {terms && <Detail label={t('offers.card.settlement')} value={formatDate(terms.settlementDate)} />}
        {showsWhenMade && <Detail label={t('offers.card.made')} value={formatInstant(offer.createdAt)} />}
      </View>

      <Wording label={t('offers.card.conditions')} text={offer.conditions} />
      <Wording label={t('offers.card.swapNote')} text={offer.swapNote} />
    </>
  );
}

function Wording({ label, text }: { label: string; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <View>
      <Text colour="second">{label}</Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
