import { useEffect, useState } from 'react';
import { onServerClockChange, serverNow } from './serverClock';

const TICK_MS = 30_000;

/** The server's time, kept current, so that an offer or a viewing runs out on screen even with no connection. */
export function useServerNow(): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, TICK_MS);
    const stopFollowing = onServerClockChange(tick);
    return () => {
      clearInterval(timer);
      stopFollowing();
    };
  }, []);
  return now;
}
