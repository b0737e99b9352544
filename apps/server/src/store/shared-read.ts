// The app gives up on a call at five seconds.
const PATIENCE_MS = 1000;

/** A crowd of callers shares one read, and while the database is slow or away the last result serves. */
export function sharedRead<T extends object>(read: () => Promise<T>): () => Promise<T> {
  let last: T | undefined;
  let underWay: Promise<T> | undefined;

  function start(): Promise<T> {
    return new Promise((resolve, reject) => {
      const timer = last && setTimeout(resolve, PATIENCE_MS, last);
      read()
        .finally(() => {
          clearTimeout(timer);
          underWay = undefined;
        })
        .then(
          (fresh) => {
            last = fresh;
            resolve(fresh);
          },
          (error: unknown) => (last ? resolve(last) : reject(error)),
        );
    });
  }

  return () => {
    underWay ??= start();
    return underWay;
  };
}
