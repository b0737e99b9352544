import type { Comparison } from '@consumer-safety/core/content/item';
import { type Cells, cellFields } from '../../kit/cells/cell-fields.ts';
import { contentRecord } from '../../kit/content-record.ts';
import { csvRows } from '../../kit/csv-rows.ts';
import { contentKey, recordId, toResult } from '../../kit/record.ts';
import { type Bytes, RefusedRow, type RowResult, UnreadableInput } from '../../kit/source.ts';
import { codeColumnLike, fieldOfColumn, REQUIRED_COLUMNS } from './columns.ts';

const IDENTITY = ['sourceBody', 'type', 'title', 'productName', 'maker', 'modelOrLot', 'publishedAt'];

function ownCells(row: Record<string, string>): Cells {
  const names = Object.keys(row);
  for (const name of names.filter((each) => fieldOfColumn(each) !== each)) {
    const meant = codeColumnLike(name);
    if (meant && row[name]?.trim()) {
      throw new UnreadableInput(
        `the column "${name}" would be left out. Name it ${meant}, move its codes there, or remove it`,
      );
    }
  }
  return Object.fromEntries(Object.entries(row).filter(([name]) => fieldOfColumn(name) === name));
}

function toRecord(cells: Cells, sourceId: string): ReturnType<typeof contentRecord> {
  if (/^[^가-힣]*\?\?[^가-힣]*$/.test(`${cells.title} ${cells.sourceBody}`)) {
    throw new RefusedRow('its Korean was saved as question marks. Save the file as "CSV UTF-8" or xlsx');
  }
  const { product, scores = {}, price, ...fields } = cellFields(cells);
  return contentRecord({
    id: recordId(sourceId, contentKey(...IDENTITY.map((field) => fields[field] as string | undefined))),
    sourceId,
    productName: fields.title,
    ...(product ? { criteria: Object.keys(scores as object), rows: [{ product, scores, price }] } : {}),
    ...fields,
  });
}

/** The content format with a column for each field. A comparison has a row for each of its products. */
export async function* readSpreadsheet(bytes: Bytes, sourceId: string): AsyncGenerator<RowResult> {
  const comparisons = new Map<string, { position: string; item: Comparison; rows: number }>();
  for await (const line of csvRows(bytes, REQUIRED_COLUMNS, fieldOfColumn)) {
    if ('refused' in line) {
      yield line;
      continue;
    }
    const cells = ownCells(line.fields);
    const result = toResult(line.position, () => toRecord(cells, sourceId));
    if (!('item' in result) || result.item.type !== 'comparison' || !cells.product?.trim()) {
      yield result;
      continue;
    }
    const { item } = result;
    const group = comparisons.get(item.id) ?? { position: line.position, item: { ...item, rows: [] }, rows: 0 };
    group.item.rows.push(...item.rows);
    group.item.criteria = [...new Set([...group.item.criteria, ...item.criteria])];
    group.rows++;
    comparisons.set(item.id, group);
  }
  yield* comparisons.values();
}
