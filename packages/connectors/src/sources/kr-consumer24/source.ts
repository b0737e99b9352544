import type { Recall } from '@consumer-safety/core/content/item';
import { findCertNumbers } from '@consumer-safety/core/values/cert-number';
import { Barcodes } from '../../kit/barcodes.ts';
import { KOREAN_API_TERMS } from '../../kit/licences.ts';
import { joinPresent, labelled, recordId, toResult, unlessEmpty } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import { type Source, UnreadableInput } from '../../kit/source.ts';
import { type XmlFields, xmlRows } from '../../kit/xml-rows.ts';
import { categoryOf, OVERSEAS_LIST } from './category.ts';

const ID = 'kr-consumer24';
const SUCCESS = '00';
const NO_ROWS = '30';
const COUNTRY = /^(?:중국|미국|일본|대만|베트남|인도|태국|독일|영국|프랑스|이탈리아|캐나다|호주|한국|대한민국)$/;

function toRecall(row: Row): Recall {
  const list = row.required('cntntsId');
  const overseas = list === OVERSEAS_LIST;
  const model = row.text('modlNmInfo')?.replace(/,\s*$/, '');
  const productName = row.text('productNm') ?? row.required('modlNmInfo');
  const hazard = joinPresent('\n', row.text('shrtcomCn'), row.text('injryCauseResult'));
  const category = categoryOf(list, `${productName} ${hazard ?? ''}`);
  return {
    id: recordId(ID, row.required('recallSn')),
    sourceId: ID,
    type: 'recall',
    // For goods the product is a legal class, and the model is the name that shoppers know.
    title: (list === '0101' && joinPresent(' · ', model, productName)) || productName,
    category,
    sourceBody: row.text('infoOriginInstt') ?? '소비자24',
    sourceUrl: row.address('infoCreatUrl') ?? row.address('infoOriginInsttUrl'),
    publishedAt: row.day('recallPublictBgnde'),
    startedAt: row.day('recallBgnde') ?? undefined,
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
    country: overseas ? undefined : 'KR',
    productName,
    maker: row.text('makr')?.replace(COUNTRY, '') || row.text('bsnmNm'),
    modelOrLot: joinPresent(
      '\n',
      model,
      labelled('제조번호', row.text('mnfcturNoInfo')),
      labelled('제조 기간', row.text('mnfcturPd')),
      row.text('distbTmlmtDe'),
    ),
    hazard,
    // etcInfo is the remedy only for vehicles.
    remedy: joinPresent('\n', list === '0301' && row.text('etcInfo'), row.text('cnsmrGhvrTips')),
    ...new Barcodes().addField(row.spaced('stdBrcd')).fields(),
    certNumbers: unlessEmpty(findCertNumbers(row.text('recallProcssInfo') ?? '')),
    noticeKind: 'recall',
  };
}

export const krConsumer24: Source = {
  id: ID,
  publisher: { ko: '소비자24 (공정거래위원회)', en: 'Consumer24 (Korea Fair Trade Commission)' },
  homepage: 'https://www.consumer.go.kr',
  licence: KOREAN_API_TERMS,
  async *read(bytes) {
    const envelope: XmlFields = {};
    const shape = { root: 'selectCntntsForOpenAPIResponse', row: 'content', envelope };
    for await (const [position, fields] of xmlRows(bytes, shape)) {
      yield toResult(position, () => toRecall(new Row(fields)));
    }
    if (envelope.code !== SUCCESS && envelope.code !== NO_ROWS) {
      throw new UnreadableInput(`it is an error from 소비자24: code ${envelope.code} ${envelope.codeMsg ?? ''}`);
    }
  },
};
