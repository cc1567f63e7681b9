// Turns the result of a paged query into the props of a List.
import { useMemo, useState } from 'react';

export function usePagedList(query) {
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const [refreshing, setRefreshing] = useState(false);
  // The previous filter's rows stay while the next ones load, but not once those have failed.
  const shown = error ? currentData : data;
  const items = useMemo(() => shown?.pages.flatMap((page) => page.items) ?? [], [shown]);

  return {
    items,
    error,
    refreshing,
    loading: !shown && isFetching,
    loadingMore: query.isFetchingNextPage,
    onRefresh: async () => {
      setRefreshing(true);
      await refetch();
      setRefreshing(false);
    },
    onEndReached: () => hasNextPage && !isFetching && !error && fetchNextPage(),
  };
}
