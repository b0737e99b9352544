import type { Recall } from '@consumer-safety/core/content/item';
import { Barcodes } from '../../kit/barcodes.ts';
import { KOREAN_API_TERMS } from '../../kit/licences.ts';
import { recordId } from '../../kit/record.ts';
import type { Row } from '../../kit/row.ts';
import type { Source } from '../../kit/source.ts';
import { countryNamed } from '../../portals/countries.ts';
import { foodSafetyLive, readFoodSafety } from '../../portals/food-safety.ts';
import { recordsOf } from '../../portals/listing.ts';

const ID = 'kr-foodsafety-overseas';
const SERVICE = 'I2810';

function toRecall(row: Row): Recall {
  const productName = row.required('TITL');
  const body = row.text('BDT') ?? '';
  return {
    id: recordId(ID, row.required('NTCTXT_NO')),
    sourceId: ID,
    type: 'recall',
    title: productName,
    category: 'food',
    sourceBody: '식품의약품안전처',
    publishedAt: row.day('CRET_DTM'),
    language: 'ko',
    body,
    imageUrl: row.address('DOWNLOAD_URL'),
    tags: [],
    scope: 'overseas',
    country: countryNamed(/지\s?역\s*:\s*([가-힣A-Z]+)/.exec(body)?.[1]),
    productName,
    hazard: row.text('DETECT_TITL'),
    ...new Barcodes().addProse(body).fields(),
    noticeKind: 'recall',
  };
}

export const krFoodSafetyOverseas: Source = {
  id: ID,
  publisher: {
    ko: '식품안전나라 해외 위해식품 (식품의약품안전처)',
    en: 'Food Safety Korea, foods recalled abroad (MFDS)',
  },
  homepage: 'https://www.foodsafetykorea.go.kr',
  licence: KOREAN_API_TERMS,
  async *read(bytes) {
    yield* recordsOf((await readFoodSafety(bytes, SERVICE)).rows, toRecall);
  },
  live: { contract: 'described', ...foodSafetyLive(SERVICE, toRecall), everyMinutes: 360 },
};
