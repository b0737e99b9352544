export { withLocalLock as withLock } from './local-lock.ts';
