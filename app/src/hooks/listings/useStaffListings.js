// The list of listings for staff, with its filters and their counts.
import { useEffect, useRef, useState } from 'react';
import { staffListingApi } from '../../store/staffListingApi';
import { useFreshWhileSeen } from '../useFreshWhileSeen';
import { usePagedList } from '../usePagedList';
import { useDebounced } from '../useSearch';

// A listing can come to need attention just because time has passed, which no event announces.
const RECOUNT = { pollingInterval: 60_000 };

/** How many listings are under way, and how many need attention. */
export const useListingCounts = ({ skip = false } = {}) =>
  staffListingApi.useStaffListingCountsQuery(undefined, { ...RECOUNT, skip });

export function useStaffListings() {
  const counts = useListingCounts();
  const attentionCount = counts.data?.attention;
  // The first count settles which list opens, so that it never switches under the reader later.
  const [opensOnAttention, setOpensOnAttention] = useState(null);
  if (opensOnAttention === null && counts.data) setOpensOnAttention(attentionCount > 0);
  const [chosen, setChosen] = useState(null);
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  // Until a chip is chosen, a search looks through everything.
  const status = chosen ? chosen.status : opensOnAttention && !q ? 'attention' : undefined;
  const query = staffListingApi.useStaffListingsInfiniteQuery({ status, q });
  const list = usePagedList(query);
  const { refetch } = query;
  useFreshWhileSeen(refetch, ({ topic, isRaise, listingId }) =>
    isRaise && listingId ? list.items.some(({ id }) => id === listingId) : topic !== 'thread',
  );

  // Time alone can add a row, and only the count is polled.
  const lastCount = useRef(attentionCount);
  useEffect(() => {
    if (lastCount.current < attentionCount) refetch();
    lastCount.current = attentionCount;
  }, [refetch, attentionCount]);

  function onRefresh() {
    counts.refetch();
    return list.onRefresh();
  }

  const setStatus = (next) => setChosen({ status: next });
  return {
    list: { ...list, onRefresh },
    filters: { counts: counts.data, status, setStatus, search, setSearch },
    isSearching: Boolean(q),
  };
}
