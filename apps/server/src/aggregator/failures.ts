import { SourceFailure } from '@consumer-safety/connectors/kit/failure';
import { redact } from '@consumer-safety/connectors/kit/redact';
import { type Environment, secretsOf } from '@consumer-safety/connectors/kit/settings';
import { RefusedRow, type RowResult, UnreadableInput } from '@consumer-safety/connectors/kit/source';
import type { FailureKind } from '@consumer-safety/core/api/sources';
import { shorten } from '@consumer-safety/core/content/shorten';
import type { LiveSource } from './source-pages.ts';

const MESSAGE_LENGTH = 400;
const TELLING_REFUSALS = 3;

export interface Failure {
  kind: FailureKind;
  message: string;
  waitMs?: number;
}

/** What may be stored, logged and shown of an error. */
export function describeFailure(error: unknown, { live }: LiveSource, env: Environment): Failure {
  const text = error instanceof Error ? error.message : String(error);
  const message = shorten(redact(text, secretsOf(env, live.keys)).replace(/\s+/g, ' '), MESSAGE_LENGTH);
  if (error instanceof SourceFailure) return { kind: error.kind, message, waitMs: error.waitMs };
  const unreadable = error instanceof UnreadableInput || error instanceof RefusedRow;
  return { kind: unreadable ? 'unreadable' : 'internal', message };
}

/** A bad row costs only itself. When most are bad, the publisher has changed its shape, and the rest are not trusted. */
export function changedShape(rows: RowResult[], runHasRecords: boolean): SourceFailure | undefined {
  const refusals = rows.filter((row) => 'refused' in row);
  const records = rows.filter((row) => 'item' in row).length;
  const [first] = refusals;
  if (!first || refusals.length <= records) return undefined;
  if (refusals.length < TELLING_REFUSALS && (runHasRecords || records > 0)) return undefined;
  return new SourceFailure(
    'unreadable',
    `${refusals.length} of a page's ${refusals.length + records} rows cannot be read. At ${first.position}, ${first.refused}`,
  );
}
