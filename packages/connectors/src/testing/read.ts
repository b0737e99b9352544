import { SOURCES } from '../sources/catalogue.ts';

/** Reads text or bytes through a source, a few bytes at a time so that every boundary is tried. */
export async function read(sourceId, content, chunkSize = 7) {
  const bytes = Buffer.from(
    typeof content === 'object' && !Buffer.isBuffer(content) ? JSON.stringify(content) : content,
  );
  async function* chunks() {
    for (let at = 0; at < bytes.length; at += chunkSize) yield bytes.subarray(at, at + chunkSize);
  }
  const results = [];
  for await (const result of SOURCES.find(({ id }) => id === sourceId).read(chunks())) results.push(result);
  return {
    results,
    items: results.flatMap((result) => result.item ?? []),
    refused: results.filter((result) => result.refused),
  };
}
