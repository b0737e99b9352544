import type { Recall } from '@consumer-safety/core/content/item';
import { contentKey, joinPresent, labelled, recordId } from '../../kit/record.ts';
import type { Source } from '../../kit/source.ts';
import { type Group, groupedRecalls, valuesOf } from '../../portals/grouped-recalls.ts';
import { MFDS_RECALL, mfdsSource } from '../../portals/mfds.ts';

const ID = 'kr-mfds-cosmetics';

function toRecall(group: Group): Recall {
  const [row] = group;
  const [productName, maker, hazard] = [row.required('ITEM_NAME'), row.text('ENTP_NAME'), row.text('DISPS_CONT')];
  const publishedAt = row.day('RECALL_COMMAND_DATE') ?? row.day('APPROVAL_DATE');
  return {
    ...MFDS_RECALL,
    id: recordId(ID, contentKey(productName, maker, publishedAt, hazard)),
    sourceId: ID,
    title: productName,
    category: 'cosmetics',
    publishedAt,
    body: valuesOf(group, 'ETC') ?? '',
    tags: [],
    productName,
    maker,
    modelOrLot: joinPresent(
      '\n',
      labelled('제조번호', valuesOf(group, 'MAKE_NO')),
      labelled('제조일', valuesOf(group, 'MAKE_DATE')),
      labelled('사용기한', valuesOf(group, 'VALID_DATE')),
    ),
    hazard,
  };
}

export const krMfdsCosmetics: Source = mfdsSource({
  id: ID,
  publisher: { ko: '식품의약품안전처 화장품 회수', en: 'Ministry of Food and Drug Safety, cosmetics' },
  homepage: 'https://nedrug.mfds.go.kr',
  keyName: 'DATA_GO_KR_KEY_COSMETICS',
  operations: [{ path: '1471000/CsmtcsRtrvlSleStpgeInfo/getCsmtcsRtrvlSleStpgeInfo', setting: 'MFDS_COSMETICS_PATH' }],
  recallsOf: (rows) => groupedRecalls(rows, toRecall),
});
