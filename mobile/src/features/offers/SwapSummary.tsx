import { formatAud, formatDate, type Swap, type SwapSide } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Callout, homeTitle, IconLine, Tag, Text } from '@/ui';
import { lookOf, swapWording } from './wording';

export function SwapSummary({ swap }: { swap: Swap }): ReactNode {
  const t = useTranslate();
  const { difference, dates, datesHelp } = swapWording(swap);
  return (
    <View className="gap-3">
      <Side label={t('offers.swap.selling')} side={swap.selling} />
      <Side label={t('offers.swap.buying')} side={swap.buying} />
      <Text size="heading">{difference}</Text>
      {datesHelp ? (
        <Callout tone="caution" icon="calendar" title={dates} message={datesHelp} />
      ) : (
        <Callout tone="good" message={dates} />
      )}
      <Text size="detail" colour="second">
        {t('offers.swap.costs')}
      </Text>
    </View>
  );
}

function Side({
  label,
  side: { offer, amountAud, settlementDate, proposal },
}: {
  label: string;
  side: SwapSide;
}): ReactNode {
  const t = useTranslate();
  return (
    <View className="gap-0.5 rounded-md bg-field p-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="label" colour="second">
          {label}
        </Text>
        <Tag {...lookOf(offer, offer.status)} />
      </View>
      <Text size="title">{formatAud(amountAud)}</Text>
      {offer.home && <IconLine icon="home-outline" text={homeTitle(offer.home)} />}
      <IconLine icon="calendar-outline" text={t('offers.swap.settles', { date: formatDate(settlementDate) })} />
      {proposal && (
        <IconLine
          icon="pricetag-outline"
          text={t('offers.swap.proposal', {
            amount: formatAud(proposal.amountAud),
            date: formatDate(proposal.settlementDate),
          })}
        />
      )}
    </View>
  );
}
