import { LIMITS } from '@janitorial/domain';
import pLimit from 'p-limit';
import type { default as Sharp, ResizeOptions } from 'sharp';
import { ApiError } from '../http/errors';

export interface ConvertedPhoto {
  image: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

const THUMBNAIL_SIDE = 400;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// Bounds memory, and leaves the other cores to the calls that are not photos.
const oneAtATime = pLimit(1);

let loading: Promise<typeof Sharp> | undefined;

/** At the first photo, since loading libvips would slow every start. */
function loadSharp(): Promise<typeof Sharp> {
  return (loading ??= import('sharp').then(({ default: sharp }) => {
    sharp.cache(false);
    sharp.concurrency(1);
    return sharp;
  }));
}

function within(side: number): ResizeOptions {
  return { width: side, height: side, fit: 'inside', withoutEnlargement: true };
}

/** Decodes an upload and encodes it afresh: upright, within the size limit, with no metadata. */
export async function convertPhoto(upload: Buffer): Promise<ConvertedPhoto> {
  // Checked here, so that no other decoder ever sees an upload.
  if (!upload.subarray(0, 3).equals(JPEG_START)) throw new ApiError('unsupported_photo');
  const sharp = await loadSharp();

  try {
    const header = await sharp(upload, { limitInputPixels: false, failOn: 'error' }).metadata();
    if (header.width * header.height > LIMITS.photoPixels) {
      throw new ApiError('too_large', { message: 'The photo has too many pixels.' });
    }
    return await oneAtATime(async () => {
      // Many phones write JPEGs that draw a warning, so only errors refuse one.
      const { data: image, info } = await sharp(upload, { failOn: 'error', autoOrient: true })
        .resize(within(LIMITS.photoSide))
        .jpeg({ quality: 82 })
        .toBuffer({ resolveWithObject: true });
      const thumbnail = await sharp(image).resize(within(THUMBNAIL_SIDE)).jpeg().toBuffer();
      return { image, thumbnail, width: info.width, height: info.height };
    });
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('unsupported_photo');
  }
}
