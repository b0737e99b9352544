import { categoryFromText } from '@consumer-safety/core/content/case-category';
import type { Article, Comparison } from '@consumer-safety/core/content/item';
import type { Category } from '@consumer-safety/core/content/vocabulary';
import { SourceFailure } from '../../kit/failure.ts';
import { KOREAN_API_TERMS } from '../../kit/licences.ts';
import type { Live } from '../../kit/live.ts';
import { asMarkdown } from '../../kit/markdown.ts';
import { recordId } from '../../kit/record.ts';
import type { Row } from '../../kit/row.ts';
import { keyIn } from '../../kit/settings.ts';
import type { Source } from '../../kit/source.ts';
import { CONSUMER24_HOST, consumer24Pages, type ListsProgress, readConsumer24 } from '../../portals/consumer24.ts';
import { categoryOfProduct } from '../../portals/guess-category.ts';
import { recordsOf } from '../../portals/listing.ts';

const ID = 'kr-consumer24-contents';
const SAFETY = { id: '00000463', keyName: 'CONSUMER24_KEY_SAFETY', walkEveryDays: 30 };
const COMPARISON = { id: '00000566', keyName: 'CONSUMER24_KEY_COMPARISON', walkEveryDays: 30 };
const PREVENTION = { keyName: 'CONSUMER24_KEY_PREVENTION', walkEveryDays: 30 };
/** The publisher gives this list's id only with its key. */
const PREVENTION_ID = 'CONSUMER24_PREVENTION_ID';

function categoryOf(title: string, summary: string, aboutProducts: boolean): Category {
  const product = categoryOfProduct(title);
  const topic = categoryFromText({ title, summary, body: '' });
  return (aboutProducts || topic === 'other' ? product : undefined) ?? topic;
}

function toContent(row: Row): Article | Comparison {
  const list = row.required('cntntsId').padStart(SAFETY.id.length, '0');
  const title = row.required('infoSj');
  const text = row.text('infoDetailCn') ?? row.text('infoDcSumry') ?? '';
  const common = {
    id: recordId(ID, `${list}-${row.required('infoId')}`),
    sourceId: ID,
    title,
    category: categoryOf(title, text, list === SAFETY.id || list === COMPARISON.id),
    sourceBody: row.text('infoOrigin') ?? '소비자24',
    sourceUrl: row.address('infoUrl'),
    publishedAt: row.day('infoRgsde'),
    language: 'ko',
    imageUrl: row.address('tmnlImgUrl'),
    tags: [],
  };
  if (list !== COMPARISON.id) {
    return { ...common, type: list === SAFETY.id ? 'safety' : 'prevention', body: asMarkdown(text) };
  }
  // The table of results is published only as a PDF, which the record's link leads to.
  const productType = title.replace(/^\[[^\]]*\]\s*/, '') || title;
  return { ...common, type: 'comparison', body: text, productType, criteria: [], rows: [] };
}

const live: Live<ListsProgress> = {
  contract: 'described',
  hosts: [CONSUMER24_HOST],
  imageHosts: [CONSUMER24_HOST],
  keys: { anyOf: [SAFETY, COMPARISON, PREVENTION].map(({ keyName }) => keyName) },
  everyMinutes: 360,
  quota: { perDay: 1000, gapMs: 500 },
  async *pages(run) {
    const id = keyIn(run.env, PREVENTION_ID);
    if (!id && run.key(PREVENTION.keyName)) {
      const message = `${PREVENTION.keyName} needs ${PREVENTION_ID}, the cntntsId that the key was issued for`;
      yield { rows: [], failure: new SourceFailure('refused', message) };
    }
    const lists = [SAFETY, COMPARISON, ...(id ? [{ ...PREVENTION, id }] : [])];
    yield* consumer24Pages(run, 'contents/index.do', lists, toContent);
  },
};

export const krConsumer24Contents: Source = {
  id: ID,
  publisher: { ko: '소비자24 안전·비교·피해예방 정보', en: 'Consumer24 safety, comparison and prevention notes' },
  homepage: 'https://www.consumer.go.kr',
  licence: KOREAN_API_TERMS,
  hasNoRecalls: true,
  async *read(bytes) {
    yield* recordsOf((await readConsumer24(bytes)).rows, toContent);
  },
  live,
};
