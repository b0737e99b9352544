import type { Recall } from '@consumer-safety/core/content/item';
import { contentKey, joinPresent, labelled, recordId } from '../../kit/record.ts';
import type { Source } from '../../kit/source.ts';
import { type Group, groupedRecalls, mfdsSource, valuesOf } from '../../portals/mfds.ts';

const ID = 'kr-mfds-cosmetics';

function toRecall(group: Group): Recall {
  const [row] = group;
  const all = (name: string): string | undefined => joinPresent(', ', ...valuesOf(group, name));
  const [productName, maker, hazard] = [row.required('ITEM_NAME'), row.text('ENTP_NAME'), row.text('DISPS_CONT')];
  const publishedAt = row.day('RECALL_COMMAND_DATE') ?? row.day('APPROVAL_DATE');
  return {
    id: recordId(ID, contentKey(productName, maker, publishedAt, hazard)),
    sourceId: ID,
    type: 'recall',
    title: productName,
    category: 'cosmetics',
    sourceBody: '식품의약품안전처',
    publishedAt,
    language: 'ko',
    body: all('ETC') ?? '',
    tags: [],
    scope: 'domestic',
    country: 'KR',
    productName,
    maker,
    modelOrLot: joinPresent(
      '\n',
      labelled('제조번호', all('MAKE_NO')),
      labelled('제조일', all('MAKE_DATE')),
      labelled('사용기한', all('VALID_DATE')),
    ),
    hazard,
    noticeKind: 'recall',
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
