import { readFileSync } from 'node:fs';
import { recallKey } from '@consumer-safety/core/content/same-recall';
import { parse } from 'csv-parse/sync';
import { decodeHTMLStrict } from 'entities';
import fc from 'fast-check';
import { Marked } from 'marked';
import { describe, expect, test } from 'vitest';
import * as portal from '../testing/korean-portals.ts';
import { KEY, KOREAN_SOURCES } from '../testing/korean-sources.ts';
import { read } from '../testing/read.ts';
import { NO_REAL_DATA, shared } from '../testing/real-data.ts';
import { replay } from '../testing/replay.ts';
import { SOURCES } from './catalogue.ts';
import { kindOf } from './kr-kca-prices/kinds.ts';

const itemsOf = async (id, ...rows) => (await read(id, KOREAN_SOURCES[id].file(rows))).items;
const itemOf = async (id, fields) => (await itemsOf(id, { ...KOREAN_SOURCES[id].row(1), ...fields }))[0];
const sync = (id, answer, options) =>
  replay(
    SOURCES.find((source) => source.id === id),
    answer,
    { env: { [KOREAN_SOURCES[id].keyName]: KEY }, ...options },
  );

describe('kr-consumer24', () => {
  const recall = (fields) => itemOf('kr-consumer24', fields);

  test('takes the hazard from either field, and invents none', async () => {
    expect((await recall({ injryCauseResult: 'ㅇ 납 검출' })).hazard).toBe('ㅇ 납 검출');
    expect((await recall({ shrtcomCn: '', injryCauseResult: '' })).hazard).toBeUndefined();
  });

  test('gives the years of production only for a vehicle', async () => {
    const mnfcturPd = '20270623~20280814';
    expect((await recall({ cntntsId: '0301', mnfcturPd })).vehicleYears).toEqual([2027, 2028]);
    expect((await recall({ cntntsId: '0101', mnfcturPd })).vehicleYears).toBeUndefined();
  });

  test('keeps a recall whose date is zeros, or whose campaign starts in free text', async () => {
    expect(
      await itemOf('kr-consumer24', { recallPublictBgnde: '00000000', recallBgnde: '부품 입고 후' }),
    ).toMatchObject({
      publishedAt: null,
      startedAt: undefined,
    });
  });

  test('reads lists: models that end in a comma, several barcodes, pictures and notices', async () => {
    expect(
      await recall({
        modlNmInfo: 'A1, A2,',
        stdBrcd: '8801234567893/8809999000013,8809999000020',
        recallImgUrls: '\n\thttps://www.consumer.go.kr/a.do?id=1,https://www.consumer.go.kr/a.do?id=2\n',
        infoCreatUrl: 'https://example.go.kr/1||https://example.go.kr/2',
      }),
    ).toMatchObject({
      modelOrLot: 'A1, A2',
      barcodes: ['08801234567893', '08809999000013', '08809999000020'],
      imageUrl: 'https://www.consumer.go.kr/a.do?id=1',
      sourceUrl: 'https://example.go.kr/1',
    });
  });

  test('shows no bare label, item code or legal citation as if it said something', async () => {
    const fields = {
      recallEntrpsInfo: '연락처:',
      recallProcssInfo: '인증번호: -',
      etcInfo: 'C0318',
      hrmflGrad: '시행규칙 제52조',
    };
    const item = await recall({ cntntsId: '0201', ...fields });
    expect([item.body, item.certNumbers, item.remedy, item.severity]).toEqual(['', undefined, undefined, undefined]);
  });

  test("keeps a chemical notice's shop addresses out of the hazard, and its seller out of the maker", async () => {
    expect(
      await recall({
        cntntsId: '0401',
        bsnmNm: 'ㅇ 제조: 솔향화학 ㅇ 판매: 한별상회',
        shrtcomCn: '안전기준 미확인 https://shop.example/items/1?from=a',
        prmisnNo: 'DB99-12-0001',
      }),
    ).toMatchObject({ maker: '솔향화학', hazard: '안전기준 미확인', certNumbers: undefined });
  });

  test("takes an overseas row's country from its notice, never from its maker", async () => {
    const overseas = { cntntsId: '0501', productNm: 'Hanbyeol E5', makr: '멕시코', recallPublictBgnde: '' };
    expect(await recall({ ...overseas, infoCreatUrl: 'https://www.nhtsa.gov/r/1' })).toMatchObject({
      country: 'US',
      category: 'vehicles',
      maker: undefined,
      publishedAt: null,
    });
    expect((await recall({ ...overseas, infoCreatUrl: 'https://www.ciss.go.kr/1' })).country).toBeUndefined();
  });
});

