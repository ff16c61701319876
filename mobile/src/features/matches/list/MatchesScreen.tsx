import { groupDigits, type MatchCard, type MatchCounts, type MatchView } from '@movematch/domain';
import type { ListRenderItem } from '@shopify/flash-list';
import { useEffect, useState, type ReactNode } from 'react';
import { i18n, useTranslate } from '@/i18n';
import { useIsOnline } from '@/lib';
import { PagedList, Screen } from '@/ui';
import { OutOfMatching } from '../OutOfMatching';
import { recheckOldMatches } from '../savedMatches';
import { VerifyPrompt } from '../VerifyPrompt';
import { counted } from '../wording';
import { FilterBar } from './FilterBar';
import { NO_FILTERS } from './filters';
import { EmptyList, ListEnd } from './ListEnd';
import { LockedCard } from './LockedCard';
import { HomeCard, HomeCardBones } from './HomeCard';
import { useMatchCounts } from './useMatchCounts';
import { useMatchList } from './useMatchList';
import { ViewTabs } from './ViewTabs';

// About half a page, so that the next one has arrived before even a fast fling needs it.
const SCREENS_AHEAD = 8;

const renderCard: ListRenderItem<MatchCard> = ({ item }) =>
  item.locked ? <LockedCard match={item} /> : <HomeCard match={item} />;
const keyOf = (card: MatchCard, index: number): string => (card.locked ? String(index) : card.id);

function summaryOf({ total, inMyAreas }: MatchCounts): string {
  const all = i18n.t('matches.total', counted(total));
  return total > 0 ? i18n.t('matches.totalWithNear', { total: all, near: groupDigits(inMyAreas) }) : all;
}

export function MatchesScreen(): ReactNode {
  const t = useTranslate();
  const [view, setView] = useState<MatchView>('all');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { list, standing } = useMatchList(view, filters);
  const allCounts = useMatchCounts();
  const shownCounts = useMatchCounts(view === 'all' ? filters : NO_FILTERS);

  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void recheckOldMatches();
  }, [isOnline]);

  if (standing === 'paused' || standing === 'timeframeLapsed')
    return (
      <Screen isTab title={t('matches.title')}>
        <OutOfMatching standing={standing} />
      </Screen>
    );

  const isLocked = (standing ?? allCounts?.standing) === 'unverified';
  return (
    // A blank subtitle keeps its line, so that the list does not jump when the count arrives.
    <Screen isTab scrolls={false} title={t('matches.title')} subtitle={shownCounts ? summaryOf(shownCounts) : '\u00A0'}>
      {!isLocked && <ViewTabs view={view} counts={allCounts} onChange={setView} />}
      {view === 'all' && <FilterBar filters={filters} onChange={setFilters} />}
      <PagedList
        // Another list starts from its top.
        key={JSON.stringify([view, filters])}
        list={list}
        renderItem={renderCard}
        keyExtractor={keyOf}
        onEndReachedThreshold={SCREENS_AHEAD}
        skeleton={<HomeCardBones />}
        header={isLocked && <VerifyPrompt matchCount={allCounts?.total} />}
        empty={
          <EmptyList
            view={view}
            filters={filters}
            onClearFilters={() => setFilters(NO_FILTERS)}
            onSeeAll={() => setView('all')}
          />
        }
        footer={view === 'all' && <ListEnd length={list.items.length} filters={filters} />}
      />
    </Screen>
  );
}
