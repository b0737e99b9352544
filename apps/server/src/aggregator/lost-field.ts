import { SourceFailure } from '@consumer-safety/connectors/kit/failure';
import type { RowResult } from '@consumer-safety/connectors/kit/source';
import type { ContentItem } from '@consumer-safety/core/content/item';
import type { ContentStore } from '../store/content-store.ts';

/** Publishers may leave these out, so a row without one is not refused. A product check depends on them all the same. */
const FIELDS = ['barcodes', 'certNumbers', 'hazard', 'publishedAt'] as const;
const TELLING_LOSSES = 3;
const MAX_COMPARED = 200;

const has = (item: ContentItem | undefined, field: (typeof FIELDS)[number]): boolean =>
  item?.type === 'recall' && Boolean(item[field]);

/** The failure to report if a field that stored recalls have is gone from the whole page, as when it is renamed. */
export async function lostField(rows: RowResult[], store: ContentStore): Promise<SourceFailure | undefined> {
  const recalls = rows.flatMap((row) => ('item' in row && row.item.type === 'recall' && !row.summary ? row.item : []));
  const absent = FIELDS.filter((field) => !recalls.some((item) => has(item, field)));
  if (absent.length === 0) return undefined;
  const stored: (ContentItem | undefined)[] = [];
  for (const { id } of recalls.slice(0, MAX_COMPARED)) stored.push(await store.get(id));
  const lost = absent.find((field) => stored.filter((item) => has(item, field)).length >= TELLING_LOSSES);
  return (
    lost &&
    new SourceFailure(
      'shrunk',
      `recalls that had ${lost} now come without, and were left as they are. If that is right, run sync ${recalls[0]?.sourceId} --accept-shrink`,
    )
  );
}
