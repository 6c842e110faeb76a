import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from './types';

// The documents folder, because the system may empty the cache folder at any time.
const fileAt = (path: string): File => new File(Paths.document, path);

function existing(path: string): File | null {
  const file = fileAt(path);
  return file.exists ? file : null;
}

function withFolder(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  readText: async (path) => existing(path)?.text() ?? null,
  async write(path, content) {
    // Written aside first, so that a kill leaves no half file under the real name.
    const partial = withFolder(`${path}.partial`);
    partial.create({ overwrite: true });
    partial.write(content);
    existing(path)?.delete();
    partial.move(fileAt(path));
  },
  adopt: async (temporaryUri, path) => new File(temporaryUri).move(withFolder(path)),
  displayUri: async (path) => existing(path)?.uri ?? null,
  async uploadPart(path) {
    const file = existing(path);
    // React Native's FormData streams a file from this description, and takes no real Blob.
    return file && ({ uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob);
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },
  remove: async (paths) => paths.forEach((path) => existing(path)?.delete()),
};
