import { SourceFailure } from '../../kit/failure.ts';
import { jsonRows, valueAt } from '../../kit/json-rows.ts';
import { toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import type { Bytes, RowResult } from '../../kit/source.ts';
import { toRecall } from './campaign.ts';

function readEnvelope(document: unknown): boolean {
  if (!valueAt(document, 'error')) return false;
  throw new SourceFailure('publisher', `it is an error from the data portal: ${valueAt(document, 'message')}`);
}

/** The JSON of the Department of Transportation's data portal: one row for each campaign. */
export async function* readDataSet(bytes: Bytes): AsyncGenerator<RowResult> {
  for await (const [position, fields] of jsonRows(bytes, { path: [], readEnvelope })) {
    yield toResult(position, () => {
      const row = new Row(fields);
      return toRecall({
        number: row.required('nhtsa_id'),
        receivedOn: row.day('report_received_date'),
        manufacturer: row.required('manufacturer'),
        subject: row.text('subject'),
        component: row.text('component'),
        affected: row.text('potentially_affected'),
        defect: row.text('defect_summary'),
        consequence: row.text('consequence_summary'),
        remedy: row.text('corrective_action'),
        doNotDrive: row.text('do_not_drive'),
        parkOutside: row.text('fire_risk_when_parked'),
      });
    });
  }
}
