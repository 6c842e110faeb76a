import { Failure } from '../api/failure';
import { encodePhoto } from './encode';

/** What the camera or the library gave, in any format and size. */
export interface Picture {
  uri: string;
  fileName?: string | null;
}

/** A temporary JPEG, fit to send. At 1,600 px even pure noise is about 2 MB, well within the limit. */
export async function prepare({ uri, fileName }: Picture): Promise<string> {
  try {
    return await encodePhoto(uri);
  } catch {
    throw new Failure(/\.hei[cf]$/i.test(fileName ?? uri) ? 'photo_heic' : 'photo_unreadable');
  }
}
