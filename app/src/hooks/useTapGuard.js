// A control that has just appeared, moved or changed its meaning ignores taps for a moment, so
// that the second half of a double tap cannot act on something that nobody has read.
import { useEffect, useState } from 'react';

const GUARD_MS = 500;

/** True while taps are to be ignored. `meaning` is text or a number, or undefined for no guard. */
export function useTapGuard(meaning) {
  const [guard, setGuard] = useState({ meaning, isUp: true });
  if (guard.meaning !== meaning) setGuard({ meaning, isUp: true });

  useEffect(() => {
    if (meaning === undefined) return undefined;
    const timer = setTimeout(() => setGuard({ meaning, isUp: false }), GUARD_MS);
    return () => clearTimeout(timer);
  }, [meaning]);

  return meaning !== undefined && guard.isUp;
}
