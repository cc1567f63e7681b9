// The chosen queue of threads, the count of each queue, and a search that looks through them all.
import { useState } from 'react';
import { SAFETY_POLL } from '../../constants/intake';
import { intakeApi } from '../../store/intakeApi';
import { useFreshWhileSeen } from '../useFreshWhileSeen';
import { usePagedList } from '../usePagedList';
import { useDebounced } from '../useSearch';

const isAboutThreads = ({ topic }) => topic === 'thread';

export function useThreadQueue() {
  const [chosen, setChosen] = useState('all');
  const [search, setSearch] = useState('');
  const settled = useDebounced(search.trim());
  const q = (search && settled) || undefined;
  const name = q ? 'all' : chosen;
  const query = intakeApi.useIntakeThreadsInfiniteQuery({ queue: name, q }, SAFETY_POLL);
  const list = usePagedList(query);
  const counts = query.data?.pages[0].counts;

  // Waiting choices stay at the top of All, however many texts have come since.
  const pinsChoices = name === 'all' && !q && counts?.choice > 0;
  const choices = intakeApi.useIntakeThreadsInfiniteQuery(
    { queue: 'choice' },
    { ...SAFETY_POLL, skip: !pinsChoices },
  );
  useFreshWhileSeen(query.refetch, isAboutThreads);
  useFreshWhileSeen(choices.refetch, (event) => pinsChoices && isAboutThreads(event));

  const pinned = (pinsChoices && choices.currentData?.pages[0].items) || [];
  const others = list.items.filter(({ phone }) => !pinned.some((top) => top.phone === phone));

  return {
    name,
    search,
    setSearch,
    searching: Boolean(q),
    counts,
    list: { ...list, items: [...pinned, ...others] },
    choose(next) {
      setChosen(next);
      setSearch('');
    },
  };
}
