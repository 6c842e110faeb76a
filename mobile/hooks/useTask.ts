import { useRef, useState } from 'react';
import { failureCodeOf, type FailureCode } from '@/services/api/failure';

export interface Task {
  /** Does nothing while an earlier run is under way, so a double tap counts once. */
  run(work: () => Promise<unknown>): Promise<void>;
  isBusy: boolean;
  failure: FailureCode | null;
}

/** Something that the user starts and waits for. */
export function useTask(): Task {
  const isRunning = useRef(false);
  const [state, setState] = useState<Omit<Task, 'run'>>({ isBusy: false, failure: null });

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, failure: null });
    const failure = await work().then(() => null, failureCodeOf);
    isRunning.current = false;
    setState({ isBusy: false, failure });
  }

  return { run, ...state };
}
