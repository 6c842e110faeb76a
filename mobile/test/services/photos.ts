import sharp from 'sharp';

const WIDEST_PHOTO = 16;

const jpegs = await Promise.all(
  Array.from({ length: WIDEST_PHOTO }, (_, index) =>
    sharp({ create: { width: index + 1, height: 8, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer(),
  ),
);

/** The server keeps a small photo's width, so the width tells which photo arrived. */
export const jpegOf = (width: number) => new Uint8Array(jpegs[width - 1]!);
