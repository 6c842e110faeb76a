import { useEffect, useState } from 'react';
import { useAccount, useIsOnline } from '@/contexts/AccountContext';
import { useMembership } from '@/contexts/MemberContext';
import type { PhotoSize } from '@/services/api/endpoints';

/** A photo on the server, or with `path` one that only this device has. */
export interface PhotoSource {
  id: string;
  path?: string;
}

/** Undefined while it loads, and null if it can't. Give each photo a component of its own. */
export function usePhotoUri({ id, path }: PhotoSource, size: PhotoSize): string | null | undefined {
  const { files } = useAccount().device;
  const { images } = useMembership().workspace;
  const isOnline = useIsOnline();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    let isWanted = true;
    void (path ? files.displayUri(path) : images.uriOf(id, size))
      .catch(() => null)
      // A photo that was just uploaded stays on screen until the server's copy is here.
      .then((found) => isWanted && setUri((shown) => found ?? shown ?? null));
    return () => {
      isWanted = false;
    };
  }, [files, images, id, path, size, isOnline]);

  return uri;
}
