import type { SyncStatus } from '@consumer-safety/core/api/sources';

/** The kind of note that holds a `SyncState`, by source id. */
export const SYNC_STATE = 'sync-state';

export interface SyncState extends Pick<SyncStatus, 'lastSuccessAt' | 'lastFailure' | 'nextRunAt' | 'refused'> {
  failuresInARow: number;
  /** How far its first load has got. */
  load: 'none' | 'begun' | 'done';
  /** Of the keys that its last run had. */
  keysDigest?: string;
}

export const NEVER_SYNCED: SyncState = {
  lastSuccessAt: null,
  lastFailure: null,
  nextRunAt: null,
  failuresInARow: 0,
  load: 'none',
};
