import { createAccount } from '../../services/account/account';
import type { Clock, Device } from '../../services/device/types';
import { App } from './app';
import { Disk } from './disk';
import { Link } from './network';
import { Locks, Process } from './process';
import type { World } from './world';

/** A phone, or a browser when it is opened twice. */
export class Phone {
  readonly disk = new Disk();
  readonly link: Link;
  /** How far the phone's clock is from the true time. */
  clockError = 0;
  firstScreen = Promise.resolve();
  private locks = new Locks();
  private isHintedOnline = true;
  private hintListeners = new Set<(isConnected: boolean) => void>();
  private foregroundListeners = new Set<() => void>();

  constructor(readonly world: World) {
    this.link = new Link(world.wire, world.clock);
  }

  private deviceFor(process: Process): Device {
    const listen = <Listener>(listeners: Set<Listener>, listener: Listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    };
    const clock: Clock = {
      now: () => this.world.clock.now() + this.clockError,
      after: (milliseconds, task) => this.world.clock.after(milliseconds, process.whileAlive(task)),
    };
    return {
      ...this.disk.seenBy(process),
      serverUrl: 'http://127.0.0.1',
      firstScreen: this.firstScreen,
      httpAdapter: this.link.adapterOf(process),
      clock,
      withLock: this.locks.heldBy(process),
      newId: this.world.newId,
      signals: {
        onNetworkHint: (listener) => {
          listener(this.isHintedOnline);
          return listen(this.hintListeners, process.whileAlive(listener));
        },
        onForeground: (listener) => listen(this.foregroundListeners, process.whileAlive(listener)),
      },
    };
  }

  /** A cold start. It answers as soon as the first screen could be drawn. */
  async launch() {
    const process = new Process();
    const app = new App(this, process, createAccount(this.deviceFor(process)));
    await Promise.race([app.account.start(), process.death]);
    return app;
  }

  /** A cold start, and all that follows from it without time passing. */
  async open() {
    const app = await this.launch();
    await this.world.settle();
    return app;
  }

  /** What the system says about the network, true or not. */
  hint(isConnected: boolean) {
    this.isHintedOnline = isConnected;
    [...this.hintListeners].forEach((listener) => listener(isConnected));
  }

  goOffline() {
    this.link.isUp = false;
    this.hint(false);
  }

  goOnline() {
    this.link.isUp = true;
    this.hint(true);
    return this.world.settle();
  }

  foreground() {
    [...this.foregroundListeners].forEach((listener) => listener());
    return this.world.settle();
  }
}
