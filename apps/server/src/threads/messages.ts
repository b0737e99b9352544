import type { ServerOptions } from '../server.ts';
import type { StoredSegment } from '../store/index/segment-table.ts';

/** What a thread is started with. It inherits the environment. */
export type ThreadData = Omit<ServerOptions, 'env' | 'now' | 'store'>;

export type ToThread =
  | { kind: 'listen'; fd: number; connectionCounts: Int32Array; meetings: Int32Array; thread: number }
  | { kind: 'segment'; id: string; buffer?: SharedArrayBuffer }
  | { kind: 'close' };

export type FromThread = { kind: 'ready' } | { kind: 'listening' } | { kind: 'segment'; segment: StoredSegment };
