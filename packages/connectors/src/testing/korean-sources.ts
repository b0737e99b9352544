import * as portal from './korean-portals.ts';

/** It has the characters that an address must encode. */
export const KEY = 'Zq7tW+k3y/Vb9xLm2Rp==';

const two = (number) => String(number).padStart(2, '0');
const day = (n, gap = '') => ['2026', two(10 - (n % 9)), two(1 + (n % 14))].join(gap);
const json = (...replies) => replies.map((reply) => JSON.stringify(reply)).join('\n');

const consumer24 = (list, keyName, row) => ({
  keyName,
  count: 230,
  row: (n) => ({ cntntsId: list, ...row(n) }),
  service: (rows) => portal.consumer24Service(rows, { [list]: KEY }),
  file: portal.consumer24Reply,
  errorIn200: { body: portal.consumer24Error('20') },
});

const foodSafety = (service, row) => ({
  keyName: `FOOD_SAFETY_KEY_${service}`,
  count: 1001,
  row,
  service: (rows) => portal.foodSafetyService(service, rows, KEY),
  file: (rows) => json(portal.foodSafetyReply(service, rows)),
  errorIn200: { json: portal.foodSafetyError(service, 'ERROR-500') },
});

const safetyKorea = (path, row) => ({
  keyName: 'SAFETY_KOREA_KEY',
  count: 30,
  row: (n) => ({ publishDate: day(n), recallProductName: '완구', recallModelName: `도담 ${n}`, ...row(n) }),
  service: (rows) => portal.safetyKoreaService(path, rows, KEY),
  file: (rows) => json(portal.safetyKoreaReply(rows)),
  errorIn200: { json: { resultCode: '5000', resultData: [] } },
});

const mfds = (keyName, [first, ...others], row) => ({
  keyName,
  count: 130,
  row,
  service: (rows) =>
    portal.mfdsService({ [first]: rows, ...Object.fromEntries(others.map((name) => [name, []])) }, KEY),
  file: (rows) => json(portal.mfdsReply(rows)),
  errorIn200: { body: portal.gatewayError('04') },
});

const odcloud = (keyName, id, row) => ({
  keyName,
  count: 1001,
  row,
  service: (rows) => portal.odcloudService(id, { 20260101: rows }, KEY),
  file: portal.csvOf,
  errorIn200: { json: { code: -999, msg: 'UNKNOWN' } },
});

/** For each source: invented rows that fill more than a page, the service that pages them, and their file. */
export const KOREAN_SOURCES = {
  'kr-consumer24': consumer24('0101', 'CONSUMER24_KEY_0101', (n) => ({
    recallSn: `RCLL_${n}`,
    productNm: `도담 블록 ${n}`,
    recallPublictBgnde: n % 3 ? day(n) : '',
  })),
  'kr-consumer24-contents': consumer24('00000463', 'CONSUMER24_KEY_SAFETY', (n) => ({
    infoId: `A${n}`,
    infoSj: `전기장판 안전 수칙 ${n}`,
    infoRgsde: day(n, '-'),
  })),
  'kr-foodsafety': foodSafety('I0490', (n) => ({
    RTRVLDSUSE_SEQ: `${n}`,
    PRDTNM: `들녘 땅콩 ${n}`,
    CRET_DTM: day(n, '-'),
  })),
  'kr-foodsafety-overseas': foodSafety('I2810', (n) => ({
    NTCTXT_NO: `${n}`,
    TITL: `Mossvale 치즈 ${n}`,
    CRET_DTM: day(n),
  })),
  'kr-safetykorea': safetyKorea('recall/recallList.json', (n) => ({ recallUid: n })),
  'kr-safetykorea-foreign': safetyKorea('recall/fRecallList.json', (n) => ({ fRecallUid: `${n}` })),
  'kr-mfds-medicines': mfds(
    'DATA_GO_KR_KEY_MEDICINES',
    ['getMdcinRtrvlSleStpgelList05', 'getMdcinRtrvlSleStpgeItem05', 'getMdcinRtrvlSleStpgeEtcItem05'],
    (n) => ({ item: { PRDUCT: `가온정 ${n}`, ENTRPS: '가온제약', RTRVL_RESN: null, RECALL_COMMAND_DATE: day(n) } }),
  ),
  'kr-mfds-cosmetics': mfds('DATA_GO_KR_KEY_COSMETICS', ['getCsmtcsRtrvlSleStpgeInfo'], (n) => ({
    ITEM_NAME: `이슬결 크림 ${n}`,
    RECALL_COMMAND_DATE: day(n, '-'),
  })),
  'kr-mfds-devices': mfds(
    'DATA_GO_KR_KEY_DEVICES',
    ['getItemNameList04', 'getTypeNameList04', 'getCompanyNameList04'],
    (n) => ({ RECALL_ITEM_SEQ: `${n}`, ITEM_NAME: `온새미 체온계 ${n}`, REPORT_SUBMIT_DATE: day(n) }),
  ),
  'kr-ecolife': {
    keyName: 'ECOLIFE_KEY',
    count: 45,
    row: (n) => ({
      prdt_mstr_no: `${n}`,
      prdt_nm: `솔향 방향제 ${n}`,
      action_de: day(n),
      violt_cn: '기준 초과',
      action_cn: '회수명령',
    }),
    service: (rows) => portal.ecolifeService(rows, KEY),
    file: portal.ecolifeReply,
    errorIn200: { body: portal.ecolifeReply([], 0, '9999') },
  },
  'kr-kats': odcloud('DATA_GO_KR_KEY_KATS', '15040696', (n) => ({
    ...Object.fromEntries(
      ['인증번호', '브랜드명', '리콜사업자명', '리콜방법', '위해유형'].map((column) => [column, null]),
    ),
    모델명: n,
    제품명: '완구',
    리콜종류: '자발적리콜',
    등록일: day(n, '-'),
  })),
  'kr-kotsa': odcloud('DATA_GO_KR_KEY_KOTSA', '3048950', (n) => ({
    제작자: '한별자동차',
    차명: `E${n}`,
    '생산기간(부터)': '2025-01-01',
    '생산기간(까지)': '2025-02-01',
    리콜개시일: day(n, '-'),
    리콜사유: `결함 ${n}`,
  })),
  'kr-kca-cases': odcloud('DATA_GO_KR_KEY_CASES', '15098335', (n) => ({
    '사건번호(ACCIDENT_NO)': n,
    '사건제목(ACCIDENT_TITLE)': `헬스장 환불 ${n}`,
    '사건내용(ACCIDENT_CONTENT)': '중도에 그만두려 합니다.',
    '답변내용(ANS_CONTENT)': '해지할 수 있습니다.',
  })),
  'kr-kca-prices': {
    keyName: 'DATA_GO_KR_KEY_PRICES',
    count: 12,
    row: (n) => ({ 상품명: `들녘 ${n}호(100g)`, 조사일: '2026-10-02', 판매가격: 1000 + n, 판매업소: '한별마트' }),
    service: (rows) => portal.priceService(rows, KEY),
    file: portal.csvOf,
    errorIn200: { body: portal.gatewayError('01') },
  },
};
