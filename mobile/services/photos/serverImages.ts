import type { PhotoSize } from '../api/endpoints';
import type { MemberContext } from '../context';

export interface ServerImages {
  /** A local address for a photo, which is fetched the first time. Null if it can't be stored. */
  uriOf(photoId: string, size: PhotoSize): Promise<string | null>;
  /** Keeps the thumbnails of cached cases, and full sizes only for the cases that are open. */
  prune(openCaseIds: string[]): Promise<void>;
}

export function createServerImages({
  api,
  device: { files },
  storage,
  store,
  writeCache,
}: MemberContext): ServerImages {
  const underWay = new Map<string, Promise<string | null>>();
  const pathOf = (photoId: string, size: PhotoSize): string =>
    `${storage.folders.images}/${photoId}-${size}.jpg`;

  async function obtain(photoId: string, size: PhotoSize): Promise<string | null> {
    const path = pathOf(photoId, size);
    const stored = await files.displayUri(path);
    if (stored) return stored;
    const bytes = await api.photo(photoId, size);
    await writeCache(() => files.write(path, bytes));
    return files.displayUri(path);
  }

  return {
    uriOf(photoId, size) {
      const path = pathOf(photoId, size);
      const uri = underWay.get(path) ?? obtain(photoId, size).finally(() => underWay.delete(path));
      underWay.set(path, uri);
      return uri;
    },
    async prune(openCaseIds) {
      const stored = await files.list(storage.folders.images);
      const wanted = new Set<string>();
      for (const { summary, timeline } of Object.values(store.getState().cases.entries)) {
        for (const { id } of timeline?.photos ?? []) {
          wanted.add(pathOf(id, 'thumb'));
          if (openCaseIds.includes(summary.id)) wanted.add(pathOf(id, 'full'));
        }
      }
      await files.remove(stored.filter((path) => !wanted.has(path)));
    },
  };
}
