// Holds back new cars that would move the rows under the reader, or land out of sight.
import { useEffect, useMemo, useRef, useState } from 'react';
import { latestOf, useOpenListing } from './useCarList';

const NEAR_TOP = 80;

/** `cars` is from useCarList. Give `listProps` to the CarListScreen. */
export function useArrivals({ view, known, list, updatedAt }) {
  const ref = useRef(null);
  const open = useOpenListing();
  const [isScrolled, setIsScrolled] = useState(false);
  const [hold, setHold] = useState(null);
  const [revealed, setRevealed] = useState(null);

  const holds = isScrolled || Boolean(view.sort);
  const holdFromNow = () => setHold({ view, since: latestOf(known, updatedAt) });
  if (hold && (!holds || hold.view !== view || list.refreshing)) setHold(null);
  if (!hold && holds && !list.loading && !list.refreshing) holdFromNow();

  const { items, arrivals } = useMemo(() => {
    const isArrival = ({ publishedAt }) => Boolean(hold) && publishedAt > hold.since;
    const earlier = list.items.filter((car) => !isArrival(car));
    if (earlier.length === 0) return { items: list.items, arrivals: [] };
    return { items: earlier, arrivals: known.filter(isArrival) };
  }, [list.items, known, hold]);

  useEffect(() => {
    if (revealed) ref.current.showRow(revealed.index);
  }, [revealed]);

  function reveal() {
    const index = list.items.indexOf(arrivals[0]);
    holdFromNow();
    // A car that sorts below the rows that have loaded has no row to go to.
    if (index < 0) open(arrivals[0]);
    else setRevealed({ index });
  }

  function onScroll(event) {
    setIsScrolled(event.nativeEvent.contentOffset.y > NEAR_TOP);
    list.onScroll(event);
  }

  return { count: arrivals.length, reveal, listProps: { ref, items, onScroll } };
}
