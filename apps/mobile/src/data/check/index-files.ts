import { keysOfRecall } from '@consumer-safety/core/check/match-code';
import type { NameMatcher } from '@consumer-safety/core/check/match-name';
import { namesOf } from '@consumer-safety/core/check/names-of-recall';
import { belongsInIndex, newestFirst, type RecallEntry } from '@consumer-safety/core/check/recall-entry';
import { textFiles } from '../../platform/text-files';
import { DamagedIndex } from './damaged-index.ts';
import { addToList, readList, writeList } from './index-lists.ts';

// A check reads the list of keys or of names, which it searches as text, and then parses only the parts that it names.
const PARTS = 128;
const KEYS_FILE = 'recall-index-v1-keys.txt';
const NAMES_FILE = 'recall-index-v1-names.txt';
const partFile = (part: number): string => `recall-index-v1-${part}.json`;
const ALL_PARTS = Array.from({ length: PARTS }, (_, part) => part);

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

function keyLines(entries: RecallEntry[]): string[] {
  return entries.flatMap((entry) => keysOfRecall(entry).map((key) => `${key} ${partOf(entry.id)};`));
}

function nameLines(entries: RecallEntry[]): string[] {
  return entries
    .filter(belongsInIndex)
    .map((entry) => `${entry.publishedAt ?? ''}\t${namesOf(entry)}\t${partOf(entry.id)}`);
}

const LISTS = [
  [KEYS_FILE, keyLines],
  [NAMES_FILE, nameLines],
] as const;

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
  for (const [file, linesOf] of LISTS) await writeList(file, linesOf(entries));
}

/** Applying the same changes twice does no harm. A line that no longer holds stays: the matcher looks at the entry itself. */
export async function amendIndex(changed: RecallEntry[]): Promise<void> {
  if (changed.length === 0) return;
  for (const [file, linesOf] of LISTS) await addToList(file, linesOf(changed));
  for (const [part, entries] of byPart(changed)) {
    const old = await readPart(part);
    const ids = new Set(entries.map(({ id }) => id));
    const next = [...old.filter(({ id }) => !ids.has(id)), ...entries.filter(belongsInIndex)];
    if (next.length !== old.length || entries.some(belongsInIndex))
      await textFiles.update(partFile(part), () => JSON.stringify(next));
  }
}

async function partsUnder(keys: string[]): Promise<number[]> {
  const text = await readList(KEYS_FILE);
  const parts = new Set<number>();
  for (const key of keys) {
    const needle = `\n${key} `;
    for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) {
      parts.add(Number(text.slice(at + needle.length, text.indexOf(';', at))));
    }
  }
  return [...parts];
}

export async function entriesUnder(keys: string[]): Promise<RecallEntry[]> {
  return (await Promise.all((await partsUnder(keys)).map(readPart))).flat();
}

interface NameLine {
  day: string;
  part: number;
}

/** The lines that match, newest first. */
function* linesNaming(list: string, { hint, isNamed }: NameMatcher): Generator<NameLine> {
  const next = new RegExp(hint, 'g');
  for (let found = next.exec(list); found; found = next.exec(list)) {
    const end = list.indexOf('\n', found.index + 1);
    if (end < 0) return;
    const [day = '', names = '', part] = list.slice(list.lastIndexOf('\n', found.index) + 1, end).split('\t');
    if (isNamed(names)) yield { day, part: Number(part) };
    next.lastIndex = end;
  }
}

/** The latest entries that have a name. */
export async function entriesNamed(matcher: NameMatcher, most: number): Promise<RecallEntry[]> {
  const lines = linesNaming(await readList(NAMES_FILE), matcher);
  const named = new Map<string, RecallEntry>();
  // Outdated lines lead to nothing, so one round may not be enough.
  while (named.size < most) {
    const round: NameLine[] = [];
    for (let next = lines.next(); !next.done; next = lines.next()) if (round.push(next.value) === most) break;
    if (round.length === 0) break;
    const days = new Set(round.map(({ day }) => day));
    const parts = await Promise.all([...new Set(round.map(({ part }) => part))].map(readPart));
    for (const entry of parts.flat()) {
      // The day rules out nearly all of a part, at far less cost than the names.
      if (days.has(entry.publishedAt ?? '') && matcher.isNamed(namesOf(entry))) named.set(entry.id, entry);
    }
  }
  return [...named.values()].sort(newestFirst).slice(0, most);
}

/**
 * Visits at least the entries that have one of the keys or the hint in their names, and with no hint all. One part at a
 * time, so that the screen stays alive.
 */
export async function visitEntries(
  keys: string[],
  hint: RegExp | undefined,
  visit: (entries: RecallEntry[]) => void,
): Promise<void> {
  const named = hint
    ? Array.from(linesNaming(await readList(NAMES_FILE), { hint, isNamed: () => true }), ({ part }) => part)
    : ALL_PARTS;
  const wanted = new Set([...named, ...(await partsUnder(keys))]);
  for (const part of ALL_PARTS) if (wanted.has(part)) visit(await readPart(part));
}
