import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import type { PagedRead } from '@/api';
import { useIsOnline } from '@/lib';
import { GUTTER, usePalette } from '@/theme';
import { ProblemBanner } from './Callout';
import { Box } from './elements';
import { NotLoaded, StaleBanner } from './Loaded';
import { Bone, Skeleton } from './Placeholder';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'onEndReachedThreshold'
> {
  list: PagedRead<Item, unknown>;
  /** When this changes, the list starts again from its top. Unlike a new `key`, it keeps the rows for reuse. */
  subject?: string;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
}

const CONTENT = { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER };
// Otherwise an item that arrives at the top would be added out of sight.
const STAY_PUT = { disabled: true };

// FlashList's own figure for a phone. In a browser it would draw twice as far ahead.
const DRAW_DISTANCE = 250;

// FlashList ignores `gap`.
const Gap = (): ReactNode => <Box className="h-3" />;

/** An endless list with pull to refresh, and its loading, empty and failed states. */
export function PagedList<Item>({
  list: { items, query },
  subject,
  empty,
  skeleton,
  header,
  footer,
  ...rest
}: PagedListProps<Item>): ReactNode {
  const [isPulling, setIsPulling] = useState(false);
  const isOnline = useIsOnline();
  const { action, card } = usePalette();
  const rows = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    if (rows.current?.getAbsoluteLastScrollOffset()) rows.current.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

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
      ref={rows}
      data={items}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={STAY_PUT}
      drawDistance={DRAW_DISTANCE}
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
        <Box className={header || query.error ? 'gap-3 pb-3' : ''}>
          {query.data && !query.isFetchNextPageError && <StaleBanner query={query} />}
          {header}
        </Box>
      }
      ListEmptyComponent={
        <Box className="grow">{query.data ? empty : <NotLoaded query={query} skeleton={skeleton} />}</Box>
      }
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
