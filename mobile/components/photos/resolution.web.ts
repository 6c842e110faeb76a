import { LIMITS } from '@janitorial/domain';
import { inBackground } from '@/services/tasks';

/** expo-camera leaves a browser's camera at 640×480, and has no setting for it. */
export function askForFullResolution(): () => void {
  function onVideo({ target }: Event): void {
    const [track] = ((target as HTMLVideoElement).srcObject as MediaStream).getVideoTracks();
    if (track) inBackground(track.applyConstraints({ width: { ideal: LIMITS.photoSide } }));
  }
  document.addEventListener('loadedmetadata', onVideo, true);
  return () => document.removeEventListener('loadedmetadata', onVideo, true);
}
