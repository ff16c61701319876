import { SUGGESTED_SCORE, type Match, type MatchCard } from '@movematch/domain';
import type { ListRenderItem } from '@shopify/flash-list';
import type { ComponentProps, ReactNode } from 'react';
import { PagedList } from '@/ui';
import { isAboutMyHomeOnly } from '../requests';
import { BuyerCard, BuyerCardSkeleton } from './BuyerCard';
import { HomeCard, HomeCardSkeleton } from './HomeCard';
import { LockedCard } from './LockedCard';
import { RecordLook } from './RecordLook';

// About half a page, so that the next one has arrived before even a fast fling needs it.
const SCREENS_AHEAD = 8;

function renderer(isPerson: (match: Match) => boolean): ListRenderItem<MatchCard> {
  return function renderCard({ item }) {
    if (item.locked) return <LockedCard />;
    return isPerson(item) ? <BuyerCard match={item} /> : <HomeCard match={item} />;
  };
}

const RENDERERS = {
  // A buyer whom I have asked stays in the main list, however little their own home suits me.
  homes: renderer(({ isBuyer, score }) => isBuyer && score < SUGGESTED_SCORE),
  requests: renderer(isAboutMyHomeOnly),
  buyers: renderer(() => true),
};

const keyOf = (card: MatchCard, index: number): string => (card.locked ? String(index) : card.id);

interface CardListProps extends Pick<
  ComponentProps<typeof PagedList<MatchCard>>,
  'list' | 'header' | 'empty' | 'footer'
> {
  shows: keyof typeof RENDERERS;
}

export function CardList({ shows, ...props }: CardListProps): ReactNode {
  return (
    <>
      <PagedList
        renderItem={RENDERERS[shows]}
        keyExtractor={keyOf}
        onEndReachedThreshold={SCREENS_AHEAD}
        skeleton={shows === 'buyers' ? <BuyerCardSkeleton /> : <HomeCardSkeleton />}
        {...props}
      />
      <RecordLook cards={props.list.items} />
    </>
  );
}
