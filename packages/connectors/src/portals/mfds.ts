import type { Recall } from '@consumer-safety/core/content/item';
import { KOREAN_OPEN_DATA } from '../kit/licences.ts';
import { toResult, unlessEmpty } from '../kit/record.ts';
import { Row } from '../kit/row.ts';
import type { RowResult, Source } from '../kit/source.ts';
import { allOf, dataGoKrService, type Operation, readDataGoKr } from './data-go-kr.ts';
import type { Rows } from './listing.ts';

/** The rows that make up one recall. */
export type Group = [Row, ...Row[]];

/** The different values that a recall's rows give for a field. */
export function valuesOf(rows: Row[], name: string): string[] {
  return unlessEmpty(rows.flatMap((row) => row.text(name) ?? []))?.sort() ?? [];
}

/** Rows that give the same id are one recall: they are its lots, or come from its several operations. */
export function groupedRecalls(rows: Rows, toRecall: (group: Group) => Recall): RowResult[] {
  const groups = new Map<string, { position: string; group: Group }>();
  const results: RowResult[] = [];
  for (const [position, fields] of rows) {
    // Tried alone first, so that one bad row does not take its whole recall with it.
    const alone = toResult(position, () => toRecall([new Row(fields)]));
    if (!('item' in alone)) results.push(alone);
    else if (groups.has(alone.item.id)) groups.get(alone.item.id)?.group.push(new Row(fields));
    else groups.set(alone.item.id, { position, group: [new Row(fields)] });
  }
  for (const { position, group } of groups.values()) {
    results.push(toResult(position, () => toRecall(group), group.length));
  }
  return results;
}

interface MfdsService extends Pick<Source, 'id' | 'publisher' | 'homepage'> {
  keyName: string;
  operations: Operation[];
  recallsOf(rows: Rows): RowResult[];
}

/** One of the ministry's recall services on the public data portal. Each is about a thousand rows, and is read whole. */
export function mfdsSource({ keyName, operations, recallsOf, ...about }: MfdsService): Source {
  return {
    ...about,
    licence: KOREAN_OPEN_DATA,
    async *read(bytes) {
      yield* recallsOf((await readDataGoKr(bytes)).rows);
    },
    live: {
      ...dataGoKrService(keyName),
      everyMinutes: 180,
      async *pages(run) {
        yield { rows: recallsOf(await allOf(run, keyName, operations)), list: { name: about.id } };
      },
    },
  };
}
