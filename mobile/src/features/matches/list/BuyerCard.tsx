import type { Match } from '@movematch/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, SkeletonBlock, Touchable } from '@/ui';
import { BuyerFacts } from '../BuyerFacts';
import { ConnectWithNoteButton } from '../ConnectButton';
import { CardActions } from './CardActions';

export const BuyerCard = memo(function BuyerCard({ match }: { match: Match }): ReactNode {
  return (
    <Card flush testID="buyer-card">
      <Touchable onPress={() => router.push(`/property/${match.id}?about=myHome`)} className="px-4 pt-4">
        <BuyerFacts match={match} />
      </Touchable>
      <CardActions match={match} about="myHome">
        <ConnectWithNoteButton match={match} about="myHome" />
      </CardActions>
    </Card>
  );
});

export function BuyerCardSkeleton(): ReactNode {
  return [0, 1, 2].map((card) => (
    <Card key={card}>
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-11 w-11 rounded-full" />
        <SkeletonBlock className="h-5 w-1/3 rounded-xs" />
      </View>
      <SkeletonBlock className="h-4 w-4/5 rounded-xs" />
      <SkeletonBlock className="h-4 w-3/5 rounded-xs" />
      <SkeletonBlock className="mt-2 h-12 rounded-md" />
    </Card>
  ));
}
