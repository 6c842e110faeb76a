import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { inBackground } from '@/services/tasks';

/** Tabs stay mounted, so a screen refreshes each time it comes into view, and on a reconnect. */
export function useWhenShown(refresh: () => Promise<unknown> | void): void {
  const { connection } = useAccount();
  const isFocused = useIsFocused();
  const latest = useRef(refresh);
  useEffect(() => {
    latest.current = refresh;
  });
  useEffect(() => {
    if (!isFocused) return;
    const run = (): void => inBackground(Promise.resolve(latest.current()));
    run();
    return connection.onWake(run);
  }, [connection, isFocused]);
}
