import type { Recall } from '@consumer-safety/core/content/item';
import { joinPresent, toResult } from '../kit/record.ts';
import { Row } from '../kit/row.ts';
import type { RowResult } from '../kit/source.ts';
import type { Rows } from './listing.ts';

/** The rows that make up one recall. */
export type Group = [Row, ...Row[]];

/** The different values that a recall's rows give for a field. */
export function valuesOf(group: Group, name: string, separator = ', '): string | undefined {
  return joinPresent(separator, ...group.map((row) => row.text(name)).sort());
}

/** Rows that give the same id are one recall: they are its lots or models, or come from its several operations. */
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
