import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import type { PagedRead } from '@/api';
import { useIsOnline } from '@/lib';
import { GUTTER, usePalette } from '@/theme';
import { ProblemBanner } from './Callout';
import { NotLoaded, StaleBanner } from './Loaded';
import { SkeletonBlock, Skeleton } from './Skeleton';
import { useDockHeight } from './useDockHeight';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'onEndReachedThreshold'
> {
  list: PagedRead<Item, unknown>;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
}

const CONTENT = { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4 };
// Otherwise an item that arrives at the top would be added out of sight.
const NO_ANCHORING = { disabled: true };

// FlashList ignores `gap`.
const Gap = (): ReactNode => <View className="h-3" />;

/** An endless list with pull to refresh, and its loading, empty and failed states. */
export function PagedList<Item>({
  list: { items, query },
  empty,
  skeleton,
  header,
  footer,
  ...rest
}: PagedListProps<Item>): ReactNode {
  const [isPulling, setIsPulling] = useState(false);
  const dockHeight = useDockHeight();
  const isOnline = useIsOnline();
  const { action, card } = usePalette();

  const pull = (): void => {
    setIsPulling(true);
    void query.refetch().finally(() => setIsPulling(false));
  };
  const loadMore = async (): Promise<void> => {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // A refresh that is under way is waited for, not cancelled.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <FlashList
      data={items}
      contentContainerStyle={{ ...CONTENT, paddingBottom: GUTTER + dockHeight }}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      refreshControl={
        <RefreshControl
          refreshing={isPulling && isOnline}
          onRefresh={pull}
          tintColor={action}
          colors={[action]}
          progressBackgroundColor={card}
        />
      }
      onEndReached={() => void loadMore()}
      onEndReachedThreshold={3}
      ListHeaderComponent={
        <View className={header || query.error ? 'gap-3 pb-3' : ''}>
          {query.data && !query.isFetchNextPageError && <StaleBanner query={query} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className="grow">{query.data ? empty : <NotLoaded query={query} skeleton={skeleton} />}</View>
      }
      ListFooterComponent={
        <View className="pt-3">
          {query.isFetchNextPageError && !query.isPaused && <ProblemBanner problem={query.error} onRetry={loadMore} />}
          {query.isFetchingNextPage && (
            <Skeleton>
              <SkeletonBlock className="h-16 rounded-lg" />
            </Skeleton>
          )}
          {items.length > 0 && !query.hasNextPage && footer}
        </View>
      }
      {...rest}
    />
  );
}
