import { createStore, get, keys, promisifyRequest } from 'idb-keyval';
import type { TextFiles } from './text-files.types.ts';

const texts = createStore('consumer-safety', 'texts');
const otherTabs = new BroadcastChannel('consumer-safety-texts');

/** Lets the browser open the database while the app's modules load. A failure shows at the first read. */
export function openTextFiles(): void {
  texts('readonly', () => undefined).catch(() => undefined);
}

export const textFiles: TextFiles = {
  read: (name) => get<string>(name, texts),

  async update(name, change) {
    await texts('readwrite', async (store) => {
      const text = change(await promisifyRequest<string | undefined>(store.get(name)));
      if (text === undefined) store.delete(name);
      else store.put(text, name);
      await promisifyRequest(store.transaction);
    });
    otherTabs.postMessage(name);
  },

  names: async (prefix) => (await keys<string>(texts)).filter((name) => name.startsWith(prefix)),

  onOutsideChange(listener) {
    otherTabs.addEventListener('message', (event: MessageEvent<string>) => listener(event.data));
  },
};
