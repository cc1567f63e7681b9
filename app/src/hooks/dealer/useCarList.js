// One of the dealer's lists: its cars, how fresh they are, and how to load more.
import { SECOND } from '@dealer-car-buying/rules/durations';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { probeServer } from '../../store/clientListener';
import { catchUp, showTab } from '../../store/listings/followServer';
import { listingsApi, NOT_ON_RECONNECT } from '../../store/listings/listingsApi';
import {
  selectAsOf,
  selectCarsIn,
  selectFreshness,
  selectHiddenSince,
  selectNewView,
  selectTab,
} from '../../store/listings/selectors';
import { snapshotActions } from '../../store/listings/snapshotSlice';
import { orderOf } from '../../store/listings/views';
import { FAILURES } from '../../utils/failures';
import { useOffline } from '../useConnection';
import { useSearch } from '../useSearch';

const FRESH_FOR_MS = 30 * SECOND;
// On a weak signal the next page needs a long head start.
const SCREENS_LOADED_AHEAD = 3;

/** When the last of `cars` went live, or `since` if that is later. */
export const latestOf = (cars, since = '') =>
  cars.reduce((latest, { publishedAt }) => (publishedAt > latest ? publishedAt : latest), since);

const countUpTo = (cars, last, compare) => cars.findLastIndex((car) => compare(car, last) <= 0) + 1;

const useFirst = (cars, count) => useMemo(() => cars.slice(0, count), [cars, count]);

/**
 * The device may hold cars from anywhere in a list, so the rows stop where the pages have reached.
 * A reload brings only the first page, and the rows below it stay until scrolling renews them.
 */
function useRows(view, lastPage) {
  const known = useSelector((state) => selectCarsIn(state, view), shallowEqual);
  const compare = orderOf(view, useSelector(selectAsOf));
  const end = lastPage?.items.at(-1);
  const [furthest, setFurthest] = useState({});
  const isFurther = end && (furthest.view !== view || compare(end, furthest.car) > 0);
  if (isFurther) setFurthest({ view, car: end });

  const countTo = (car) => (lastPage?.nextCursor ? countUpTo(known, car, compare) : known.length);
  const items = useFirst(known, countTo(isFurther ? end : furthest.car));
  return { known, items, loadedCount: countTo(end) };
}

/** `view` must keep its identity between renders. `list` holds the props of a List. */
export function useCarList(view) {
  const dispatch = useDispatch();
  const offline = useOffline();
  const skip = useSelector((state) => selectFreshness(state, view.tab)) === 'behind';
  const query = listingsApi.useCarsInfiniteQuery(view, {
    ...NOT_ON_RECONNECT,
    refetchOnMountOrArgChange: FRESH_FOR_MS / SECOND,
    skip,
  });
  const { currentData, error, isFetching, hasNextPage } = query;
  const [firstPage, lastPage] = [currentData?.pages[0], currentData?.pages.at(-1)];
  const { known, items, loadedCount } = useRows(view, lastPage);
  const wholeTab = useSelector((state) => selectTab(state, view.tab));
  const hiddenSince = useSelector(
    (state) => (firstPage && view.filter ? selectHiddenSince(state, view, firstPage.now) : []),
    shallowEqual,
  );
  const [refreshing, setRefreshing] = useState(false);
  useFocusEffect(useCallback(() => void dispatch(showTab(view.tab)), [dispatch, view.tab]));

  const loadMore = () => hasNextPage && !skip && !isFetching && !error && query.fetchNextPage();

  async function refresh() {
    setRefreshing(true);
    if (offline) await probeServer();
    else await (skip ? dispatch(catchUp([view.tab])) : query.refetch());
    setRefreshing(false);
  }

  const offlineError = wholeTab ? undefined : FAILURES.unreachable;
  return {
    view,
    offline,
    known,
    updatedAt: firstPage?.now ?? wholeTab?.updatedAt,
    summary: firstPage?.summary ?? (view.month ? undefined : wholeTab?.summary),
    hiddenCount: firstPage && firstPage.hiddenCount + hiddenSince.length,
    countedAt: latestOf(hiddenSince, firstPage?.now),
    list: {
      items,
      refreshing,
      loading: !firstPage && !error && !offline,
      loadingMore: query.isFetchingNextPage,
      error: offline ? offlineError : error,
      onRefresh: refresh,
      onEndReached: () => loadedCount >= items.length && loadMore(),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const ahead = contentOffset.y + layoutMeasurement.height * SCREENS_LOADED_AHEAD;
        if ((ahead / contentSize.height) * items.length >= loadedCount) loadMore();
      },
    },
  };
}

/** New's search and sort. They live in the store so that "Next car" follows the same order. */
export function useNewView() {
  const dispatch = useDispatch();
  const view = useSelector(selectNewView);
  const { q, search } = useSearch(view.q);

  useEffect(() => {
    dispatch(snapshotActions.newChoicesChanged({ q }));
  }, [dispatch, q]);

  const setSort = (sort) => dispatch(snapshotActions.newChoicesChanged({ sort }));
  return { view, search, setSort };
}

/**
 * Opens a listing's detail. The function keeps its identity, so that memoised cards stay still.
 * `from` names the list that "Next car" is to follow, when that is not New.
 */
export function useOpenListing(from) {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => navigation.navigate('ListingDetail', { id, ...(from && { from }) }),
    [navigation, from],
  );
}
