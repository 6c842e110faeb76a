import { LRUCache } from 'lru-cache';
import { MINUTE } from '../time';
import { ApiError } from './errors';

interface Window {
  start: number;
  calls: number;
}

/** Counts in this instance's memory, so that a read never needs a write. */
export function createRateLimit(callsPerMinute: number): (caller: string, now: Date) => void {
  const windows = new LRUCache<string, Window>({ max: 20_000 });

  return (caller, now) => {
    if (callsPerMinute === 0) return;
    const time = now.getTime();
    let window = windows.get(caller);
    if (!window || Math.abs(time - window.start) >= MINUTE) {
      window = { start: time, calls: 0 };
      windows.set(caller, window);
    }
    if (++window.calls > callsPerMinute) {
      throw new ApiError('rate_limited', { retryAfter: window.start + MINUTE - time });
    }
  };
}
