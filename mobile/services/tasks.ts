/** For work whose failure the screen already shows, or that the next refresh does again. */
export function inBackground(work: Promise<unknown>): void {
  work.catch(() => undefined);
}

/** Calls made while `task` runs share one more run, so each caller sees a run that began after it. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let next: Promise<void> | null = null;
  function run(): Promise<void> {
    if (!running) {
      running = task().finally(() => (running = null));
      return running;
    }
    const runAgain = (): Promise<void> => {
      next = null;
      return run();
    };
    next ??= running.then(runAgain, runAgain);
    return next;
  }
  return run;
}
