import type { Recall } from '@consumer-safety/core/content/item';
import { valueAt } from '../../kit/json-rows.ts';
import { joinPresent, labelled, recordId } from '../../kit/record.ts';
import type { RowResult, Source } from '../../kit/source.ts';
import { type Group, groupedRecalls, valuesOf } from '../../portals/grouped-recalls.ts';
import type { Rows } from '../../portals/listing.ts';
import { MFDS_RECALL, mfdsSource } from '../../portals/mfds.ts';

const ID = 'kr-mfds-devices';
const SERVICE = '1471000/MdlpRtrvlSleStpgeInfoService04';

function toRecall(group: Group): Recall {
  const [row] = group;
  const kind = valuesOf(group, 'MEA_CLASS_NAME');
  const productName = valuesOf(group, 'ITEM_NAME') ?? kind ?? row.required('TYPE_NAME');
  return {
    ...MFDS_RECALL,
    id: recordId(ID, joinPresent('-', row.text('DEPT_RECEIPT_NO'), row.required('RECALL_ITEM_SEQ')) ?? ''),
    sourceId: ID,
    title: joinPresent(' · ', productName, kind) ?? productName,
    category: 'devices',
    publishedAt: row.day('REPORT_SUBMIT_DATE'),
    // GRADE is the class of the device, not the gravity of the recall.
    body:
      joinPresent(
        '\n',
        labelled('회수 구분', valuesOf(group, 'REPORT_KIND_NAME')),
        labelled('진행 상태', valuesOf(group, 'REPORT_STATE_NAME')),
        labelled('제조원', valuesOf(group, 'MANUF_NAME')),
        labelled('포장 단위', valuesOf(group, 'PACK_UNIT')),
      ) ?? '',
    tags: [],
    productName,
    maker: valuesOf(group, 'ENTP_NAME') ?? valuesOf(group, 'MANUF_NAME'),
    modelOrLot: joinPresent('\n', valuesOf(group, 'TYPE_NAME'), labelled('사용기한', valuesOf(group, 'VALID_TERM'))),
    hazard: valuesOf(group, 'RTRVL_RESN_CN', '\n'),
  };
}

const isFirm = (fields: unknown): boolean =>
  Boolean(valueAt(fields, 'ENTP_NAME')) && !valueAt(fields, 'ITEM_NAME') && !valueAt(fields, 'TYPE_NAME');

/** What ties a product to a firm: the report's number, or else its time. A day alone is shared by many reports. */
function reportsOf(fields: unknown): string[] {
  const time = String(valueAt(fields, 'REPORT_SUBMIT_DATE')).replace(/\D/g, '');
  const number = valueAt(fields, 'DEPT_RECEIPT_NO');
  return [number ? `number ${number}` : [], /^\d{8}0*[1-9]/.test(time) ? `time ${time}` : []].flat();
}

/** The lists of products and of models name no firm, so it is taken from the list of firms where only one fits. */
function recallsOf(rows: Rows): RowResult[] {
  const firms = new Map<string, unknown[]>();
  for (const [, fields] of rows.filter(([, each]) => isFirm(each))) {
    const [report] = reportsOf(fields);
    if (report) firms.set(report, [...(firms.get(report) ?? []), fields]);
  }
  const products = rows.filter(([, fields]) => !isFirm(fields));
  const joined = products.map(([position, fields]): Rows[number] => {
    const fitting = reportsOf(fields).flatMap((report) => firms.get(report) ?? []);
    if (new Set(fitting.map((firm) => valueAt(firm, 'ENTP_NAME'))).size !== 1) return [position, fields];
    const filled = ['ENTP_NAME', 'RTRVL_RESN_CN'].map((name) => [
      name,
      valueAt(fields, name) || valueAt(fitting[0], name),
    ]);
    return [position, { ...(fields as object), ...Object.fromEntries(filled) }];
  });
  return groupedRecalls(products.length > 0 ? joined : rows, toRecall);
}

export const krMfdsDevices: Source = mfdsSource({
  id: ID,
  publisher: { ko: '식품의약품안전처 의료기기 회수', en: 'Ministry of Food and Drug Safety, medical devices' },
  homepage: 'https://www.mfds.go.kr',
  keyName: 'DATA_GO_KR_KEY_DEVICES',
  operations: [
    { path: `${SERVICE}/getItemNameList04`, setting: 'MFDS_DEVICES_ITEMS_PATH' },
    { path: `${SERVICE}/getTypeNameList04`, setting: 'MFDS_DEVICES_MODELS_PATH' },
    { path: `${SERVICE}/getCompanyNameList04`, setting: 'MFDS_DEVICES_FIRMS_PATH' },
  ],
  recallsOf,
});
