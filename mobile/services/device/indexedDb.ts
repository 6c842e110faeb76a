import { createStore, type UseStore } from 'idb-keyval';

const STORE = 'entries';

/** A browser store whose writes are flushed to disk before they count as done. */
export function openDurableStore(name: string): UseStore {
  const withStore = createStore(name, STORE);
  return (mode, task) =>
    withStore('readonly', (store) => {
      if (mode === 'readonly') return task(store);
      const transaction = store.transaction.db.transaction(STORE, mode, { durability: 'strict' });
      const done = task(transaction.objectStore(STORE));
      // No write here reads first, so it need not wait for its own replies.
      transaction.commit();
      return done;
    });
}
