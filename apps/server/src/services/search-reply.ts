import type { SearchRequest } from '@consumer-safety/core/api/search';
import { modelsForRow } from '@consumer-safety/core/content/list-row';
import { search } from '@consumer-safety/core/search/search';
import { wantedModel } from '@consumer-safety/core/search/wanted-model';
import type { ContentStore } from '../store/content-store.ts';

const COMMA = 0x2c;

let scratch = Buffer.allocUnsafeSlow(1 << 18);
let scratchView = new DataView(scratch.buffer);

/** A `SearchReply` as JSON. Rows are stored serialised, and only one whose models need another order is parsed. */
export async function searchReply(store: ContentStore, request: SearchRequest): Promise<Buffer> {
  const { hits, nextCursor, reading } = await search(store, request);
  const wanted = wantedModel(reading);
  let end = scratch.write('{"items":[');
  for (const hit of hits) {
    if (hit !== hits[0]) scratch[end++] = COMMA;
    const { models } = hit;
    end = models && wanted?.(models)
        ? end + scratch.write(JSON.stringify({ ...JSON.parse(hit.row), modelOrLot: modelsForRow(models, wanted) }), end)
        : hit.writeRow(scratchView, end);
  }
  end += scratch.write(`],${JSON.stringify({ nextCursor, reading }).slice(1)}`, end);
  return Buffer.from(scratch.subarray(0, end));
}
