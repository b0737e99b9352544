import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Source } from '@consumer-safety/connectors/kit/source';
import { SOURCES } from '@consumer-safety/connectors/sources/catalogue';

export interface PlannedFile {
  source: Source;
  path: string;
  size: number;
}

export interface ImportPlan {
  files: PlannedFile[];
  /** What lies in the folder but belongs to no source. */
  strays: string[];
}

const KNOWN_IDS = SOURCES.map(({ id }) => id).join(', ');

// What Finder, Explorer and an open spreadsheet leave beside real files.
const isLitter = (name: string): boolean => /^(?:\.|~\$|__MACOSX$|Thumbs\.db$|desktop\.ini$)/i.test(name);

async function entriesOf(dir: string): Promise<string[]> {
  return (await readdir(dir)).filter((name) => !isLitter(name)).sort();
}

async function filesAt(source: Source, path: string): Promise<PlannedFile[]> {
  const info = await stat(path);
  if (!info.isDirectory()) return [{ source, path, size: info.size }];
  const nested = await Promise.all((await entriesOf(path)).map((name) => filesAt(source, join(path, name))));
  return nested.flat();
}

export async function planFiles(sourceId: string, paths: string[]): Promise<ImportPlan> {
  const source = SOURCES.find(({ id }) => id === sourceId);
  if (!source) throw new Error(`There is no source "${sourceId}". The sources are: ${KNOWN_IDS}.`);
  return { files: (await Promise.all(paths.map((path) => filesAt(source, path)))).flat(), strays: [] };
}

/** A folder that holds one folder for each source id. */
export async function planFolder(dir: string): Promise<ImportPlan> {
  if (!(await stat(dir)).isDirectory())
    throw new Error(`${dir} is a file. Name its source with --source: ${KNOWN_IDS}.`);
  const plan: ImportPlan = { files: [], strays: [] };
  for (const name of await entriesOf(dir)) {
    const source = SOURCES.find(({ id }) => id === name);
    if (source) plan.files.push(...(await filesAt(source, join(dir, name))));
    else if (!/^readme\b/i.test(name)) plan.strays.push(join(dir, name));
  }
  if (plan.files.length === 0) throw new Error(`${dir} has no files in a folder named after a source: ${KNOWN_IDS}.`);
  return plan;
}
