// Holds back cars that arrive while the list is scrolled, so that nothing moves under the reader.
import { useMemo, useRef, useState } from 'react';

const NEAR_TOP = 80;

/** `updatedAt` is the server's time of the list. Give `listProps` to the List. */
export function useHeldArrivals(items, updatedAt) {
  const ref = useRef(null);
  const [heldSince, setHeldSince] = useState(null);

  const shown = useMemo(() => {
    const earlier = items.filter(({ publishedAt }) => !heldSince || publishedAt <= heldSince);
    return earlier.length > 0 ? earlier : items;
  }, [items, heldSince]);

  const onScroll = ({ nativeEvent: { contentOffset } }) => {
    setHeldSince(contentOffset.y > NEAR_TOP ? (heldSince ?? updatedAt) : null);
  };

  return {
    count: items.length - shown.length,
    reveal() {
      ref.current.scrollToOffset({ offset: 0, animated: false });
      setHeldSince(null);
    },
    listProps: { ref, items: shown, onScroll },
  };
}
