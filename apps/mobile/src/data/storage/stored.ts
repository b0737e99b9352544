import { useEffect, useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { textFiles } from '../../platform/text-files';

interface Format<T> {
  /** The file's name. Each kind of data has its own, so that one unreadable file costs nothing else. */
  name: string;
  version: number;
  schema: v.GenericSchema<unknown, T>;
  empty: T;
  /** `migrations[n]` turns the data of version n into that of version n + 1. */
  migrations?: Record<number, (data: unknown) => unknown>;
}

export interface Stored<T> {
  read(): Promise<T>;
  /** Resolves once the change is on disk, and rejects, changing nothing, if it cannot be written. Null deletes the file. */
  update(change: (value: T) => T): Promise<T>;
  clear(): Promise<void>;
  /** The value last read or written; undefined before that. */
  peek(): T | undefined;
  subscribe(listener: () => void): () => void;
}

class Unreadable extends Error {}

function decode<T>(format: Format<T>, text: string | undefined): T {
  if (text === undefined) return format.empty;
  try {
    let { version, data } = JSON.parse(text) as { version: number; data: unknown };
    for (; version !== format.version; version++) {
      const migrate = format.migrations?.[version];
      if (!migrate) throw new Error(`No migration from version ${version}.`);
      data = migrate(data);
    }
    return v.parse(format.schema, data);
  } catch (cause) {
    throw new Unreadable(format.name, { cause });
  }
}

async function setAside(name: string): Promise<void> {
  const text = await textFiles.read(name);
  await textFiles.update(`unreadable-${Date.now()}-${name}`, () => text);
  await textFiles.update(name, (current) => (current === text ? undefined : current));
}

export function defineStored<T>(format: Format<T>): Stored<T> {
  const listeners = new Set<() => void>();
  let latest: T | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn(step: () => Promise<T>): Promise<T> {
    const done = queue
      .then(step)
      .catch(async (error: unknown) => {
        // A failure of the disk says nothing about the file, which stays where it is.
        if (!(error instanceof Unreadable)) throw error;
        await setAside(format.name);
        return step();
      })
      .then((value) => {
        latest = value;
        for (const listener of listeners) listener();
        return value;
      });
    queue = done.catch(() => undefined);
    return done;
  }

  const load = async (): Promise<T> => decode(format, await textFiles.read(format.name));

  textFiles.onOutsideChange((name) => {
    if (name === format.name && latest !== undefined) inTurn(load).catch(() => undefined);
  });

  return {
    read: () => queue.then(() => (latest === undefined ? inTurn(load) : latest)),
    update: (change) =>
      inTurn(async () => {
        let value = format.empty;
        await textFiles.update(format.name, (text) => {
          value = v.parse(format.schema, change(decode(format, text)));
          return value === null ? undefined : JSON.stringify({ version: format.version, data: value });
        });
        return value;
      }),
    async clear() {
      await inTurn(async () => {
        await textFiles.update(format.name, () => undefined);
        return format.empty;
      });
    },
    peek: () => latest,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The stored value, kept current; undefined until it has been read. */
export function useStored<T>(stored: Stored<T>): T | undefined {
  useEffect(() => {
    void stored.read();
  }, [stored]);
  return useSyncExternalStore(stored.subscribe, stored.peek);
}
