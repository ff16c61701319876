import { groupDigits, type MatchCounts } from '@movematch/domain';
import { memo, useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { NeedsAnswer, UpdatesButton } from '@/features/notices';
import { i18n, useTranslate } from '@/i18n';
import { useIsOnline } from '@/lib';
import { Screen } from '@/ui';
import { OutOfMatching } from '../OutOfMatching';
import { recheckOldMatches } from '../savedMatches';
import { VerifyPrompt } from '../VerifyPrompt';
import { counted } from '../wording';
import { CardList } from './CardList';
import { FilterBar } from './FilterBar';
import { NO_FILTERS, type Filters } from './filters';
import { EmptyView, ListEnd, NoMatches } from './ListEnd';
import { useLingeringAnswers } from './useLingeringAnswers';
import { useMatchCounts } from './useMatchCounts';
import { useMatchList } from './useMatchList';
import { ViewTabs, type TabView } from './ViewTabs';

function summaryOf(view: TabView, counts: MatchCounts): string {
  if (view !== 'all') return i18n.t(`matches.totalIn.${view}`, counted(counts[view]));
  const { total, inMyAreas } = counts;
  const all = i18n.t('matches.total', counted(total));
  return total > 0 ? i18n.t('matches.totalWithNear', { total: all, near: groupDigits(inMyAreas) }) : all;
}

export function MatchesScreen(): ReactNode {
  const t = useTranslate();
  const [chosenView, setView] = useState<TabView>('all');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { standing } = useMatchList('all', filters);
  const allCounts = useMatchCounts();
  const isLocked = (standing ?? allCounts?.standing) === 'unverified';
  const view = isLocked ? 'all' : chosenView;
  const shownCounts = useMatchCounts(view === 'all' ? filters : NO_FILTERS);

  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void recheckOldMatches();
  }, [isOnline]);

  if (standing === 'paused' || standing === 'timeframeLapsed')
    return (
      <Screen isTab title={t('matches.title')} actions={<UpdatesButton />}>
        <NeedsAnswer />
        <OutOfMatching standing={standing} />
      </Screen>
    );

  return (
    // A blank subtitle keeps its line, so that the list does not jump when the count arrives.
    <Screen
      isTab
      scrolls={false}
      actions={<UpdatesButton />}
      title={t('matches.title')}
      subtitle={shownCounts ? summaryOf(view, shownCounts) : '\u00A0'}
    >
      {!isLocked && <ViewTabs view={view} counts={allCounts} onChange={setView} />}
      <View className="flex-1">
        {/* It stays under the other views, so that it comes back at once and at the same place. */}
        <View aria-hidden={view !== 'all'} className={`flex-1 ${view === 'all' ? '' : 'covered'}`}>
          <AllView filters={filters} onFilter={setFilters} isLocked={isLocked} />
        </View>
        {view !== 'all' && <OtherView key={view} view={view} onSeeAll={() => setView('all')} />}
      </View>
    </Screen>
  );
}

interface AllViewProps {
  filters: Filters;
  onFilter: (filters: Filters) => void;
  isLocked: boolean;
}

const AllView = memo(function AllView({ filters, onFilter, isLocked }: AllViewProps): ReactNode {
  const { list } = useMatchList('all', filters);
  const total = useMatchCounts()?.total;
  return (
    <>
      <FilterBar filters={filters} onChange={onFilter} />
      <CardList
        subject={JSON.stringify(filters)}
        list={list}
        header={
          <>
            <NeedsAnswer />
            {isLocked && <VerifyPrompt matchCount={total} />}
          </>
        }
        empty={<NoMatches filters={filters} onClearFilters={() => onFilter(NO_FILTERS)} />}
        footer={<ListEnd length={list.items.length} filters={filters} />}
      />
    </>
  );
});

function OtherView(props: ComponentProps<typeof EmptyView>): ReactNode {
  const { list } = useMatchList(props.view);
  const items = useLingeringAnswers(list.items);
  return (
    <View className="absolute inset-0 bg-page">
      <CardList list={{ ...list, items }} empty={<EmptyView {...props} />} />
    </View>
  );
}
