import { textFiles } from '../../platform/text-files';
import { DamagedIndex } from './damaged-index.ts';

// A list is distinct lines in falling order, each after a line break. This last one shows that it is whole.
const END = '\nend';

// Reading a list from storage takes longer than searching it.
const readings = new Map<string, Promise<string>>();
textFiles.onOutsideChange((file) => readings.delete(file));

function whole(text: string | undefined): string {
  if (!text?.endsWith(END)) throw new DamagedIndex();
  return text;
}

export function readList(file: string): Promise<string> {
  const reading = readings.get(file) ?? textFiles.read(file).then(whole);
  readings.set(file, reading);
  reading.catch(() => readings.delete(file));
  return reading;
}

function changeList(file: string, linesFrom: (text: string | undefined) => string[]): Promise<void> {
  return textFiles
    .update(file, (text) => ['', ...[...new Set(linesFrom(text))].sort().reverse()].join('\n') + END)
    .finally(() => readings.delete(file));
}

export function writeList(file: string, lines: string[]): Promise<void> {
  return changeList(file, () => lines);
}

const linesOf = (list: string): string[] => list.split('\n').slice(1, -1);

/** Most news is not for the index, or amends a recall without changing its line. */
export async function addToList(file: string, lines: string[]): Promise<void> {
  if (lines.length === 0) return;
  const listed = new Set(linesOf(await readList(file)));
  if (lines.every((line) => listed.has(line))) return;
  await changeList(file, (text) => linesOf(whole(text)).concat(lines));
}
