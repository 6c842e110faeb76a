export interface Observable<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export interface WritableObservable<Value> extends Observable<Value> {
  set(value: Value): void;
}

/** State that lives outside the Redux store: it outlasts a member, or is too large to freeze. */
export function observable<Value>(initial: Value): WritableObservable<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (value === current) return;
      current = value;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
