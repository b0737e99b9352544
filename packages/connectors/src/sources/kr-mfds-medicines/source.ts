import type { Recall } from '@consumer-safety/core/content/item';
import { Barcodes } from '../../kit/barcodes.ts';
import { contentKey, joinPresent, labelled, recordId } from '../../kit/record.ts';
import type { Source } from '../../kit/source.ts';
import { type Group, groupedRecalls, valuesOf } from '../../portals/grouped-recalls.ts';
import { MFDS_RECALL, mfdsSource } from '../../portals/mfds.ts';

const ID = 'kr-mfds-medicines';
const SERVICE = '1471000/MdcinRtrvlSleStpgeInfoService05';
const KINDS: Record<string, string> = { Y: '정부 회수 명령', N: '영업자 회수' };

function toRecall(group: Group): Recall {
  const [row] = group;
  const [productName, maker, hazard] = [row.required('PRDUCT'), row.text('ENTRPS'), row.text('RTRVL_RESN')];
  const publishedAt = row.day('RECALL_COMMAND_DATE') ?? row.day('RTRVL_CMMND_DT');
  return {
    ...MFDS_RECALL,
    // ITEM_SEQ names the product, which can be recalled many times.
    id: recordId(ID, contentKey(productName, maker, publishedAt, hazard)),
    sourceId: ID,
    title: productName,
    category: 'medicines',
    sourceUrl: 'https://nedrug.mfds.go.kr/pbp/CCBAI01',
    publishedAt,
    body:
      joinPresent(
        '\n',
        labelled('회수 구분', KINDS[valuesOf(group, 'ENFRC_YN') ?? '']),
        labelled('포장 단위', valuesOf(group, 'PACKNG_UNIT')),
        valuesOf(group, 'RM'),
        labelled('문의', valuesOf(group, 'ENTRPS_TELNO')),
      ) ?? '',
    tags: [],
    productName,
    maker,
    modelOrLot: joinPresent(
      '\n',
      labelled('제조번호', valuesOf(group, 'MNFCTUR_NO')),
      labelled('제조일', valuesOf(group, 'MNFCTUR_DT')),
      labelled('사용기한', valuesOf(group, 'USGPD')),
    ),
    hazard,
    // A medicine's standard code is the barcode on its pack.
    ...new Barcodes().addField(valuesOf(group, 'STD_CD')).fields(),
  };
}

export const krMfdsMedicines: Source = mfdsSource({
  id: ID,
  publisher: { ko: '식품의약품안전처 의약품 회수', en: 'Ministry of Food and Drug Safety, medicines' },
  homepage: 'https://nedrug.mfds.go.kr',
  keyName: 'DATA_GO_KR_KEY_MEDICINES',
  // The list has the barcodes, and the details the lots. The l after Stpge is the publisher's.
  operations: [
    { path: `${SERVICE}/getMdcinRtrvlSleStpgelList05`, setting: 'MFDS_MEDICINES_LIST_PATH' },
    { path: `${SERVICE}/getMdcinRtrvlSleStpgeItem05`, setting: 'MFDS_MEDICINES_DETAILS_PATH' },
    { path: `${SERVICE}/getMdcinRtrvlSleStpgeEtcItem05`, setting: 'MFDS_QUASI_DRUGS_PATH' },
  ],
  recallsOf: (rows) => groupedRecalls(rows, toRecall),
});
