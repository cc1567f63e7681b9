// The list of listings for staff, with its filters and the counts above it.
import { useState } from 'react';
import { staffListingApi } from '../../store/staffListingApi';
import { useDebounced } from '../useDebounced';
import { usePagedList } from '../usePagedList';

export function useStaffListings() {
  const [status, setStatus] = useState();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  const list = usePagedList(staffListingApi.useStaffListingsInfiniteQuery({ status, q }));
  const counts = staffListingApi.useStaffListingCountsQuery();

  function onRefresh() {
    counts.refetch();
    return list.onRefresh();
  }

  return {
    list: { ...list, onRefresh },
    filters: { counts: counts.data, status, setStatus, search, setSearch },
    isFiltered: Boolean(status || q),
  };
}
