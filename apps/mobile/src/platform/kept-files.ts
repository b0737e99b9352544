import { Directory, File, Paths } from 'expo-file-system';
import type { KeptFiles } from './kept-files.types.ts';

function fileNamed(name: string): File {
  const folder = new Directory(Paths.document, 'files');
  folder.create({ idempotent: true, intermediates: true });
  return new File(folder, name);
}

export const keptFiles: KeptFiles = {
  async write(name, bytes) {
    const file = fileNamed(name);
    file.create({ overwrite: true });
    file.write(bytes);
  },
  size: async (name) => (fileNamed(name).exists ? fileNamed(name).size : undefined),
  read: (name) => fileNamed(name).bytes(),
  async remove(name) {
    if (fileNamed(name).exists) fileNamed(name).delete();
  },
  // React Native's XMLHttpRequest streams a part of this shape from disk.
  formPart: async (name, type) => ({ uri: fileNamed(name).uri, name, type }) as unknown as Blob,
  readPicked: (uri) => new File(uri).bytes(),
};
