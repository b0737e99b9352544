import type { HealthReply } from '@consumer-safety/core/api/health';
import { fromColumns, type RecallChanges, RecallChangesSchema } from '@consumer-safety/core/api/recall-changes';
import { type SourceStatus, SourceStatusSchema } from '@consumer-safety/core/api/sources';
import type { RecallEntry } from '@consumer-safety/core/check/recall-entry';
import { holdRecalls } from '@consumer-safety/core/check/source-coverage';
import * as v from 'valibot';
import { withLock } from '../../platform/lock';
import { BULK_TIMEOUT_MS, callApi } from '../api/client.ts';
import { queryClient } from '../api/query-client.ts';
import { isOfCurrentStore, isOfStoreOf, knownBackend, useBackend } from '../content/backend.ts';
import { defineStored, useStored } from '../storage/stored.ts';
import { DamagedIndex } from './damaged-index.ts';
import { amendIndex, writeIndex } from './index-files.ts';

const LOCK = 'recall-index';

/** How far the changes of one store have been compared with the person's products. */
export const ProgressSchema = v.object({ storeId: v.string(), revision: v.number() });
type Progress = v.InferOutput<typeof ProgressSchema>;

const StateSchema = v.object({
  ...ProgressSchema.entries,
  /** False until every file is written, and again once one is found damaged. */
  complete: v.boolean(),
  sources: v.array(SourceStatusSchema),
});

const state = defineStored({
  name: 'recall-index.json',
  version: 1,
  schema: StateSchema,
  empty: { storeId: '', revision: 0, complete: false, sources: [] },
});

// An answer on screen, or prepared for the code being typed, follows the index.
state.subscribe(() => void queryClient.invalidateQueries({ queryKey: ['saved', 'check'] }, { cancelRefetch: false }));

async function noticingDamage<T>(work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof DamagedIndex) await state.update((old) => ({ ...old, complete: false }));
    throw error;
  }
}

/** Whether finding nothing in the index would mean anything. */
function isTrusted(index: v.InferOutput<typeof StateSchema>, backend: HealthReply | null | undefined): boolean {
  return index.complete && holdRecalls(index.sources) && isOfStoreOf(backend, index.storeId);
}

/** The result of reading the index, with the sources that it covers. Undefined where there is no index to trust. */
export async function readIndex<T>(read: () => Promise<T>): Promise<{ found: T; sources: SourceStatus[] } | undefined> {
  const index = await state.read();
  if (!isTrusted(index, await knownBackend.read())) return undefined;
  return noticingDamage(read).then(
    (found) => ({ found, sources: index.sources }),
    () => undefined,
  );
}

/** The sources that the index covers. None where there is no index to trust. */
export function useIndexSources(): SourceStatus[] {
  const [index, backend] = [useStored(state), useBackend()];
  return index && isTrusted(index, backend) ? index.sources : [];
}

export async function readProgress(): Promise<Progress> {
  const { storeId, revision } = await state.read();
  return { storeId, revision };
}

/** Makes the next sync go back to where another phone stopped, for the products that came from it. */
export async function goBackTo({ storeId, revision }: Progress): Promise<void> {
  await withLock(LOCK, () =>
    state.update((own) => {
      if (own.storeId === '') return { ...own, storeId, revision };
      return own.storeId === storeId ? { ...own, revision: Math.min(own.revision, revision) } : own;
    }),
  );
}

async function install(pages: RecallChanges[]): Promise<void> {
  const { storeId, revision, sources } = pages.at(-1) as RecallChanges;
  const old = await state.update((current) => ({ ...current, complete: false }));
  const entries: RecallEntry[] = [];
  for (const page of pages) {
    entries.push(...fromColumns(page.recalls));
    await new Promise((resolve) => setTimeout(resolve));
  }
  await writeIndex(entries);
  // After a repair, the changes that the products have not yet been compared with must still come.
  await state.update(() => ({
    storeId,
    sources,
    complete: true,
    revision: old.storeId === storeId ? Math.min(old.revision, revision) : revision,
  }));
}

export function installBundledIndex(): Promise<void> {
  return withLock(LOCK, async () => {
    if ((await state.read()).complete) return;
    const texts =
      v.parse(v.nullable(v.array(v.string())), (await import('../bundled/recall-index.json')).default) ?? [];
    const pages = texts.map((text) => v.parse(RecallChangesSchema, JSON.parse(text)));
    if (pages[0] && (await isOfCurrentStore(pages[0].storeId))) await install(pages);
  });
}

async function fetchChanges(storeId: string, since: number, only?: 'index'): Promise<RecallChanges> {
  const page = await callApi('/recalls/changes', RecallChangesSchema, {
    params: { since, only },
    timeoutMs: BULK_TIMEOUT_MS,
  });
  if (page.storeId !== storeId) throw new Error('The backend changed its store during the sync.');
  return page;
}

interface Listeners {
  onInstalled(): Promise<void>;
  /** Sees every new and amended recall at least once, however long the phone was off. */
  onRecalls(recalls: RecallEntry[]): Promise<void>;
}

/** Every phone asks for the same pages, whatever its owner has saved. */
export function syncRecallIndex(storeId: string, { onInstalled, onRecalls }: Listeners): Promise<void> {
  return withLock(LOCK, async () => {
    const before = await state.read();
    if (!before.complete || before.storeId !== storeId) {
      const pages = [await fetchChanges(storeId, 0, 'index')];
      for (let last = pages[0]; last?.more; last = pages.at(-1))
        pages.push(await fetchChanges(storeId, last.revision, 'index'));
      await install(pages);
      await onInstalled();
    }
    for (let more = true; more; ) {
      const page = await fetchChanges(storeId, (await state.read()).revision);
      const recalls = fromColumns(page.recalls);
      await noticingDamage(() => amendIndex(recalls));
      await onRecalls(recalls);
      more = page.more;
      await state.update((old) => ({
        ...old,
        revision: page.revision,
        sources: page.more ? old.sources : page.sources,
      }));
    }
  });
}
