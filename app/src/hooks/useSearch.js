// Waits for typing to stop before anything is looked up.
import { useEffect, useState } from 'react';

/** Follows a value once it has stopped changing, as for a search being typed. */
export function useDebounced(value, delayMs = 250) {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return settled;
}

/** `search` holds the props of a SearchBox, and `q` follows it once the typing stops. */
export function useSearch(initial = '') {
  const [value, onChange] = useState(initial);
  return { search: { value, onChange }, q: useDebounced(value.trim()) || undefined };
}
