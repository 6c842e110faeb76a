import type { Output } from './context';

export interface Tasks {
  /** Does work that no caller waits for, and logs its failure. */
  start(name: string, work: () => Promise<unknown>): void;
  /** As `start`, but one run at a time: calls that come during a run share the next one. */
  request(name: string, work: () => Promise<unknown>): void;
  idle(): Promise<void>;
  /** Takes no more work, and waits for what is under way. */
  stop(): Promise<void>;
}

export function createTasks(output: Output): Tasks {
  const underWay = new Set<Promise<unknown>>();
  const isWantedAgain = new Map<string, boolean>();
  let isStopped = false;

  function start(name: string, work: () => Promise<unknown>): void {
    if (isStopped) return;
    const task = work()
      .catch((error: unknown) => output.error(`${name} failed: ${String(error)}`))
      .finally(() => underWay.delete(task));
    underWay.add(task);
  }

  function request(name: string, work: () => Promise<unknown>): void {
    const isRunning = isWantedAgain.has(name);
    isWantedAgain.set(name, isRunning);
    if (isRunning) return;
    start(name, () =>
      work().finally(() => {
        const runsAgain = isWantedAgain.get(name);
        isWantedAgain.delete(name);
        if (runsAgain) request(name, work);
      }),
    );
  }

  async function idle(): Promise<void> {
    while (underWay.size > 0) await Promise.all(underWay);
  }

  return {
    start,
    request,
    idle,
    stop() {
      isStopped = true;
      return idle();
    },
  };
}
