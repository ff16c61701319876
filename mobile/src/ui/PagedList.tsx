import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import type { PagedRead } from '@/api';
import { useIsOnline } from '@/lib';
import { GUTTER } from '@/theme';
import { ProblemBanner } from './Callout';
import { Box } from './elements';
import { NotLoaded, StaleBanner } from './Loaded';
import { Bone, Skeleton } from './Placeholder';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'drawDistance' | 'onEndReachedThreshold'
> {
  list: PagedRead<Item, unknown>;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
}

const PADDING = { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER };
// Otherwise an item that arrives at the top would be added out of sight.
const STAY_PUT = { disabled: true };

// FlashList ignores `gap`.
const Gap = (): ReactNode => <Box className="h-3" />;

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
  const isOnline = useIsOnline();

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
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      refreshing={isPulling && isOnline}
      onRefresh={pull}
      onEndReached={() => void loadMore()}
      onEndReachedThreshold={3}
      ListHeaderComponent={
        <Box className={header || query.error ? 'gap-3 pb-3' : ''}>
          {query.data && !query.isFetchNextPageError && <StaleBanner query={query} />}
          {header}
        </Box>
      }
      ListEmptyComponent={<Box>{query.data ? empty : <NotLoaded query={query} skeleton={skeleton} />}</Box>}
      ListFooterComponent={
        <Box className="pt-3">
          {query.isFetchNextPageError && !query.isPaused && <ProblemBanner problem={query.error} onRetry={loadMore} />}
          {query.isFetchingNextPage && (
            <Skeleton>
              <Bone className="h-16 rounded-lg" />
            </Skeleton>
          )}
          {items.length > 0 && !query.hasNextPage && footer}
        </Box>
      }
      {...rest}
    />
  );
}
