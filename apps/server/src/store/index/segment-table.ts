import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Reads, Sql } from '@consumer-safety/service/database';
import { arraysIn, bytesOf, Segment, type SegmentArrays } from './segment.ts';
import { SegmentBuilder } from './segment-builder.ts';

const PART_BYTES = 1 << 20;
// Every search looks into each segment, and every merge rewrites what it takes.
const MOST_SEGMENTS = 6;

export interface StoredSegment {
  id: string;
  records: number;
  bytes: number;
}

/** Oldest first. */
export async function listSegments(sql: Reads): Promise<StoredSegment[]> {
  const rows = await sql.rows<[string, number, number]>('SELECT id, records, bytes FROM segments ORDER BY place');
  return rows.map(([id, records, bytes]) => ({ id, records, bytes }));
}

/** Outside a transaction a merge may replace the segment meanwhile, and then this throws. */
export async function loadSegment(sql: Reads, { id, bytes }: StoredSegment): Promise<SharedArrayBuffer> {
  const buffer = new SharedArrayBuffer(bytes);
  for (let start = 0; start < bytes; ) {
    const row = await sql.row<[Buffer]>('SELECT bytes FROM segment_parts WHERE segment = ? AND start = ?', id, start);
    if (!row) throw new Error('A part of the search index is missing.');
    new Uint8Array(buffer).set(row[0], start);
    start += row[0].length;
    // Searches get their turn.
    if (start < bytes) await setImmediate();
  }
  return buffer;
}

/** Runs of bytes as parts of one size, so that no value is larger than a driver handles well. Each is valid until the next. */
function* partsOf(runs: Uint8Array[]): Generator<Buffer> {
  const part = Buffer.allocUnsafe(PART_BYTES);
  let filled = 0;
  for (let run of runs) {
    while (run.length > 0) {
      const taken = run.subarray(0, PART_BYTES - filled);
      part.set(taken, filled);
      filled = (filled + taken.length) % PART_BYTES;
      run = run.subarray(taken.length);
      if (filled === 0) yield part;
    }
  }
  if (filled > 0) yield part.subarray(0, filled);
}

async function save(sql: Sql, arrays: SegmentArrays): Promise<void> {
  const id = randomUUID();
  let bytes = 0;
  for (const part of partsOf(bytesOf(arrays))) {
    await sql.run('INSERT INTO segment_parts VALUES (?, ?, ?)', id, bytes, part);
    bytes += part.length;
  }
  await sql.run(
    'INSERT INTO segments VALUES (?, (SELECT coalesce(max(place), 0) + 1 FROM segments), ?, ?)',
    id,
    arrays.positions.length,
    bytes,
  );
}

export async function dropSegments(sql: Sql, segments: StoredSegment[]): Promise<void> {
  for (const { id } of segments) {
    await sql.run('DELETE FROM segment_parts WHERE segment = ?', id);
    await sql.run('DELETE FROM segments WHERE id = ?', id);
  }
}

/** Replaces the segments from `first` on with one. */
export async function mergeSegments(sql: Sql, first: number): Promise<void> {
  const stored = (await listSegments(sql)).slice(first);
  if (stored.length < 2) return;
  const segments: Segment[] = [];
  for (const each of stored) segments.push(new Segment(arraysIn(await loadSegment(sql, each))));
  const builder = new SegmentBuilder();
  builder.merge(segments, first === 0);
  await dropSegments(sql, stored);
  await save(sql, builder.finish());
}

/** Where there are then too many, the newest are merged, back to one that is larger than they are together. */
export async function addSegment(sql: Sql, builder: SegmentBuilder): Promise<void> {
  if (builder.isEmpty) return;
  await save(sql, builder.finish());
  const segments = await listSegments(sql);
  if (segments.length <= MOST_SEGMENTS) return;
  let first = segments.length - 2;
  const bytesFrom = (index: number): number => segments.slice(index).reduce((sum, { bytes }) => sum + bytes, 0);
  while (first > 0 && segments[first - 1]!.bytes <= 2 * bytesFrom(first)) first--;
  await mergeSegments(sql, first);
}