describe('kr-consumer24-contents', () => {
  const content = (fields) => itemOf('kr-consumer24-contents', fields);

  test('needs only an id and a title, and a comparison has no table', async () => {
    expect(await content({ infoRgsde: '' })).toMatchObject({
      type: 'safety',
      category: 'goods',
      publishedAt: null,
      body: '',
    });
    expect(
      await content({ cntntsId: '00000566', infoSj: '[비교공감 제2030-1호] 전동승용완구', infoDcSumry: '요약' }),
    ).toMatchObject({
      type: 'comparison',
      productType: '전동승용완구',
      body: '요약',
      rows: [],
    });
  });

  test("a publisher's text never becomes Markdown's links, lists or emphasis", async () => {
    const pieces = fc.constantFrom(
      '[가](x)',
      '**나**',
      '- ',
      '1. ',
      '# ',
      '\n',
      '`',
      '---',
      '===',
      '~~~',
      '<대상>',
      '|',
      '\\',
      '_',
      '다',
    );
    await fc.assert(
      fc.asyncProperty(fc.array(pieces, { maxLength: 8 }), async (parts) => {
        const text = `끝\n${parts.join('')}끝`;
        const html = new Marked().parse((await content({ infoDetailCn: text })).body).replace(/<\/?p>/g, '');
        expect(html).not.toContain('<');
        expect(decodeHTMLStrict(html).replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});

describe('SafetyKorea', () => {
  const texts = { accidentCaseDscr: '가', publishActionDscr: '나' };

  test('the same two fields mean other things at home and abroad', async () => {
    expect(await itemOf('kr-safetykorea', { ...texts, harmDscr: '결함' })).toMatchObject({
      hazard: '결함\n가',
      remedy: '나',
    });
    expect(await itemOf('kr-safetykorea-foreign', { ...texts, violateDscr: '감전' })).toMatchObject({
      hazard: '감전',
      remedy: '가\n나',
    });
  });

  test('a recall that 소비자24 also lists is known for the same one', async () => {
    const items = await Promise.all([
      itemOf('kr-safetykorea', { certNum: 'CB999R001-0001', recallModelName: '도담 블록', publishDate: '20260916' }),
      itemOf('kr-consumer24', {
        recallProcssInfo: '인증번호: CB999R001-0001',
        modlNmInfo: '도담 블록,',
        recallPublictBgnde: '20260916',
      }),
    ]);
    expect(items.map(recallKey)).toEqual(Array(2).fill(recallKey(items[0]) ?? 'a key'));
  });

  test('the country is the one that recalled, not the one that made', async () => {
    const fields = {
      recallPblshCntryName: '영국',
      recallPblshOrgnName: '영국 OPSS',
      makingCntryName: '국외>아시아지역>중국',
    };
    expect(await itemOf('kr-safetykorea-foreign', fields)).toMatchObject({
      country: 'GB',
      sourceBody: '영국 OPSS',
      body: '제조국: 중국',
    });
  });

  test.each([
    ['비대상', undefined],
    ['공급자적합성', undefined],
    ['-<br>(인증모델:-)', undefined],
    ['B999R011-8001A(온라인표기)', ['B999R011-8001A']],
    ['CB999R385-9001CB999H006-8012', ['CB999R385-9001', 'CB999H006-8012']],
  ])('finds the numbers in %s', async (certNum, numbers) => {
    expect((await itemOf('kr-safetykorea', { certNum })).certNumbers).toEqual(numbers);
  });

  test.skipIf(NO_REAL_DATA)(
    'reads the real file of foreign recalls, which has no ids, spaces or countries',
    async () => {
      const file = readFileSync(shared('data/replies/kr-kats/kats_foreign_recall_20210823_excerpt.csv'));
      const { items, refused } = await read('kr-safetykorea-foreign', file);
      expect([new Set(items.map(({ id }) => id)).size, refused.length]).toEqual([6, 0]);
      expect(items.every((item) => item.scope === 'overseas' && !item.country && item.hazard)).toBe(true);
      expect(items.filter(({ barcodes }) => barcodes)).toHaveLength(1);
    },
  );
});

describe('식품안전나라', () => {
  test('keeps a record for each lot, its grade, and the first of its pictures', async () => {
    const row = {
      PRDTNM: '들녘 땅콩',
      RTRVL_GRDCD_NM: '1등급',
      IMG_FILE_PATH: 'http://a.example/1, http://a.example/2',
    };
    const items = await itemsOf('kr-foodsafety', { ...row, RTRVLDSUSE_SEQ: '1' }, { ...row, RTRVLDSUSE_SEQ: '2' });
    expect(items).toMatchObject(Array(2).fill({ severity: 'high', imageUrl: 'http://a.example/1' }));
  });

  test.each(['R999632780001', '7439990016', '21000999190470070009'])(
    '%s is kept, and is no certain barcode',
    async (BRCDNO) => {
      expect(await itemOf('kr-foodsafety', { BRCDNO })).toMatchObject({ barcodes: undefined, otherCodes: [BRCDNO] });
    },
  );

  test('takes the day in Seoul as written, and shows dates of manufacture as written', async () => {
    const fields = {
      CRET_DTM: '2026-10-14 00:21:26.956787',
      MNFDT: '2026. 7. 23.(포장일자)',
      DISTBTMLMT: '제조일로부터 24개월',
    };
    expect(await itemOf('kr-foodsafety', fields)).toMatchObject({
      publishedAt: '2026-10-14',
      modelOrLot: '소비기한: 제조일로부터 24개월\n제조일: 2026. 7. 23.(포장일자)',
    });
  });

  test('finds the country and a barcode inside the text of a foreign notice', async () => {
    const BDT = '<p>○ 지역: 캐나다</p><p>○ 바코드: 8801234567893</p>';
    expect(await itemOf('kr-foodsafety-overseas', { BDT, DETECT_TITL: '리스테리아' })).toMatchObject({
      country: 'CA',
      hazard: '리스테리아',
      barcodes: ['08801234567893'],
    });
  });
});

describe('식약처', () => {
  const medicine = {
    PRDUCT: '가온정',
    ENTRPS: '가온제약',
    RTRVL_RESN: '함량 부적합',
    ITEM_SEQ: '1',
    RECALL_COMMAND_DATE: '20260504',
  };

  test("joins a medicine's barcodes and lots, and keeps two recalls of one product apart", async () => {
    const later = { ...medicine, RECALL_COMMAND_DATE: null, RTRVL_CMMND_DT: '20260903000000', RM: null };
    const { items } = await sync(
      'kr-mfds-medicines',
      portal.mfdsService(
        {
          getMdcinRtrvlSleStpgelList05: [{ ...medicine, STD_CD: '8801234567893,8809999000013' }, later],
          getMdcinRtrvlSleStpgeItem05: ['B2', 'A1'].map((MNFCTUR_NO) => ({ ...medicine, MNFCTUR_NO })),
          getMdcinRtrvlSleStpgeEtcItem05: [{ PRDUCT: '가온 치약' }],
        },
        KEY,
      ),
    );
    expect(items).toMatchObject([
      { barcodes: ['08801234567893', '08809999000013'], modelOrLot: '제조번호: A1, B2' },
      { publishedAt: '2026-09-03', modelOrLot: undefined },
      { title: '가온 치약', publishedAt: null },
    ]);
  });

  test('joins a device to its models, and to a firm only where the report is certain', async () => {
    const report = (RECALL_ITEM_SEQ, REPORT_SUBMIT_DATE) => ({ RECALL_ITEM_SEQ, REPORT_SUBMIT_DATE, GRADE: '1' });
    const reports = [report('1', '20260920101500'), report('2', '20260921'), report('3', '20260922090000')];
    const firm = (ENTP_NAME, { REPORT_SUBMIT_DATE }) => ({ ENTP_NAME, REPORT_SUBMIT_DATE });
    const lists = {
      getItemNameList04: reports.map((each) => ({ ...each, ITEM_NAME: '온새미 체온계' })),
      getTypeNameList04: ['T1', 'T2'].map((TYPE_NAME) => ({ ...reports[0], TYPE_NAME })),
      getCompanyNameList04: [...reports.map((each) => firm('온새미', each)), firm('다른 회사', reports[2])],
    };
    const { items } = await sync('kr-mfds-devices', portal.mfdsService(lists, KEY));
    expect(items.map(({ maker, modelOrLot, severity }) => [maker, modelOrLot, severity])).toEqual([
      ['온새미', 'T1, T2', undefined],
      [undefined, undefined, undefined],
      [undefined, undefined, undefined],
    ]);
    const file = Object.values(lists).map((rows) => JSON.stringify(portal.mfdsReply(rows)));
    expect((await read('kr-mfds-devices', file.join('\n'))).items).toEqual(items);
  });
});

describe('kr-ecolife', () => {
  const rows = portal.numbered(3, KOREAN_SOURCES['kr-ecolife'].row);
  const service = portal.ecolifeService(rows, KEY);

  test.each([
    ['판매금지, 회수명령', 'recall'],
    ['제조금지, 판매금지', 'sales-ban'],
    ['개선명령', 'warning'],
  ])('%s is a %s', async (action_cn, kind) =>
    expect((await itemOf('kr-ecolife', { action_cn })).noticeKind).toBe(kind),
  );

  test('asks for details once, and again only where they failed', async () => {
    const first = await sync('kr-ecolife', (request) =>
      request.query.prdtMstrNo === '2' ? { status: 500 } : service(request),
    );
    expect([first.items.length, first.error.kind]).toEqual([3, 'publisher']);
    const second = await sync('kr-ecolife', service, first);
    expect(second.requests.flatMap(({ query }) => query.prdtMstrNo ?? [])).toEqual(['2']);
    expect(second.items.every(({ hazard }) => hazard)).toBe(true);
  });
});

describe('kr-kca-cases', () => {
  const cell = (text, attributes = '') => `<Cell${attributes}><Data ss:Type="String">${text}</Data></Cell>`;
  const workbook = (...rows) =>
    `<?xml version="1.0"?><Workbook xmlns="urn:schemas-microsoft-com:office:spreadsheet" xmlns:ss="s"><Worksheet><Table>${rows.map((row) => `<Row>${row}</Row>`).join('')}</Table></Worksheet></Workbook>`;
  const cells = (...texts) => texts.map((text) => cell(text)).join('');

  test("reads Excel 2003's XML, which leaves out empty cells", async () => {
    const { items, refused } = await read(
      'kr-kca-cases',
      workbook(
        cells('일련번호', '품목', '출처', '제목', '질문', '답변'),
        cells('1', '금융/보험', '한별소비자센터', '약관', '첫 줄&#10;둘째 줄', '답'),
        cell('2') + cell('세탁 맡긴 코트 분실', ' ss:Index="4"') + cells('질문', '답'),
        cells('3', '', '', '답이 없음'),
      ),
    );
    expect(items).toMatchObject([
      {
        id: 'kr-kca-cases-redress-1',
        category: 'finance',
        summary: '첫 줄\n둘째 줄',
        outcomeType: 'redress',
        publishedAt: null,
      },
      { title: '세탁 맡긴 코트 분실', category: 'goods', sourceBody: '한국소비자원' },
    ]);
    expect(refused).toMatchObject([{ position: 'row 4' }]);
  });

  test.each(['번호,품목명,구분,질문,답변', 'No,품목명,구분,Q,A'])(
    'reads the standard answers under %s',
    async (header) => {
      const { items } = await read('kr-kca-cases', `${header}\n1,헬스장,청약철회_단순변심,환불되나요?,됩니다.\n`);
      expect(items).toMatchObject([
        {
          id: 'kr-kca-cases-standard-1',
          title: '환불되나요?',
          category: 'leisure',
          tags: ['헬스장', '청약철회', '단순변심'],
        },
      ]);
    },
  );

  test('a bad line among the model cases costs only itself, and another table is refused', async () => {
    const file = `${portal.csvOf([KOREAN_SOURCES['kr-kca-cases'].row(1)])}2,쉼표가,든,줄,입니다\r\n`;
    expect(await read('kr-kca-cases', file)).toMatchObject({
      items: [{ outcomeType: 'counselling' }],
      refused: [{ position: 'line 3' }],
    });
    await expect(read('kr-kca-cases', 'a,b,c,d,e\n1,2,3,4,5\n')).rejects.toThrow(/질문, 답변/);
    await expect(read('kr-kca-cases', '<rss/>')).rejects.toThrow(/Workbook/);
  });
});

describe('kr-kca-prices', () => {
  const price = (상품명, 판매가격, 판매업소, 조사일 = '2026-10-02') => ({
    상품명,
    조사일,
    판매가격,
    판매업소,
    세일여부: '',
  });
  const rows = [
    price('들녘 밀가루(1kg)', '1,900', '한별마트 본점'),
    price('들녘 밀가루(1kg)', 2100, '이마트24 한별점'),
    price('들녘 밀가루(1kg)', 99_000, '한별백화점'),
    price('가온 우리밀밀가루 중력분(500g)', 3000, '한별슈퍼'),
    price('가온 우리밀밀가루 중력분(500g)', 10, '한별슈퍼', '2026-09-18'),
  ];

  test('a price with a point for its thousands is refused, and not read as two won', async () => {
    const { refused } = await read('kr-kca-prices', portal.csvOf([price('들녘 밀가루(1kg)', '2.000', '가게')]));
    expect(refused).toMatchObject([{ refused: expect.stringMatching(/"2.000" is not a clear amount/) }]);
  });

  test('compares a kind of product by its middle prices in the latest survey', async () => {
    const { items, results, refused } = await read(
      'kr-kca-prices',
      portal.csvOf([...rows, price('들녘 밀가루(1kg)', 0, '가게')]),
    );
    expect(items).toMatchObject([{ title: '밀가루 가격 비교', category: 'food', surveyDate: '2026-10-02' }]);
    expect(items[0].rows).toEqual([
      {
        product: '가온 우리밀밀가루 중력분(500g)',
        price: 3000,
        scores: { '100g당(원)': '600', '슈퍼마켓(원)': '3,000', '조사 매장(곳)': '1' },
      },
      {
        product: '들녘 밀가루(1kg)',
        price: 2100,
        scores: {
          '100g당(원)': '210',
          '대형마트(원)': '1,900',
          '편의점(원)': '2,100',
          '백화점(원)': '99,000',
          '조사 매장(곳)': '3',
        },
      },
    ]);
    expect([results.at(-1).rows, refused.length]).toEqual([5, 1]);
  });

  test.each([
    ['들녘 우유식빵(330g)', '식빵'],
    ['들녘 쇠고기카레 약간 매운맛(200g)', '카레'],
    ['들녘 컵라면(65g)', '컵라면'],
    ['들녘 죽순(100g)', '들녘 죽순'],
  ])('%s is compared as %s', (product, kind) => expect(kindOf(product).name).toBe(kind));

  test('looks for the survey on Fridays only, and fetches it once', async () => {
    const service = portal.priceService(rows, KEY);
    const first = await sync('kr-kca-prices', service);
    expect([...new Set(first.requests.flatMap(({ query }) => query.goodInspectDay ?? []))]).toEqual([
      '20261009',
      '20261002',
    ]);
    expect(await sync('kr-kca-prices', service, { checkpoint: first.checkpoint })).toMatchObject({
      error: undefined,
      rows: [],
    });
  });

  test.skipIf(NO_REAL_DATA)('the real survey gives the same tables from its file and from its service', async () => {
    const file = readFileSync(shared('data/replies/kr-kca-prices/price_survey_20240517_excerpt.csv'));
    const { items, results } = await read('kr-kca-prices', file, 65_536);
    expect([items.length, results.reduce((sum, { rows: count }) => sum + count, 0)]).toEqual([15, 12_938]);
    const service = portal.priceService(parse(file, { columns: true }), KEY);
    expect((await sync('kr-kca-prices', service, { now: Date.parse('2024-05-10') })).items).toEqual(items);
  });
});
