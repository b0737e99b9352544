import * as v from 'valibot';
import { DaySchema } from '../values/day.ts';
import { BilingualSchema } from '../values/language.ts';

const InstantSchema = v.pipe(v.string(), v.isoTimestamp());

/** What a connector was checked against: the publisher's real replies, or only a description of them. */
export const CONTRACTS = ['real-replies', 'described'] as const;
export type Contract = (typeof CONTRACTS)[number];

/** `refused` is a key or an address that was turned away, and `unreadable` a reply of an unknown shape. */
export const FAILURE_KINDS = [
  'unreachable',
  'timeout',
  'refused',
  'quota',
  'publisher',
  'unreadable',
  'too-large',
  'shrunk',
  'internal',
] as const;
export type FailureKind = (typeof FAILURE_KINDS)[number];

const SyncStatusSchema = v.object({
  /** `off` is a source that the operator has left out. */
  setup: v.picklist(['ready', 'needs-keys', 'off']),
  /** Names of environment variables. A source with a key for each category is ready while some are missing. */
  missingKeys: v.array(v.string()),
  contract: v.picklist(CONTRACTS),
  lastSuccessAt: v.nullable(InstantSchema),
  /** It stays after the source recovers. The message is for operators, in English. */
  lastFailure: v.nullable(v.object({ at: InstantSchema, kind: v.picklist(FAILURE_KINDS), message: v.string() })),
  /** Whether the latest run failed. */
  failing: v.boolean(),
  /** The rows that its latest run could not read, if any. The example is for operators, in English. */
  refused: v.optional(v.object({ rows: v.number(), example: v.string() })),
  /** Whether its first load has begun and has yet to reach the oldest records. */
  loading: v.boolean(),
  /** Null where no run is planned. */
  nextRunAt: v.nullable(InstantSchema),
});

export const SourceStatusSchema = v.object({
  id: v.string(),
  publisher: BilingualSchema,
  homepage: v.optional(v.string()),
  /** The terms of reuse, with any credit that they demand. */
  licence: BilingualSchema,
  records: v.number(),
  /** The date of its newest record. */
  newestAt: v.nullable(DaySchema),
  /** When it was last imported or synced. Null for a source that has never been loaded. */
  updatedAt: v.nullable(InstantSchema),
  /** Whether its records may lack recent notices, as of this reply. */
  stale: v.optional(v.boolean()),
  /** When it turns stale unless it is updated, for a phone that keeps this reply. */
  staleAt: v.optional(InstantSchema),
  /** It is set up but has yet to load, so nothing that it publishes can be found. */
  neverLoaded: v.optional(v.boolean()),
  /** Absent for a source that comes only as files. */
  sync: v.optional(SyncStatusSchema),
});

export const SourcesReplySchema = v.object({ sources: v.array(SourceStatusSchema) });

export type SyncStatus = v.InferOutput<typeof SyncStatusSchema>;
export type SourceStatus = v.InferOutput<typeof SourceStatusSchema>;
export type SourcesReply = v.InferOutput<typeof SourcesReplySchema>;
