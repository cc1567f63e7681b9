// A control ignores taps for a moment after it has appeared, moved or changed what it does, so
// that the second half of a double tap cannot act on something that nobody has read.
import { useEffect, useState } from 'react';

const GUARD_MS = 500;

/**
 * True while taps are to be ignored: after mounting, and after each change of `guardKey`.
 * The key is text or a number. A constant guards only the mounting, and undefined guards nothing.
 */
export function useTapGuard(guardKey) {
  const [guard, setGuard] = useState({ guardKey, isUp: true });
  if (guard.guardKey !== guardKey) setGuard({ guardKey, isUp: true });

  useEffect(() => {
    if (guardKey === undefined) return undefined;
    const timer = setTimeout(() => setGuard({ guardKey, isUp: false }), GUARD_MS);
    return () => clearTimeout(timer);
  }, [guardKey]);

  return guardKey !== undefined && guard.isUp;
}
