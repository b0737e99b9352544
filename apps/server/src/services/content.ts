import type { Mode } from '@consumer-safety/core/api/health';
import type { ContentItem } from '@consumer-safety/core/content/item';
import { GUIDES_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import { GUIDES } from '@consumer-safety/core/guides/guides';
import type { Day } from '@consumer-safety/core/values/day';
import { sampleItems } from '../sample/sample.ts';
import type { ContentStore } from '../store/content-store.ts';
import { openMemoryStore } from '../store/open-store.ts';

export interface Content {
  store: ContentStore;
  sample: boolean;
}

async function put(store: ContentStore, items: readonly ContentItem[]): Promise<void> {
  const stored = await Promise.all(items.map(({ id }) => store.get(id)));
  // Checked first, so that a server can start while an import holds the store's one write lock.
  if (JSON.stringify(stored) === JSON.stringify(items)) return;
  await store.write(async (writer) => {
    for (const item of items) await writer.put(item);
  });
}

/**
 * Returns the function that gives the content to serve. In the demo that is the sample, kept in memory and dated from
 * today, for as long as the store has no records: it gives way as soon as an import lands.
 */
export async function chooseContent(
  store: ContentStore,
  mode: Mode,
  today: () => Day,
): Promise<() => Promise<Content>> {
  await put(store, GUIDES);
  const real = { store, sample: false };
  let showsSample = mode === 'demo';
  let sample: { day: Day; content: Promise<Content> } | undefined;

  async function makeSample(day: Day): Promise<Content> {
    const memory = await openMemoryStore(`sample-${day}`);
    await put(memory, [...GUIDES, ...sampleItems(day)]);
    return { store: memory, sample: true };
  }

  return async () => {
    showsSample &&= (await store.totals()).every(({ sourceId }) => sourceId === GUIDES_SOURCE_ID);
    if (!showsSample) return real;
    if (sample?.day !== today()) sample = { day: today(), content: makeSample(today()) };
    return sample.content;
  };
}
