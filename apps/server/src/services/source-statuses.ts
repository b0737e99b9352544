import type { Live } from '@consumer-safety/connectors/kit/live';
import type { Source } from '@consumer-safety/connectors/kit/source';
import type { SourceStatus, SyncStatus } from '@consumer-safety/core/api/sources';
import { GUIDES_SOURCE_ID, SAMPLE_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import { type Roster, setupOf } from '../aggregator/roster.ts';
import { NEVER_SYNCED } from '../aggregator/sync-state.ts';
import type { ContentStore, SourceTotals } from '../store/content-store.ts';
import { syncStatesOf } from './sync-states.ts';

const HOUR_MS = 3_600_000;

type Description = Pick<SourceStatus, 'id' | 'publisher' | 'homepage' | 'licence'>;

/** A source that only its records tell of: the sample, or one that a content file names. */
function undeclared(id: string): Description {
  if (id !== SAMPLE_SOURCE_ID)
    return { id, publisher: { ko: id, en: id }, licence: { ko: '알 수 없음', en: 'Not stated' } };
  return {
    id,
    publisher: { ko: '연습용 예시', en: 'Practice sample' },
    licence: { ko: '지어낸 내용이에요', en: 'Invented content' },
  };
}

/** Only a source with a schedule can be late. Records of unknown age count as stale. */
function freshness(
  live: Live | undefined,
  { records, updatedAt }: Pick<SourceStatus, 'records' | 'updatedAt'>,
  now: number,
): Pick<SourceStatus, 'stale' | 'staleAt'> {
  if (!live || updatedAt === null) return { stale: live !== undefined && records > 0 };
  const hours = live.staleAfterHours ?? Math.max(48, (3 * live.everyMinutes) / 60);
  const staleAt = Date.parse(updatedAt) + hours * HOUR_MS;
  return { stale: now >= staleAt, staleAt: new Date(staleAt).toISOString() };
}

function syncStatus(source: Source, { env }: Roster, state = NEVER_SYNCED): SyncStatus | undefined {
  if (!source.live) return undefined;
  const { setup, missingKeys } = setupOf(source, env);
  return {
    setup,
    missingKeys,
    contract: source.live.contract,
    lastSuccessAt: state.lastSuccessAt,
    lastFailure: state.lastFailure,
    failing: state.failuresInARow > 0,
    refused: state.refused,
    loading: state.load === 'begun',
    nextRunAt: setup === 'ready' ? state.nextRunAt : null,
  };
}

async function statusesOf(store: ContentStore, roster: Roster, totals: SourceTotals[]): Promise<SourceStatus[]> {
  const states = await syncStatesOf(store);
  // The sample stands in for every source.
  const isSample = totals.some(({ sourceId }) => sourceId === SAMPLE_SOURCE_ID);
  const describe = (
    { id, publisher, homepage, licence }: Description,
    live?: Live,
    sync?: SyncStatus,
  ): SourceStatus => {
    const own = totals.find(({ sourceId }) => sourceId === id);
    const { records = 0, newestAt = null } = own ?? {};
    // A source whose list was empty has no totals.
    const updatedAt = own ? own.updatedAt : (sync?.lastSuccessAt ?? null);
    const fresh = freshness(live, { records, updatedAt }, roster.now());
    const neverLoaded = (!isSample && sync?.setup === 'ready' && records === 0 && updatedAt === null) || undefined;
    return { id, records, newestAt, updatedAt, publisher, homepage, licence, ...fresh, neverLoaded, sync };
  };
  const others = totals
    .map(({ sourceId }) => sourceId)
    .filter((id) => id !== GUIDES_SOURCE_ID && !roster.sources.some((source) => source.id === id));
  return [
    ...roster.sources.map((source) => describe(source, source.live, syncStatus(source, roster, states.get(source.id)))),
    ...others.map((id) => describe(undeclared(id))),
  ];
}

/** Every known source, loaded or not. The app's own guides are no outside source. */
export async function sourceStatuses(store: ContentStore, roster: Roster): Promise<SourceStatus[]> {
  return statusesOf(store, roster, await store.totals());
}

/** The sources that a product check searches, and those that it should but that have never loaded. */
export async function recallSources(store: ContentStore, roster: Roster): Promise<SourceStatus[]> {
  const totals = await store.totals();
  const sources = roster.sources.filter((source) => {
    const own = totals.find(({ sourceId }) => sourceId === source.id);
    return own ? own.recalls > 0 : !source.hasNoRecalls && setupOf(source, roster.env).setup === 'ready';
  });
  const withRecalls = totals.filter(({ recalls }) => recalls > 0);
  const statuses = await statusesOf(store, { ...roster, sources }, withRecalls);
  return statuses.filter(({ records, updatedAt, neverLoaded }) => records > 0 || updatedAt !== null || neverLoaded);
}
