import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Sheet, Text, Touchable } from '@/ui';
import { SwapSummary } from './SwapSummary';
import { useSwap } from './useOffers';
import { swapWording } from './wording';

/** Draws nothing until each home has an open or accepted offer. */
export function SwapBanner({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const swap = useSwap(conversationId);
  const [isOpen, setIsOpen] = useState(false);
  if (!swap) return null;

  const { difference, dates } = swapWording(swap);
  return (
    <>
      <Touchable
        aria-label={t('offers.swap.open', { difference, dates })}
        onPress={() => setIsOpen(true)}
        className={`mx-4 my-1 flex-row items-center gap-3 rounded-md px-3 py-2 ${swap.isBothAccepted ? 'bg-good-tint' : 'bg-card'}`}
      >
        <Icon name="swap-horizontal" colour={swap.isBothAccepted ? 'good' : 'action-ink'} />
        <View className="flex-1">
          <Text size="detail" weight="semibold" numberOfLines={2}>
            {difference}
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
