import { useEffect, useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';

const TICK_MS = 60_000;

/** The time to the minute, so that ages and "today" stay right on a screen left open. */
export function useNow(): Date {
  const { signals } = useAccount().device;
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setInterval(tick, TICK_MS);
    const stopListening = signals.onForeground(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [signals]);
  return now;
}
