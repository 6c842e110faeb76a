import type { Failure } from '../api/failure';
import { UNTRIED, refusedAs, type Delivery } from './items';

/** The wait after each failure but the last. */
const WAITS_MS = [5_000, 30_000, 120_000, 120_000];

export function afterFailure<Parcel extends Delivery>(
  parcel: Parcel,
  { code, details }: Failure,
  now: number,
): Parcel {
  if (code === 'rate_limited') {
    return { ...parcel, lastError: code, notBefore: now + (details.retryAfterMs ?? 0) };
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
