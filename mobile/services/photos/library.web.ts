// On the web expo-image-picker drops the whole choice if one file has an unknown type, as a HEIC often has.
import type { Picture } from './picture';

export function choosePictures(limit: number): Promise<Picture[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: limit > 1,
    hidden: true,
  });
  // Safari tells only an input that is in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(
        Array.from(input.files ?? []).map((file) => ({
          uri: URL.createObjectURL(file),
          fileName: file.name,
        })),
      );
      input.remove();
    };
    input.click();
  });
}

export async function recoverPictures(): Promise<Picture[]> {
  return [];
}
