import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Source } from '@consumer-safety/connectors/kit/source';
import { sourceNamed } from '../aggregator/roster.ts';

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

export async function planFiles(sources: readonly Source[], sourceId: string, paths: string[]): Promise<ImportPlan> {
  const source = sourceNamed(sources, sourceId);
  return { files: (await Promise.all(paths.map((path) => filesAt(source, path)))).flat(), strays: [] };
}

/** A folder that holds one folder for each source id. */
export async function planFolder(sources: readonly Source[], dir: string): Promise<ImportPlan> {
  const knownIds = sources.map(({ id }) => id).join(', ');
  if (!(await stat(dir)).isDirectory())
    throw new Error(`${dir} is a file. Name its source with --source: ${knownIds}.`);
  const plan: ImportPlan = { files: [], strays: [] };
  for (const name of await entriesOf(dir)) {
    const source = sources.find(({ id }) => id === name);
    if (source) plan.files.push(...(await filesAt(source, join(dir, name))));
    else if (!/^readme\b/i.test(name)) plan.strays.push(join(dir, name));
  }
  if (plan.files.length === 0) throw new Error(`${dir} has no files in a folder named after a source: ${knownIds}.`);
  return plan;
}
