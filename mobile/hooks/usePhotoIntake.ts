import { LIMITS } from '@janitorial/domain';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useMembership } from '@/contexts/MemberContext';
import { failureCodeOf, type FailureCode } from '@/services/api/failure';
import type { LocalPhoto } from '@/services/photos/localPhotos';
import { choosePictures, recoverPictures } from '@/services/photos/library';
import { prepare, type Picture } from '@/services/photos/picture';
import { inBackground } from '@/services/tasks';
import { useStableCallback } from './useStableCallback';

interface PhotoHolder {
  draft: { photos: LocalPhoto[] };
  latest(): { photos: LocalPhoto[] };
  update(change: { photos: LocalPhoto[] }): void;
}

export interface PhotoIntake {
  photos: LocalPhoto[];
  preparingCount: number;
  room: number;
  failure: FailureCode | null;
  /** With `replacedId`, a retake: the old photo goes only once the new one is there. */
  add(pictures: Picture[], replacedId?: string): void;
  addFromLibrary(replacedId?: string): Promise<void>;
  remove(id: string): void;
  /** Waits for the photos that are being prepared. False if one of them failed. */
  settle(): Promise<boolean>;
}

/** Turns pictures into a draft's photos, one at a time to spare the memory. */
export function usePhotoIntake({ draft, latest, update }: PhotoHolder): PhotoIntake {
  const { workspace } = useMembership();
  const [inTurn] = useState(() => pLimit(1));
  const [underWay] = useState(() => new Set<Promise<boolean>>());
  const [preparingCount, setPreparingCount] = useState(0);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const room = LIMITS.photosPerSet - draft.photos.length - preparingCount;

  async function take(picture: Picture, replacedId?: string): Promise<FailureCode | null> {
    const others = (): LocalPhoto[] => latest().photos.filter(({ id }) => id !== replacedId);
    if (others().length >= LIMITS.photosPerSet) return 'photo_limit';
    const photo = await workspace.photos.keep(await prepare(picture));
    const { photos } = latest();
    update({
      photos:
        others().length < photos.length
          ? photos.map((old) => (old.id === replacedId ? photo : old))
          : [...photos, photo],
    });
    return null;
  }

  function add(pictures: Picture[], replacedId?: string): void {
    if (pictures.length > 0) setFailure(null);
    for (const picture of pictures) {
      const outcome = inTurn(take, picture, replacedId)
        .catch(failureCodeOf)
        .then((code) => {
          underWay.delete(outcome);
          setPreparingCount(underWay.size);
          if (code) setFailure(code);
          return code === null;
        });
      underWay.add(outcome);
    }
    setPreparingCount(underWay.size);
  }

  const addRecovered = useStableCallback(add);
  useEffect(() => inBackground(recoverPictures().then(addRecovered)), [addRecovered]);

  return {
    photos: draft.photos,
    preparingCount,
    room,
    failure,
    add,
    addFromLibrary: (replacedId) =>
      choosePictures(replacedId ? 1 : Math.max(room, 1)).then(
        (pictures) => add(pictures, replacedId),
        () => setFailure('photo_unreadable'),
      ),
    remove(id) {
      setFailure(null);
      update({ photos: latest().photos.filter((photo) => photo.id !== id) });
    },
    settle: async () => (await Promise.all(underWay)).every(Boolean),
  };
}
