// AsyncStorage is localStorage on the web, which reaches the disk seconds after a write.
import { delMany, getMany, keys, promisifyRequest, setMany } from 'idb-keyval';
import { openDurableStore } from './indexedDb';
import type { KeyValues } from './types';

const store = openDurableStore('janitorial-values');
const otherTabs = new BroadcastChannel('janitorial-values');

export const keyValues: KeyValues = {
  keys: () => keys<string>(store),
  async getMany(wanted) {
    const values = await getMany<string | undefined>(wanted, store);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  getAll: (prefix) =>
    store('readonly', async (entries) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [names, values] = await Promise.all([
        promisifyRequest(entries.getAllKeys(range)),
        promisifyRequest<string[]>(entries.getAll(range)),
      ]);
      return names.map((key, index) => [key as string, values[index]!]);
    }),
  async setMany(entries) {
    if (entries.length === 0) return;
    await setMany(entries, store);
    otherTabs.postMessage(entries.map(([key]) => key));
  },
  async removeMany(unwanted) {
    if (unwanted.length === 0) return;
    await delMany(unwanted, store);
    otherTabs.postMessage(unwanted);
  },
  onOutsideChange(listener) {
    const onMessage = ({ data }: MessageEvent<string[]>): void => listener(data);
    otherTabs.addEventListener('message', onMessage);
    return () => otherTabs.removeEventListener('message', onMessage);
  },
};
