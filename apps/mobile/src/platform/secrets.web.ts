import type { RedressPorts } from '@consumer-safety/core/redress/ports';
import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('consumer-safety-secrets', 'secrets');

export const secrets: RedressPorts['secrets'] = {
  get: (name) => get<string>(name, store),
  async set(name, value) {
    await set(name, value, store);
    // A browser short of space may otherwise clear this site's data, queued requests included.
    void navigator.storage?.persist?.();
  },
  delete: (name) => del(name, store),
};
