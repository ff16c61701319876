import type { MatchCard } from '@movematch/domain';
import type { ListRenderItem } from '@shopify/flash-list';
import type { ComponentProps, ReactNode } from 'react';
import { PagedList } from '@/ui';
import { HomeCard, HomeCardSkeleton } from './HomeCard';
import { LockedCard } from './LockedCard';

// About half a page, so that the next one has arrived before even a fast fling needs it.
const SCREENS_AHEAD = 8;

const renderCard: ListRenderItem<MatchCard> = ({ item }) => (item.locked ? <LockedCard /> : <HomeCard match={item} />);
const keyOf = (card: MatchCard, index: number): string => (card.locked ? String(index) : card.id);

type CardListProps = Pick<
  ComponentProps<typeof PagedList<MatchCard>>,
  'list' | 'subject' | 'header' | 'empty' | 'footer'
>;

export function CardList(props: CardListProps): ReactNode {
  return (
    <PagedList
      renderItem={renderCard}
      keyExtractor={keyOf}
      onEndReachedThreshold={SCREENS_AHEAD}
      skeleton={<HomeCardSkeleton />}
      {...props}
    />
  );
}
