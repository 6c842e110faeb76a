import type { MemberContext } from '../context';
import { watchState } from '../store/store';
import { coalesced, inBackground } from '../tasks';
import type { Delivery, OutboxItem } from './items';
import type { Ledger } from './ledger';
import type { Parcel } from './line';
import { waitLeft } from './retryPolicy';

const DISK_ERROR_PAUSE_MS = 5_000;

export interface LanePlan<Part extends Delivery> {
  name: string;
  inLine(items: OutboxItem[]): Parcel<Part>[];
  /** Makes one attempt, and notes its outcome in the ledger. */
  deliver(parcel: Parcel<Part>): Promise<void>;
}

/** Sends parcels one at a time, oldest first, whenever one is due. One browser tab sends at a time. */
export function startLane<Part extends Delivery>(
  { device, connection, store, member, closed, onClose }: MemberContext,
  ledger: Ledger,
  { name, inLine, deliver }: LanePlan<Part>,
): void {
  const { clock } = device;
  let cancelTimer = (): void => undefined;
  const sendable = (): Parcel<Part>[] =>
    closed.aborted || connection.get() === 'offline' ? [] : inLine(ledger.items());
  const nextDue = (): Parcel<Part> | undefined =>
    sendable().find(({ part }) => waitLeft(part, clock.now()) === 0);

  async function drain(): Promise<void> {
    await ledger.reload();
    for (let parcel = nextDue(); parcel; parcel = nextDue()) {
      // Another tab may have just discarded or held back the item.
      await ledger.reload([parcel.item.id]);
      if (ledger.items().includes(parcel.item)) await deliver(parcel);
    }
  }

  const run = coalesced(async () => {
    cancelTimer();
    let pause = 0;
    try {
      if (nextDue()) await device.withLock(`outbox-${name}-${member().id}`, drain);
    } catch {
      pause = DISK_ERROR_PAUSE_MS;
    }
    const wait = Math.min(...sendable().map(({ part }) => waitLeft(part, clock.now())));
    if (wait < Infinity) cancelTimer = clock.after(Math.max(wait, pause), poke);
  });
  const poke = (): void => inBackground(run());

  onClose(watchState(store, (state) => state.outbox.items, poke));
  onClose(connection.subscribe(poke));
  onClose(() => cancelTimer());
  poke();
}
