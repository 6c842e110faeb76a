import type { CameraView } from 'expo-camera';
import type { RefObject } from 'react';
import type { Picture } from '@/services/photos/picture';

const WARM_UP_TRIES = 20;
const WARM_UP_PAUSE_MS = 100;

/** A browser's camera says "ready" a moment before its first frame, so a quick tap waits for that. */
export async function takePicture(
  camera: RefObject<CameraView | null>,
  triesLeft = WARM_UP_TRIES,
): Promise<Picture> {
  try {
    return await camera.current!.takePictureAsync({ imageType: 'jpg', quality: 0.9 });
  } catch (error) {
    if (triesLeft === 0 || (error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY')
      throw error;
    await new Promise((resolve) => setTimeout(resolve, WARM_UP_PAUSE_MS));
    return takePicture(camera, triesLeft - 1);
  }
}
