import { createStore, type UseStore } from 'idb-keyval';

const STORE = 'entries';

/** A browser store whose writes are flushed to disk before they count as done. */
export function openDurableStore(name: string): UseStore {
  const withStore = createStore(name, STORE);
  return (mode, task) =>
    withStore('readonly', ({ transaction: { db } }) =>
      task(db.transaction(STORE, mode, { durability: 'strict' }).objectStore(STORE)),
    );
}
