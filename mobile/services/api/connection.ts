import type { Device } from '../device/types';
import { observable, type Observable } from '../observable';
import { inBackground } from '../tasks';
import { createApi } from './endpoints';
import type { Failure } from './failure';
import { createHttp } from './http';

const PROBE_INTERVAL_MS = 10_000;

/** `offline` is the system's word. `unreachable` is a network that does not lead to the server. */
export type ConnectionStatus = 'online' | 'unreachable' | 'offline';

export interface Connection extends Observable<ConnectionStatus> {
  noteOutcome(failure: Failure | null): void;
  /** After a failed call: whether it failed because the device has no network. */
  isKnownOffline(): Promise<boolean>;
  /** Tells of a reconnect, and of a return to the foreground. */
  onWake(listener: () => void): () => void;
  stop(): void;
}

export function watchConnection(device: Device): Connection {
  const status = observable<ConnectionStatus>('online');
  const stopped = new AbortController();
  const api = createApi(createHttp(device, { signal: stopped.signal }));
  let isHintedOnline = true;
  let timesReached = 0;
  let probing: Promise<void> | null = null;
  let cancelProbe = (): void => undefined;
  const wakeListeners = new Set<() => void>();
  let rest: { isWakeOwed: boolean; cancel(): void } | null = null;

  // A network that fails some calls flips the status with each one. Waking on every flip
  // would start more calls, without end.
  function wake(): void {
    if (rest) return void (rest.isWakeOwed = true);
    const cancel = device.clock.after(PROBE_INTERVAL_MS, () => {
      const isOwed = rest?.isWakeOwed && status.get() === 'online';
      rest = null;
      if (isOwed) wake();
    });
    rest = { isWakeOwed: false, cancel };
    [...wakeListeners].forEach((listener) => listener());
  }

  function setStatus(next: ConnectionStatus): void {
    cancelProbe();
    if (stopped.signal.aborted) return;
    if (next === 'online') timesReached++;
    else cancelProbe = device.clock.after(PROBE_INTERVAL_MS, () => inBackground(probe()));
    const isBack = next === 'online' && status.get() !== 'online';
    status.set(next);
    if (isBack) wake();
  }

  // One failed call is no outage: the server may dislike just that call.
  function probe(): Promise<void> {
    const reachedBefore = timesReached;
    probing ??= api
      .health()
      .then(
        () => setStatus('online'),
        () => {
          // News since the probe began outranks it. While the server is out of reach, probing goes on.
          if (timesReached !== reachedBefore && status.get() === 'online') return;
          setStatus(isHintedOnline ? 'unreachable' : 'offline');
        },
      )
      .finally(() => (probing = null));
    return probing;
  }

  const stopHints = device.signals.onNetworkHint((isConnected) => {
    if (isConnected === isHintedOnline) return;
    isHintedOnline = isConnected;
    // The system's word of a reconnect is acted on at once.
    rest?.cancel();
    rest = null;
    setStatus(isConnected ? 'online' : 'offline');
  });

  return {
    get: status.get,
    subscribe: status.subscribe,
    noteOutcome(failure) {
      if (failure?.code === 'network') inBackground(probe());
      else setStatus('online');
    },
    async isKnownOffline() {
      if (!isHintedOnline && status.get() !== 'offline') await probe();
      return status.get() === 'offline';
    },
    onWake(listener) {
      wakeListeners.add(listener);
      const stopForeground = device.signals.onForeground(listener);
      return () => {
        wakeListeners.delete(listener);
        stopForeground();
      };
    },
    stop() {
      stopped.abort();
      stopHints();
      cancelProbe();
      rest?.cancel();
    },
  };
}
