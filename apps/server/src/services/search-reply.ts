import type { SearchResult } from '@consumer-safety/core/search/search';
import { wantedModel } from '@consumer-safety/core/search/wanted-model';
import type { StoredHit } from '../store/content-store.ts';
import { Output } from '../store/index/output.ts';

const COMMA = 0x2c;

const output = new Output();

/** A `SearchReply` as JSON, put together from rows that are stored serialised. */
export function searchReply({ hits, nextCursor, reading }: SearchResult<StoredHit>): Buffer {
  const wanted = reading && wantedModel(reading);
  output.writeText('{"items":[');
  for (const hit of hits) {
    if (hit !== hits[0]) output.writeByte(COMMA);
    hit.writeRow(output, wanted);
  }
  output.writeText(`],${JSON.stringify({ nextCursor, reading }).slice(1)}`);
  return output.takeBytes();
}
