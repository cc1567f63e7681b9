// One of the dealer's lists: its listings, how fresh they are, and how to load more.
import { SECOND } from '@dealer-car-buying/rules/durations';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { selectClockOffset, selectOffline } from '../../store/connectionSlice';
import { selectRequest, selectView, selectViewItems } from '../../store/listings/selectors';
import { extendView, reloadView } from '../../store/listings/viewThunks';
import { FAILURES } from '../../utils/failures';
import { useOffline } from '../useOffline';
import { useFreshView } from './useFreshView';

// The stream says nothing of rivals' quotes, so their count is fetched on coming back to a list.
const FRESH_FOR_MS = 30 * SECOND;

function useReloadOnReturn(filter) {
  const store = useStore();

  useFocusEffect(
    useCallback(() => {
      const state = store.getState();
      if (selectOffline(state) || selectRequest(state, filter)?.busy) return;
      const updatedAt = Date.parse(selectView(state, filter)?.updatedAt);
      const age = Date.now() + selectClockOffset(state) - updatedAt;
      if (age > FRESH_FOR_MS) store.dispatch(reloadView(filter));
    }, [store, filter]),
  );
}

/** `filter` must keep its identity between renders. `list` holds the props of a List. */
export function useListingView(filter) {
  const dispatch = useDispatch();
  const offline = useOffline();
  const items = useSelector((state) => selectViewItems(state, filter), shallowEqual);
  const view = useSelector((state) => selectView(state, filter));
  const wholeTab = useSelector((state) => selectView(state, { tab: filter.tab }));
  const { busy, error } = useSelector((state) => selectRequest(state, filter)) ?? {};
  const [refreshing, setRefreshing] = useState(false);
  useFreshView(filter);
  useReloadOnReturn(filter);

  const offlineError = wholeTab ? undefined : FAILURES.unreachable;
  return {
    offline,
    updatedAt: (view ?? wholeTab)?.updatedAt,
    summary: (view ?? wholeTab)?.summary,
    list: {
      items,
      refreshing,
      loading: !view && !error && !offline,
      loadingMore: busy === 'more',
      error: offline ? offlineError : error,
      onRefresh: async () => {
        setRefreshing(true);
        await dispatch(reloadView(filter));
        setRefreshing(false);
      },
      onEndReached: () => offline || dispatch(extendView(filter)),
    },
  };
}
