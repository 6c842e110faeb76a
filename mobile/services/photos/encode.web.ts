// On the web expo-image-manipulator resizes in JavaScript, and turns transparency black.
import { JPEG_QUALITY, fittedSize } from './fit';

export async function encodePhoto(uri: string): Promise<string> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = fittedSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const surface = canvas.getContext('2d')!;
  surface.fillStyle = 'white';
  surface.fillRect(0, 0, width, height);
  surface.imageSmoothingQuality = 'high';
  surface.drawImage(upright, 0, 0, width, height);
  upright.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
  );
}
