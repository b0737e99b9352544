import { createStore, del, get, set } from 'idb-keyval';
import type { KeptFiles } from './kept-files.types.ts';

const store = createStore('consumer-safety-files', 'files');

async function read(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(name, store);
  if (!bytes) throw new Error('The file is gone.');
  return bytes;
}

export const keptFiles: KeptFiles = {
  write: (name, bytes) => set(name, bytes, store),
  size: async (name) => (await get<Uint8Array>(name, store))?.length,
  read,
  remove: (name) => del(name, store),
  formPart: async (name, type) => new File([await read(name)], name, { type }),
  readPicked: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};
