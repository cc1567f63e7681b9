// New's search and sort. They live in the store so that "Next car" follows the same order.
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectNewView } from '../../store/listings/selectors';
import { snapshotActions } from '../../store/listings/snapshotSlice';
import { useSearch } from './useSearch';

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
