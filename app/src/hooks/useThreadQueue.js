// The chosen queue of threads, the count of each queue, and a search that looks through them all.
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SAFETY_POLL } from '../constants/intake';
import { useIntakeThreadsInfiniteQuery } from '../store/intakeApi';
import { selectUnsentReplies } from '../store/unsentRepliesSlice';
import { useDebounced } from './useDebounced';
import { usePagedList } from './usePagedList';

const SEARCH_PAUSE_MS = 250;

export function useThreadQueue() {
  const [chosen, setChosen] = useState('all');
  const [search, setSearch] = useState('');
  const settled = useDebounced(search.trim(), SEARCH_PAUSE_MS);
  const q = (search && settled) || undefined;
  const name = q ? 'all' : chosen;
  const query = useIntakeThreadsInfiniteQuery({ queue: name, q }, SAFETY_POLL);

  return {
    name,
    search,
    setSearch,
    searching: Boolean(q),
    counts: query.data?.pages[0].counts,
    list: usePagedList(query),
    unsentReplies: useSelector(selectUnsentReplies),
    choose(next) {
      setChosen(next);
      setSearch('');
    },
  };
}
