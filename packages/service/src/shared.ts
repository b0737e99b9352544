import { allocateCounts } from './metrics.ts';
import { allocateRates } from './rate-limit.ts';

/** What all the threads of one service count together. The main thread makes it, and passes it as `workerData`. */
export interface Shared {
  rates: SharedArrayBuffer;
  counts: SharedArrayBuffer;
}

export function allocateShared(): Shared {
  return { rates: allocateRates(), counts: allocateCounts() };
}
