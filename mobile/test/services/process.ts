import type { WithLock } from '../../services/device/types';

export const never = <Value>() => new Promise<Value>(() => undefined);

/** One run of the app, or one browser tab. Once it is killed, nothing that it waits for happens. */
export class Process {
  isAlive = true;
  private die = () => {};
  readonly death = new Promise<void>((resolve) => (this.die = resolve));

  kill() {
    this.isAlive = false;
    this.die();
  }

  /** A listener that is deaf after the kill. */
  whileAlive<Args extends unknown[]>(listener: (...args: Args) => void) {
    return (...args: Args) => void (this.isAlive && listener(...args));
  }
}

/** Locks that the processes of one device share. A killed holder lets go, as with Web Locks. */
export class Locks {
  private tails = new Map<string, Promise<unknown>>();

  heldBy(process: Process): WithLock {
    return <Result>(name: string, task: () => Promise<Result>) => {
      const turn = this.tails.get(name) ?? Promise.resolve();
      const work = turn.then(() => (process.isAlive ? task() : never<Result>()));
      const end = turn.then(() => Promise.race([work.catch(() => undefined), process.death]));
      this.tails.set(name, end);
      return work;
    };
  }
}
