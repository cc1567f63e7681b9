// Follows a value once it has stopped changing, as for a search being typed.
import { useEffect, useState } from 'react';

export function useDebounced(value, delayMs = 250) {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return settled;
}
