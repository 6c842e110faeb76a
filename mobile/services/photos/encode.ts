import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, fittedSize } from './fit';

/** Draws a picture anew as an upright JPEG with no metadata. Answers with a temporary file. */
export async function encodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Decoded first: the size that a picker reports can be the one before the turn.
  const upright = await context.renderAsync();
  const fitted = await context.resize(fittedSize(upright)).renderAsync();
  try {
    return (await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    [fitted, upright, context].forEach((bitmap) => bitmap.release());
  }
}
