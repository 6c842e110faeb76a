import { useSyncExternalStore } from 'react';
import type { Observable } from '@/services/observable';

export function useObservable<Value>({ subscribe, get }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
