import { formatAud } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { CARD_SHADOW } from '@/theme';
import { Icon, Sheet, Text, Touchable } from '@/ui';
import { SwapSummary } from './SwapSummary';
import { useSwap } from './useOffers';

/** Draws nothing until each home has an open or accepted offer. */
export function SwapBanner({ conversationId }: { conversationId: string }): ReactNode {
  const t = useTranslate();
  const swap = useSwap(conversationId);
  const [isOpen, setIsOpen] = useState(false);
  if (!swap) return null;

  const headline = t(`offers.swap.brief.${swap.payer}`, { amount: formatAud(swap.differenceAud) });
  const daysApart = Math.abs(swap.daysFromSaleToPurchase);
  const dates = daysApart === 0 ? t('offers.swap.sameDay') : t('offers.swap.brief.apart', { count: daysApart });
  return (
    <>
      <Touchable
        style={CARD_SHADOW}
        onPress={() => setIsOpen(true)}
        className={`flex-row items-center gap-3 rounded-lg px-4 py-2 ${swap.isBothAccepted ? 'bg-good-tint' : 'bg-card'}`}
      >
        <Icon name="swap-horizontal" colour={swap.isBothAccepted ? 'good' : 'action-ink'} />
        <View className="flex-1">
          <Text size="detail" weight="semibold" numberOfLines={2}>
            {headline}
          </Text>
          <Text size="note" colour="second">
            {t('offers.swap.brief.costs')}
          </Text>
          <Text size="note" colour="second" numberOfLines={1}>
            {dates}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} colour="quiet" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('offers.swap.title')} onClose={() => setIsOpen(false)}>
          <SwapSummary swap={swap} />
        </Sheet>
      )}
    </>
  );
}
