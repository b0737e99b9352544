import type { Recall } from '@consumer-safety/core/content/item';
import { findCertNumbers } from '@consumer-safety/core/values/cert-number';
import { Barcodes } from '../../kit/barcodes.ts';
import { KOREAN_API_TERMS } from '../../kit/licences.ts';
import type { Live } from '../../kit/live.ts';
import { joinPresent, labelled, recordId, unlessEmpty } from '../../kit/record.ts';
import type { Row } from '../../kit/row.ts';
import type { Source } from '../../kit/source.ts';
import { vehicleYears } from '../../kit/vehicle-years.ts';
import { CONSUMER24_HOST, consumer24Pages, type ListsProgress, readConsumer24 } from '../../portals/consumer24.ts';
import { countryNamed, countryOfAddress } from '../../portals/countries.ts';
import { recordsOf } from '../../portals/listing.ts';
import { categoryOf, LISTS, OVERSEAS_LIST } from './category.ts';

const ID = 'kr-consumer24';
// The overseas list runs to a thousand pages.
const KEYED_LISTS = LISTS.map((id) => ({
  id,
  keyName: `CONSUMER24_KEY_${id}`,
  walkEveryDays: id === OVERSEAS_LIST ? 60 : 7,
}));

/** Chemical notices give the maker and the seller as one text. */
function makerIn(text: string | undefined): string | undefined {
  return text?.match(/^[ㅇ○]\s*(?:제조|수입)[^:]{0,8}:\s*([^ㅇ○]+)/)?.[1]?.trim() || text;
}

/** Chemical notices paste the addresses of the shops that sold the product. */
function withoutAddresses(text: string | undefined): string | undefined {
  return text?.replace(/ *\(?https?:\/\/\S+/g, '').trim() || undefined;
}

function toRecall(row: Row): Recall {
  const list = row.required('cntntsId');
  const overseas = list === OVERSEAS_LIST;
  const model = row.text('modlNmInfo')?.replace(/,\s*$/, '');
  const productName = row.text('productNm') ?? row.required('modlNmInfo');
  const hazard = withoutAddresses(joinPresent('\n', row.text('shrtcomCn'), row.text('injryCauseResult')));
  const notice = row.address('infoCreatUrl');
  const category = categoryOf(list, { productName, hazard, sourceUrl: notice });
  const maker = row.text('makr');
  const country = overseas ? countryOfAddress(notice) : 'KR';
  return {
    id: recordId(ID, row.required('recallSn')),
    sourceId: ID,
    type: 'recall',
    // For goods the product is a legal class, and the model is the name that shoppers know.
    title: (list === '0101' && joinPresent(' · ', model, productName)) || productName,
    category,
    sourceBody: row.text('infoOriginInstt') ?? '소비자24',
    sourceUrl: notice ?? row.address('infoOriginInsttUrl'),
    publishedAt: row.day('recallPublictBgnde'),
    startedAt: row.sideDay('recallBgnde'),
    language: 'ko',
    body:
      joinPresent(
        '\n',
        row.text('aditfield13'),
        list === '0101' && row.text('etcInfo'),
        labelled('사고 사례', row.text('acdntCn')),
        labelled('주의 사항', row.text('trtmntAtpn')),
        labelled('판매처', row.text('mainSleoffic')),
        labelled('문의', row.text('recallEntrpsInfo')?.replace(/^연락처:\s*/, '') || undefined),
      ) ?? '',
    imageUrl: row.address('recallImgUrls'),
    tags: [],
    scope: overseas ? 'overseas' : 'domestic',
    // A Korean page about a foreign recall does not say whose recall it is.
    country: overseas && country === 'KR' ? undefined : country,
    productName,
    maker: makerIn(countryNamed(maker) ? undefined : maker) ?? makerIn(row.text('bsnmNm')),
    modelOrLot: joinPresent(
      '\n',
      model,
      labelled('제조번호', row.text('mnfcturNoInfo')),
      labelled('제조 기간', row.text('mnfcturPd')),
      row.text('distbTmlmtDe'),
    ),
    vehicleYears: list === '0301' ? vehicleYears([row.text('mnfcturPd')]) : undefined,
    hazard,
    // etcInfo is the remedy only for vehicles.
    remedy: joinPresent('\n', list === '0301' && row.text('etcInfo'), row.text('cnsmrGhvrTips')),
    ...new Barcodes().addField(row.spaced('stdBrcd')).fields(),
    certNumbers: unlessEmpty(findCertNumbers(row.text('recallProcssInfo') ?? '')),
    noticeKind: 'recall',
  };
}

const live: Live<ListsProgress> = {
  contract: 'real-replies',
  hosts: [CONSUMER24_HOST],
  imageHosts: [CONSUMER24_HOST],
  keys: { anyOf: KEYED_LISTS.map(({ keyName }) => keyName) },
  everyMinutes: 60,
  // The quota is not published.
  quota: { perDay: 2000, gapMs: 500 },
  pages: (run) => consumer24Pages(run, 'recall/contents/index.do', KEYED_LISTS, toRecall),
};

export const krConsumer24: Source = {
  id: ID,
  publisher: { ko: '소비자24 (공정거래위원회)', en: 'Consumer24 (Korea Fair Trade Commission)' },
  homepage: 'https://www.consumer.go.kr',
  licence: KOREAN_API_TERMS,
  async *read(bytes) {
    yield* recordsOf((await readConsumer24(bytes)).rows, toRecall);
  },
  live,
};
