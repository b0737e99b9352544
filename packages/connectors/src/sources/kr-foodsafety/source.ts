import type { Recall } from '@consumer-safety/core/content/item';
import type { Severity } from '@consumer-safety/core/content/vocabulary';
import { Barcodes } from '../../kit/barcodes.ts';
import { KOREAN_API_TERMS } from '../../kit/licences.ts';
import { joinPresent, labelled, recordId } from '../../kit/record.ts';
import type { Row } from '../../kit/row.ts';
import type { Source } from '../../kit/source.ts';
import { foodSafetyLive, readFoodSafety } from '../../portals/food-safety.ts';
import { recordsOf } from '../../portals/listing.ts';
import { MFDS_RECALL } from '../../portals/mfds.ts';

const ID = 'kr-foodsafety';
const SERVICE = 'I0490';
const SEVERITIES: Record<string, Severity> = { '1등급': 'high', '2등급': 'medium', '3등급': 'low' };

function toRecall(row: Row): Recall {
  const productName = row.required('PRDTNM');
  return {
    ...MFDS_RECALL,
    id: recordId(ID, row.required('RTRVLDSUSE_SEQ')),
    sourceId: ID,
    title: productName,
    category: 'food',
    publishedAt: row.day('CRET_DTM'),
    // The collection plan is the firm's own business, not advice for consumers, so it is no remedy.
    body:
      joinPresent(
        '\n',
        labelled('포장 단위', row.text('FRMLCUNIT')),
        labelled('업체의 회수 계획', row.text('RTRVLPLANDOC_RTRVLMTHD')),
        labelled('문의', row.text('TELNO')),
      ) ?? '',
    imageUrl: row.address('IMG_FILE_PATH'),
    tags: row.texts('PRDLST_CD_NM'),
    productName,
    maker: row.text('BSSHNM'),
    modelOrLot: joinPresent(
      '\n',
      labelled('소비기한', row.text('DISTBTMLMT')),
      labelled('제조일', row.text('MNFDT')),
    )?.replace(/^[^:\n]+: (?=\()/gm, ''),
    hazard: row.text('RTRVLPRVNS'),
    ...new Barcodes().addField(row.spaced('BRCDNO')).fields(),
    severity: SEVERITIES[row.text('RTRVL_GRDCD_NM') ?? ''],
  };
}

export const krFoodSafety: Source = {
  id: ID,
  publisher: { ko: '식품안전나라 (식품의약품안전처)', en: 'Food Safety Korea (Ministry of Food and Drug Safety)' },
  homepage: 'https://www.foodsafetykorea.go.kr',
  licence: KOREAN_API_TERMS,
  async *read(bytes) {
    yield* recordsOf((await readFoodSafety(bytes, SERVICE)).rows, toRecall);
  },
  live: { contract: 'real-replies', ...foodSafetyLive(SERVICE, toRecall) },
};
