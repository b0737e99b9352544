import { readFile } from 'node:fs/promises';
import { GUIDES_SOURCE_ID, SAMPLE_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import { decodeBuffer } from 'encoding-sniffer';
import * as v from 'valibot';
import { type Document, isMap, isScalar, LineCounter, parseDocument } from 'yaml';
import type { Source } from '../kit/source.ts';
import { conflictsIn, FeedSettingsSchema } from './feed-settings.ts';
import { feedSource } from './feed-source.ts';

const MAX_FILE_LENGTH = 1_000_000;
const MAX_LISTED_PROBLEMS = 20;
// Two hyphens part a feed's id from a record's key.
const FEED_ID = /^(?=.{1,40}$)[a-z][a-z\d]*(?:-[a-z\d]+)*$/;

/** Where the last key of `path` that exists is written. */
function offsetOf(document: Document, path: string[]): number {
  let node: unknown = document.contents;
  let offset = 0;
  for (const name of path) {
    const pair = isMap(node) ? node.items.find(({ key }) => isScalar(key) && key.value === name) : undefined;
    if (isScalar(pair?.key)) offset = pair.key.range?.[0] ?? offset;
    node = pair?.value;
  }
  return offset;
}

/** The sources that a feeds file describes. Throws one error that lists every problem, each with its line. */
export function parseFeeds(text: string, fileName: string, takenIds: readonly string[]): Source[] {
  if (text.length > MAX_FILE_LENGTH) throw new Error(`${fileName} is over the limit of ${MAX_FILE_LENGTH} characters.`);
  const lineCounter = new LineCounter();
  const problems: string[] = [];
  const report = (offset: number, problem: string): void => {
    problems.push(`${fileName}, line ${lineCounter.linePos(offset).line}: ${problem}`);
  };
  const stopOnProblems = (): void => {
    if (problems.length > 0) throw new Error(problems.slice(0, MAX_LISTED_PROBLEMS).join('\n'));
  };
  // Pretty errors quote the line, which may hold a key that was pasted by mistake.
  const document = parseDocument(text.replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' '), {
    schema: 'failsafe',
    merge: true,
    prettyErrors: false,
    lineCounter,
  });
  if (text.includes('\uFFFD')) report(text.indexOf('\uFFFD'), 'this is not UTF-8 text. Save the file as UTF-8');
  for (const { pos, message } of document.errors.slice(0, 1)) report(pos[0], message);
  stopOnProblems();

  let feeds: object;
  try {
    feeds = document.toJS({ maxAliasCount: 2000 }) || {};
  } catch (error) {
    throw new Error(`${fileName}: ${(error as Error).message}. A value that starts with * needs quotation marks.`);
  }
  if (typeof feeds !== 'object' || Array.isArray(feeds)) {
    report(0, "write each feed's id and a colon, with its settings indented below");
    stopOnProblems();
  }

  const sources: Source[] = [];
  for (const [id, settings] of Object.entries(feeds)) {
    const reportAt = (path: string[], problem: string): void =>
      report(offsetOf(document, [id, ...path]), `${[id, ...path].join('.')} ${problem}`);
    if (!FEED_ID.test(id)) reportAt([], 'is no id: use up to 40 small letters, digits and single hyphens');
    if ([...takenIds, GUIDES_SOURCE_ID, SAMPLE_SOURCE_ID, 'none'].includes(id))
      reportAt([], 'is the id of a built-in source');
    const result = v.safeParse(FeedSettingsSchema, settings, { abortPipeEarly: true });
    for (const { path = [], message } of result.issues ?? [])
      reportAt(
        path.map(({ key }) => String(key)),
        message,
      );
    if (!result.success) continue;
    for (const conflict of conflictsIn(result.output)) reportAt(...conflict);
    sources.push(feedSource(id, result.output));
  }
  stopOnProblems();
  return sources;
}

export async function configuredFeeds(path: string, takenIds: readonly string[]): Promise<Source[]> {
  return parseFeeds(decodeBuffer(await readFile(path), { userEncoding: 'utf-8' }), path, takenIds);
}
