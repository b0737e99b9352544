import { Directory, File, Paths } from 'expo-file-system';
import type { TextFiles } from './text-files.types.ts';

const PARTIAL = '.partial';
const COMPLETE = '.complete';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'store');
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

// An overwriting move deletes its target first, so it is not atomic. A finished text therefore waits under a name of
// its own, and whoever finds one there finishes the move.
function settled(name: string): File {
  const complete = new File(folder(), name + COMPLETE);
  if (complete.exists) complete.moveSync(new File(folder(), name), { overwrite: true });
  return new File(folder(), name);
}

export const textFiles: TextFiles = {
  async read(name) {
    const file = settled(name);
    return file.exists ? file.textSync() : undefined;
  },

  async update(name, change) {
    const file = settled(name);
    const text = change(file.exists ? file.textSync() : undefined);
    if (text === undefined) {
      if (file.exists) file.delete();
      return;
    }
    const partial = new File(folder(), name + PARTIAL);
    partial.create({ overwrite: true });
    partial.write(text);
    partial.moveSync(new File(folder(), name + COMPLETE));
    settled(name);
  },

  async names(prefix) {
    const names = folder()
      .list()
      .map((entry) => entry.name)
      .filter((name) => name.startsWith(prefix) && !name.endsWith(PARTIAL))
      .map((name) => (name.endsWith(COMPLETE) ? name.slice(0, -COMPLETE.length) : name));
    return [...new Set(names)];
  },

  onOutsideChange() {
    // A phone runs one copy of the app.
  },
};
