import type { RedressPorts } from '@consumer-safety/core/redress/ports';
import { type StoredRequest, StoredRequestSchema } from '@consumer-safety/core/redress/stored-request';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { textFiles } from '../../platform/text-files';
import { defineStored, type Stored } from '../storage/stored.ts';

// Each request has a file of its own, so that one unreadable file costs no other request.
const PREFIX = 'request-';
const SUFFIX = '.json';

const files = new Map<string, Stored<StoredRequest | null>>();
const listeners = new Set<() => void>();

function changed(): void {
  for (const listener of listeners) listener();
}

function fileOf(localId: string): Stored<StoredRequest | null> {
  let file = files.get(localId);
  if (!file) {
    file = defineStored({
      name: PREFIX + encodeURIComponent(localId) + SUFFIX,
      version: 1,
      schema: v.nullable(StoredRequestSchema),
      empty: null,
    });
    files.set(localId, file);
  }
  return file;
}

textFiles.onOutsideChange((name) => {
  // After the file's own listener, which reads it again.
  if (name.startsWith(PREFIX)) setTimeout(changed);
});

export const requestStore: RedressPorts['requests'] = {
  async all() {
    const ids = (await textFiles.names(PREFIX)).map((name) => name.slice(PREFIX.length, -SUFFIX.length));
    const requests = await Promise.all(ids.map((id) => fileOf(id).read()));
    return requests.filter((request) => request !== null).sort((a, b) => b.updatedAt - a.updatedAt);
  },
  get: async (localId) => (await fileOf(localId).read()) ?? undefined,
  async update(localId, change) {
    const after = await fileOf(localId).update((request) => change(request ?? undefined) ?? null);
    changed();
    return after ?? undefined;
  },
};

/** Changes a request that is stored, and moves it to the top of the list. */
export function changeRequest(
  localId: string,
  change: (request: StoredRequest) => StoredRequest,
): Promise<StoredRequest | undefined> {
  return requestStore.update(localId, (request) => request && { ...change(request), updatedAt: Date.now() });
}

/** Every request, newest change first; undefined until read. */
export function useRequests(): StoredRequest[] | undefined {
  const [requests, setRequests] = useState<StoredRequest[]>();
  useEffect(() => {
    let turn = 0;
    function load(): void {
      const mine = ++turn;
      void requestStore.all().then((all) => mine === turn && setRequests(all));
    }
    load();
    listeners.add(load);
    return () => void listeners.delete(load);
  }, []);
  return requests;
}
