import { displayName, type Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServerNow } from '@/api';
import { useTranslate } from '@/i18n';
import { Avatar, IconLine, Text } from '@/ui';
import { NewTag, SwapTag } from './MatchTags';
import { sharedDatesText, wantsText } from './wording';

/** What a seller needs to know of someone who may want to buy. */
export function BuyerFacts({ match }: { match: Match }): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const { owner, theirProgress } = match;
  const finance = match.why.finance.theyHaveDecided ? 'financeDecided' : 'financeUndecided';
  return (
    <View className="gap-1.5">
      <View className="mb-1 flex-row items-center gap-3">
        <Avatar name={owner.firstName} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text size="heading" className="shrink">
            {displayName(owner)}
          </Text>
          <View className="flex-row flex-wrap gap-1">
            {match.isSwap && <SwapTag />}
            <NewTag id={match.id} listedAt={match.listedAt} />
          </View>
        </View>
      </View>
      <IconLine icon="search-outline" text={wantsText(match)} />
      <IconLine icon="calendar-outline" text={sharedDatesText(match, now)} />
      <IconLine icon="wallet-outline" text={t(`matches.buyer.${finance}`)} />
      <IconLine icon="key-outline" text={t(`matches.buyer.ownHome.${theirProgress.homeState}`)} />
    </View>
  );
}
