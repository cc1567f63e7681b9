// New's search and sort. They live in the store so that "Next car" follows the same order.
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { listingActions } from '../../store/listings/listingsSlice';
import { selectNewFilter } from '../../store/listings/selectors';
import { useDebounced } from '../useDebounced';

export function useNewFilter() {
  const dispatch = useDispatch();
  const filter = useSelector(selectNewFilter);
  const [search, setSearch] = useState(filter.q ?? '');
  const q = useDebounced(search.trim()) || undefined;

  useEffect(() => {
    dispatch(listingActions.newFilterChanged({ q }));
  }, [dispatch, q]);

  const setSort = (sort) => dispatch(listingActions.newFilterChanged({ sort }));
  return { filter, search, setSearch, setSort };
}
