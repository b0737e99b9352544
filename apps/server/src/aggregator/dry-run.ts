import { limitsOf } from '@consumer-safety/connectors/kit/live';
import type { ContentItem } from '@consumer-safety/core/content/item';
import type { RowsReport } from '../services/store-rows.ts';
import { changedShape, describeFailure, type Failure } from './failures.ts';
import type { Roster } from './roster.ts';
import { type LiveSource, sourcePages } from './source-pages.ts';

const MAX_PAGES = 20;
const SHOWN_RECORDS = 3;
const SHOWN_REFUSALS = 20;

export interface Trial extends Pick<RowsReport, 'refused' | 'refusals'> {
  id: string;
  records: number;
  /** Its first records, as they would be stored. */
  sample: ContentItem[];
  failure?: Pick<Failure, 'kind' | 'message'>;
}

/** Reads a source's newest pages as a first run would, with no store. */
export async function dryRun(source: LiveSource, roster: Roster): Promise<Trial> {
  const trial: Trial = { id: source.id, records: 0, refused: 0, refusals: [], sample: [] };
  const { runMinutes } = limitsOf(source.live);
  const signal = AbortSignal.timeout(Math.ceil(runMinutes * 60_000));
  let error: unknown;
  let pages = 0;
  try {
    for await (const page of sourcePages(source, roster, {
      signal,
      checkpoint: undefined,
      stored: async () => undefined,
    })) {
      error ??= page.failure ?? changedShape(page.rows, trial.records > 0);
      for (const row of page.rows) {
        if ('item' in row && trial.records++ < SHOWN_RECORDS) trial.sample.push(row.item);
        if ('refused' in row && trial.refused++ < SHOWN_REFUSALS) {
          trial.refusals.push({ position: row.position, reason: row.refused });
        }
      }
      if (page.caughtUp || ++pages === MAX_PAGES) break;
    }
  } catch (thrown) {
    error = thrown;
  }
  if (!error) return trial;
  const { kind, message } = describeFailure(error, source, roster.env);
  return { ...trial, failure: { kind, message } };
}
