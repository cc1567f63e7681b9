// Reads the server's clock as a window runs out, and redraws only when the reading changes.
import { MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { useCallback, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffset } from '../store/connectionSlice';

/** `read(now)` must give a string, number or boolean. */
export function useCountdown(closesAt, read) {
  const offset = useSelector(selectClockOffset);

  const subscribe = useCallback(
    (onTick) => {
      let timer;
      function tick() {
        onTick();
        const left = Date.parse(closesAt) - offset - Date.now();
        const step = left > MINUTE ? MINUTE : SECOND;
        if (left > 0) timer = setTimeout(tick, left % step || step);
      }
      tick();
      return () => clearTimeout(timer);
    },
    [closesAt, offset],
  );

  return useSyncExternalStore(subscribe, () => read(Date.now() + offset));
}

export const useQuotingOpen = (listing) =>
  useCountdown(listing.closesAt, (now) => isQuotingOpen(listing, now));
