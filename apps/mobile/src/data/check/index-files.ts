import { keysOfRecall } from '@consumer-safety/core/check/match-code';
import { belongsInIndex, type RecallEntry } from '@consumer-safety/core/check/recall-entry';
import { textFiles } from '../../platform/text-files';

// A check reads the list of keys, which it searches as text, and then parses only the parts that it names.
const PARTS = 128;
const KEYS_FILE = 'recall-index-v1-keys.txt';
const KEYS_END = '\nend';
const partFile = (part: number): string => `recall-index-v1-${part}.json`;
const ALL_PARTS = Array.from({ length: PARTS }, (_, part) => part);

/** A file of the index is missing or cut short, so that finding nothing in it would mean nothing. */
export class DamagedIndex extends Error {}

function partOf(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  return hash % PARTS;
}

async function readPart(part: number): Promise<RecallEntry[]> {
  const text = await textFiles.read(partFile(part));
  try {
    return [...(JSON.parse(text ?? '') as RecallEntry[])];
  } catch {
    throw new DamagedIndex();
  }
}

async function readKeys(): Promise<string> {
  const text = await textFiles.read(KEYS_FILE);
  if (!text?.endsWith(KEYS_END)) throw new DamagedIndex();
  return text;
}

function keyLines(entries: RecallEntry[]): string[] {
  return [...new Set(entries.flatMap((entry) => keysOfRecall(entry).map((key) => `\n${key} ${partOf(entry.id)};`)))];
}

function byPart(entries: RecallEntry[]): Map<number, RecallEntry[]> {
  const parts = new Map<number, RecallEntry[]>();
  // A recall that changed during a load comes twice, and the later one counts.
  for (const entry of new Map(entries.map((each) => [each.id, each])).values()) {
    const part = parts.get(partOf(entry.id)) ?? [];
    parts.set(partOf(entry.id), part);
    part.push(entry);
  }
  return parts;
}

export async function writeIndex(entries: RecallEntry[]): Promise<void> {
  const parts = byPart(entries);
  for (const part of ALL_PARTS) await textFiles.update(partFile(part), () => JSON.stringify(parts.get(part) ?? []));
  await textFiles.update(KEYS_FILE, () => keyLines(entries).join('') + KEYS_END);
}

/** Applying the same changes twice does no harm. A key that no longer holds stays: the matcher looks at the entry itself. */
export async function amendIndex(changed: RecallEntry[]): Promise<void> {
  if (changed.length === 0) return;
  const keys = await readKeys();
  await textFiles.update(KEYS_FILE, (current = keys) => keyLines(changed).join('') + current);
  for (const [part, entries] of byPart(changed)) {
    const old = await readPart(part);
    const ids = new Set(entries.map(({ id }) => id));
    const next = [...old.filter(({ id }) => !ids.has(id)), ...entries.filter(belongsInIndex)];
    if (next.length !== old.length || entries.some(belongsInIndex))
      await textFiles.update(partFile(part), () => JSON.stringify(next));
  }
}

export async function entriesUnder(keys: string[]): Promise<RecallEntry[]> {
  const text = await readKeys();
  const parts = new Set<number>();
  for (const key of keys) {
    const needle = `\n${key} `;
    for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) {
      parts.add(Number(text.slice(at + needle.length, text.indexOf(';', at))));
    }
  }
  return (await Promise.all([...parts].map(readPart))).flat();
}

/** One part at a time, so that the screen stays alive. */
export async function visitAllEntries(visit: (entries: RecallEntry[]) => void): Promise<void> {
  for (const part of ALL_PARTS) visit(await readPart(part));
}
