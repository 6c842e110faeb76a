import { delMany, get, keys, set } from 'idb-keyval';
import { openDurableStore } from './indexedDb';
import type { Files } from './types';

const store = openDurableStore('janitorial-files');
const objectUrls = new Map<string, string>();

// Bytes, not Blobs: Safari can't store a Blob in a private window.
async function readPhoto(path: string): Promise<Blob | null> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(path, store);
  return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
}

export const files: Files = {
  readText: async (path) => (await get<string>(path, store)) ?? null,
  write: (path, content) => set(path, content, store),
  async adopt(temporaryUri, path) {
    const response = await fetch(temporaryUri);
    await set(path, new Uint8Array(await response.arrayBuffer()), store);
    URL.revokeObjectURL(temporaryUri);
  },
  async displayUri(path) {
    const photo = objectUrls.has(path) ? null : await readPhoto(path);
    if (photo && !objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(photo));
    return objectUrls.get(path) ?? null;
  },
  uploadPart: readPhoto,
  list: async (folder) =>
    (await keys<string>(store)).filter((path) => path.startsWith(`${folder}/`)),
  async remove(paths) {
    if (paths.length > 0) await delMany(paths, store);
    for (const path of paths) {
      URL.revokeObjectURL(objectUrls.get(path) ?? '');
      objectUrls.delete(path);
    }
  },
};
