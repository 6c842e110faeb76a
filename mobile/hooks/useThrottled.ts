import { useEffect, useRef, useState } from 'react';

/** Follows a value at once, but then not again until the pause is over. */
export function useThrottled<Value>(value: Value, pauseMs: number): Value {
  const [shown, setShown] = useState(value);
  const shownAt = useRef(-Infinity);
  useEffect(() => {
    if (value === shown) return;
    const timer = setTimeout(
      () => {
        shownAt.current = performance.now();
        setShown(value);
      },
      Math.max(0, shownAt.current + pauseMs - performance.now()),
    );
    return () => clearTimeout(timer);
  }, [value, shown, pauseMs]);
  return shown;
}
