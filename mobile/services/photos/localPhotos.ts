import type { MemberContext } from '../context';

const ORPHAN_AGE_MS = 24 * 3_600_000;

/** A photo that only this device has. */
export interface LocalPhoto {
  id: string;
  path: string;
}

export interface LocalPhotos {
  /** Moves a prepared JPEG to where it outlasts restarts. */
  keep(temporaryUri: string): Promise<LocalPhoto>;
  /** Deletes those of these files that no draft or outbox item lists. */
  release(photos: LocalPhoto[]): Promise<void>;
  /** Deletes files that a kill left behind before anything listed them. */
  sweep(): Promise<void>;
}

export function createLocalPhotos({ device, storage }: MemberContext): LocalPhotos {
  const { files, clock } = device;
  const folder = storage.folders.photos;

  async function removeUnlisted(paths: string[]): Promise<void> {
    if (paths.length === 0) return;
    // Drafts first: a photo moves from a draft to the outbox, so in this order it is never missed.
    const holders = [
      ...(await storage.drafts.read()).values(),
      ...(await storage.outbox.read()).values(),
    ];
    const listed = new Set(holders.flatMap(({ photos }) => photos.map(({ path }) => path)));
    await files.remove(paths.filter((path) => !listed.has(path)));
  }

  return {
    async keep(temporaryUri) {
      const id = device.newId();
      const path = `${folder}/${clock.now()}_${id}.jpg`;
      await storage.keep(() => files.adopt(temporaryUri, path));
      return { id, path };
    },
    release: (photos) => removeUnlisted(photos.map(({ path }) => path)),
    async sweep() {
      // A young file may belong to a form that is open in another tab.
      const ageOf = (path: string): number =>
        clock.now() - parseInt(path.slice(folder.length + 1), 10);
      await removeUnlisted(
        (await files.list(folder)).filter((path) => ageOf(path) > ORPHAN_AGE_MS),
      );
    },
  };
}
