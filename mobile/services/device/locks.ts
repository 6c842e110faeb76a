import pLimit, { type LimitFunction } from 'p-limit';
import type { WithLock } from './types';

export function createLocks(): WithLock {
  const queues = new Map<string, LimitFunction>();
  return (name, task) => {
    const queue = queues.get(name) ?? pLimit(1);
    queues.set(name, queue);
    return queue(task);
  };
}
