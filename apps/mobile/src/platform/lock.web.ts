import { withLocalLock } from './local-lock.ts';

/** One holder among all tabs. Without https a browser has no such locks, so whatever runs under one must also be safe to repeat. */
export function withLock<T>(name: string, work: () => Promise<T>): Promise<T> {
  return navigator.locks ? navigator.locks.request(name, work) : withLocalLock(name, work);
}
