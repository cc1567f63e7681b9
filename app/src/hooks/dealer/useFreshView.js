// Loads a view whenever it is outdated and the server can be reached.
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOutdated } from '../../store/listings/selectors';
import { reloadViewIfOutdated } from '../../store/listings/viewThunks';
import { useOffline } from '../useOffline';

/** `filter` must keep its identity between renders. */
export function useFreshView(filter) {
  const dispatch = useDispatch();
  const offline = useOffline();
  const outdated = useSelector((state) => selectIsOutdated(state, filter));

  useEffect(() => {
    if (outdated && !offline) dispatch(reloadViewIfOutdated(filter));
  }, [dispatch, filter, outdated, offline]);
}
