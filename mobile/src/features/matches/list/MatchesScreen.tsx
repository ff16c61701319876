import { groupDigits, type MatchCounts } from '@movematch/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/auth';
import { NeedsAnswer, UpdatesButton } from '@/features/notices';
import { i18n, useTranslate } from '@/i18n';
import { useIsOnline } from '@/lib';
import { Button, Screen, Text } from '@/ui';
import { OutOfMatching } from '../OutOfMatching';
import { CountTiles } from '../overview/CountTiles';
import { FitRail } from '../overview/FitRail';
import { MoveInHand } from '../overview/MoveInHand';
import { useMyProgress } from '../overview/useMyProgress';
import { useCounts } from '../overview/useOverview';
import { recheckOldMatches } from '../savedMatches';
import { VerifyPrompt } from '../VerifyPrompt';
import { counted } from '../wording';
import { CardList } from './CardList';
import { FilterBar } from './FilterBar';
import { mainQuery, narrowingCount, NO_FILTERS } from './filters';
import { EmptyView, ListEnd, NoMatches } from './ListEnd';
import { setFilters, useFilters } from './rememberedFilters';
import { useLingeringAnswers } from './useLingeringAnswers';
import { useMatchList } from './useMatchList';
import { ViewTabs, type TabView } from './ViewTabs';

export function MatchesScreen(): ReactNode {
  // Mail links to `/matches?view=buyers`.
  const isLinkToBuyers = useLocalSearchParams().view === 'buyers';
  const t = useTranslate();
  const [chosenView, setView] = useState<TabView>('all');
  const counts = useCounts();
  const standing = counts?.standing;
  const { isDone, hasMoved } = useMyProgress(standing === 'matching' && counts?.fits === 0);
  const isVerified = useUser().verificationStatus === 'verified';
  const view = isVerified ? chosenView : 'all';

  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void recheckOldMatches();
  }, [isOnline]);

  if (isLinkToBuyers) return <Redirect href="/matches/buyers" />;
  const isOut = standing === 'paused' || standing === 'timeframeLapsed';
  if (isOut || isDone || hasMoved)
    return (
      <Screen isTab title={t('matches.title')} actions={<UpdatesButton />}>
        <NeedsAnswer except={standing === 'timeframeLapsed' ? 'datesLapsed' : undefined} />
        {isOut ? <OutOfMatching standing={standing} /> : <MoveInHand stage={hasMoved ? 'moved' : 'done'} />}
      </Screen>
    );

  const actions = (
    <View className="flex-row gap-2">
      {isVerified && (
        <Button kind="plain" size="header" label={t('matches.saved.open')} onPress={() => router.push('/saved')} />
      )}
      <UpdatesButton />
    </View>
  );
  return (
    <Screen isTab scrolls={false} actions={actions} title={t('matches.title')}>
      {isVerified && <ViewTabs view={view} onChange={setView} />}
      <View className="flex-1">
        {/* It stays under the other views, so that it comes back at once and at the same place. */}
        <View aria-hidden={view !== 'all'} className={`flex-1 ${view === 'all' ? '' : 'covered'}`}>
          <AllView />
        </View>
        {view !== 'all' && <OtherView key={view} view={view} onSeeAll={() => setView('all')} />}
      </View>
    </Screen>
  );
}

function summaryOf({ total, inMyAreas }: MatchCounts): string {
  const all = i18n.t('matches.total', counted(total));
  return total > 0 ? i18n.t('matches.totalWithNear', { total: all, near: groupDigits(inMyAreas) }) : all;
}

function AllView(): ReactNode {
  const filters = useFilters();
  const { list, counts } = useMatchList(mainQuery(filters));
  const hasNothingToFilter = counts?.total === 0 && narrowingCount(filters) === 0;
  const isVerified = useUser().verificationStatus === 'verified';
  return (
    <CardList
      shows="homes"
      list={list}
      header={
        <>
          <NeedsAnswer except="identityRejected" />
          <CountTiles />
          <VerifyPrompt />
          <FitRail />
          {!hasNothingToFilter && <ListHeading summary={counts && summaryOf(counts)} hasFilters={isVerified} />}
        </>
      }
      empty={<NoMatches filters={filters} onClearFilters={() => setFilters(NO_FILTERS)} />}
      footer={isVerified && <ListEnd length={list.items.length} filters={filters} />}
    />
  );
}

function ListHeading({ summary, hasFilters }: { summary: string | undefined; hasFilters: boolean }): ReactNode {
  const t = useTranslate();
  return (
    <View className="pt-1">
      <Text size="heading" role="heading" aria-level={2}>
        {t('matches.allTitle')}
      </Text>
      {/* A blank keeps its line, so that the list does not jump when the count arrives. */}
      <Text size="note" colour="second">
        {summary ?? '\u00A0'}
      </Text>
      {hasFilters && (
        <View className="-mx-4 -mb-2 pt-1">
          <FilterBar />
        </View>
      )}
    </View>
  );
}

/** The filters narrow only the main list, so that they can never hide a member who is waiting for an answer. */
function OtherView(props: ComponentProps<typeof EmptyView>): ReactNode {
  const t = useTranslate();
  const { view } = props;
  const { list } = useMatchList({ view });
  const items = useLingeringAnswers(list.items);
  const counts = useCounts();
  const length = list.query.hasNextPage ? counts?.[view] : list.items.length;
  const summary = length ? (
    <Text size="note" colour="second">
      {t(`matches.totalIn.${view}`, counted(length))}
    </Text>
  ) : undefined;
  return (
    <View className="absolute inset-0 bg-page">
      <CardList shows="requests" list={{ ...list, items }} header={summary} empty={<EmptyView {...props} />} />
    </View>
  );
}
