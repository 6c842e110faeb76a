import type { WithLock } from './types';

export function createLocks(): WithLock {
  return async (name, task) => await navigator.locks.request(name, task);
}
