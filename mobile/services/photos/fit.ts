import { LIMITS } from '@janitorial/domain';

export interface Size {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.8;

/** The size with its longest side at most 1,600 px. A small photo is never enlarged. */
export function fittedSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
