import type { Failure } from '../api/failure';
import { UNTRIED, refusedAs, type Delivery } from './items';

/** The wait after each failure but the last. */
const WAITS_MS = [5_000, 30_000, 120_000, 120_000];

const LONGEST_WAIT_MS = 15 * 60_000;

/** A time further off than any wait was set before the clock was put back, and has passed. */
export function waitLeft({ notBefore }: Delivery, now: number): number {
  return notBefore - now > LONGEST_WAIT_MS ? 0 : Math.max(notBefore - now, 0);
}

export function afterFailure<Parcel extends Delivery>(
  parcel: Parcel,
  { code, details }: Failure,
  now: number,
): Parcel {
  if (code === 'rate_limited') {
    const told = Math.min(details.retryAfterMs ?? 0, LONGEST_WAIT_MS);
    return { ...parcel, lastError: code, notBefore: now + told };
  }
  if (code !== 'network' && code !== 'internal') return { ...parcel, ...refusedAs(code) };
  const wait = WAITS_MS[parcel.attempts];
  return {
    ...parcel,
    state: wait === undefined ? 'failed' : 'waiting',
    attempts: parcel.attempts + 1,
    lastError: code,
    notBefore: now + (wait ?? 0),
  };
}

/** On a reconnect or a return to the app: no more waiting, and a new round if the network was at fault. */
export function afterWake<Parcel extends Delivery>(parcel: Parcel): Parcel {
  if (parcel.state === 'sent' || parcel.state === 'refused') return parcel;
  if (parcel.lastError === 'network') return { ...parcel, ...UNTRIED, lastError: 'network' };
  return parcel.lastError === 'internal' ? { ...parcel, notBefore: 0 } : parcel;
}

export function afterRetry<Parcel extends Delivery>(parcel: Parcel): Parcel {
  return parcel.state === 'sent' ? parcel : { ...parcel, ...UNTRIED };
}
