// The time on the server's clock, in milliseconds, which ticks while the component is mounted.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffset } from '../store/connectionSlice';

export function useServerNow(tickMs = MINUTE) {
  const offset = useSelector(selectClockOffset);
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);

  return deviceNow + offset;
}
