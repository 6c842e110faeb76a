import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { Picture } from './picture';

/** The system's picker needs no permission, as the app sees only what is chosen. */
export async function choosePictures(limit: number): Promise<Picture[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return assets ?? [];
}

/** Android may kill the app while the picker is open. What was chosen then waits here. */
export async function recoverPictures(): Promise<Picture[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}
