import { jsonRows, valueAt } from '../../kit/json-rows.ts';
import { toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { Bytes, RowResult } from '../../kit/source.ts';
import { readDetail } from './detail.ts';
import { FORMAT, summaryOf } from './notice.ts';

/** A page of GOV.UK's search, whose entries have no models or barcodes, or one notice from its content API. */
export async function* read(bytes: Bytes): AsyncGenerator<RowResult> {
  const notices: unknown[] = [];
  const readEnvelope = (document: unknown): boolean =>
    valueAt(document, 'document_type') === FORMAT && notices.push(document) > 0;
  for await (const [position, fields] of jsonRows(bytes, { path: ['results'], readEnvelope })) {
    const result = toResult(position, () => {
      const row = new Row(fields);
      return summaryOf(row.required('link'), row, row);
    });
    yield 'item' in result ? { ...result, summary: true } : result;
  }
  for (const [index, notice] of notices.entries()) yield await readDetail(`notice ${index + 1}`, notice);
}
