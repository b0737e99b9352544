const queues = new Map<string, Promise<unknown>>();

/** Runs `work` once earlier work under the same name has ended, within this one copy of the app. */
export function withLocalLock<T>(name: string, work: () => Promise<T>): Promise<T> {
  const done = (queues.get(name) ?? Promise.resolve()).then(work);
  queues.set(
    name,
    done.catch(() => undefined),
  );
  return done;
}
