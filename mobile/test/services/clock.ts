import type { Clock } from '../../services/device/types';

/** Time that passes only when a test says so. Timers run on elapsed time, as real ones do. */
export class FakeClock implements Clock {
  private elapsed = 0;
  private timers = new Set<{ at: number; task(): void }>();

  constructor(private origin: number) {}

  now = () => this.origin + this.elapsed;

  after = (milliseconds: number, task: () => void) => {
    const timer = { at: this.elapsed + milliseconds, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Runs the timers that fall due, and lets `settle` finish what each one starts. */
  async advance(milliseconds: number, settle: () => Promise<void>) {
    const end = this.elapsed + milliseconds;
    for (;;) {
      await settle();
      const due = [...this.timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at)[0];
      if (!due) break;
      this.timers.delete(due);
      this.elapsed = due.at;
      due.task();
    }
    this.elapsed = end;
  }
}
